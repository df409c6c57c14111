import { readFileSync } from 'node:fs'
import type {
  CloudChanges,
  CloudError,
  CloudRecord,
  CloudReply,
  NewCloudRecord,
} from '@mortise/mobile/modules/cloud-kit'

const MAX_RECORD_BYTES = 1_000_000
const MAX_ASSET_BYTES = 50_000_000

const schema = readFileSync(
  require.resolve('@mortise/mobile/modules/cloud-kit/schema.ckdb'),
  'utf8',
)

export const failure = (code: string): { error: CloudError } => ({ error: { code } })

export type Zone = {
  create(record: NewCloudRecord): CloudReply<true>
  remove(name: string): CloudReply<true>
  fetch(name: string, fields: string[]): CloudReply<CloudRecord>
  changes(token: string | null, fields: string[], pageSize: number): CloudReply<CloudChanges>
  expireTokens(): void
  records(): NewCloudRecord[]
}

/** Production never adds to the schema, so a field that the schema file lacks is refused. */
function inSchema({ type, field, bytes }: NewCloudRecord): boolean {
  return new RegExp(
    `RECORD TYPE "?${type}"? \\([^)]*"${field}" ${bytes ? 'ASSET' : 'STRING'}`,
  ).test(schema)
}

export function createZone(newEpoch: () => number): Zone {
  const stored = new Map<string, NewCloudRecord>()
  const changed: string[] = []
  let epoch = newEpoch()

  const fetch: Zone['fetch'] = (name, fields) => {
    const record = stored.get(name)
    if (!record) return failure('unknownItem')
    const { type, field, text, bytes } = record
    if (!fields.includes(field)) return { value: { name, type } }
    return { value: bytes ? { name, type, bytes: new Uint8Array(bytes) } : { name, type, text } }
  }

  return {
    fetch,
    create(record) {
      const { name, text = '', bytes } = record
      if (!inSchema(record)) return failure('other')
      if (text.length > MAX_RECORD_BYTES || (bytes?.length ?? 0) > MAX_ASSET_BYTES)
        return failure('limitExceeded')
      if (stored.has(name)) return failure('serverRecordChanged')
      stored.set(name, { ...record, bytes: bytes && new Uint8Array(bytes) })
      changed.push(name)
      return { value: true }
    },
    remove(name) {
      if (!stored.delete(name)) return failure('unknownItem')
      changed.push(name)
      return { value: true }
    },
    changes(token, fields, pageSize) {
      const [tokenEpoch, from = 0] = token === null ? [epoch] : token.split(':').map(Number)
      if (tokenEpoch !== epoch) return failure('changeTokenExpired')
      const to = Math.min(from + pageSize, changed.length)
      // A page has no order. Newest first is the one that breaks most assumptions.
      const names = changed
        .slice(from, to)
        .filter((name) => stored.has(name))
        .reverse()
      const records = Object.fromEntries(names.map((name) => [name, fetch(name, fields)]))
      return { value: { records, token: `${epoch}:${to}`, more: to < changed.length } }
    },
    expireTokens() {
      epoch = newEpoch()
    },
    records: () => Array.from(stored.values()),
  }
}
