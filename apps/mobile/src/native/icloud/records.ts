import type { Crypto } from '@mortise/core/ports/crypto'
import {
  StoreError,
  type RecordKey,
  type SealedCommit,
  type SealedRecord,
  type VaultHeader,
} from '@mortise/core/ports/syncStore'
import { vaultHeader } from '@mortise/core/wire/store'
import type { CloudRecord, NewCloudRecord } from '../../../modules/cloud-kit'

// Types and fields are declared in modules/cloud-kit/schema.ckdb, and are permanent once deployed.
// A fetch selects fields across all types, so no two types share a field name.
export const ZONE = 'Vault'
export const HEADER_NAME = 'header'
export const FIELDS = { header: ['header'], commit: ['commit', 'largeCommit'], chunk: ['chunk'] }

const COMMIT_PREFIX = 'commit.'
/** Well under a record's 1 MB. Longer commits go as assets, which cost another round trip. */
const MAX_INLINE_COMMIT = 256 * 1024

export type Utf8 = Pick<Crypto, 'encodeUtf8' | 'decodeUtf8'>

export const commitName = (id: string): string => COMMIT_PREFIX + id

export const chunkName = ({ entityId, index }: RecordKey): string => `chunk.${entityId}.${index}`

export function headerRecord(header: VaultHeader): NewCloudRecord {
  return { name: HEADER_NAME, type: 'Header', field: 'header', text: JSON.stringify(header) }
}

export function commitRecord({ id, data }: SealedCommit, utf8: Utf8): NewCloudRecord {
  const record = { name: commitName(id), type: 'Commit' }
  return data.length > MAX_INLINE_COMMIT
    ? { ...record, field: 'largeCommit', bytes: utf8.encodeUtf8(data) }
    : { ...record, field: 'commit', text: data }
}

export function chunkRecord(chunk: SealedRecord): NewCloudRecord {
  return { name: chunkName(chunk), type: 'Chunk', field: 'chunk', bytes: chunk.bytes }
}

/** A damaged header is a failure, never "no vault". */
export function headerFrom(record: CloudRecord): VaultHeader {
  try {
    return vaultHeader.parse(JSON.parse(record.text ?? ''))
  } catch {
    throw new StoreError('rejected')
  }
}

export function commitsFrom(records: CloudRecord[], utf8: Utf8): SealedCommit[] {
  return records
    .filter(({ type }) => type === 'Commit')
    .map(({ name, text, bytes }) => ({
      id: name.slice(COMMIT_PREFIX.length),
      data: bytes ? utf8.decodeUtf8(bytes) : (text ?? ''),
    }))
}
