import { createEmitter } from '@mortise/core/lib/emitter'
import type {
  SealedCommit,
  SealedRecord,
  SyncStore,
  VaultHeader,
} from '@mortise/core/ports/syncStore'
import { connectToCloud, newCloudFaults, OWN_ACCOUNT, type CloudFaults } from './cloudConnection'
import { commitsBetween, copyZone, newZone, type Zone } from './cloudZone'

export type CloudState = { zones: Map<string, Zone>; lastSerial: number }

export function newCloudState(): CloudState {
  return { zones: new Map(), lastSerial: 0 }
}

export type RawRecords = {
  header: VaultHeader | null
  commits: SealedCommit[]
  records: SealedRecord[]
}

/** An iCloud in memory, shared by every simulated device. */
export type Cloud = {
  /** One device's way in. It reads `faults` at every call, so change them in place. */
  connect(faults?: CloudFaults): SyncStore
  raw(account?: string): RawRecords
  snapshot(): Zone
  /** As a server restored from an old dump. */
  rollBack(snapshot: Zone): void
  /** Alters the commit's sealed body. Returns the function that repairs it. */
  corrupt(commitId: string): () => void
}

export function createCloud(
  state: CloudState = newCloudState(),
  onChange: () => void = () => {},
): Cloud {
  const changes = createEmitter<{ account: string; by: SyncStore | null }>()
  changes.subscribe(() => onChange())

  function zone(account: string): Zone {
    if (!state.zones.has(account)) state.zones.set(account, newZone())
    return state.zones.get(account)!
  }

  function overwrite(commitId: string, data: string): void {
    zone(OWN_ACCOUNT).commits.set(commitId, data)
    onChange()
  }

  return {
    connect: (faults = newCloudFaults()) =>
      connectToCloud({ zone, changes, nextSerial: () => ++state.lastSerial }, faults),
    raw(account = OWN_ACCOUNT) {
      const held = zone(account)
      return {
        header: held.header,
        commits: commitsBetween(held, 0, held.order.length),
        records: Array.from(held.records.values()),
      }
    },
    snapshot: () => copyZone(zone(OWN_ACCOUNT)),
    rollBack(snapshot) {
      state.zones.set(OWN_ACCOUNT, copyZone(snapshot))
      changes.emit({ account: OWN_ACCOUNT, by: null })
    },
    corrupt(commitId) {
      const data = zone(OWN_ACCOUNT).commits.get(commitId)
      if (data === undefined) throw new Error(`The cloud holds no commit ${commitId}`)
      const at = data.length - 10
      overwrite(commitId, data.slice(0, at) + (data[at] === 'A' ? 'B' : 'A') + data.slice(at + 1))
      return () => overwrite(commitId, data)
    },
  }
}
