import { MB } from '../limits'
import { readUpTo, type ByteSource, type Pause } from '../source'
import type { ArchiveEntry } from './entry'
import { listGzip } from './gzip'
import { createTarLister } from './tar'
import { BLOCK, isTarHeader } from './tarHeader'
import { listZip } from './zip'

/** Entries are in stored order. An archive inside it is a file like any other. */
export type Archive = { format: 'zip' | 'tar' | 'gz' | 'tar.gz'; entries: ArchiveEntry[] }

/** Lists without extracting. `name` stands in when a gzip file has stored none. */
export async function listArchive(
  source: ByteSource,
  name: string,
  pause?: Pause,
): Promise<Archive> {
  const head = await readUpTo(source, 0, BLOCK)
  const emptyTar = head.length === BLOCK && /\.tar$/i.test(name) && head.every((byte) => byte === 0)
  if (isTarHeader(head) || emptyTar) return { format: 'tar', entries: await listTar(source, pause) }
  if (head[0] === 0x1f && head[1] === 0x8b) return listGzip(source, name, pause)
  return { format: 'zip', entries: await listZip(source) }
}

/** Reads to the end of each stored chunk that holds a header, so none is decrypted twice. */
async function listTar(source: ByteSource, pause?: Pause): Promise<ArchiveEntry[]> {
  const tar = createTarLister()
  for (let at = tar.wanted(); at !== null && at < source.size; at = tar.wanted()) {
    tar.feed(await readUpTo(source, at, MB - (at % MB)), at)
    await pause?.(at / source.size)
  }
  return tar.finish(source.size)
}
