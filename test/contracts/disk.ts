import type { Disk, OutsideFile, Scratch } from '@mortise/core/ports/disk'
import { hex, noise, utf8, withOffset } from './bytes'

export function diskContract(create: () => Disk): void {
  let disk: Disk
  const list = async (folder: string): Promise<string[]> => [...(await disk.list(folder))].sort()
  beforeEach(() => {
    disk = create()
  })

  it.each([0, 1, 2 ** 20 + 28])('reads back %i bytes from a new folder', async (length) => {
    await disk.write('chunks/a/0', withOffset(noise(length)))
    expect(hex(await disk.read('chunks/a/0'))).toBe(hex(noise(length)))
  })

  it('replaces a file whole', async () => {
    await disk.write('chunks/0', noise(100))
    await disk.write('chunks/0', utf8('new'))
    expect(hex(await disk.read('chunks/0'))).toBe(hex(utf8('new')))
    expect(await list('chunks')).toEqual(['0'])
  })

  it('finds nothing where nothing was written', async () => {
    await disk.remove('chunks/none')
    expect(await disk.read('chunks/none')).toBeNull()
    expect(await list('chunks')).toEqual([])
  })

  it('takes writes at once, and lists one level', async () => {
    const paths = ['chunks/a/0', 'chunks/a/1', 'chunks/ab/0']
    await Promise.all(paths.map((path) => disk.write(path, utf8(path))))
    expect(await list('chunks')).toEqual(['a', 'ab'])
    expect(await list('chunks/a')).toEqual(['0', '1'])
    for (const path of paths) expect(hex(await disk.read(path))).toBe(hex(utf8(path)))
  })

  it('removes a file or a folder, but not one whose name starts the same', async () => {
    for (const path of ['chunks/a/0', 'chunks/ab/1', 'chunks/ab/10'])
      await disk.write(path, noise(1))
    await disk.remove('chunks/a')
    await disk.remove('chunks/ab/1')
    expect(await list('chunks')).toEqual(['ab'])
    expect(await list('chunks/ab')).toEqual(['10'])
  })
}

/** `count` says how many files the scratch space really holds. */
export function scratchContract(create: () => { scratch: Scratch; count(): number }): void {
  let scratch: Scratch
  let count: () => number
  beforeEach(() => {
    ;({ scratch, count } = create())
  })

  async function write(name: string, text: string): Promise<OutsideFile> {
    const file = await scratch.create(name)
    await file.append(utf8(text))
    return file
  }
  const textOf = async (file: OutsideFile, offset = 0, length = file.size): Promise<string> =>
    Buffer.from(await file.read(offset, length)).toString()

  it('grows with each append, and reads any range', async () => {
    const file = await scratch.create('letters.txt')
    expect([file.size, await textOf(file)]).toEqual([0, ''])
    await file.append(withOffset(utf8('abc')))
    await file.append(utf8('defg'))
    expect([file.size, await textOf(file)]).toEqual([7, 'abcdefg'])
    expect(await textOf(file, 2, 3)).toBe('cde')
    expect(await textOf(file, 5, 100)).toBe('fg')
  })

  it('keeps two files of one name apart', async () => {
    const [first, second] = await Promise.all([write('.env', 'A=1'), write('.env', 'A=2')])
    expect([await textOf(first), await textOf(second)]).toEqual(['A=1', 'A=2'])
  })

  it.each([
    '../../../up.pdf',
    'a/b\\c.pdf',
    '50% #1?.pdf',
    'nul\0.pdf',
    `${'鍵'.repeat(300)}.pdf`,
    '..',
    '',
  ])('stores awkward name %# inside the scratch space', async (name) => {
    expect(await textOf(await write(name, 'content'))).toBe('content')
    expect(count()).toBe(1)
  })

  it('deletes a file on release, which can be repeated', async () => {
    const file = await write('key.pem', 'private')
    await file.release()
    await file.release()
    expect(count()).toBe(0)
  })

  it('sweeps all but the files in use', async () => {
    await scratch.sweep([])
    const kept = await write('in use é.pdf', 'kept')
    const swept = await write('closed.pdf', 'swept')
    await scratch.sweep([kept.uri])
    expect([count(), await textOf(kept)]).toEqual([1, 'kept'])
    await swept.release()
    await scratch.sweep([])
    expect(count()).toBe(0)
  })
}
