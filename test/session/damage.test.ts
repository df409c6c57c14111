import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { createFileDatabases } from '@mortise/node/databases'
import { addFile, noise } from '../files/support'
import { addProjects, createWorld, projectNames } from '../support/world'

const PAGE = 4096
let folder
beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'mortise-'))))
afterEach(() => rmSync(folder, { recursive: true }))

const vaultFiles = () => readdirSync(folder).filter((name) => /^vault.*\.db$/.test(name))
const SYNCED = Array.from({ length: 30 }, (_, at) => `P${at + 10}`)

async function phoneWithUnsentEdit() {
  const world = createWorld()
  const phone = await world.launch('Phone', { databases: createFileDatabases(folder) })
  await addProjects(phone, ...SYNCED)
  phone.faults.cloud.offline = true
  await addProjects(phone, 'Unsent')
  phone.kill()
  return { world, phone, path: join(folder, vaultFiles()[0]) }
}

function ruinPages(phone, leafByTable) {
  const path = join(folder, vaultFiles()[0])
  const db = phone.platform.databases.open(vaultFiles()[0].replace('.db', ''))
  const pages = Object.entries(leafByTable).map(
    ([table, leaf]) =>
      db.all(`SELECT pageno FROM dbstat WHERE name = ? AND pagetype = 'leaf'`, [table])[leaf],
  )
  db.close()
  const bytes = readFileSync(path)
  for (const { pageno } of pages) bytes.fill(7, (pageno - 1) * PAGE, pageno * PAGE)
  writeFileSync(path, bytes)
}

test('a database that won’t open is set aside, and the vault comes back from sync', async () => {
  const { world, phone, path } = await phoneWithUnsentEdit()
  const ruined = readFileSync(path).fill(7, 0, PAGE)
  writeFileSync(path, ruined)
  phone.faults.cloud.offline = false
  await phone.launch()
  expect(phone.state).toMatchObject({ phase: 'failed', cause: 'databaseDamaged' })
  await phone.app.setup.rebuild()
  await world.settle()
  expect(projectNames(phone)).toEqual(SYNCED)
  expect(phone.app.shortfall.get().message).toContain('Changes that hadn’t synced may be missing')
  expect(readFileSync(path).equals(ruined)).toBe(true)
  expect(phone.app.erase.onlyHere().earlierVaults).toBe(1)
  await phone.app.erase.run('device')
  expect(vaultFiles()).toEqual([])
})

test('damage that a screen meets leads to a rebuild, which saves the edits beyond it', async () => {
  const { world, phone } = await phoneWithUnsentEdit()
  ruinPages(phone, { items: 0, commits: 2 })
  await phone.launch()
  expect(() => projectNames(phone)).toThrow('damaged')
  await world.settle()
  expect(phone.state).toMatchObject({ phase: 'failed', cause: 'databaseDamaged' })
  phone.faults.cloud.offline = false
  await phone.app.setup.rebuild()
  await world.settle()
  expect(projectNames(phone)).toEqual([...SYNCED, 'Unsent'])
  expect(projectNames(await world.launch('Tablet'))).toContain('Unsent')
})

test('damage to the device’s own database loses no vault', async () => {
  const { phone } = await phoneWithUnsentEdit()
  writeFileSync(join(folder, 'device.db'), Buffer.alloc(PAGE, 7))
  await phone.launch()
  expect(projectNames(phone)).toContain('Unsent')
})

test('a local vault’s files come back from the disk when the list of chunks is damaged', async () => {
  const world = createWorld()
  const databases = createFileDatabases(folder)
  const phone = await world.launch('Phone', { databases, cloud: null })
  await phone.app.setup.startLocalOnly()
  const file = await addFile(phone, 'build.bin', noise(100))
  phone.kill()
  ruinPages(phone, { chunks: 0, chunks_by_state: 0 })
  await phone.launch()
  expect([phone.state.cause, phone.app.setup.syncs()]).toEqual(['databaseDamaged', false])
  await phone.app.setup.rebuild()
  await world.settle()
  expect(phone.vault.files.arrival(file).state).toBe('here')
})
