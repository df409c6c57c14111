import { addAttachments, createAttachments } from '@mortise/core/files/attachments'
import { diskFull } from '@mortise/core/lib/errors'
import { setFields } from '@mortise/core/log/edits'
import { projectRef } from '@mortise/core/projects/projects'
import { settle } from '../support/device'
import { createReplica } from '../support/replica'
import { createWorld } from '../support/world'
import { addFile, chunksOnDisk, digestOf, MB, noise, projectOf, sample, sha256 } from './support'

async function start() {
  const world = createWorld()
  const phone = await world.launch('Phone')
  const project = await projectOf(phone)
  await settle()
  return { world, phone, project, pick: phone.scratch.pickerCopy }
}

it.each([0, 1, MB - 1, MB, MB + 1, 2 * MB])('stores and reads back %i bytes', async (size) => {
  const { phone } = await start()
  const bytes = noise(size)
  const id = await addFile(phone, 'build.bin', bytes)
  expect(phone.vault.files.get(id).values.content).toMatchObject({ size, sha256: sha256(bytes) })
  expect(await digestOf(phone, id)).toBe(sha256(bytes))
  expect(chunksOnDisk(phone)).toBe(Math.ceil(size / MB))
  expect(phone.vault.files.arrival(id).state).toBe('here')
})

it('adds what it can in one commit, names the rest, and releases every copy', async () => {
  const { phone, project, pick } = await start()
  const read = jest.fn()
  const progress: number[] = []
  const { receipt, added, failed } = await phone.vault.files.add(
    project,
    [
      pick('really-a-png.pdf', sample('really-a-png.pdf')),
      { ...pick('huge.mov', noise(1)), size: 100 * MB + 1, read },
      { ...pick('shrunk.log', noise(MB + 5)), size: 2 * MB },
      { ...pick('grown.log', noise(MB + 5)), size: MB },
      { ...pick('unsized.log', noise(5)), size: 0 },
      { ...pick('gone.txt', noise(5)), read: () => Promise.reject(new Error('ENOENT')) },
      pick('rsa.pem', sample('rsa.pem')),
    ],
    { onProgress: (fraction) => progress.push(fraction) },
  )
  expect(receipt?.summary).toBe('Added 2 files')
  expect(added.map(({ id }) => phone.vault.files.get(id).values.content.type)).toEqual([
    'image',
    'cert',
  ])
  expect(failed.map(({ name, code }) => `${name} ${code}`)).toEqual([
    'huge.mov tooLarge',
    'shrunk.log sourceUnreadable',
    'grown.log sourceUnreadable',
    'unsized.log sourceUnreadable',
    'gone.txt sourceUnreadable',
  ])
  expect(read).not.toHaveBeenCalled()
  expect([chunksOnDisk(phone), phone.scratch.uris()]).toEqual([2, []])
  expect(progress).toEqual([...progress].sort((a, b) => a - b))

  await phone.vault.history.undo(receipt!.commitId)
  expect(phone.vault.files.list(project)).toEqual([])
})

it('takes any name', async () => {
  const { phone } = await start()
  const nameOf = async (name: string) =>
    phone.vault.files.get(await addFile(phone, name, noise(1))).values.name
  expect(await nameOf('  ')).toBe('Untitled')
  expect(await nameOf(`${'🔑'.repeat(300)}.txt`)).toMatch(/^(🔑)+…(🔑)+\.txt$/)
})

it('leaves nothing after a cancel', async () => {
  const { phone, project, pick } = await start()
  const signal = { aborted: false }
  const adding = phone.vault.files.add(project, [pick('a', noise(MB)), pick('b', noise(3 * MB))], {
    signal,
    onProgress: (fraction) => (signal.aborted = fraction > 0.6),
  })
  await expect(adding).rejects.toMatchObject({ code: 'cancelled' })
  expect([phone.vault.files.list(project), chunksOnDisk(phone), phone.scratch.uris()]).toEqual([
    [],
    0,
    [],
  ])
})

it('gives up only the file that fills the disk', async () => {
  const { phone, project, pick } = await start()
  const { write } = phone.platform.disk
  phone.platform.disk.write = (path, bytes) =>
    chunksOnDisk(phone) < 2 ? write(path, bytes) : Promise.reject(diskFull())
  const result = await phone.vault.files.add(project, [
    pick('big', noise(3 * MB)),
    pick('small', noise(9)),
  ])
  expect(result).toMatchObject({
    added: [{ name: 'small' }],
    failed: [{ name: 'big', code: 'diskFull' }],
  })
  expect(chunksOnDisk(phone)).toBe(1)
})

it('leaves nothing when the disk is too full for the commit', async () => {
  const { phone, project, pick } = await start()
  const adding = phone.vault.files.add(project, [pick('a', noise(2 * MB))], {
    onProgress: (fraction) => (phone.faults.disk.full = fraction === 1),
  })
  await expect(adding).rejects.toMatchObject({ code: 'diskFull' })
  expect([phone.vault.files.list(project), chunksOnDisk(phone), phone.scratch.uris()]).toEqual([
    [],
    0,
    [],
  ])
})

it('has all of an import or none, wherever it is killed', async () => {
  const bytes = noise(MB + 1)
  const outcomes = new Set<number>()
  for (let writes = 0, killed = true; killed; writes++) {
    const { world, phone, project, pick } = await start()
    phone.killAfterWrites(writes)
    phone.vault.files.add(project, [pick('a', bytes), pick('b', bytes)]).catch(() => {})
    await settle()
    killed = phone.dead
    await phone.launch()
    const files = phone.vault.files.list(project)
    outcomes.add(files.length)
    for (const file of files) expect(await digestOf(phone, file.id)).toBe(sha256(bytes))
    expect(chunksOnDisk(phone)).toBe(files.length * 2)
    expect(world.cloud.raw().records.length).toBe(files.length * 2)
    expect(phone.scratch.uris()).toEqual([])
  }
  expect(Array.from(outcomes)).toEqual([0, 2])
})

it('finishes while the vault is locked', async () => {
  const { phone, project, pick } = await start()
  const bytes = noise(3 * MB)
  const { added } = await phone.vault.files.add(project, [pick('a', bytes)], {
    onProgress: phone.app.lock,
  })
  expect(phone.state.phase).toBe('locked')
  await phone.app.unlock()
  expect(await digestOf(phone, added[0]!.id)).toBe(sha256(bytes))
})

it('tells the screens of a later unlock when it finishes', async () => {
  const { phone, project, pick } = await start()
  const file = pick('a', noise(10))
  let resume!: () => void
  const paused = new Promise<void>((resolve) => (resume = resolve))
  const adding = phone.vault.files.add(project, [
    { ...file, read: (offset, length) => paused.then(() => file.read(offset, length)) },
  ])
  phone.app.lock()
  await phone.app.unlock()
  const heard = jest.fn()
  phone.vault.subscribe(heard)
  resume()
  expect((await adding).added).toHaveLength(1)
  expect(heard).toHaveBeenCalled()
})

it('adds an attachment in the commit of the edit that refers to it', async () => {
  const replica = createReplica('Phone')
  const { id: project } = await replica.projects.create({ name: 'Harbour' })
  const bytes = sample('really-a-png.pdf')
  const { ids } = await addAttachments(replica, project, [{ name: 'cover', bytes }], {
    alongside: {
      summary: 'Set the cover',
      edits: ([cover]) => [setFields(projectRef(project), { cover })],
    },
  })
  expect(replica.commits()).toHaveLength(2)
  expect(replica.projects.get(project).values.cover).toBe(ids[0])

  const { dataUri } = createAttachments(replica)
  const reads = jest.spyOn(replica.platform.disk, 'read')
  for (const uri of [await dataUri(ids[0]!), await dataUri(ids[0]!)])
    expect(uri).toBe(`data:image/png;base64,${bytes.toString('base64')}`)
  expect(reads).toHaveBeenCalledTimes(1)
  await expect(dataUri('unknown')).rejects.toMatchObject({ code: 'notArrived' })
})
