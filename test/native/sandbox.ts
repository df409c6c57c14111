import { existsSync, mkdirSync, writeFileSync } from 'node:fs'
import * as fs from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { pathToFileURL } from 'node:url'
import type { FileIoModule } from '@mortise/mobile/modules/file-io'
import {
  createFileSystem,
  type BlobFsModule,
  type FileSystem,
} from '@mortise/mobile/src/native/files/fileSystem'
import { nodeCrypto } from '@mortise/node/crypto'

export type Sandbox = {
  files: FileSystem
  /** Change it in place to inject a fault. */
  blobFs: BlobFsModule
  /** Leaves a file as a library would, and gives its address. */
  leave(path: string, text?: string): string
}

/** An app's folders on a real disk, behind react-native-blob-util's interface and our own module's. */
export function createSandbox(root: string): Sandbox {
  const blobFs: BlobFsModule = {
    dirs: { DocumentDir: join(root, 'Documents'), CacheDir: join(root, 'Caches') },
    exists: async (path) => existsSync(path),
    ls: (path) => fs.readdir(path),
    stat: async (path) => ({ size: String((await fs.stat(path)).size) }),
    readFile: (path, encoding) => fs.readFile(path, encoding),
    async appendFile(path, data, encoding) {
      await fs.mkdir(dirname(path), { recursive: true })
      await fs.appendFile(path, data, encoding)
    },
    // Fails for an absent file, as on Android.
    unlink: (path) => fs.rm(path, { recursive: true }),
  }
  const io: FileIoModule = {
    readRange: async (path, offset, length) =>
      (await fs.readFile(path)).subarray(offset, offset + length),
    async moveIntoPlace(from, to) {
      await fs.mkdir(dirname(to), { recursive: true })
      await fs.rename(from, to)
    },
  }
  return {
    blobFs,
    files: createFileSystem(blobFs, io, nodeCrypto),
    leave(path, text = 'plaintext') {
      mkdirSync(dirname(join(root, path)), { recursive: true })
      writeFileSync(join(root, path), text)
      return pathToFileURL(join(root, path)).href
    },
  }
}
