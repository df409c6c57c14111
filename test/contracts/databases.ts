import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Database, Databases } from '@mortise/core/ports/database'
import { hex, noise, withOffset } from './bytes'

const INSERT = 'INSERT INTO item (name) VALUES (?)'
const TABLES = "SELECT name FROM sqlite_schema WHERE type = 'table'"

export function databasesContract(create: () => Databases | Promise<Databases>): void {
  let databases: Databases
  let database: Database
  const names = (): string[] =>
    database.all<{ name: string }>('SELECT name FROM item ORDER BY name').map((row) => row.name)

  beforeEach(async () => {
    databases = await create()
    database = databases.open('vault')
    database.exec(`CREATE TABLE item (name TEXT PRIMARY KEY, at INTEGER, body BLOB) STRICT;
      CREATE INDEX item_at ON item (at)`)
  })
  afterEach(() => database.close())

  it('keeps text, large integers, bytes and null', () => {
    database.runEach('INSERT INTO item VALUES (?, ?, ?)', [
      ["clé '鍵' 🔑", Number.MAX_SAFE_INTEGER, withOffset(noise(40))],
      ['bare', null, null],
    ])
    const rows = database.all<{ body: Uint8Array | null }>('SELECT * FROM item ORDER BY name')
    expect(rows.map((row) => ({ ...row, body: hex(row.body) }))).toEqual([
      { name: 'bare', at: null, body: null },
      { name: "clé '鍵' 🔑", at: Number.MAX_SAFE_INTEGER, body: hex(noise(40)) },
    ])
  })

  it('has JSON functions, and runs one statement again with other parameters', () => {
    const sql = "SELECT value ->> 'id' AS id FROM json_each(?) LIMIT ?"
    expect(database.all(sql, ['[{"id":"a"},{"id":"b"}]', 1])).toEqual([{ id: 'a' }])
    expect(database.all(sql, ['[]', 5])).toEqual([])
  })

  it('commits a transaction, also when a statement’s rows went unread', () => {
    const result = database.transaction(() => {
      database.run("INSERT INTO item (name) VALUES ('a'), ('b') RETURNING name")
      return 'done'
    })
    database.close()
    database = databases.open('vault')
    expect([result, names()]).toEqual(['done', ['a', 'b']])
  })

  it('rolls a nested transaction back with the outer one', () => {
    expect(() =>
      database.transaction(() => {
        database.transaction(() => database.run(INSERT, ['a']))
        throw new RangeError('stop')
      }),
    ).toThrow(RangeError)
    expect(names()).toEqual([])
  })

  it('reuses a statement that failed, and closes after one', () => {
    database.run(INSERT, ['a'])
    expect(() => database.run(INSERT, ['a'])).toThrow()
    database.run(INSERT, ['b'])
    expect(() => database.run(INSERT, ['b'])).toThrow()
    expect(names()).toEqual(['a', 'b'])
  })

  it('reports a full disk and keeps what it had', () => {
    database.run(INSERT, ['kept'])
    database.exec('PRAGMA max_page_count = 16')
    expect(() =>
      database.transaction(() =>
        database.run("INSERT INTO item VALUES ('big', 1, ?)", [noise(2 ** 20)]),
      ),
    ).toThrow(expect.objectContaining({ code: 'diskFull' }))
    expect(names()).toEqual(['kept'])
  })

  it('removes one database and no other', () => {
    const other = databases.open('other')
    other.exec('CREATE TABLE gone (id)')
    other.close()
    databases.remove('other')
    databases.remove('never-made')
    const again = databases.open('other')
    expect(again.all(TABLES)).toEqual([])
    again.close()
    expect(database.all(TABLES)).toEqual([{ name: 'item' }])
  })

  it('opens an image', () => {
    const file = readFileSync(join(__dirname, '../cases/files/plain.sqlite'))
    const image = databases.openImage(withOffset(file))
    expect(image.all(TABLES).length).toBeGreaterThan(0)
    image.close()
  })

  it('reports an image that is not a database', () => {
    expect(() => databases.openImage(noise(4096)).all(TABLES)).toThrow(
      expect.objectContaining({ code: 'databaseDamaged' }),
    )
  })
}
