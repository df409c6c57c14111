import type { Archive } from './archive/archive'
import type { FormatCrypto } from './crypto'
import type { Csv } from './csv'
import { KNOWN } from './detection/types'
import { corrupt } from './errors'
import type { Font } from './font'
import type { DocumentPreview } from './office/document'
import { readText, type PlainText } from './plainText'
import type { Certificate } from './signing/certificate'
import type { Identity } from './signing/identity'
import type { PrivateKey } from './signing/privateKey'
import type { Profile } from './signing/profile'
import type { ByteSource, Pause } from './source'
import { openSqlite, type OpenImage, type SqliteFile } from './sqlite'
import type { TreeDocument } from './tree/tree'

/** PDF and media go to a native view as they are. A `sqlite` result must be closed. */
export type Contents =
  | { type: 'cert'; certificates: Certificate[] }
  | ({ type: 'p12' } & Identity)
  | ({ type: 'p8' } & PrivateKey)
  | ({ type: 'profile' } & Profile)
  | ({ type: 'json' | 'plist' } & TreeDocument)
  | ({ type: 'csv' } & Csv)
  | ({ type: 'sqlite' } & SqliteFile)
  | ({ type: 'font' } & Font)
  | ({ type: 'office' } & DocumentPreview)
  | ({ type: 'archive' } & Archive)
  | ({ type: 'text' } & PlainText)
  | { type: 'pdf' | 'image' | 'audio' | 'video' }
  | { type: 'other' }

export type ReadOptions = {
  crypto: FormatCrypto
  openImage: OpenImage
  /** For a .p12. */
  password?: string
  pause?: Pause
}

/**
 * Runs the reader for what `detectType` found, loading it on first use. `name` is the one that the
 * file was imported with. Throws `FormatError`, or whatever `source` or `pause` throws.
 */
export async function readContents(
  source: ByteSource,
  { name, type, mime }: { name: string; type: string; mime: string },
  { crypto, openImage, password = '', pause }: ReadOptions,
): Promise<Contents> {
  if (source.size === 0 && type !== 'other') throw corrupt('It is empty.')
  switch (type) {
    case 'cert': {
      const { readCertificates } = await import('./signing/certificates')
      return { type, certificates: await readCertificates(source, crypto, pause) }
    }
    case 'p12': {
      const { readIdentity } = await import('./signing/identity')
      return { type, ...(await readIdentity(source, password, crypto, pause)) }
    }
    case 'p8': {
      const { readPrivateKey } = await import('./signing/privateKey')
      return { type, ...(await readPrivateKey(source, name, crypto)) }
    }
    case 'profile': {
      const { readProfile } = await import('./signing/profile')
      return { type, ...(await readProfile(source, crypto)) }
    }
    case 'json': {
      const { readJson } = await import('./tree/json')
      return { type, ...(await readJson(source)) }
    }
    case 'plist': {
      const { readPlist } = await import('./tree/plist')
      return { type, ...(await readPlist(source, crypto)) }
    }
    case 'csv': {
      const { readCsv } = await import('./csv')
      return { type, ...(await readCsv(source)) }
    }
    case 'font': {
      const { readFont } = await import('./font')
      return { type, ...(await readFont(source, crypto)) }
    }
    case 'office': {
      const { readDocument } = await import('./office/document')
      return { type, ...(await readDocument(source, crypto)) }
    }
    case 'archive': {
      const { listArchive } = await import('./archive/archive')
      return { type, ...(await listArchive(source, name, pause)) }
    }
    case 'sqlite':
      return { type, ...(await openSqlite(source, openImage)) }
    case 'pdf':
    case 'image':
    case 'audio':
    case 'video':
      return { type }
    default:
      if (mime !== KNOWN.text.mime) return { type: 'other' }
      return { type: 'text', ...(await readText(source)) }
  }
}
