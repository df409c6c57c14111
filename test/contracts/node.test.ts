import { nodeCrypto } from '@mortise/node/crypto'
import { createFileDatabases, createMemoryDatabases } from '@mortise/node/databases'
import { cryptoContract } from './crypto'
import { databasesContract } from './databases'
import { temporaryFolders } from './folders'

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
