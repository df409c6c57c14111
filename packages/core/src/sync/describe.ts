import { countOf } from '../lib/words'
import type { LogHealth } from '../log/indexer'
import { explain, isStop, wordsFor } from './causes'
import type { SyncCause, SyncStatus } from './status'

export type SyncFacts = Omit<SyncStatus, 'state' | 'label' | 'problem' | 'notices'> & {
  busy: boolean
  cause: SyncCause | null
}

export const NOTHING_TO_SYNC: SyncFacts = {
  store: null,
  movedTo: null,
  pending: 0,
  pendingFiles: 0,
  lastSyncAt: null,
  firstSync: null,
  health: { unindexed: 0, missing: 0, newer: 0, unreadable: 0 },
  busy: false,
  cause: null,
}

export function describeSync(facts: SyncFacts): SyncStatus {
  const { store, movedTo, pending, pendingFiles, lastSyncAt, firstSync, health, cause } = facts
  return {
    state: stateOf(facts),
    label: labelOf(facts),
    problem: cause && { cause, explanation: explain(cause, store, movedTo) },
    notices: noticesOf(health),
    store,
    movedTo,
    pending,
    pendingFiles,
    lastSyncAt,
    firstSync,
    health,
  }
}

function stateOf({ store, cause, busy, pending }: SyncFacts): SyncStatus['state'] {
  if (store === null) return 'off'
  if (cause === null) return busy || pending > 0 ? 'syncing' : 'idle'
  if (cause === 'offline') return 'offline'
  return isStop(cause) ? 'stopped' : 'error'
}

function labelOf(facts: SyncFacts): string {
  const { store, cause, pending, pendingFiles, firstSync } = facts
  if (store === null) return 'On this device only'
  const waiting = pending > 0 ? countOf(pending, 'change') : countOf(pendingFiles, 'file')
  const anyWaiting = pending + pendingFiles > 0
  if (cause) {
    const { label } = wordsFor(cause, store)
    return anyWaiting && !isStop(cause) ? `${label} – ${waiting} pending` : label
  }
  if (stateOf(facts) === 'idle') return anyWaiting ? `${waiting} pending` : 'Up to date'
  return firstSync ? 'Fetching your vault…' : 'Syncing…'
}

function noticesOf({ newer, missing, unreadable }: LogHealth): string[] {
  const notices: string[] = []
  if (newer > 0) notices.push(`Update Mortise to see ${countOf(newer, 'change')}`)
  if (missing > 0)
    notices.push(`Waiting for ${countOf(missing, 'earlier change')} from another device`)
  if (unreadable > 0) notices.push(`${countOf(unreadable, 'change')} can’t be read`)
  return notices
}
