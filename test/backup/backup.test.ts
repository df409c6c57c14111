import { createHash } from 'node:crypto'
import { passphraseSchema } from '@mortise/core/backup/passphrase'
import {
  addFile,
  chunksOnDisk,
  damageChunk,
  digestOf,
  MB,
  noise,
  projectOf,
  removePermanently,
  sample,
  sha256,
} from '../files/support'
import { settle } from '../support/device'
import { addProjects, createWorld, projectNames } from '../support/world'
import { cheapCrypto as crypto, exportBackup, PASSPHRASE, restore } from './support'

const contents = noise(MB + 1)
const stranger = () => createWorld().launch('New phone', { crypto })

async function filled() {
  const world = createWorld()
  const phone = await world.launch('Phone', { crypto })
  const project = await projectOf(phone)
  const { secrets } = phone.vault
  const { id: secret } = await secrets.create(project, { name: 'API_KEY', value: 'first' })
  const rotation = (await secrets.save(secrets.open(secret), { value: 'second' }))!
  const file = await addFile(phone, 'build.bin', contents)
  await settle()
  return { world, phone, project, secret, rotation, file }
}

describe('making a backup', () => {
  it('counts only once it was confirmed, read back and shared', async () => {
    const { phone } = await filled()
    const { backups } = phone.vault
    await expect(backups.prepare('too short')).rejects.toMatchObject({ code: 'invalid' })
    phone.faults.lock.script.push('dismissed')
    expect(await backups.prepare(PASSPHRASE)).toBeNull()

    jest.spyOn(phone.platform.sharing, 'shareFile').mockResolvedValueOnce(false)
    const prepared = (await backups.prepare(PASSPHRASE))!
    expect([await prepared.share(), backups.last()]).toEqual([false, null])
    expect([await prepared.share(), backups.last()]).toEqual([
      true,
      { at: phone.clock.now(), lacking: 0, lackingChanges: 0 },
    ])
    expect(phone.scratch.uris()).toEqual([])
  })

  it('fails when what was written does not read back', async () => {
    const { phone } = await filled()
    const { create } = phone.scratch
    phone.platform.scratch.create = async (name) => {
      const file = await create(name)
      const { append } = file
      file.append = (bytes) => append(bytes.length > MB ? bytes.fill(0, 500, 600) : bytes)
      return file
    }
    await expect(exportBackup(phone)).rejects.toMatchObject({ code: 'backupDamaged' })
    expect([phone.vault.backups.last(), phone.scratch.uris()]).toEqual([null, []])
  })

  it('names the files it lacks, and fetches them when it can', async () => {
    const { world, file } = await filled()
    const tablet = world.device('Tablet', { crypto })
    const fetches = jest.spyOn(tablet.platform.cloud!, 'fetchRecord').mockResolvedValue(null)
    await tablet.launch()
    const partial = (await tablet.vault.backups.prepare(PASSPHRASE))!
    expect(partial.lacking).toEqual([{ id: file, name: 'build.bin', projectName: 'Harbour' }])
    await partial.discard()
    expect(tablet.scratch.uris()).toEqual([])

    fetches.mockRestore()
    expect(await restore(await stranger(), await exportBackup(tablet))).toMatchObject({ chunks: 2 })
  })

  it('generates passphrases that it accepts', async () => {
    const { generatePassphrase } = (await stranger()).vault.backups
    expect(passphraseSchema.parse(generatePassphrase())).toMatch(/^([0-9a-z]{4}-){5}[0-9a-z]{4}$/)
    expect(generatePassphrase()).not.toBe(generatePassphrase())
  })
})

describe('restoring', () => {
  it('adds history and files to a vault under another key, through locks, and syncs them', async () => {
    const { phone, project, secret, file } = await filled()
    const history = phone.vault.history.ofProject(project)
    const backup = await exportBackup(phone, { onProgress: phone.app.lock })

    const world = createWorld()
    const [other, tablet] = [await world.launch('Other', { crypto }), await world.launch('Tablet')]
    await addProjects(other, 'Own')
    const stopLocking = other.app.restore.state.subscribe(
      ({ step, fraction }) => step === 'adding' && fraction > 0 && other.app.lock(),
    )
    const report = await restore(other, backup, { passphrase: `${PASSPHRASE.normalize('NFD')} ` })
    stopLocking()
    expect(other.state.phase).toBe('locked')
    expect(report).toMatchObject({
      commits: 4,
      chunks: 2,
      items: { project: 1, secret: 1, file: 1 },
    })
    await other.app.unlock()
    await settle()
    expect(projectNames(tablet)).toEqual(['Harbour', 'Own'])
    expect(tablet.vault.secrets.reveal(secret).value).toBe('second')
    expect(tablet.vault.history.ofProject(project)).toEqual(history)
    expect(await digestOf(tablet, file)).toBe(sha256(contents))
    expect(await restore(other, backup)).toMatchObject({ commits: 0, chunks: 0, healed: 0 })
  })

  it('overwrites no later edit, and brings back no removed contents', async () => {
    const { world, phone, secret, file } = await filled()
    const backup = await exportBackup(phone)
    await phone.vault.secrets.save(phone.vault.secrets.open(secret), { value: 'third' })
    await removePermanently(phone, file)
    await restore(phone, backup)
    await settle()
    expect(phone.vault.secrets.reveal(secret).value).toBe('third')
    expect([chunksOnDisk(phone), world.cloud.raw().records.length]).toEqual([0, 0])
  })

  it('keeps a damaged commit Unreadable under a new key, until a good copy heals it', async () => {
    const { world, phone, secret, rotation } = await filled()
    const good = await exportBackup(phone)
    world.cloud.corrupt(rotation.commitId)
    const spoiled = await exportBackup(await world.launch('Tablet', { crypto }))

    const otherWorld = createWorld()
    const other = await otherWorld.launch('Other', { crypto })
    expect((await restore(other, spoiled)).unopened.commits).toBe(1)
    expect(() => other.vault.secrets.open(secret)).toThrow('unreadable')
    await settle()
    expect((await restore(other, good)).healed).toBe(1)
    await settle()
    for (const device of [other, await otherWorld.launch('Its tablet')])
      expect(device.vault.secrets.reveal(secret).value).toBe('second')
  })

  it('heals a damaged chunk, here and in the store', async () => {
    const { world, phone, file } = await filled()
    const backup = await exportBackup(phone)
    damageChunk(phone, file, 0)
    world.cloud.raw().records[0]!.bytes[20]! ^= 1
    await expect(digestOf(phone, file)).rejects.toMatchObject({ code: 'unreadable' })
    expect((await restore(phone, backup)).chunks).toBe(1)
    await settle()
    for (const device of [phone, await world.launch('Tablet')])
      expect(await digestOf(device, file)).toBe(sha256(contents))
  })
})

describe('a bad backup', () => {
  let good: Buffer
  let frames: Buffer[]
  const framesOf = (backup: Buffer) => {
    const parts = [backup.subarray(0, 142)]
    for (let at = 142; at < backup.length;)
      parts.push(backup.subarray(at, (at += 5 + backup.readUInt32BE(at + 1))))
    return parts
  }
  const rearranged = (...order: number[]) => Buffer.concat(order.map((at) => frames[at]!))
  const withByte = (at: number, value = good[at]! ^ 1) => Buffer.from(good).fill(value, at, at + 1)
  const checksummed = (bytes: Buffer) =>
    bytes.fill(createHash('sha256').update(bytes.subarray(0, 110)).digest(), 110, 142)

  beforeAll(async () => {
    const { phone } = await filled()
    good = await exportBackup(phone)
    // Head, manifest, commits, two chunks and the end, then the same of a second backup.
    frames = [...framesOf(good), ...framesOf(await exportBackup(phone))]
  })

  it.each<[string, string, () => Buffer]>([
    ['an empty file', 'notABackup', () => Buffer.alloc(0)],
    ['a ZIP', 'notABackup', () => sample('zip64.zip')],
    ['a later format', 'newerFormat', () => withByte(14, 2)],
    ['half a head', 'backupCutOff', () => good.subarray(0, 70)],
    ['a missing last byte', 'backupCutOff', () => good.subarray(0, -1)],
    ['a missing end', 'backupCutOff', () => rearranged(0, 1, 2, 3, 4)],
    ['a changed salt', 'backupDamaged', () => withByte(20)],
    ['a changed chunk', 'backupDamaged', () => withByte(MB)],
    ['a missing frame', 'backupDamaged', () => rearranged(0, 1, 2, 3, 5)],
    ['swapped frames', 'backupDamaged', () => rearranged(0, 1, 2, 4, 3, 5)],
    ['a frame of another backup', 'backupDamaged', () => rearranged(0, 1, 8, 3, 4, 5)],
    ['more after the end', 'backupDamaged', () => rearranged(0, 1, 2, 3, 4, 5, 5)],
    ['a cost of a terabyte', 'backupTooCostly', () => checksummed(withByte(15, 30))],
  ])('with %s gives %s and changes nothing', async (_, code, make) => {
    const other = await stranger()
    await expect(restore(other, make())).rejects.toMatchObject({ code })
    expect([projectNames(other), chunksOnDisk(other)]).toEqual([[], 0])
  })

  it('is told from a wrong passphrase, and the file outlasts that and a lock', async () => {
    const other = await stranger()
    const { choose, start } = other.app.restore
    await expect(choose(other.scratch.pickerCopy('a', sample('rsa.pem')))).rejects.toMatchObject({
      code: 'notABackup',
    })
    const file = other.scratch.pickerCopy('b', rearranged(0, 1, 2, 3, 4, 5))
    await choose(file)
    other.app.lock()
    await other.app.unlock()
    await expect(start('cafe on the quay')).rejects.toMatchObject({ code: 'wrongPassphrase' })
    expect([projectNames(other), other.scratch.uris()]).toEqual([[], [file.uri]])
    await start(PASSPHRASE)
    expect(other.scratch.uris()).toEqual([])
    expect(projectNames(other)).toEqual(['Harbour'])
  })
})
