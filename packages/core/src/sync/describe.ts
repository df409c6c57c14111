import { countOf } from '../lib/words'
import { explain, isStop, wordsFor } from './causes'
import { noticesOf } from './notices'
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
  awaitedFiles: 0,
  spoiled: 0,
  lastSyncAt: null,
  firstSync: null,
  health: { unindexed: 0, missing: 0, newer: 0, unreadable: 0 },
  busy: false,
  cause: null,
}

export function describeSync(facts: SyncFacts): SyncStatus {
  const { busy: _busy, cause, ...shown } = facts
  return {
    ...shown,
    state: stateOf(facts),
    label: labelOf(facts),
    problem: cause && { cause, explanation: explain(cause, facts.store, facts.movedTo) },
    notices: noticesOf(facts),
  }
}

function stateOf({ store, cause, busy, pending }: SyncFacts): SyncStatus['state'] {
  if (store === null) return 'off'
  if (cause === null) return busy || pending > 0 ? 'syncing' : 'idle'
  if (cause === 'offline') return 'offline'
  return isStop(cause) ? 'stopped' : 'error'
}

function labelOf(facts: SyncFacts): string {
  const { store, cause, pending, pendingFiles, awaitedFiles, spoiled, health, firstSync } = facts
  if (store === null) return 'On this device only'
  const waiting = pending > 0 ? countOf(pending, 'change') : countOf(pendingFiles, 'file')
  const anyWaiting = pending + pendingFiles > 0
  if (cause) {
    const { label } = wordsFor(cause, store)
    return anyWaiting && !isStop(cause) ? `${label} – ${waiting} pending` : label
  }
  if (stateOf(facts) !== 'idle') return firstSync ? 'Fetching your vault…' : 'Syncing…'
  if (anyWaiting) return `${waiting} pending`
  if (spoiled > 0) return `Synced, except ${countOf(spoiled, 'change')}`
  if (health.missing > 0) return `Waiting for ${countOf(health.missing, 'change')}`
  return awaitedFiles > 0 ? `Waiting for ${countOf(awaitedFiles, 'file')}` : 'Up to date'
}
