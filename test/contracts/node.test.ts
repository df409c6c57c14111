import { nodeCrypto } from '@mortise/node/crypto'
import { createFileDatabases, createMemoryDatabases } from '@mortise/node/databases'
import { createFileDisk } from '@mortise/node/disk'
import { createFileScratch } from '@mortise/node/scratch'
import { cryptoContract } from './crypto'
import { databasesContract } from './databases'
import { diskContract, scratchContract } from './disk'
import { filesUnder, temporaryFolders } from './folders'

const newFolder = temporaryFolders()

describe('crypto', () => {
  cryptoContract(nodeCrypto)
})
describe('databases in files', () => {
  databasesContract(() => createFileDatabases(newFolder()))
})
describe('databases in memory', () => {
  databasesContract(createMemoryDatabases)
})
describe('disk', () => {
  diskContract(() => createFileDisk(newFolder()))
})
describe('scratch', () => {
  scratchContract(() => {
    const folder = newFolder()
    return { scratch: createFileScratch(folder), count: () => filesUnder(folder).length }
  })
})
