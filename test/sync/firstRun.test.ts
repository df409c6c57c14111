import { addProjects, createWorld, projectNames } from '../support/world'

async function worldWithVault() {
  const world = createWorld()
  const phone = await world.launch('Phone')
  await addProjects(phone, 'Harbour')
  return { world, phone, tablet: world.device('Tablet') }
}

test('a fresh install makes a 256-bit key, claims the store and opens empty without a prompt', async () => {
  const world = createWorld()
  const phone = await world.launch('Phone')
  expect(projectNames(phone)).toEqual([])
  expect(world.syncedKeys.get(world.cloud.raw().header.keyId)).toHaveLength(32)
  expect(phone.faults.lock.prompts).toEqual([])
})

test('joining a vault takes unlocking', async () => {
  const { world, tablet } = await worldWithVault()
  tablet.faults.lock.script = ['dismissed']
  await tablet.launch()
  expect(tablet.state.phase).toBe('locked')
  await tablet.app.unlock()
  await world.settle()
  expect(projectNames(tablet)).toEqual(['Harbour'])
})

test('of two new devices at once, the loser joins the winner and takes back its key', async () => {
  const world = createWorld()
  const devices = [world.device('Phone'), world.device('Tablet')]
  const claims = devices.map((device) => jest.spyOn(device.platform.cloud, 'claim'))
  await Promise.all(devices.map((device) => device.launch()))
  for (const claim of claims) expect(claim).toHaveBeenCalledTimes(1)
  await addProjects(devices[1], 'Harbour')
  expect(projectNames(devices[0])).toEqual(['Harbour'])
  expect([...world.syncedKeys.keys()]).toEqual([world.cloud.raw().header.keyId])
})

test.each([
  ['is refused at first', { quotaFull: true }],
  ['loses its acknowledgement', { lostAcknowledgements: 1 }],
])('a claim that %s leaves one key', async (_, fault) => {
  const world = createWorld()
  const phone = world.device('Phone')
  Object.assign(phone.faults.cloud, fault)
  await phone.launch()
  expect(phone.state).toMatchObject({ phase: 'noStore', cause: 'unreachable' })
  await world.pass(30_000)
  phone.faults.cloud.quotaFull = false
  await world.pass(60_000)
  expect([phone.state.phase, world.syncedKeys.size]).toEqual(['unlocked', 1])
})

test('a key that arrives late is waited for, with few calls to the store', async () => {
  const { world, tablet } = await worldWithVault()
  const status = jest.spyOn(tablet.platform.cloud, 'status')
  tablet.faults.keychain.delayed = true
  await tablet.launch()
  await world.pass(60_000)
  expect(tablet.state).toEqual({ phase: 'waitingForKey', vaultIn: 'store' })
  expect(status).toHaveBeenCalledTimes(2)
  tablet.faults.keychain.delayed = false
  await world.pass(2000)
  expect([projectNames(tablet), world.syncedKeys.size]).toEqual([['Harbour'], 1])
})

test('a local-only vault, as a way out of waiting, leaves the store untouched', async () => {
  const { world, tablet } = await worldWithVault()
  const before = world.cloud.raw()
  tablet.faults.keychain.delayed = true
  await tablet.launch()
  await tablet.app.setup.startLocalOnly()
  tablet.faults.keychain.delayed = false
  await addProjects(tablet, 'Mine')
  await tablet.launch()
  await world.pass(600_000)
  expect([projectNames(tablet), tablet.status.state]).toEqual([['Mine'], 'off'])
  expect([world.cloud.raw(), world.syncedKeys.size]).toEqual([before, 2])
})

test.each([
  ['signedOut', (device) => (device.faults.cloud.account = null)],
  ['unreachable', (device) => (device.faults.cloud.offline = true)],
  ['unreachable', (device) => (device.faults.cloud.hang = true)],
  ['noCloud', (device) => (device.platform.cloud = null)],
])('%s makes nothing until the user picks a local-only vault', async (cause, cut) => {
  const world = createWorld()
  const phone = world.device('Phone')
  cut(phone)
  await phone.launch()
  await world.pass(20_000)
  expect([phone.state, world.syncedKeys.size]).toMatchObject([{ phase: 'noStore', cause }, 0])
  await phone.app.setup.startLocalOnly()
  await world.pass(60_000)
  expect([projectNames(phone), phone.status.label]).toEqual([[], 'On this device only'])
})

test('a keychain that can’t be read is never taken for one without the key', async () => {
  const { world, phone, tablet } = await worldWithVault()
  for (const device of [phone, tablet]) {
    device.faults.keychain.failing = true
    await device.launch()
    expect(device.state).toMatchObject({ phase: 'failed', cause: 'keychain' })
    device.faults.keychain.failing = false
    await world.pass(2000)
    expect(projectNames(device)).toEqual(['Harbour'])
  }
})

test('a key that doesn’t fit the header joins nothing', async () => {
  const { world, tablet } = await worldWithVault()
  world.syncedKeys.set(world.cloud.raw().header.keyId, new Uint8Array(32))
  await tablet.launch()
  expect(tablet.state.message).toContain('doesn’t open this vault')
})

test('a vault of a newer format asks for an update', async () => {
  const world = createWorld()
  await world.cloud.connect().claim({ format: 2, vaultId: 'v', keyId: 'k', check: '' })
  const phone = await world.launch('Phone')
  expect(phone.state).toMatchObject({ phase: 'failed', cause: 'newerFormat' })
})

describe('a database whose key is missing', () => {
  async function restoredPhone() {
    const { world, phone } = await worldWithVault()
    phone.network.setOnline(false)
    await addProjects(phone, 'Unsent')
    Object.assign(phone.faults.keychain, {
      deviceKeys: new Map(),
      arrived: new Set(),
      delayed: true,
    })
    await phone.launch()
    return { world, phone }
  }

  test('waits for it', async () => {
    const { world, phone } = await restoredPhone()
    expect(phone.state).toEqual({ phase: 'waitingForKey', vaultIn: 'device' })
    phone.faults.keychain.delayed = false
    await world.pass(2000)
    expect(projectNames(phone)).toEqual(['Harbour', 'Unsent'])
  })

  test.each([
    ['survives in iCloud, never having been added,', false],
    ['goes from iCloud, having been added,', true],
  ])('%s when the new local vault is erased everywhere', async (_, added) => {
    const { world, phone } = await restoredPhone()
    const { keyId } = world.cloud.raw().header
    await phone.app.setup.startLocalOnly()
    phone.faults.cloud.offline = false
    phone.faults.keychain.delayed = !added
    await phone.launch()
    await phone.app.erase.run('everywhere')
    expect([world.cloud.raw().header !== null, world.syncedKeys.has(keyId)]).toEqual([
      !added,
      !added,
    ])
  })

  test('is kept beside a new local vault, and added to it when the key is back', async () => {
    const { world, phone } = await restoredPhone()
    await phone.app.setup.startLocalOnly()
    await world.settle()
    await addProjects(phone, 'Meanwhile')
    expect(phone.app.erase.onlyHere().earlierVaults).toBe(1)
    phone.faults.keychain.delayed = false
    await phone.launch()
    expect(projectNames(phone)).toEqual(['Harbour', 'Meanwhile', 'Unsent'])
    expect(phone.app.erase.onlyHere().earlierVaults).toBe(0)
  })
})

test('a first run survives a kill at any write', async () => {
  let writes = 0
  for (let killed = true; killed; writes++) {
    const world = createWorld()
    const phone = world.device('Phone')
    phone.killAfterWrites(writes)
    await phone.launch()
    killed = phone.dead
    await phone.launch()
    await addProjects(phone, 'Harbour')
    expect(projectNames(await world.launch('Tablet'))).toEqual(['Harbour'])
  }
  expect(writes).toBeGreaterThan(5)
})

test('a synced key that was lost is put back at the next unlock', async () => {
  const { world, phone, tablet } = await worldWithVault()
  world.syncedKeys.clear()
  await tablet.launch()
  phone.app.lock()
  await phone.app.unlock()
  await world.pass(2000)
  expect(projectNames(tablet)).toEqual(['Harbour'])
})

test('with the key gone for good, deleting the vault from iCloud ends the wait', async () => {
  const { world, phone, tablet } = await worldWithVault()
  phone.kill()
  world.syncedKeys.clear()
  await tablet.launch()
  await world.cloud.connect().erase()
  await world.pass(60_000)
  expect([projectNames(tablet), tablet.status.label]).toEqual([[], 'Up to date'])
})
