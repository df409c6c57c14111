import { randomBytes } from 'node:crypto'
import { createVaultKey } from '@mortise/core/crypto/vaultKey'
import { listDevices, nameThisDevice, revokeDevice } from '@mortise/core/server/devices'
import { createServerVault } from '@mortise/core/server/enrol'
import { offerPairing } from '@mortise/core/server/pairing'
import { createApi } from '@mortise/server/http/api'
import { firstDevice, newCommit, pairedDevice, ports, setupToken } from './clients'
import { describeServer } from './harness'

describeServer('access', (site) => {
  /** A vault, and a well-formed request about it for every route that takes a device's token. */
  async function filledVault() {
    const owner = await firstDevice(site.address)
    const commit = newCommit()
    const key = { entityId: 'file', index: 0 }
    await owner.store.push([commit], [{ ...key, bytes: Buffer.from('chunk-bytes') }])
    await offerPairing(ports, owner.link, owner)
    const [{ secret_hash: pairing, vault_id: id, shelf }] = await site.database.query(
      'select * from invitations join vaults on id = vault_id where device_id = ?',
      [owner.link.deviceId],
    )
    const requests = {
      'GET /vault': [],
      'PUT /vault': ['', { ...owner.header, vaultId: 'other', check: '' }],
      'GET /changes': [],
      'GET /commits': [],
      'GET /commits/:id': [commit.id],
      'POST /commits': ['', { commits: [newCommit()] }],
      'GET /records/:entityId/:index': ['file/0'],
      'POST /records/missing': ['', { keys: [key] }],
      'POST /records/delete': ['', { keys: [key] }],
      'PUT /records/:entityId/:index': ['file/1', 'bytes'],
      'GET /devices': [],
      'PUT /device-name': ['', { sealedName: 'AAAA' }],
      'GET /pairings/:id': [pairing],
      'PUT /pairings/:id': [pairing, { wrappedKey: 'AAAA' }],
      'DELETE /pairings/:id': [pairing],
      'DELETE /vault': [],
      'DELETE /devices/:id': [owner.link.deviceId],
    }

    async function askEverything(token) {
      const answers = {}
      for (const [route, [parameters, body]] of Object.entries(requests)) {
        const [method, path] = route.replace(/:.*/, parameters).split(' ')
        const response = await fetch(`${site.address}/v1${path}`, {
          method,
          headers: token ? { authorization: `Bearer ${token}` } : {},
          body: JSON.stringify(body),
        })
        answers[route] = { status: response.status, text: await response.text() }
      }
      return answers
    }

    const rows = async () =>
      Object.values(await site.database.dump())
        .flat()
        .filter((row) => row.vault_id === id || row.shelf === shelf)

    return { owner, commit, requests, askEverything, rows }
  }

  test('these tests cover every route', async () => {
    const settings = { ATTEMPTS_PER_MINUTE: 1, REQUESTS_PER_MINUTE: 1 }
    const routes = createApi({ settings })
      .routes.filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => `${method} ${path.slice('/v1'.length)}`)
    const open = [
      'GET /health',
      'POST /enrol/create',
      'POST /enrol/pair',
      'POST /enrol/look',
      'POST /enrol/sign-in',
    ]
    const { requests } = await filledVault()
    expect(new Set(routes)).toEqual(new Set([...open, ...Object.keys(requests)]))
  })

  async function revokedToken(owner) {
    const { link } = await pairedDevice(owner, site.address)
    await revokeDevice(ports, owner.link, link.deviceId)
    return link.token
  }

  test.each([
    ['a missing token', 'signedOut', () => null],
    ['an unknown token', 'signedOut', () => randomBytes(32).toString('hex')],
    ['the set-up token', 'signedOut', () => setupToken],
    ['a revoked token', 'revoked', revokedToken],
  ])('%s reads and writes nothing', async (_, error, tokenFor) => {
    const { owner, askEverything } = await filledVault()
    const token = await tokenFor(owner)
    const before = await site.database.dump()
    for (const { status, text } of Object.values(await askEverything(token)))
      expect([status, JSON.parse(text)]).toEqual([401, { error, message: expect.any(String) }])
    expect(await site.database.dump()).toEqual(before)
  })

  test('another vault’s token reads and writes nothing of this one', async () => {
    const { owner, commit, askEverything, rows } = await filledVault()
    const contents = [
      commit.data,
      'chunk-bytes',
      owner.header.check,
      owner.link.deviceId,
      'waiting',
    ]
    const shownIn = (answers) => contents.filter((text) => JSON.stringify(answers).includes(text))
    const before = await rows()

    const answers = await askEverything((await firstDevice(site.address)).link.token)
    expect(shownIn(answers)).toEqual([])
    expect(JSON.parse(answers['POST /records/missing'].text).keys).toHaveLength(1)
    expect(await rows()).toEqual(before)

    expect(shownIn(await askEverything(owner.link.token))).toEqual(contents)
  })

  test('a vault can’t be created without the set-up token', async () => {
    const before = await site.database.query('select id from vaults')
    await expect(
      createServerVault(ports, { address: site.address, setupToken: `${setupToken}0` }),
    ).rejects.toMatchObject({ code: 'badSetupToken' })
    expect(await site.database.query('select id from vaults')).toEqual(before)
  })

  test('devices are listed by name, and one can revoke another', async () => {
    const phone = await firstDevice(site.address)
    const tablet = await pairedDevice(phone, site.address)
    const key = createVaultKey(ports.crypto, phone.header.keyId, phone.key)
    await nameThisDevice(ports, phone.link, key, 'Zoë’s iPhone 📱')
    expect(await listDevices(ports, tablet.link, key)).toMatchObject([
      { id: phone.link.deviceId, name: 'Zoë’s iPhone 📱', isThisDevice: false },
      { id: tablet.link.deviceId, name: null, isThisDevice: true },
    ])

    await revokeDevice(ports, tablet.link, phone.link.deviceId)
    await expect(phone.store.status()).rejects.toMatchObject({ failure: 'revoked' })
    expect(await listDevices(ports, tablet.link, key)).toHaveLength(1)
  })

  test('the log names routes and holds no token, even one sent in the wrong place', async () => {
    const { owner, askEverything } = await filledVault()
    const { token } = owner.link
    await askEverything(token)
    for (const path of [`/${token}`, `/v1/commits/${token}?token=${token}`])
      await fetch(site.address + path, { headers: { authorization: `Bearer ${token}` } })
    const log = site.logged.join('\n')
    expect(log).toContain('/v1/commits/:id')
    expect(log).toContain('/v1/enrol/create')
    expect([token, setupToken].filter((secret) => log.includes(secret))).toEqual([])
  })
})
