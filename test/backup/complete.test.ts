import { readDeviceRow } from '@mortise/core/db/deviceDatabase'
import { addProjects, createWorld, projectNames } from '../support/world'
import { cheapCrypto as crypto, exportBackup, PASSPHRASE, restore } from './support'

/** The index still shows the project, so nothing else has noticed. */
async function withRottenCommit() {
  const world = createWorld()
  const phone = await world.launch('Phone', { crypto })
  await addProjects(phone, 'Harbour')
  const { databases } = phone.platform
  const db = databases.open(readDeviceRow(databases).current.database)
  db.run(`UPDATE commits SET data = replace(data, char(10), char(10) || 'AAAA')`)
  return { world, phone }
}

test('a commit that has gone bad here is fetched for the backup, and mended', async () => {
  const { world, phone } = await withRottenCommit()
  const other = await createWorld().launch('New', { crypto })
  await restore(other, await exportBackup(phone))
  expect(projectNames(other)).toEqual(['Harbour'])
  phone.network.setOnline(false)
  await world.settle()
  expect((await phone.vault.backups.prepare(PASSPHRASE)).lackingChanges).toBe(0)
})

test('one that can’t be fetched is counted as lacking', async () => {
  const { phone } = await withRottenCommit()
  phone.faults.cloud.offline = true
  await exportBackup(phone)
  expect(phone.vault.backups.last().lackingChanges).toBe(1)
})

test('it says that it doesn’t hold an earlier vault that waits for its key', async () => {
  const world = createWorld()
  const phone = await world.launch('Phone', { crypto })
  world.syncedKeys.clear()
  phone.faults.keychain.deviceKeys.clear()
  await phone.launch()
  await phone.app.setup.startLocalOnly()
  await world.settle()
  expect((await phone.vault.backups.prepare(PASSPHRASE)).earlierVaults).toBe(1)
})
