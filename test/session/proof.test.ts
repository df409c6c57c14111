import { cheapCrypto as crypto, exportBackup, restore } from '../backup/support'
import { addProjects, createPair, createWorld, projectNames } from '../support/world'

const refuseAll = ({ faults }) =>
  (faults.lock.answers = { biometrics: 'failed', passcode: 'failed' })
const shown = (device) => (device.state.phase === 'unlocked' ? projectNames(device) : [])

test('an empty local vault is no way into the one in iCloud', async () => {
  const world = createWorld()
  await addProjects(await world.launch('Phone'), 'Harbour')
  const tablet = world.device('Tablet')
  refuseAll(tablet)
  tablet.network.setOnline(false)
  await tablet.launch()
  await tablet.app.setup.startLocalOnly()
  tablet.network.setOnline(true)
  const offer = await tablet.app.sync.examine()
  await expect(offer.accept()).rejects.toMatchObject({ code: 'cancelled' })
  await world.settle()
  expect([shown(tablet), tablet.status.state]).toEqual([[], 'off'])
})

test('a restore that was killed at any write shows nothing until it is unlocked', async () => {
  const phone = await createWorld().launch('Phone', { crypto })
  await addProjects(phone, 'Harbour')
  const backup = await exportBackup(phone)
  for (let writes = 0, killed = true; killed; writes++) {
    const world = createWorld()
    const device = await world.launch('New', { crypto, cloud: null })
    device.killAfterWrites(writes)
    restore(device, backup).catch(() => {})
    await world.settle()
    killed = device.dead
    refuseAll(device)
    await device.launch()
    expect(shown(device)).toEqual([])
  }
})

test('a new vault that opened unasked locks before it shows another device’s work', async () => {
  const { phone, tablet } = await createPair()
  const announced = jest.fn()
  phone.vault.subscribe(announced)
  refuseAll(phone)
  await addProjects(tablet, 'Harbour')
  expect([phone.state.phase, announced.mock.calls]).toEqual(['locked', []])
})

test('it asks once for that, and not for its own work', async () => {
  const { phone, tablet } = await createPair()
  await addProjects(phone, 'A')
  expect(phone.faults.lock.prompts).toHaveLength(0)
  await addProjects(tablet, 'B')
  await addProjects(tablet, 'C')
  expect([shown(phone), phone.faults.lock.prompts.length]).toEqual([['A', 'B', 'C'], 1])
})
