import { createDatabases } from '@mortise/mobile/src/native/databases'
import { createIcloudStore } from '@mortise/mobile/src/native/icloud/icloudStore'
import { createKeyStore } from '@mortise/mobile/src/native/keyStore'
import { nodeCrypto } from '@mortise/node/crypto'
import { noise } from '../contracts/bytes'
import { temporaryFolders } from '../contracts/folders'
import { addProjects, createWorld, projectNames } from '../support/world'
import { createCloudKit } from './cloudKit'
import { createSqliteModule } from './expoSqlite'
import { createKeychainModule } from './keychain'

const newFolder = temporaryFolders()

/** Two real apps that start at once, on the production adapters for iCloud, keys and SQLite. */
async function createPair() {
  const [world, cloudKit, syncedKeys] = [createWorld(), createCloudKit(), new Map()]
  async function launch(name) {
    const icloud = cloudKit.connect()
    const device = await world.launch(name, {
      cloud: createIcloudStore(icloud.module, nodeCrypto),
      keyStore: createKeyStore(createKeychainModule(syncedKeys), 'ios', nodeCrypto),
      databases: createDatabases(createSqliteModule(newFolder())),
    })
    return Object.assign(device, { icloud })
  }
  const [phone, tablet] = await Promise.all([launch('Phone'), launch('Tablet')])
  return { world, cloudKit, phone, tablet }
}

test('a secret and a file reach the other device unasked, and iCloud holds no name', async () => {
  const { world, cloudKit, phone, tablet } = await createPair()
  const content = noise(2_500_000)
  const project = await phone.vault.projects.create({ name: 'Harbour Lights' })
  const secret = await phone.vault.secrets.create(project.id, {
    name: 'STRIPE_KEY',
    value: 'sk_one',
  })
  await phone.vault.files.add(project.id, [phone.scratch.pickerCopy('build.bin', content)])
  await world.settle()

  expect(tablet.vault.secrets.open(secret.id).values.value).toBe('sk_one')
  const [file] = tablet.vault.files.list(project.id)
  expect(
    Buffer.compare(await tablet.vault.files.source(file.id).read(0, content.length), content),
  ).toBe(0)
  expect(
    cloudKit
      .records()
      .map(({ name, text }) => name + text)
      .join(),
  ).not.toMatch(/Harbour Lights|STRIPE_KEY|sk_one|build\.bin/)
})

test('edits converge through throttling, lost answers, failed items and expired tokens', async () => {
  const { world, cloudKit, phone, tablet } = await createPair()
  for (const { icloud } of [phone, tablet])
    Object.assign(icloud.faults, {
      throttled: 2,
      lostAcknowledgements: 2,
      failedItems: 3,
      maxItems: 2,
      pageSize: 2,
    })
  await addProjects(phone, 'A', 'B', 'C')
  await addProjects(tablet, 'D', 'E', 'F')
  cloudKit.expireTokens()
  await world.pass(60 * 60_000)
  for (const device of [phone, tablet]) {
    expect(projectNames(device).sort()).toEqual(['A', 'B', 'C', 'D', 'E', 'F'])
    expect(device.status).toMatchObject({ state: 'idle', pending: 0 })
  }
})

test('another Apple account gets nothing, and the queue goes up when the first is back', async () => {
  const { world, cloudKit, phone, tablet } = await createPair()
  phone.icloud.signIn('other')
  await addProjects(phone, 'Harbour')
  await world.pass(60_000)
  expect([phone.status.state, cloudKit.records('other')]).toEqual(['stopped', []])
  phone.icloud.signIn('owner')
  await world.settle()
  expect(projectNames(tablet)).toEqual(['Harbour'])
})
