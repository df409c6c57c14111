export type SqlValue = string | number | Uint8Array | null

/**
 * Synchronous, so nothing can interleave with a transaction. Core keeps each one short and yields
 * between them.
 */
export interface Database {
  /** Several statements, without parameters. */
  exec(sql: string): void
  run(sql: string, params?: readonly SqlValue[]): void
  /** One statement, prepared once and run for each row of parameters. */
  runEach(sql: string, rows: readonly (readonly SqlValue[])[]): void
  all<Row>(sql: string, params?: readonly SqlValue[]): Row[]
  /** On disk when it returns, rolled back when `work` throws. A nested call joins the outer one. */
  transaction<Result>(work: () => Result): Result
  close(): void
}

/** Adapters throw `MortiseError` with `diskFull` or `databaseDamaged` for those two causes. */
export interface Databases {
  /** Creates the database when there is none by that name. */
  open(name: string): Database
  /** Does nothing when there is none. The database must be closed. */
  remove(name: string): void
  /** A user's SQLite file, in memory, for the viewer. */
  openImage(bytes: Uint8Array): Database
}
