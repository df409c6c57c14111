import { SHOWN } from './limits'
import type { Cell, Column, SqliteFile } from './sqlite'

export type TablePage = {
  columns: Column[]
  rows: Cell[][]
  /** The number of rows before this page. */
  offset: number
  total: number
  /** The index of the last page. */
  last: number
}

const ROWS_PER_PAGE = 100

/** Reads a table by page, from 0. Its rows are counted once, and a very wide table has shorter pages. */
export function pagesOf(database: SqliteFile, table: string): (index: number) => TablePage {
  let total: number | undefined
  return (index) => {
    total ??= database.rowCount(table)
    const columns = database.columns(table)
    const size = Math.min(ROWS_PER_PAGE, Math.floor(SHOWN.tableCells / columns.length))
    const offset = index * size
    const last = Math.max(0, Math.ceil(total / size) - 1)
    return { columns, rows: database.rows(table, offset, size), offset, total, last }
  }
}
