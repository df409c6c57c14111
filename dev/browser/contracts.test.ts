import initSqlJs from 'sql.js'
import { cryptoContract } from '../../test/contracts/crypto'
import { databasesContract } from '../../test/contracts/databases'
import { browserCrypto } from './crypto'
import { createBrowserDatabases } from './databases'

let sqlJs
beforeAll(async () => {
  sqlJs = await initSqlJs()
})

describe('crypto', () => {
  cryptoContract(browserCrypto)
})

describe('databases', () => {
  const over = (files) => createBrowserDatabases(sqlJs, files, () => {})
  databasesContract(() => over(new Map()))

  test('a flush saves an open database, which goes on working', () => {
    const files = new Map()
    const databases = over(files)
    const database = databases.open('vault')
    database.exec('CREATE TABLE rows (n)')
    for (const n of [1, 2]) {
      database.run('INSERT INTO rows VALUES (?)', [n])
      databases.flush()
    }
    expect(over(files).open('vault').all('SELECT n FROM rows')).toEqual([{ n: 1 }, { n: 2 }])
  })
})
