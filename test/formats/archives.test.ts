import { randomBytes } from 'node:crypto'
import { gzipSync } from 'node:zlib'
import { listArchive } from '@mortise/formats/archive/archive'
import { detectType } from '@mortise/formats/detect'
import { LIMITS, MB } from '@mortise/formats/limits'
import { zipSync } from 'fflate'
import { tarHeader, zipOf } from './made'
import { open, openSample, strictSource } from './open'
import { sample } from './samples'

const tarOf = (...parts) => Buffer.concat([...parts, new Uint8Array(1024)])

test('listing a large ZIP reads its first chunk and its directory', async () => {
  const part = new Uint8Array(4 * MB)
  const source = strictSource(zipSync({ a: part, b: part, c: part }, { level: 0 }))
  await detectType(source, 'large.zip')
  const { entries } = await listArchive(source, 'large.zip')
  expect(entries.map(({ size }) => size)).toEqual([4 * MB, 4 * MB, 4 * MB])
  expect([...source.chunks]).toEqual([0, 12])
})

test('listing a TAR reads only the chunks that hold headers', async () => {
  const source = strictSource(
    tarOf(tarHeader('a', 5 * MB), new Uint8Array(5 * MB), tarHeader('b', 0)),
  )
  expect((await listArchive(source, 'a.tar')).entries).toHaveLength(2)
  expect([...source.chunks]).toEqual([0, 5])
})

test('a long name may straddle two chunks', async () => {
  const name = 'é'.repeat(512)
  const filler = [tarHeader('a', MB - 1536), new Uint8Array(MB - 1536)]
  const tar = tarOf(...filler, tarHeader('', 1024, 'L'), Buffer.from(name), tarHeader('b', 0))
  for (const bytes of [tar, gzipSync(tar)]) {
    expect((await open('a', bytes)).entries.map(({ path }) => path)).toEqual(['a', name])
  }
})

test('entries have a kind, a size and a date', async () => {
  expect((await open('a.zip', zipOf({ a: 'hello' }))).entries).toEqual([
    { path: 'a', kind: 'file', size: 5, modifiedAt: Date.parse('2027-01-02T03:04:06') },
  ])
  expect((await openSample('password.zip')).entries).toContainEqual(
    expect.objectContaining({ path: 'd/link', kind: 'link' }),
  )
  for (const name of ['gnu-sparse.tgz', 'pax-sparse.tgz']) {
    expect((await openSample(name)).entries.slice(0, 4)).toMatchObject([
      { kind: 'folder', modifiedAt: 1_800_000_000_000 },
      { kind: 'file', size: 6 },
      { kind: 'link' },
      { kind: 'file', size: 6 * 65536 + 1 },
    ])
  }
  for (const size of [0, 100, 30 * MB]) {
    expect((await open('a.gz', gzipSync(Buffer.alloc(size, 'ab')))).entries[0].size).toBe(size)
  }
})

test.each(['ustar.tar', 'release.tar.gz', 'renamed-log.gz'])(
  '%s cut short is corrupt',
  async (name) => {
    const { bytes } = sample(name)
    const cut = bytes.subarray(0, Math.min(1700, bytes.length / 2))
    await expect(open(name, cut)).rejects.toMatchObject({ code: 'corrupt' })
  },
)

test('limits are refused before the work is done', async () => {
  const crowded = Buffer.from(sample('zip64.zip').bytes)
  const record = crowded.indexOf('PK\x06\x06')
  for (const at of [24, 32]) crowded.writeUInt32LE(LIMITS.archiveEntries + 1, record + at)
  const bomb = gzipSync(tarOf(tarHeader('zeros', 2 * LIMITS.inflatedBytes)))
  const wordy = tarOf(tarHeader('', 2 * LIMITS.tarNameBytes, 'L'))
  for (const bytes of [crowded, bomb, wordy]) {
    await expect(open('a', bytes)).rejects.toMatchObject({ code: 'limit' })
  }
})

test('a tar.gz reports progress and can be cancelled', async () => {
  const bytes = gzipSync(tarOf(tarHeader('noise', MB), randomBytes(MB)))
  const stop = new Error('Cancelled.')
  const pause = async (fraction) => fraction > 0.5 && Promise.reject(stop)
  await expect(open('a.tgz', bytes, { pause })).rejects.toBe(stop)
})

test('a part of a split ZIP says that it is one', async () => {
  const whole = Buffer.from(zipOf({ a: randomBytes(2000), b: randomBytes(2000) }))
  const first = Buffer.concat([Buffer.from('PK\x07\x08'), whole.subarray(0, 3000)])
  const last = whole.subarray(3000)
  // The end record gives this part's number, that of the directory's part, and its offset there.
  const end = last.length - 22
  last.writeUInt16LE(1, end + 4)
  last.writeUInt16LE(1, end + 6)
  last.writeUInt32LE(last.readUInt32LE(end + 16) - 3000, end + 16)
  const refusal = { code: 'unsupported', message: expect.stringContaining('split') }
  await expect(open('a.z01', first)).rejects.toMatchObject(refusal)
  await expect(open('a.zip', last)).rejects.toMatchObject(refusal)
})
