import { addProjects, createPair, createWorld, projectNames } from '../support/world'

const ALL_STORED = { changes: 0, files: 0, earlierVaults: 0, unconfirmed: false }

async function localOnly(world, ...projects) {
  const device = world.device('Tablet')
  device.faults.cloud.offline = true
  await device.launch()
  await device.app.setup.startLocalOnly()
  await addProjects(device, ...projects)
  device.faults.cloud.offline = false
  return device
}

async function twoVaults() {
  const world = createWorld()
  const tablet = await localOnly(world, 'Mine')
  const phone = await world.launch('Phone')
  await addProjects(phone, 'Theirs')
  return { world, phone, tablet }
}

describe('turning sync on', () => {
  test('uploads the vault to an empty store', async () => {
    const world = createWorld()
    const tablet = await localOnly(world, 'Mine')
    const offer = await tablet.app.sync.examine()
    expect([offer.holds, world.cloud.raw().header]).toEqual(['nothing', null])
    await offer.accept()
    expect(projectNames(await world.launch('Phone'))).toEqual(['Mine'])
  })

  test('adds projects and drafts to the vault that is there, and removes the old one', async () => {
    const { world, phone, tablet } = await twoVaults()
    tablet.vault.drafts.put('note', 'half typed')
    const offer = await tablet.app.sync.examine()
    expect(offer).toMatchObject({ holds: 'otherVault', waitingForKey: false })
    await offer.accept()
    await world.settle()
    for (const device of [phone, tablet]) expect(projectNames(device)).toEqual(['Mine', 'Theirs'])
    expect(tablet.vault.drafts.get('note')).toBe('half typed')
    expect(tablet.platform.databases.images()).toHaveLength(
      phone.platform.databases.images().length,
    )
    expect(tablet.faults.keychain.deviceKeys.size).toBe(1)
  })

  test('waits for the other vault’s key, and can be cancelled meanwhile', async () => {
    const { world, tablet } = await twoVaults()
    tablet.faults.keychain.delayed = true
    const offer = await tablet.app.sync.examine()
    expect(offer.waitingForKey).toBe(true)
    const signal = { aborted: false }
    const first = offer.accept({ signal }).catch((error) => error.code)
    signal.aborted = true
    await world.pass(2000)
    expect([await first, tablet.status.state]).toEqual(['cancelled', 'off'])
    const second = offer.accept()
    await world.pass(10_000)
    tablet.faults.keychain.delayed = false
    await world.pass(2000)
    await second
    expect(projectNames(tablet)).toEqual(['Mine', 'Theirs'])
  })

  test('does nothing when the store has changed since the user was asked', async () => {
    const world = createWorld()
    const tablet = await localOnly(world, 'Mine')
    const offer = await tablet.app.sync.examine()
    await world.launch('Phone')
    await expect(offer.accept()).rejects.toMatchObject({ code: 'storeChanged' })
    expect([tablet.status.state, world.cloud.raw().commits]).toEqual(['off', []])
  })

  test('says why the store can’t be reached', async () => {
    const tablet = await localOnly(createWorld())
    tablet.faults.cloud.account = null
    await expect(tablet.app.sync.examine()).rejects.toThrow('isn’t signed in to iCloud')
  })

  test('changes nothing on a full disk', async () => {
    const { tablet } = await twoVaults()
    tablet.faults.disk.full = true
    await expect((await tablet.app.sync.examine()).accept()).rejects.toMatchObject({
      code: 'diskFull',
    })
    expect([projectNames(tablet), tablet.status.state]).toEqual([['Mine'], 'off'])
  })

  test('carries on after a lock in the middle of the join', async () => {
    const { world, phone, tablet } = await twoVaults()
    const offer = await tablet.app.sync.examine()
    await offer.accept({ onProgress: (fraction) => fraction > 0 && tablet.app.lock() })
    expect([tablet.state.phase, tablet.app.erase.onlyHere().earlierVaults]).toEqual(['locked', 1])
    await tablet.app.unlock()
    await world.settle()
    expect(projectNames(phone)).toEqual(['Mine', 'Theirs'])
    expect(tablet.app.erase.onlyHere()).toEqual(ALL_STORED)
  })

  test('loses nothing to a kill at any write of the join', async () => {
    let writes = 0
    for (let killed = true; killed; writes++) {
      const { world, phone, tablet } = await twoVaults()
      const offer = await tablet.app.sync.examine()
      tablet.killAfterWrites(writes)
      offer.accept().catch(() => {})
      await world.settle()
      killed = tablet.dead
      await tablet.launch()
      if (tablet.status.state === 'off') await (await tablet.app.sync.examine()).accept()
      await world.settle()
      for (const device of [phone, tablet]) expect(projectNames(device)).toEqual(['Mine', 'Theirs'])
      expect(tablet.app.erase.onlyHere()).toEqual(ALL_STORED)
    }
    expect(writes).toBeGreaterThan(15)
  })
})

test('sync can be turned off and on again', async () => {
  const { world, phone, tablet } = await createPair()
  await tablet.app.sync.turnOff()
  await addProjects(phone, 'A')
  await addProjects(tablet, 'B')
  expect([projectNames(phone), projectNames(tablet)]).toEqual([['A'], ['B']])
  const offer = await tablet.app.sync.examine()
  expect(offer.holds).toBe('thisVault')
  await offer.accept()
  await world.settle()
  for (const device of [phone, tablet]) expect(projectNames(device)).toEqual(['A', 'B'])
})

describe('sync stops and asks', () => {
  test('when the store was erased, and uploads again with the key only if told to', async () => {
    const { world, phone, tablet } = await createPair()
    await addProjects(phone, 'A')
    await phone.app.erase.run('everywhere')
    await addProjects(tablet, 'B')
    await tablet.launch()
    await world.pass(600_000)
    expect(tablet.status).toMatchObject({ state: 'stopped', problem: { cause: 'erased' } })
    expect([world.cloud.raw().header, world.syncedKeys.size]).toEqual([null, 0])
    expect(tablet.app.erase.onlyHere().changes).toBe(2)
    await (await tablet.app.sync.examine()).accept()
    expect(projectNames(await world.launch('New'))).toEqual(['A', 'B'])
  })

  test('when the store holds another vault', async () => {
    const { world, phone, tablet } = await createPair()
    tablet.network.setOnline(false)
    await addProjects(tablet, 'Old')
    await phone.app.erase.run('everywhere')
    await phone.app.setup.retry()
    tablet.network.setOnline(true)
    await world.pass(600_000)
    expect([tablet.status.problem.cause, world.cloud.raw().commits]).toEqual(['otherVault', []])
    await (await tablet.app.sync.examine()).accept()
    await world.settle()
    expect(projectNames(phone)).toEqual(['Old'])
  })

  test('when the account has changed, and carries on when it is back', async () => {
    const { world, phone, tablet } = await createPair()
    const { account } = tablet.faults.cloud
    tablet.faults.cloud.account = 'someone-else'
    await addProjects(tablet, 'A')
    expect(tablet.status).toMatchObject({ state: 'stopped', problem: { cause: 'accountChanged' } })
    expect(world.cloud.raw('someone-else').header).toBeNull()
    tablet.faults.cloud.account = account
    await world.pass(2000)
    expect(projectNames(phone)).toEqual(['A'])
  })
})

test('a move notice that the vault’s key didn’t seal names no store, and can be overruled', async () => {
  const { world, phone, tablet } = await createPair()
  const bytes = Buffer.from(JSON.stringify({ kind: 'server', address: 'https://example.com' }))
  await phone.platform.cloud.push([], [{ entityId: phone.state.vaultId, index: 0, bytes }])
  await world.settle()
  expect(tablet.status).toMatchObject({ state: 'stopped', movedTo: null })
  const offer = await tablet.app.sync.examine()
  expect(offer.abandonedFor).toBe('another store')
  await offer.accept()
  await addProjects(tablet, 'A')
  expect(projectNames(phone)).toEqual(['A'])
})
