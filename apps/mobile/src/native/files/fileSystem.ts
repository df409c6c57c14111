import { diskFull, MortiseError } from '@mortise/core/lib/errors'
import type { Crypto } from '@mortise/core/ports/crypto'
import type { FileIoModule } from '../../../modules/file-io'

/** The part of react-native-blob-util's `fs` that we use. */
export type BlobFsModule = {
  dirs: { DocumentDir: string; CacheDir: string }
  exists(path: string): Promise<boolean>
  ls(path: string): Promise<string[]>
  stat(path: string): Promise<{ size: number | string }>
  readFile(path: string, encoding: 'base64'): Promise<string>
  appendFile(path: string, data: string, encoding: 'base64'): Promise<unknown>
  unlink(path: string): Promise<void>
}

/** Paths are absolute. Every failure is a `MortiseError`. */
export type FileSystem = FileIoModule & {
  documents: string
  cache: string
  /** Creates the file, and the folders on the way. */
  append(path: string, bytes: Uint8Array): Promise<void>
  read(path: string): Promise<Uint8Array | null>
  sizeOf(path: string): Promise<number>
  list(folder: string): Promise<string[]>
  remove(path: string): Promise<void>
}

/** blob-util passes on only the system's wording. 640 is Foundation's code for it. */
const OUT_OF_SPACE = /ENOSPC|No space left on device|NSCocoaErrorDomain Code=640/

/** The system's message is dropped, since the path in it holds the name of the user's file. */
function explain(error: unknown): never {
  if (OUT_OF_SPACE.test(String(error))) throw diskFull()
  throw new MortiseError<'storage'>(
    'storage',
    'This device couldn’t read or write a file. Try again.',
  )
}

export function createFileSystem(fs: BlobFsModule, io: FileIoModule, crypto: Crypto): FileSystem {
  /** Asks only after a failure, so a file that goes in between is absent too. */
  const ifAbsent =
    <Value>(path: string, value: Value) =>
    async (error: unknown): Promise<Value> =>
      (await fs.exists(path)) ? explain(error) : value

  return {
    documents: fs.dirs.DocumentDir,
    cache: fs.dirs.CacheDir,
    async append(path, bytes) {
      await fs.appendFile(path, crypto.toBase64(bytes), 'base64').catch(explain)
    },
    read: (path) => fs.readFile(path, 'base64').then(crypto.fromBase64, ifAbsent(path, null)),
    readRange: (path, offset, length) => io.readRange(path, offset, length).catch(explain),
    moveIntoPlace: (from, to) => io.moveIntoPlace(from, to).catch(explain),
    sizeOf: (path) => fs.stat(path).then(({ size }) => Number(size), explain),
    list: (folder) => fs.ls(folder).catch(ifAbsent(folder, [])),
    remove: (path) => fs.unlink(path).catch(ifAbsent(path, undefined)),
  }
}
