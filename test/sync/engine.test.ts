import { randomUUID } from 'node:crypto'
import { addProjects, createPair, createWorld, projectNames } from '../support/world'

const noticesOn = (device) => device.status.notices.map(({ title }) => title)
const many = (count) => Array.from({ length: count }, (_, at) => `P${String(at).padStart(4, '0')}`)

function callTimes(device, method) {
  const times = []
  const original = device.platform.cloud[method]
  device.platform.cloud[method] = (...args) => {
    times.push(device.clock.uptime())
    return original(...args)
  }
  return times
}

test('an edit reaches the other device by itself', async () => {
  const { phone, tablet } = await createPair()
  await addProjects(phone, 'Harbour')
  expect(projectNames(tablet)).toEqual(['Harbour'])
  expect(phone.status).toMatchObject({
    state: 'idle',
    label: 'Up to date',
    pending: 0,
    lastSyncAt: phone.clock.now(),
  })
})

test('offline edits of different fields queue, survive a kill, and merge when the network returns', async () => {
  const { world, phone, tablet } = await createPair()
  const project = await phone.vault.projects.create({ name: 'Harbour' })
  const { id } = await phone.vault.secrets.create(project.id, { name: 'KEY', value: 'one' })
  await world.settle()
  for (const device of [phone, tablet]) device.network.setOnline(false)
  await phone.vault.secrets.save(phone.vault.secrets.open(id), { value: 'two' })
  await tablet.vault.secrets.save(tablet.vault.secrets.open(id), { name: 'API_KEY' })
  await addProjects(phone, 'Quay')
  await phone.launch()
  expect(phone.status).toMatchObject({ state: 'offline', label: 'Offline – 2 changes pending' })
  expect(tablet.status.label).toBe('Offline – 1 change pending')

  for (const device of [phone, tablet]) device.network.setOnline(true)
  await world.settle()
  for (const device of [phone, tablet]) {
    expect(device.vault.secrets.open(id).values).toMatchObject({ name: 'API_KEY', value: 'two' })
    expect(device.status.state).toBe('idle')
  }
})

test('retries back off up to five minutes, and edits don’t cut the wait short', async () => {
  const { world, phone } = await createPair()
  phone.faults.cloud.offline = true
  const times = callTimes(phone, 'status')
  await addProjects(phone, 'A')
  await addProjects(phone, 'B')
  expect(times).toHaveLength(1)
  await world.pass(3_600_000)
  const gaps = times.slice(1).map((time, at) => time - times[at])
  for (const [at, gap] of gaps.entries()) {
    const ceiling = Math.min(2000 * 2 ** at, 300_000)
    expect(gap).toBeGreaterThanOrEqual(ceiling / 2)
    expect(gap).toBeLessThanOrEqual(ceiling)
  }
  expect(new Set(gaps.slice(8)).size).toBeGreaterThan(1)
})

test('nothing calls the store before its retry-after', async () => {
  const { world, phone, tablet } = await createPair()
  phone.faults.cloud.busyForMs = 90_000
  await addProjects(phone, 'A')
  expect(phone.status.problem.cause).toBe('busy')
  phone.faults.cloud.busyForMs = null
  const times = callTimes(phone, 'status')
  await phone.app.sync.now()
  phone.network.setOnline(true)
  await world.pass(89_999)
  expect(times).toEqual([])
  await world.pass(10_000)
  expect(projectNames(tablet)).toEqual(['A'])
})

test('without hints it pulls on returning to the app, and now and then', async () => {
  const { world, phone, tablet } = await createPair()
  tablet.faults.cloud.silent = true
  await addProjects(phone, 'A')
  expect(projectNames(tablet)).toEqual([])
  tablet.presence.set('background')
  tablet.presence.set('active')
  await world.settle()
  expect(projectNames(tablet)).toEqual(['A'])
  await addProjects(phone, 'B')
  await world.pass(120_000)
  expect(projectNames(tablet)).toEqual(['A', 'B'])
})

test('a store that hangs holds up neither unlock nor a save, and counts as offline', async () => {
  const { world, phone, tablet } = await createPair()
  phone.faults.cloud.hang = true
  await phone.launch()
  await addProjects(phone, 'A')
  expect(phone.status.state).toBe('syncing')
  await world.pass(15_000)
  expect(phone.status.label).toBe('Offline – 1 change pending')
  phone.faults.cloud.hang = false
  await world.pass(20_000)
  expect(projectNames(tablet)).toEqual(['A'])
})

test('a pull that is slower than the limit gets longer next time', async () => {
  const { world, phone, tablet } = await createPair()
  const { pull } = tablet.platform.cloud
  tablet.platform.cloud.pull = (token) =>
    new Promise((resolve) => tablet.clock.after(100_000, () => resolve(pull(token))))
  await addProjects(phone, 'A')
  await world.pass(170_000)
  expect(projectNames(tablet)).toEqual(['A'])
})

test('a full store keeps the queue, explains itself and still gives', async () => {
  const { phone, tablet } = await createPair()
  phone.faults.cloud.quotaFull = true
  await addProjects(phone, 'Mine')
  await addProjects(tablet, 'Theirs')
  expect(projectNames(phone)).toEqual(['Mine', 'Theirs'])
  expect(phone.status).toMatchObject({ state: 'error', pending: 1, problem: { cause: 'quota' } })
  expect(phone.status.problem.explanation).toContain('no room left in iCloud')
  phone.faults.cloud.quotaFull = false
  await phone.app.sync.now()
  expect(phone.status).toMatchObject({ pending: 0, problem: null })
})

test('signing out keeps the queue until the user is back', async () => {
  const { world, phone, tablet } = await createPair()
  const { account } = phone.faults.cloud
  phone.faults.cloud.account = null
  await addProjects(phone, 'A')
  expect(phone.status).toMatchObject({ state: 'error', label: 'Signed out – 1 change pending' })
  phone.faults.cloud.account = account
  await world.pass(2000)
  expect(projectNames(tablet)).toEqual(['A'])
})

test('a lost acknowledgement stores the commit once', async () => {
  const { world, phone } = await createPair()
  phone.faults.cloud.lostAcknowledgements = 1
  await addProjects(phone, 'A')
  expect(phone.status.pending).toBe(1)
  await world.pass(2000)
  expect([phone.status.pending, world.cloud.raw().commits.length]).toEqual([0, 1])
})

test('a push that was acknowledged but not kept is sent again', async () => {
  const { world, phone, tablet } = await createPair()
  jest.spyOn(phone.platform.cloud, 'push').mockResolvedValueOnce()
  await addProjects(phone, 'A')
  expect(phone.status.pending).toBe(1)
  await world.pass(2000)
  expect(projectNames(tablet)).toEqual(['A'])
})

test('a commit that a pull skipped is found by pulling from the start', async () => {
  const { world, phone } = await createPair()
  const { pull } = phone.platform.cloud
  jest
    .spyOn(phone.platform.cloud, 'pull')
    .mockImplementationOnce(async (token) => ({ ...(await pull(token)), commits: [] }))
  await addProjects(phone, 'A')
  expect(phone.status.pending).toBe(1)
  await world.pass(20_000)
  expect(phone.status).toMatchObject({ state: 'idle', pending: 0 })
})

test('a rolled-back store is healed by any device, which sends only what is missing', async () => {
  const { world, phone, tablet } = await createPair()
  await addProjects(phone, 'A')
  const dump = world.cloud.snapshot()
  await addProjects(phone, 'B', 'C')
  phone.kill()
  const push = jest.spyOn(tablet.platform.cloud, 'push')
  world.cloud.rollBack(dump)
  await world.settle()
  expect(push.mock.calls.flatMap(([commits]) => commits)).toHaveLength(2)
  expect(projectNames(await world.launch('New'))).toEqual(['A', 'B', 'C'])
})

test('a gap is reported until its commit arrives', async () => {
  const { world, phone } = await createPair()
  const empty = world.cloud.snapshot()
  await addProjects(phone, 'A', 'B')
  const [first, second] = world.cloud.raw().commits
  const other = createWorld()
  other.cloud.rollBack(empty)
  for (const [id, key] of world.syncedKeys) other.syncedKeys.set(id, key)
  await other.cloud.connect().push([second], [])
  const device = await other.launch('New')
  expect(projectNames(device)).toEqual(['B'])
  expect(noticesOn(device)).toEqual(['Waiting for 1 earlier change from another device'])
  await other.cloud.connect().push([first], [])
  await other.settle()
  expect([projectNames(device), noticesOn(device)]).toEqual([['A', 'B'], []])
})

test('a first sync over repeated and reordered pages shows progress, and resumes where it broke', async () => {
  const world = createWorld()
  const phone = await world.launch('Phone')
  expect(phone.status.firstSync).toBeNull()
  await addProjects(phone, ...many(60))
  const tablet = world.device('Tablet')
  Object.assign(tablet.faults.cloud, { pageSize: 10, repeatPages: true, reorderPages: true })
  const { pull } = tablet.platform.cloud
  const tokens = []
  tablet.platform.cloud.pull = (token) => {
    tablet.faults.cloud.offline = tokens.push(token) === 5
    return pull(token)
  }
  await tablet.launch()
  expect(tablet.status.firstSync).toEqual({ received: 20, indexed: 20 })
  tablet.faults.cloud.offline = false
  await tablet.launch()
  expect(tokens[5]).toBe(tokens[4])
  expect([projectNames(tablet), tablet.status.firstSync]).toEqual([many(60), null])
})

test('a long queue goes up in batches, with pulls between them', async () => {
  const { world, phone, tablet } = await createPair()
  phone.network.setOnline(false)
  await addProjects(phone, ...many(1200))
  const push = jest.spyOn(phone.platform.cloud, 'push')
  const pull = jest.spyOn(phone.platform.cloud, 'pull')
  phone.network.setOnline(true)
  await world.settle()
  expect(push.mock.calls.map(([commits]) => commits.length)).toEqual([1000, 200])
  expect(pull.mock.invocationCallOrder[0]).toBeLessThan(push.mock.invocationCallOrder[1])
  expect(projectNames(tablet)).toHaveLength(1200)
})

test('a locked device sends and receives, and indexes after unlocking with no network', async () => {
  const { world, phone, tablet } = await createPair()
  tablet.network.setOnline(false)
  await addProjects(tablet, 'B')
  tablet.app.lock()
  tablet.network.setOnline(true)
  await addProjects(phone, 'A')
  expect(projectNames(phone)).toEqual(['A', 'B'])
  tablet.network.setOnline(false)
  await tablet.app.unlock()
  await world.settle()
  expect(projectNames(tablet)).toEqual(['A', 'B'])
})

test('locking in the middle of a pull makes nothing unreadable', async () => {
  const { world, phone, tablet } = await createPair()
  tablet.network.setOnline(false)
  await addProjects(phone, ...many(50))
  tablet.faults.cloud.pageSize = 5
  tablet.vault.subscribe(tablet.app.lock)
  tablet.network.setOnline(true)
  await world.settle()
  expect([tablet.state.phase, tablet.status.problem]).toEqual(['locked', null])
  await tablet.app.unlock()
  await world.settle()
  expect(projectNames(tablet)).toEqual(many(50))
  expect(tablet.status.health).toEqual({ unindexed: 0, missing: 0, newer: 0, unreadable: 0 })
})

test('a full disk is named, and skips nothing', async () => {
  const { world, phone, tablet } = await createPair()
  tablet.faults.disk.full = true
  await addProjects(phone, 'A')
  expect(tablet.status).toMatchObject({ state: 'error', problem: { cause: 'diskFull' } })
  tablet.faults.disk.full = false
  await world.pass(5000)
  expect([projectNames(tablet), tablet.status.state]).toEqual([['A'], 'idle'])
})

test.each([
  ['on its way is fetched again', true, ['A'], []],
  ['in the store is reported', false, [], ['1 change can’t be read']],
])('a commit damaged %s', async (_, passing, names, notices) => {
  const { world, phone, tablet } = await createPair()
  tablet.network.setOnline(false)
  await addProjects(phone, 'A')
  const repair = world.cloud.corrupt(world.cloud.raw().commits[0].id)
  const { fetchCommit } = tablet.platform.cloud
  const fetches = jest.spyOn(tablet.platform.cloud, 'fetchCommit').mockImplementation((id) => {
    if (passing) repair()
    return fetchCommit(id)
  })
  tablet.network.setOnline(true)
  await world.pass(300_000)
  expect([projectNames(tablet), noticesOn(tablet)]).toEqual([names, notices])
  expect(fetches).toHaveBeenCalledTimes(1)
})

test('commits of a newer format ask for an update, and are kept', async () => {
  const { world, phone } = await createPair()
  const dump = world.cloud.snapshot()
  const newer = { id: randomUUID(), data: '{"format":2}\nAAAA' }
  await world.cloud.connect().push([newer], [])
  await world.settle()
  expect(noticesOn(phone)).toEqual(['Update Mortise to see 1 change'])
  world.cloud.rollBack(dump)
  await world.settle()
  expect(world.cloud.raw().commits).toEqual([newer])
})

test('no name or value reaches a database file, the preferences or the store', async () => {
  const { world, phone, tablet } = await createPair()
  const project = await phone.vault.projects.create({ name: 'Harbourmaster' })
  const secret = { name: 'STRIPE_SECRET', value: 'sk_live_plainly', note: 'rotate quarterly' }
  await phone.vault.secrets.create(project.id, secret)
  phone.vault.drafts.put('secret', { value: 'half typed' })
  await world.pass(1000)
  expect(tablet.vault.secrets.list(project.id)).toHaveLength(1)

  const stored = Buffer.concat([
    Buffer.from(JSON.stringify([world.cloud.raw(), [...phone.faults.preferences]])),
    ...[phone, tablet].flatMap((device) => device.platform.databases.images()),
  ])
  expect(stored.includes(project.id)).toBe(true)
  const key = Buffer.from([...world.syncedKeys.values()][0])
  const texts = ['Harbourmaster', 'half typed', ...Object.values(secret)]
  for (const bytes of [key, ...texts.map((text) => Buffer.from(text))]) {
    for (const form of [bytes, bytes.toString('hex'), bytes.toString('base64').slice(0, -4)])
      expect(stored.includes(form)).toBe(false)
  }
})
