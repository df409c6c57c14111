import { createVaultKey } from '@mortise/core/crypto/vaultKey'
import { nameThisDevice } from '@mortise/core/server/devices'
import { createServerVault } from '@mortise/core/server/enrol'
import { offerPairing } from '@mortise/core/server/pairing'
import { createServerStore } from '@mortise/core/server/store'
import { addProjects, createWorld, projectNames } from '../support/world'
import { pairedDevice, ports, pullAll, setupToken } from './clients'
import { describeServer, until } from './harness'

describeServer('real apps on the server', (site) => {
  const running = []
  afterEach(() => {
    for (const device of running.splice(0)) device.kill()
  })

  /** Each device has a keychain of its own, so the key can reach it only by pairing. */
  async function launch(name, { store, header, key }) {
    const device = createWorld().device(name, { cloud: store })
    running.push(device)
    if (key) await device.platform.keyStore.create(header.keyId, key)
    await relaunch(device)
    return device
  }

  async function relaunch(device) {
    await device.launch()
    await until(() => device.state.phase === 'unlocked')
    await device.app.sync.now()
  }

  async function createPair() {
    const link = await createServerVault(ports, { address: site.address, setupToken })
    const store = createServerStore(ports, link)
    const phone = await launch('Quayside phone', { store })
    const { header } = await store.status()
    const first = { link, store, header, key: await phone.platform.keyStore.get(header.keyId) }
    const pair = async (name) => launch(name, await pairedDevice(first, site.address))
    return { first, phone, tablet: await pair('Tablet'), pair }
  }

  const untilShown = (device, count) => until(() => projectNames(device).length === count)

  test('a dump holds no name, value, key, token or code', async () => {
    const { first, phone, tablet } = await createPair()
    const project = await phone.vault.projects.create({ name: 'Harbourmaster' })
    const secret = { name: 'STRIPE_SECRET', value: 'sk_live_plainly', note: 'rotate quarterly' }
    const { id } = await phone.vault.secrets.create(project.id, secret)
    await until(() => tablet.vault.secrets.list(project.id).length === 1)
    expect(tablet.vault.secrets.reveal(id).value).toBe(secret.value)
    const key = createVaultKey(ports.crypto, first.header.keyId, first.key)
    await nameThisDevice(ports, first.link, key, 'Quayside phone')
    const { code } = await offerPairing(ports, first.link, first)

    const cells = Object.values(await site.database.dump())
      .flat()
      .flatMap(Object.values)
    const dump = Buffer.concat(
      cells.map((cell) => (Buffer.isBuffer(cell) ? cell : Buffer.from(String(cell)))),
    )
    const texts = ['Harbourmaster', 'Quayside phone', ...Object.values(secret)]
    const access = [first.key, first.link.token, setupToken, code, code.replaceAll('-', '')]
    const forms = [...texts, ...access]
      .map((plain) => Buffer.from(plain))
      .flatMap((bytes) => [bytes, bytes.toString('hex'), bytes.toString('base64').slice(0, -4)])
    expect(dump.includes(project.id)).toBe(true)
    expect(forms.filter((form) => dump.includes(form))).toEqual([])
  })

  test('devices heal a database that was restored from an old dump', async () => {
    const { first, phone, tablet, pair } = await createPair()
    await addProjects(phone, 'A')
    await untilShown(tablet, 1)
    const dump = await site.database.dump()
    await addProjects(phone, 'B')
    await addProjects(tablet, 'C')
    await Promise.all([untilShown(phone, 3), untilShown(tablet, 3)])

    phone.kill()
    tablet.kill()
    await site.database.restore(dump)
    expect((await pullAll(first.store)).ids).toHaveLength(1)

    // The phone stays away, so the tablet has to bring back the phone's commit too.
    await relaunch(tablet)
    const fresh = await pair('New')
    await untilShown(fresh, 3)
    await addProjects(fresh, 'D')
    await relaunch(phone)
    await untilShown(phone, 4)
    expect(projectNames(fresh)).toEqual(['A', 'B', 'C', 'D'])
  })

  test('after an erase, another device keeps its data and can upload it again', async () => {
    const { first, phone, tablet } = await createPair()
    await addProjects(phone, 'A')
    await untilShown(tablet, 1)
    await phone.app.erase.run('everywhere')
    await until(() => tablet.status.problem?.cause === 'erased')

    await (await tablet.app.sync.examine()).accept()
    await until(async () => (await pullAll(first.store)).ids.length === 1)
    expect(projectNames(tablet)).toEqual(['A'])
  })
})
