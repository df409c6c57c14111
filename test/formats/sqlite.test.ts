import { createMemoryDatabases } from '@mortise/node/databases'
import { open } from './open'
import { sample } from './samples'

function imageOf(sql) {
  const databases = createMemoryDatabases()
  databases.open('made').exec(sql)
  return databases.images()[0]
}

test('cells are exact, whatever their table and column are called', async () => {
  const table = 'a"; DROP TABLE x; --'
  const name = `"${table.replace('"', '""')}"`
  const file = await open(
    'a.db',
    imageOf(`
    CREATE TABLE ${name} ("__proto__" INTEGER PRIMARY KEY, "b""" REAL NOT NULL, c, "2", "1");
    INSERT INTO ${name} VALUES (9223372036854775807, 0.1 + 0.2, zeroblob(70), NULL, hex(zeroblob(2000)))`),
  )
  expect(file.columns(table).slice(0, 2)).toEqual([
    { name: '__proto__', type: 'INTEGER', primaryKey: true, required: false },
    { name: 'b"', type: 'REAL', primaryKey: false, required: true },
  ])
  expect(file.rows(table, 0, 10)[0]).toEqual([
    { kind: 'number', text: '9223372036854775807', cut: false },
    { kind: 'number', text: '0.30000000000000004', cut: false },
    { kind: 'blob', bytes: 70 },
    { kind: 'null' },
    { kind: 'text', text: '0'.repeat(2000), cut: true },
  ])
})

test('a WAL-mode file pages through its rows and is left as it was', async () => {
  const { name, bytes } = sample('wal-mode.db')
  const file = await open(name, bytes)
  const pages = [0, 100, 200].flatMap((offset) => file.rows('build events', offset, 100))
  expect(new Set(pages.map((row) => JSON.stringify(row))).size).toBe(250)
  expect(bytes[18]).toBe(2)
})

test('the file’s own SQL is listed but never run', async () => {
  const file = await open(
    'a.db',
    imageOf(`
    CREATE VIEW endless AS WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n) SELECT max(i) FROM n;
    CREATE VIRTUAL TABLE words USING fts5(a, content=endless);
    CREATE TABLE t (a); INSERT INTO t VALUES (1);
    ALTER TABLE t ADD huge AS (hex(zeroblob(a * 200000000)))`),
  )
  expect(file.schema.slice(0, 3).map(({ kind }) => kind)).toEqual([
    'View',
    'Table',
    'Virtual table',
  ])
  for (const name of ['endless', 'words', 'missing']) {
    expect(() => file.rows(name, 0, 1)).toThrow('Only plain tables')
    expect(() => file.rowCount(name)).toThrow('Only plain tables')
  }
  expect(file.rows('t', 0, 1)).toEqual([[{ kind: 'number', text: '1', cut: false }]])
})

test('pages that multiply each other are damage, not an endless count', async () => {
  const [size, levels, fanOut] = [512, 12, 50]
  const image = Buffer.from(
    imageOf(`PRAGMA page_size = ${size}; CREATE TABLE t (a); INSERT INTO t VALUES (1)`),
  )
  // Interior pages whose every child is the next page.
  const interior = Array.from({ length: levels }, (_, level) => {
    const page = Buffer.alloc(size)
    page.set([5, 0, 0, 0, fanOut, 0, 200])
    page.writeUInt32BE(level + 3, 8)
    for (let cell = 0; cell < fanOut; cell++) {
      page.writeUInt16BE(200 + cell * 5, 12 + cell * 2)
      page.writeUInt32BE(level + 3, 200 + cell * 5)
    }
    return page
  })
  image.writeUInt32BE(levels + 2, 28)
  const file = await open(
    'a.db',
    Buffer.concat([image.subarray(0, size), ...interior, image.subarray(size)]),
  )
  expect(file.rows('t', 0, 3)).toHaveLength(3)
  expect(() => file.rowCount('t')).toThrow('damaged')
})
