import { cheapCrypto as crypto, exportBackup, restore } from '../backup/support'
import { addProjects, createPair, createWorld, projectNames } from '../support/world'

const refuseAll = ({ faults }) =>
  (faults.lock.answers = { biometrics: 'failed', passcode: 'failed' })
const shown = (device) => (device.state.phase === 'unlocked' ? projectNames(device) : [])

async function joinWithoutPassingTheLock(device) {
  refuseAll(device)
  await device.app.setup.startLocalOnly()
  device.faults.cloud.offline = false
  await Promise.allSettled([device.app.sync.examine().then((offer) => offer.accept())])
  await device.app.sync.now()
  return shown(device)
}

test('a new local vault is no way round the lock after a reinstall', async () => {
  const world = createWorld()
  await addProjects(await world.launch('Phone'), 'Harbour')
  const reinstalled = world.device('Phone')
  reinstalled.faults.cloud.offline = true
  await reinstalled.launch()
  expect(await joinWithoutPassingTheLock(reinstalled)).toEqual([])
})

test('a new local vault is no way round the lock after an erase', async () => {
  const phone = await createWorld().launch('Phone')
  await addProjects(phone, 'Harbour')
  await phone.app.erase.run('device')
  expect(await joinWithoutPassingTheLock(phone)).toEqual([])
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

test('a vault that opened empty locks when the prompt for its first arrival breaks', async () => {
  const { world, phone, tablet } = await createPair()
  phone.platform.reportError = () => {}
  jest.spyOn(phone.platform.lock, 'authenticate').mockRejectedValueOnce(new Error('No activity'))
  await addProjects(tablet, 'Harbour')
  expect(phone.state.phase).toBe('locked')
  await phone.app.unlock()
  await world.settle()
  expect(shown(phone)).toEqual(['Harbour'])
})
