import { grouped } from './words'

export const MB = 1024 * 1024

/** Past these a file is refused, with the `limit` code. */
export const LIMITS = {
  signingBytes: 4 * MB,
  /** No more than `SHOWN.textBytes`, so that a profile is never read in part. */
  profileBytes: MB,
  plistBytes: 8 * MB,
  fontBytes: 32 * MB,
  /** Databases and Office documents, which are opened whole. */
  documentBytes: 100 * MB,
  nesting: 200,
  /** Counted as shown: a binary property list can refer to one value many times. */
  plistValues: 2_000_000,
  archiveEntries: 200_000,
  zipDirectoryBytes: 48 * MB,
  tarNameBytes: MB,
  /** A tar.gz has no directory, so listing it inflates all of it, a slice at a time. */
  inflatedBytes: 1024 * MB,
  /** For one key. The most that common tools write is 600,000. */
  derivationRounds: 2_000_000,
  derivationRoundsPerFile: 10_000_000,
}

/** Past these the first part is shown, and the result says so. */
export const SHOWN = {
  textBytes: MB,
  treeValues: 20_000,
  treeCharacters: 2 * MB,
  tableCells: 30_000,
  tableColumns: 500,
  cellCharacters: 2_000,
  /** The parts of a document that are inflated into memory. */
  documentBytes: 16 * MB,
  documentCharacters: 100_000,
}

export function megabytes(bytes: number): string {
  return `${grouped(bytes / MB)} MB`
}
