import { browserCrypto } from '@mortise/dev/browser/crypto'
import { createBrowserDatabases } from '@mortise/dev/browser/databases'
import loadSqlJs from 'sql.js'
import { cryptoContract } from './crypto'
import { databasesContract } from './databases'

describe('crypto', () => {
  cryptoContract(browserCrypto)
})
describe('databases', () => {
  databasesContract(async () => createBrowserDatabases(await loadSqlJs(), new Map(), () => {}))
})
