import { corrupt, parsing, unsupported } from './errors'
import { LIMITS, SHOWN } from './limits'
import { readWhole, type ByteSource } from './source'

type Database = {
  exec(sql: string): void
  all<Row>(sql: string, params?: readonly (string | number)[]): Row[]
  close(): void
}

/** Opens bytes as a database in memory. */
export type OpenImage = (bytes: Uint8Array) => Database

export type SchemaItem = {
  /** Only a plain table has rows to show. The rest would run the file's own SQL, which may never end. */
  kind: 'Table' | 'Virtual table' | 'View' | 'Index' | 'Trigger'
  name: string
  /** The table that an index or trigger is on, else the item's own name. */
  table: string
  sql: string
}

export type Column = { name: string; type: string; primaryKey: boolean; required: boolean }

/** Numbers are exact, and `cut` marks text that goes on. */
export type Cell =
  | { kind: 'null' }
  | { kind: 'blob'; bytes: number }
  | { kind: 'number' | 'text'; text: string; cut: boolean }

export type SqliteFile = {
  /** Sorted by name, without SQLite's own tables. */
  schema: SchemaItem[]
  /** Leaves out columns that are computed on reading. */
  columns(table: string): Column[]
  rowCount(table: string): number
  rows(table: string, offset: number, limit: number): Cell[][]
  close(): void
}

const SCHEMA = `
  SELECT name, tbl_name AS "table", sql,
    CASE WHEN type = 'index' THEN 'Index' WHEN type = 'trigger' THEN 'Trigger'
         WHEN type = 'view' THEN 'View' WHEN sql LIKE 'CREATE TABLE%' THEN 'Table'
         ELSE 'Virtual table' END AS kind
  FROM sqlite_master WHERE typeof(sql) = 'text' AND name NOT GLOB 'sqlite_*' ORDER BY name`

const SMALLEST_ROW_BYTES = 4

/** Close the result to free the memory that it holds. */
export async function openSqlite(source: ByteSource, openImage: OpenImage): Promise<SqliteFile> {
  const bytes = withoutWal(await readWhole(source, LIMITS.documentBytes, 'databases'))
  if (bytes.length === 0) throw corrupt('It is empty.')
  const database = openImage(bytes)
  try {
    return browse(database, Math.floor(source.size / SMALLEST_ROW_BYTES))
  } catch (error) {
    database.close()
    throw error
  }
}

function browse(database: Database, mostRows: number): SqliteFile {
  const all: Database['all'] = (sql, params) => parsing(() => database.all(sql, params))
  parsing(() =>
    database.exec('PRAGMA query_only = 1; PRAGMA trusted_schema = 0; PRAGMA cell_size_check = 1'),
  )
  const schema = all<SchemaItem>(SCHEMA)
  const kinds = new Map<string, boolean>()
  for (const { kind, name } of schema.filter((item) => item.kind !== 'Trigger')) {
    kinds.set(name.toLowerCase(), kind === 'Table' && !kinds.has(name.toLowerCase()))
  }

  function tableName(table: string): string {
    if (!kinds.get(table.toLowerCase())) throw unsupported('Only plain tables show their rows.')
    return quoted(table)
  }

  function columns(table: string): Column[] {
    type Info = { name: string; type: string; pk: number; notnull: number; hidden: number }
    return all<Info>(`PRAGMA table_xinfo(${tableName(table)})`)
      .filter(({ hidden }) => hidden !== 2)
      .map(({ name, type, pk, notnull }) => ({
        name,
        type,
        primaryKey: pk > 0,
        required: notnull > 0,
      }))
  }

  return {
    schema,
    columns,
    rowCount(table) {
      // Pages that point at each other can claim more rows than the file could hold.
      const sql = `SELECT count(*) AS n FROM (SELECT 1 FROM ${tableName(table)} NOT INDEXED LIMIT ?)`
      const count = all<{ n: number }>(sql, [mostRows])[0]?.n ?? 0
      if (count === mostRows) throw corrupt()
      return count
    },
    rows(table, offset, limit) {
      const cells = columns(table).map(({ name }, at) => `${cellSql(quoted(name))} AS c${at}`)
      const sql = `SELECT ${cells.join()} FROM ${tableName(table)} NOT INDEXED LIMIT ? OFFSET ?`
      return all<Record<string, string>>(sql, [limit, offset]).map((row) =>
        cells.map((_, at) => toCell(row[`c${at}`] ?? 'n')),
      )
    },
    close: () => database.close(),
  }
}

/** In memory there is no write-ahead log to look for, and a header that asks for one won't open. */
function withoutWal(bytes: Uint8Array): Uint8Array {
  return bytes[18] === 2 || bytes[19] === 2 ? new Uint8Array(bytes).fill(1, 18, 20) : bytes
}

function quoted(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`
}

/** The type's initial, then the value as text, so 64-bit integers survive and blobs stay behind. */
function cellSql(column: string): string {
  return `CASE typeof(${column}) WHEN 'null' THEN 'n' WHEN 'blob' THEN 'b' || length(${column})
    WHEN 'text' THEN 't' || substr(${column}, 1, ${SHOWN.cellCharacters + 1})
    ELSE 'i' || quote(${column}) END`
}

function toCell(packed: string): Cell {
  const text = packed.slice(1, SHOWN.cellCharacters + 1)
  if (packed[0] === 'n') return { kind: 'null' }
  if (packed[0] === 'b') return { kind: 'blob', bytes: Number(text) }
  if (packed[0] === 't') return { kind: 'text', text, cut: packed.length > text.length + 1 }
  // SQLite spells some reals with twenty digits where seventeen say the same.
  const long = text.includes('.') && text.length > 17
  return { kind: 'number', text: long ? String(Number(text)) : text, cut: false }
}
