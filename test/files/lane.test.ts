import { StoreError } from '@mortise/core/ports/syncStore'
import { settle, type TestDevice } from '../support/device'
import { createPair } from '../support/world'
import {
  addFile,
  chunksOnDisk,
  damageChunk,
  digestOf,
  MB,
  noise,
  projectOf,
  removePermanently,
  sha256,
} from './support'

const bytes = noise(5 * MB + 1)

/** Commits get through, and chunks only in this many pushes. Returns the function that ends it. */
function limitUploads({ platform }: TestDevice, pushes: number) {
  const cloud = platform.cloud!
  const { push } = cloud
  cloud.push = (commits, records) =>
    records.length > 0 && pushes-- <= 0
      ? Promise.reject(new StoreError('offline'))
      : push(commits, records)
  return () => void (cloud.push = push)
}

it('downloads in the background, so the file opens offline', async () => {
  const { phone, tablet } = await createPair()
  const seen: string[] = []
  tablet.vault.files.onArrival((id) => seen.push(tablet.vault.files.arrival(id).state))
  const id = await addFile(phone, 'build.bin', bytes)
  await settle()
  tablet.faults.cloud.offline = true
  expect(await digestOf(tablet, id)).toBe(sha256(bytes))
  expect([seen[0], seen.at(-1)]).toEqual(['arriving', 'here'])
  expect(phone.vault.files.arrival(id)).toEqual({ state: 'here', uploaded: 1 })
})

it('resumes an upload after a kill, without sending a chunk twice', async () => {
  const { phone, tablet } = await createPair()
  const restore = limitUploads(phone, 1)
  const id = await addFile(phone, 'build.bin', bytes)
  await settle()
  expect(tablet.vault.files.arrival(id)).toEqual({ state: 'arriving', fraction: 4 / 6 })
  await expect(digestOf(tablet, id)).rejects.toMatchObject({ code: 'notArrived' })

  restore()
  const push = jest.spyOn(phone.platform.cloud!, 'push')
  await phone.launch()
  expect(push.mock.calls.flatMap(([, records]) => records.map((record) => record.index))).toEqual([
    4, 5,
  ])
  expect(tablet.vault.files.arrival(id).state).toBe('here')
})

it('asks for a chunk that is not uploaded ever less often, and gets it without a hint', async () => {
  const { world, phone, tablet } = await createPair()
  const restore = limitUploads(phone, 0)
  const id = await addFile(phone, 'late.bin', noise(10))
  await settle()
  tablet.faults.cloud.silent = true
  const fetches = jest.spyOn(tablet.platform.cloud!, 'fetchRecord')
  await world.pass(60_000)
  expect(fetches).toHaveBeenCalledTimes(4)

  restore()
  await phone.app.sync.now()
  await world.pass(5_000)
  expect(tablet.vault.files.arrival(id).state).toBe('here')
})

it('asks about a batch of files that are not uploaded in one question', async () => {
  const { phone, tablet } = await createPair()
  const project = await projectOf(phone)
  await settle()
  limitUploads(phone, 0)
  const fetches = jest.spyOn(tablet.platform.cloud!, 'fetchRecord')
  const picked = Array.from({ length: 100 }, (_, n) => phone.scratch.pickerCopy(`${n}`, noise(9)))
  await phone.vault.files.add(project, picked)
  await settle()
  expect(fetches).toHaveBeenCalledTimes(4)
})

it('fetches on demand the chunk that a read touches', async () => {
  const { phone, tablet } = await createPair()
  const restore = limitUploads(phone, 0)
  const id = await addFile(phone, 'build.bin', bytes)
  await settle()
  tablet.faults.cloud.silent = true
  restore()
  await phone.launch()
  const piece = await tablet.vault.files.source(id).read(3 * MB - 2, 4)
  expect(Array.from(piece)).toEqual(Array.from(bytes.subarray(3 * MB - 2, 3 * MB + 2)))
  expect(chunksOnDisk(tablet)).toBe(2)
})

it.each([
  [1, 'here'],
  [2, 'damaged'],
])('after %i bad downloads of a chunk, the file is %s', async (bad, state) => {
  const { world, phone, tablet } = await createPair()
  tablet.kill()
  const id = await addFile(phone, 'key.bin', noise(100))
  await settle()
  const fetches = jest.spyOn(tablet.platform.cloud!, 'fetchRecord')
  for (let count = 0; count < bad; count++) fetches.mockResolvedValueOnce(noise(128))
  await tablet.launch()
  await world.pass(30_000)
  expect(tablet.vault.files.arrival(id).state).toBe(state)
  expect(fetches).toHaveBeenCalledTimes(2)
})

it('replaces a chunk that went bad on the disk', async () => {
  const { phone } = await createPair()
  const id = await addFile(phone, 'build.bin', bytes)
  await settle()
  damageChunk(phone, id, 2)
  phone.faults.cloud.offline = true
  await expect(digestOf(phone, id)).rejects.toMatchObject({ code: 'notArrived' })
  phone.faults.cloud.offline = false
  await phone.launch()
  expect(phone.vault.files.arrival(id).state).toBe('here')
  damageChunk(phone, id, 3)
  expect(await digestOf(phone, id)).toBe(sha256(bytes))
})

it('never uploads a damaged chunk, and keeps its bytes', async () => {
  const { world, phone } = await createPair()
  phone.faults.cloud.offline = true
  const id = await addFile(phone, 'notes.txt', Buffer.from('some plain words'))
  damageChunk(phone, id, 0)
  phone.kill()
  phone.faults.cloud.offline = false
  await phone.launch()
  expect([world.cloud.raw().records.length, chunksOnDisk(phone)]).toEqual([0, 1])
  expect((await phone.vault.files.view(id)).type).toBe('unreadable')
})

it('keeps downloading while the store is full', async () => {
  const { phone, tablet } = await createPair()
  tablet.faults.cloud.quotaFull = true
  await addFile(tablet, 'stuck.bin', noise(10))
  tablet.kill()
  const id = await addFile(phone, 'build.bin', bytes)
  await settle()
  await tablet.launch()
  expect([tablet.vault.files.arrival(id).state, tablet.status.state]).toEqual(['here', 'error'])
})

it('heals a store that was rolled back, and removes again what came back', async () => {
  const { world, phone, tablet } = await createPair()
  const removed = await addFile(phone, 'leaked.bin', noise(10))
  await settle()
  const dump = world.cloud.snapshot()
  await removePermanently(phone, removed)
  const id = await addFile(phone, 'build.bin', noise(MB + 1))
  await settle()
  phone.kill()
  world.cloud.rollBack(dump)
  await settle()
  expect(world.cloud.raw().records.map((record) => record.entityId)).toEqual([id, id])
  expect(tablet.status.state).toBe('idle')
})

describe('removing contents permanently', () => {
  it('is only for deleted files, and reaches every device and the store', async () => {
    const { world, phone, tablet } = await createPair()
    const id = await addFile(phone, 'leaked.bin', bytes)
    await settle()
    await expect(phone.vault.files.removeContents(id)).rejects.toMatchObject({ code: 'invalid' })

    phone.faults.cloud.offline = true
    await removePermanently(phone, id)
    expect(chunksOnDisk(phone)).toBe(0)
    phone.faults.cloud.offline = false
    await phone.launch()
    expect([chunksOnDisk(tablet), world.cloud.raw().records.length]).toEqual([0, 0])
    expect(tablet.vault.trash.list().items).toMatchObject([{ editedAfterDelete: false }])

    await tablet.vault.trash.restore(tablet.vault.files.get(id))
    expect((await tablet.vault.files.view(id)).type).toBe('contentsRemoved')
  })

  it('covers an upload that lands afterwards', async () => {
    const { world, phone, tablet } = await createPair()
    const cloud = phone.platform.cloud!
    const { push } = cloud
    let land!: () => void
    const delay = new Promise<void>((resolve) => (land = resolve))
    cloud.push = async (commits, records) => {
      if (records.length > 0) await delay
      return push(commits, records)
    }
    const id = await addFile(phone, 'leaked.bin', bytes)
    await settle()
    await removePermanently(tablet, id)
    await settle()
    land()
    await settle()
    expect([world.cloud.raw().records.length, chunksOnDisk(phone), chunksOnDisk(tablet)]).toEqual([
      0, 0, 0,
    ])
  })
})
