import { addProjects, projectNames } from '../support/world'
import { accessOf, android, killAfterEach, pair, setUp } from './apps'
import { pullAll, setupToken } from './clients'
import { describeServer, until } from './harness'

describeServer('real apps on the server', (site) => {
  killAfterEach()

  async function relaunch(device) {
    await device.launch()
    await device.app.sync.now()
  }

  async function createPair() {
    const phone = await setUp(await android('Quayside phone'), site.address)
    return {
      first: await accessOf(phone),
      phone,
      tablet: await pair(await android('Tablet'), phone),
    }
  }

  const untilShown = (device, count) => until(() => projectNames(device).length === count)

  test('a dump holds no name, value, key, token or code', async () => {
    const { first, phone, tablet } = await createPair()
    const project = await phone.vault.projects.create({ name: 'Harbourmaster' })
    const secret = { name: 'STRIPE_SECRET', value: 'sk_live_plainly', note: 'rotate quarterly' }
    const { id } = await phone.vault.secrets.create(project.id, secret)
    await until(() => tablet.vault.secrets.list(project.id).length === 1)
    expect(tablet.vault.secrets.reveal(id).value).toBe(secret.value)
    await until(async () => (await phone.app.server.devices())[0].name === 'Quayside phone')
    const { code } = await phone.app.server.offerCode()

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
    const { first, phone, tablet } = await createPair()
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
    const fresh = await pair(await android('New'), tablet)
    await untilShown(fresh, 3)
    await addProjects(fresh, 'D')
    await relaunch(phone)
    await untilShown(phone, 4)
    expect(projectNames(fresh)).toEqual(['A', 'B', 'C', 'D'])
  })

  test('after an erase, another device keeps its data and can upload it again', async () => {
    const { phone, tablet } = await createPair()
    const { store } = await accessOf(tablet)
    await addProjects(phone, 'A')
    await untilShown(tablet, 1)
    await phone.app.erase.run('everywhere')
    await until(() => tablet.status.problem?.cause === 'erased')

    await (await tablet.app.sync.examine()).accept()
    await until(async () => (await pullAll(store)).ids.length === 1)
    expect(projectNames(tablet)).toEqual(['A'])
  })
})
