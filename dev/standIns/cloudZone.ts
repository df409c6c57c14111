import {
  StoreError,
  type PullPage,
  type RecordKey,
  type SealedCommit,
  type SealedRecord,
  type VaultHeader,
} from '@mortise/core/ports/syncStore'

/** What one account's private database holds. */
export type Zone = {
  header: VaultHeader | null
  /** In order of arrival. `serial` is never used twice, even after a rollback or an erase. */
  order: { id: string; serial: number }[]
  commits: Map<string, string>
  records: Map<string, SealedRecord>
}

export function newZone(): Zone {
  return { header: null, order: [], commits: new Map(), records: new Map() }
}

export function copyZone({ header, order, commits, records }: Zone): Zone {
  return { header, order: [...order], commits: new Map(commits), records: new Map(records) }
}

export function recordName(key: RecordKey): string {
  return `${key.entityId}:${key.index}`
}

export function commitsBetween(zone: Zone, start: number, end: number): SealedCommit[] {
  return zone.order.slice(start, end).map(({ id }) => ({ id, data: zone.commits.get(id)! }))
}

export type Paging = { pageSize: number; repeatPages: boolean; reorderPages: boolean }

export function pageOf(zone: Zone, sinceToken: string | null, paging: Paging): PullPage {
  const [start = 0, serial, halved = 0] = sinceToken?.split(':').map(Number) ?? []
  if (start > 0 && zone.order[start - 1]?.serial !== serial) throw new StoreError('tokenExpired')
  const tokenAt = (end: number, halvedSize: number): string =>
    `${end}:${zone.order[end - 1]?.serial ?? 0}:${halvedSize}`

  // A reordered page comes in two halves, the later one first, so children arrive before parents.
  if (halved > 0) {
    const commits = commitsBetween(zone, start - halved, start - Math.ceil(halved / 2)).reverse()
    return { commits, token: tokenAt(start, 0), more: start < zone.order.length }
  }
  const end = Math.min(start + paging.pageSize, zone.order.length)
  const size = end - start
  const repeated = paging.repeatPages
    ? commitsBetween(zone, Math.max(0, start - paging.pageSize), start)
    : []
  if (paging.reorderPages && size > 1) {
    const commits = commitsBetween(zone, end - Math.ceil(size / 2), end).reverse()
    return { commits: commits.concat(repeated), token: tokenAt(end, size), more: true }
  }
  return {
    commits: repeated.concat(commitsBetween(zone, start, end)),
    token: tokenAt(end, 0),
    more: end < zone.order.length,
  }
}
