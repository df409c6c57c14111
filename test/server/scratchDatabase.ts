import { randomBytes } from 'node:crypto'
import { connectionOptions } from '@mortise/server/db/address'
import { createConnection, type RowDataPacket } from 'mysql2/promise'

type Dump = Record<string, RowDataPacket[]>

export type ScratchDatabase = {
  url: string
  query(statement: string, values?: unknown[]): Promise<RowDataPacket[]>
  /** Every row of every table. */
  dump(): Promise<Dump>
  restore(dump: Dump): Promise<void>
  drop(): Promise<void>
}

/** A new database beside the one that the address names, which is left alone. */
export async function createScratchDatabase(beside: string): Promise<ScratchDatabase> {
  const name = `mortise_scratch_${randomBytes(6).toString('hex')}`
  const url = new URL(beside)
  url.pathname = ''
  const connection = await createConnection({ ...connectionOptions(url.href), dateStrings: true })
  const query: ScratchDatabase['query'] = async (statement, values) =>
    (await connection.query<RowDataPacket[]>(statement, values))[0]

  await query('create database ??', [name])
  await query('use ??', [name])
  url.pathname = name

  return {
    url: url.href,
    query,
    async dump() {
      const dump: Dump = {}
      for (const table of (await query('show tables')).flatMap(Object.values))
        dump[table] = await query('select * from ??', [table])
      return dump
    },
    async restore(dump) {
      await query('begin')
      for (const [table, rows] of Object.entries(dump)) {
        await query('delete from ??', [table])
        if (rows.length > 0)
          await query('insert into ?? values ?', [table, rows.map(Object.values)])
      }
      await query('commit')
    },
    async drop() {
      await query('drop database ??', [name])
      await connection.end()
    },
  }
}
