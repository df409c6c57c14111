import { connect } from '@mortise/server/db/database'
import { resetAccess } from '@mortise/server/db/operator'
import { exportBackup, restore } from '../backup/support'
import { addProjects, createWorld, projectNames } from '../support/world'
import {
  accessOf,
  android,
  codeFrom,
  killAfterEach,
  online,
  pair,
  setUp,
  untilProjects,
  untilSynced,
} from './apps'
import { describeServer, until } from './harness'

describeServer('connecting an app', (site) => {
  killAfterEach()

  async function first() {
    const phone = await setUp(await android('Phone'), site.address)
    await addProjects(phone, 'Harbour')
    return untilSynced(phone)
  }

  async function withOwnVault() {
    const tablet = await android('Tablet')
    await tablet.app.setup.startLocalOnly()
    await addProjects(tablet, 'Mine')
    return tablet
  }

  async function reset(device) {
    const { account } = await (await accessOf(device)).store.status()
    const db = connect(site.database.url)
    const secret = await resetAccess(db, account).finally(() => db.destroy())
    return { by: 'signInToken', address: site.address, secret }
  }

  const untilListed = (device, names) =>
    until(async () => (await device.app.server.devices()).map(({ name }) => name).join() === names)
  const keychainOf = ({ faults }) => structuredClone(faults.keychain)

  test('two first runs share a vault, named, with the token only in the keychain', async () => {
    const phone = await first()
    const tablet = await android('Tablet')
    const offer = await tablet.app.server.connect(await codeFrom(phone))
    expect(offer.needsConsent).toBe(false)
    await offer.accept()
    await offer.decline()
    await tablet.launch()
    await untilProjects(tablet, 'Harbour')
    await untilListed(phone, 'Phone,Tablet')
    const { token } = (await accessOf(tablet)).link
    expect(tablet.platform.databases.images().filter((image) => image.includes(token))).toEqual([])
  })

  test('a wrong token leaves the first run as it was', async () => {
    const phone = await android('Phone')
    const access = { by: 'setupToken', address: site.address, secret: 'a guess' }
    await expect(phone.app.server.connect(access)).rejects.toMatchObject({ code: 'badSetupToken' })
    expect([phone.state.phase, phone.faults.keychain.deviceKeys.size]).toEqual(['noStore', 0])
  })

  test('a device waiting for iCloud’s key can pair instead, and leaves iCloud alone', async () => {
    const world = createWorld()
    await addProjects(await world.launch('Old phone'), 'In iCloud')
    world.syncedKeys.clear()
    const before = structuredClone(world.cloud.raw())
    const tablet = await online(world, 'Tablet')
    expect(tablet.state.phase).toBe('waitingForKey')
    await untilProjects(await pair(tablet, await first()), 'Harbour')
    expect(world.cloud.raw()).toEqual(before)
  })

  test('pairing brings back a lost key, and the edits that never synced', async () => {
    const phone = await first()
    const tablet = await pair(await android('Tablet'), phone)
    await tablet.app.sync.turnOff()
    await addProjects(tablet, 'Unsent')
    await tablet.platform.keyStore.forget((await accessOf(phone)).header.keyId, 'everywhere')
    await tablet.launch()
    expect(tablet.state).toEqual({ phase: 'waitingForKey', vaultIn: 'device' })
    await pair(tablet, phone)
    await untilProjects(phone, 'Harbour', 'Unsent')
    await untilListed(phone, 'Phone,Tablet')
  })

  test('adding projects to another vault takes consent and the lock', async () => {
    const [phone, tablet] = [await first(), await withOwnVault()]
    const offer = await tablet.app.server.connect(await codeFrom(phone))
    const storeName = new URL(site.address).host
    expect(offer).toMatchObject({ needsConsent: true, holds: 'otherVault', storeName })
    tablet.faults.lock.script.push('dismissed')
    await expect(offer.accept()).rejects.toMatchObject({ code: 'cancelled' })
    expect(tablet.status.state).toBe('off')
    await offer.accept()
    for (const device of [phone, tablet]) await untilProjects(device, 'Harbour', 'Mine')
  })

  test('declining leaves both vaults, the keychain and the device list as they were', async () => {
    const [phone, tablet] = [await first(), await withOwnVault()]
    const before = keychainOf(tablet)
    await (await tablet.app.server.connect(await codeFrom(phone))).decline()
    await tablet.launch()
    expect([projectNames(phone), projectNames(tablet)]).toEqual([['Harbour'], ['Mine']])
    expect(keychainOf(tablet)).toEqual(before)
    expect(await phone.app.server.devices()).toHaveLength(1)
  })

  test('a server can’t swap the vault that a code was for', async () => {
    const [phone, tablet] = [await first(), await withOwnVault()]
    const { account } = await (await accessOf(phone)).store.status()
    tablet.platform.fetch = async (url, init) => {
      if (url.endsWith('/vault')) {
        const swap = "update vaults set header = json_set(header, '$.vaultId', 'x') where id = ?"
        await site.database.query(swap, [account])
      }
      return fetch(url, init)
    }
    await expect(tablet.app.server.connect(await codeFrom(phone))).rejects.toMatchObject({
      code: 'storeChanged',
    })
  })

  test('a code and a revocation take the lock, and a revoked device can pair again', async () => {
    const phone = await first()
    const tablet = await pair(await android('Tablet'), phone)
    const { offerCode, revoke, devices } = phone.app.server
    const { id } = (await devices())[1]
    phone.faults.lock.script.push('dismissed', 'dismissed')
    expect([await offerCode(), await revoke(id), (await devices()).length]).toEqual([
      null,
      false,
      2,
    ])

    await revoke(id)
    await addProjects(tablet, 'Later')
    await until(() => tablet.status.problem?.cause === 'revoked')
    await pair(tablet, phone)
    await untilProjects(phone, 'Harbour', 'Later')
  })

  test('after a reset, the operator’s token signs a device back in', async () => {
    const phone = await first()
    const access = await reset(phone)
    await addProjects(phone, 'Later')
    await until(() => phone.status.problem?.cause === 'revoked')
    const offer = await phone.app.server.connect(access)
    expect(offer.needsConsent).toBe(false)
    await offer.accept()
    await untilProjects(await pair(await android('New'), phone), 'Harbour', 'Later')
  })

  test('with the only phone lost, a backup and the operator’s token bring everything back', async () => {
    const phone = await first()
    const backup = await exportBackup(phone)
    await addProjects(phone, 'Since the backup')
    const access = await reset(await untilSynced(phone))
    const replacement = await android('Replacement')
    await restore(replacement, backup)
    await (await replacement.app.server.connect(access)).accept()
    expect(projectNames(await untilSynced(replacement))).toEqual(['Harbour', 'Since the backup'])
  })

  test.each(['a vault of its own', 'no vault'])(
    'a new iPhone with %s signs in once its keychain has the key',
    async (has) => {
      const world = createWorld()
      const lost = await pair(await online(world, 'Lost'), await first())
      const access = await reset(lost)
      lost.kill()
      const fresh = await online(world, 'New')
      if (has === 'no vault') await fresh.app.erase.run('device')
      Object.assign(fresh.faults.keychain, { arrived: new Set(), delayed: true })
      await expect(fresh.app.server.connect(access)).rejects.toMatchObject({ code: 'keyMissing' })
      fresh.faults.keychain.delayed = false
      fresh.faults.lock.prompts = []
      await (await fresh.app.server.connect(access)).accept()
      await untilProjects(await untilSynced(fresh), 'Harbour')
      expect(fresh.faults.lock.prompts).toHaveLength(1)
    },
  )

  test('an erase drops the token, and the erased device can pair again', async () => {
    const phone = await first()
    const tablet = await pair(await android('Tablet'), phone)
    await tablet.app.erase.run('device')
    expect([...tablet.faults.keychain.deviceItems.keys()]).toEqual(['deviceId'])
    await untilListed(phone, 'Phone')
    await untilProjects(await pair(tablet, phone), 'Harbour')
  })
})
