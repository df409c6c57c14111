import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createFileDatabases } from '@mortise/node/databases'
import { addFile, chunksOnDisk, digestOf, MB, noise, projectOf, sha256 } from '../files/support'
import { settle } from '../support/device'
import { addProjects, createWorld, projectNames } from '../support/world'
import { cheapCrypto as crypto, exportBackup, restore } from './support'

const contents = noise(MB + 1)

async function backedUp(options) {
  const world = createWorld()
  const phone = await world.launch('Phone', { crypto, ...options })
  const file = await addFile(phone, 'build.bin', contents)
  const project = await projectOf(phone)
  const facts = async (device) => ({
    history: device.vault.history.ofProject(project),
    digest: await digestOf(device, file),
    onDisk: chunksOnDisk(device),
    deviceItems: [...device.faults.keychain.deviceItems.keys()],
  })
  const whole = { ...(await facts(phone)), digest: sha256(contents) }
  return { world, phone, facts, whole, backup: await exportBackup(phone) }
}

const withoutCloud = () => createWorld().launch('New', { crypto, cloud: null })
const withOwnVault = () => createWorld().launch('New', { crypto })

function whileAdding(device, act) {
  const stop = device.app.restore.state.subscribe(({ step, fraction }) => {
    if (step !== 'adding' || fraction === 0) return
    stop()
    act()
  })
}

test('on a first run it becomes the vault, on a device that never had the key', async () => {
  const { phone, backup, facts, whole } = await backedUp()
  const device = await withoutCloud()
  await expect(restore(device, backup, { passphrase: 'a guess' })).rejects.toThrow('Wrong')
  expect([device.state.phase, device.faults.keychain.deviceKeys.size]).toEqual(['noStore', 0])
  await restore(device, backup)
  await device.launch()
  expect([await facts(device), device.state.vaultId]).toEqual([whole, phone.state.vaultId])
})

test('it gives a waiting device the key, and so what came after the backup', async () => {
  const { world, phone, backup } = await backedUp()
  await addProjects(phone, 'Later')
  world.syncedKeys.clear()
  const tablet = await world.launch('Tablet', { crypto })
  expect(tablet.state.phase).toBe('waitingForKey')
  await restore(tablet, backup)
  expect([projectNames(tablet), tablet.status.state]).toEqual([['Harbour', 'Later'], 'idle'])
})

test('another vault’s backup leaves the awaited store untouched', async () => {
  const [{ world }, { backup, facts, whole }] = [await backedUp(), await backedUp()]
  world.syncedKeys.clear()
  const { commits } = world.cloud.raw()
  const tablet = await world.launch('Tablet', { crypto })
  await restore(tablet, backup)
  expect([await facts(tablet), tablet.status.state]).toEqual([whole, 'off'])
  expect(world.cloud.raw().commits).toEqual(commits)
})

test('it gives a local vault its lost key back', async () => {
  const { world, phone, backup } = await backedUp()
  await phone.app.sync.turnOff()
  await addProjects(phone, 'Only here')
  world.syncedKeys.clear()
  phone.faults.keychain.deviceKeys.clear()
  await phone.launch()
  expect(phone.state).toEqual({ phase: 'waitingForKey', vaultIn: 'device' })
  await restore(phone, backup)
  expect(projectNames(phone)).toEqual(['Harbour', 'Only here'])
})

test('on an erased device it uploads nothing unasked', async () => {
  const { world, phone, backup, facts, whole } = await backedUp()
  await phone.app.erase.run('everywhere')
  await restore(phone, backup)
  await phone.launch()
  expect([await facts(phone), world.cloud.raw().header]).toEqual([whole, null])
})

test('it fills the vault that takes a damaged one’s place', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'mortise-'))
  const { phone, backup, facts, whole } = await backedUp({ databases: createFileDatabases(folder) })
  try {
    await phone.app.sync.turnOff()
    phone.kill()
    const database = readdirSync(folder).find((name) => /^vault.*\.db$/.test(name))
    writeFileSync(join(folder, database), Buffer.alloc(4096, 7))
    await phone.launch()
    expect(phone.state.cause).toBe('databaseDamaged')
    await restore(phone, backup)
    expect(await facts(phone)).toEqual(whole)
    expect(readdirSync(folder)).toContain(database)
  } finally {
    phone.kill()
    rmSync(folder, { recursive: true })
  }
})

test.each([
  ['no vault', withoutCloud],
  ['a vault', withOwnVault],
])('with %s, a kill at any write leaves nothing or finishes by itself', async (_, launch) => {
  const { backup, facts, whole } = await backedUp()
  let outcomes = ''
  for (let killed = true; killed;) {
    const device = await launch()
    device.killAfterWrites(outcomes.length)
    restore(device, backup).catch(() => {})
    await settle()
    killed = device.dead
    await device.launch()
    const untouched = device.state.phase === 'noStore' || projectNames(device).length === 0
    outcomes += untouched ? '-' : '+'
    if (untouched) await restore(device, backup)
    expect(await facts(device)).toEqual(whole)
  }
  // Two pieces of the copy, one or two keychain items, and the record that it is there.
  expect(outcomes).toMatch(/^-{4,5}\+{10,}$/)
})

test('a full disk stalls it, and it goes on once there is room', async () => {
  const { backup, facts, whole } = await backedUp()
  const device = await withOwnVault()
  whileAdding(device, () => (device.faults.disk.full = true))
  await expect(restore(device, backup)).rejects.toThrow(/stalled.*out of storage/)
  device.faults.disk.full = false
  await device.app.restore.resume()
  expect(await facts(device)).toEqual(whole)
})

test('cancelling keeps what was added, and it doesn’t start again', async () => {
  const { backup } = await backedUp()
  const device = await withOwnVault()
  whileAdding(device, device.app.restore.cancel)
  await expect(restore(device, backup)).rejects.toThrow('idle')
  await device.launch()
  expect([projectNames(device), chunksOnDisk(device)]).toEqual([['Harbour'], 0])
})

test('an erase takes a stalled restore with it', async () => {
  const { backup } = await backedUp()
  const device = await withOwnVault()
  whileAdding(device, () => (device.faults.disk.full = true))
  await expect(restore(device, backup)).rejects.toThrow('stalled')
  device.faults.disk.full = false
  await device.app.erase.run('device')
  expect([chunksOnDisk(device), device.faults.keychain.deviceItems.size]).toEqual([0, 1])
  expect(device.app.restore.state.get()).toEqual({ step: 'idle' })
})

test('a restore whose copy of the backup is gone doesn’t offer to go on', async () => {
  const { backup } = await backedUp()
  const device = await withOwnVault()
  whileAdding(device, () => (device.faults.disk.full = true))
  await expect(restore(device, backup)).rejects.toThrow('"canResume":true')
  device.faults.disk.full = false
  device.faults.disk.files.clear()
  await device.launch()
  expect(device.app.restore.state.get()).toMatchObject({ step: 'stalled', canResume: false })
})
