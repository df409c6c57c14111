import { addProjects, createPair, projectNames } from '../support/world'

const ALL_STORED = { changes: 0, files: 0, earlierVaults: 0, unconfirmed: false }

async function withProject() {
  const pair = await createPair()
  const { id } = await pair.phone.vault.projects.create({ name: 'Harbour' })
  await pair.phone.platform.disk.write(
    `chunks/${pair.phone.state.vaultId}/file/0`,
    new Uint8Array(9),
  )
  await pair.world.settle()
  const traces = ({ platform, faults }) => ({
    databases: platform.databases.images().filter((image) => image.includes(id)).length,
    chunks: faults.disk.files.size,
    keys: faults.keychain.deviceKeys.size,
  })
  return { ...pair, traces }
}

const NONE = { databases: 0, chunks: 0, keys: 0 }
const ALL = { databases: 1, chunks: 1, keys: 1 }

test('counts what exists only here', async () => {
  const { phone } = await withProject()
  expect(phone.app.erase.onlyHere()).toEqual(ALL_STORED)
  phone.network.setOnline(false)
  await addProjects(phone, 'A', 'B')
  expect(phone.app.erase.onlyHere().changes).toBe(2)
  await phone.app.sync.turnOff()
  expect(phone.app.erase.onlyHere().changes).toBe(3)
})

test('erases nothing unless the user confirms', async () => {
  const { phone, traces } = await withProject()
  phone.faults.lock.script = ['failed']
  expect([await phone.app.erase.run('everywhere'), traces(phone)]).toEqual([false, ALL])
})

test('this device only leaves the store and the synced key, and rejoins only when asked', async () => {
  const { world, phone, tablet, traces } = await withProject()
  await phone.app.erase.run('device')
  await phone.launch()
  phone.network.setOnline(true)
  await world.pass(600_000)
  expect([phone.state, traces(phone)]).toEqual([{ phase: 'erased' }, NONE])
  expect(tablet.status.state).toBe('idle')
  await phone.app.setup.retry()
  await world.settle()
  expect(projectNames(phone)).toEqual(['Harbour'])
})

test.each([true, false])(
  'everywhere, with sync on: %s, leaves other devices their data',
  async (on) => {
    const { world, phone, tablet, traces } = await withProject()
    if (!on) await phone.app.sync.turnOff()
    await phone.app.erase.run('everywhere')
    expect(world.cloud.raw()).toEqual({ header: null, commits: [], records: [] })
    expect([world.syncedKeys.size, traces(phone)]).toEqual([0, NONE])
    await tablet.launch()
    expect([projectNames(tablet), tablet.status.state]).toEqual([['Harbour'], 'stopped'])
  },
)

test('everywhere erases nothing while the store can’t be reached', async () => {
  const { world, phone, tablet } = await withProject()
  phone.network.setOnline(false)
  await expect(phone.app.erase.run('everywhere')).rejects.toMatchObject({ code: 'offline' })
  phone.network.setOnline(true)
  await addProjects(phone, 'Quay')
  expect(projectNames(tablet)).toEqual(['Harbour', 'Quay'])
  await phone.launch()
  expect([projectNames(phone), world.syncedKeys.size]).toEqual([['Harbour', 'Quay'], 1])
})

test('everywhere spares another vault that has taken the store', async () => {
  const { world, phone, tablet } = await withProject()
  await phone.app.erase.run('everywhere')
  await phone.app.setup.retry()
  await addProjects(phone, 'New')
  await tablet.app.erase.run('everywhere')
  expect(projectNames(await world.launch('Third'))).toEqual(['New'])
})

test.each([
  ['device', 1],
  ['everywhere', 0],
])('an erase of %s is finished after a kill at any write', async (scope, left) => {
  // The record of it comes first, but for the key that this device leaves behind.
  let writes = 1 + left
  for (let killed = true; killed; writes++) {
    const { world, phone, traces } = await withProject()
    phone.killAfterWrites(writes)
    phone.app.erase.run(scope).catch(() => {})
    await world.settle()
    killed = phone.dead
    await phone.launch()
    expect([phone.state, traces(phone)]).toEqual([{ phase: 'erased' }, NONE])
    expect([world.syncedKeys.size, world.cloud.raw().commits.length]).toEqual([left, left])
  }
  expect(writes).toBeGreaterThan(5)
})

test('an interrupted erase says so while offline, and then finishes', async () => {
  const { world, phone } = await withProject()
  phone.faults.cloud.hang = true
  phone.app.erase.run('everywhere').catch(() => {})
  await world.settle()
  Object.assign(phone.faults.cloud, { hang: false, offline: true })
  await phone.launch()
  expect(phone.state.message).toContain('The erase hasn’t finished')
  phone.network.setOnline(true)
  await world.settle()
  expect([phone.state.phase, world.cloud.raw().header]).toEqual(['erased', null])
})

test('an interrupted erase that has to be called off says so until that is dismissed', async () => {
  const { world, phone } = await withProject()
  phone.faults.cloud.hang = true
  phone.app.erase.run('everywhere').catch(() => {})
  await world.settle()
  Object.assign(phone.faults.cloud, { hang: false, account: null })
  await phone.launch()
  await phone.launch()
  expect(projectNames(phone)).toEqual(['Harbour'])
  expect(phone.app.shortfall.get().message).toMatch(/called off.*isn’t signed in to iCloud/)
  await phone.app.shortfall.dismiss()
  expect(phone.app.shortfall.get()).toBeNull()
})

test.each([
  ['the account is gone', { account: null }],
  ['the store is out of reach', { offline: true }],
])('nothing counts as safely stored while %s', async (_, fault) => {
  const { phone } = await withProject()
  Object.assign(phone.faults.cloud, fault)
  await phone.app.sync.now()
  expect(phone.app.erase.onlyHere()).toMatchObject({ changes: 0, unconfirmed: true })
})

test('this device only doesn’t take the last copy of the key with it', async () => {
  const { world, phone } = await withProject()
  world.syncedKeys.clear()
  await phone.app.erase.run('device')
  await phone.app.setup.retry()
  await world.settle()
  expect(projectNames(phone)).toEqual(['Harbour'])
})
