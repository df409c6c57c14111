import type { Emitter } from '@mortise/core/lib/emitter'
import { StoreError, type SyncStore } from '@mortise/core/ports/syncStore'
import { newZone, pageOf, recordName, type Paging, type Zone } from './cloudZone'

export const OWN_ACCOUNT = 'own-account'

/** How the cloud behaves for one device. */
export type CloudFaults = Paging & {
  /** Null is signed out. Any other name is another person's account. */
  account: string | null
  offline: boolean
  /** Writes are refused; reads still work. */
  quotaFull: boolean
  /** While set, every call is refused as busy, with this retry-after. */
  busyForMs: number | null
  /** Calls never answer. */
  hang: boolean
  /** This many of the next writes are carried out, and then fail as offline. */
  lostAcknowledgements: number
  /** `watch` gives no hints. */
  silent: boolean
}

export function newCloudFaults(): CloudFaults {
  return {
    account: OWN_ACCOUNT,
    offline: false,
    quotaFull: false,
    busyForMs: null,
    hang: false,
    lostAcknowledgements: 0,
    silent: false,
    pageSize: 400,
    repeatPages: false,
    reorderPages: false,
  }
}

type Shared = {
  zone(account: string): Zone
  nextSerial(): number
  changes: Emitter<{ account: string; by: SyncStore | null }>
}

export function connectToCloud(cloud: Shared, faults: CloudFaults): SyncStore {
  async function call<Result>(work: (zone: Zone, account: string) => Result): Promise<Result> {
    await (faults.hang ? new Promise(() => {}) : null)
    if (faults.offline) throw new StoreError('offline')
    if (faults.account === null) throw new StoreError('signedOut')
    if (faults.busyForMs !== null) throw new StoreError('busy', faults.busyForMs)
    return work(cloud.zone(faults.account), faults.account)
  }

  function write<Result>(work: (zone: Zone) => Result): Promise<Result> {
    return call((zone, account) => {
      const result = work(zone)
      cloud.changes.emit({ account, by: store })
      if (faults.lostAcknowledgements === 0) return result
      faults.lostAcknowledgements--
      throw new StoreError('offline')
    })
  }

  function claimed(zone: Zone): Zone {
    if (!zone.header) throw new StoreError('noVault')
    return zone
  }

  function needRoom(): void {
    if (faults.quotaFull) throw new StoreError('quota')
  }

  const store: SyncStore = {
    status: () => call(({ header }, account) => ({ account, header })),
    claim: (header) =>
      write((zone) => {
        if (!zone.header) needRoom()
        return (zone.header ??= { ...header })
      }),
    push: (commits, records) =>
      write((zone) => {
        claimed(zone)
        needRoom()
        for (const { id, data } of commits) {
          if (zone.commits.has(id)) continue
          zone.commits.set(id, data)
          zone.order.push({ id, serial: cloud.nextSerial() })
        }
        for (const { entityId, index, bytes } of records) {
          const name = recordName({ entityId, index })
          if (!zone.records.has(name))
            zone.records.set(name, { entityId, index, bytes: new Uint8Array(bytes) })
        }
      }),
    pull: (sinceToken) => call((zone) => pageOf(claimed(zone), sinceToken, faults)),
    fetchCommit: (id) =>
      call((zone) => {
        const data = claimed(zone).commits.get(id)
        return data === undefined ? null : { id, data }
      }),
    fetchRecord: (key) =>
      call((zone) => claimed(zone).records.get(recordName(key))?.bytes.slice() ?? null),
    missingRecords: (keys) =>
      call((zone) => {
        const { records } = claimed(zone)
        return keys.filter((key) => !records.has(recordName(key)))
      }),
    deleteRecords: (keys) =>
      write((zone) => {
        const { records } = claimed(zone)
        for (const key of keys) records.delete(recordName(key))
      }),
    erase: () => write((zone) => void Object.assign(zone, newZone())),
    watch: (onChange) =>
      cloud.changes.subscribe(({ account, by }) => {
        if (by !== store && account === faults.account && !faults.offline && !faults.silent)
          onChange()
      }),
  }
  return store
}
