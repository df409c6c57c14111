import { hasCode, MortiseError } from '../lib/errors'
import { StoreError, type StoreFailure } from '../ports/syncStore'
import { storeName, type StorePlace } from './places'
import type { StopCause, SyncCause } from './status'

/** The store no longer holds this vault for this account. */
export class SyncStopped extends Error {
  override readonly name = 'SyncStopped'

  constructor(readonly reason: StopCause) {
    super(`Sync has stopped: ${reason}`)
  }
}

export function failedWith(error: unknown, ...failures: StoreFailure[]): boolean {
  return error instanceof StoreError && failures.includes(error.failure)
}

export function causeOf(error: unknown): SyncCause {
  if (error instanceof SyncStopped) return error.reason
  if (hasCode(error, 'diskFull')) return 'diskFull'
  if (hasCode(error, 'newerFormat')) return 'newerFormat'
  if (!(error instanceof StoreError)) return 'unexpected'
  if (error.failure === 'noVault') return 'erased'
  return error.failure === 'tokenExpired' ? 'busy' : error.failure
}

export function isStop(cause: SyncCause | null): cause is StopCause {
  return ['erased', 'otherVault', 'accountChanged', 'moved'].includes(cause ?? '')
}

const KEPT = 'Your changes are kept on this device.'

/** Where a server's trouble has another remedy than iCloud's. */
function serverAdvice(store: string): Partial<Record<SyncCause, string>> {
  return {
    offline: `Mortise can’t reach ${store}. Check your connection, and that the server is running.`,
    quota: `This vault has used up its storage on ${store}. Remove some files’ contents, or have the server’s operator raise the limit.`,
    signedOut: `This device is no longer known to ${store}. Pair it again, or sign in with a token from the server’s operator.`,
    accountUnavailable: `This device’s access token for ${store} can’t be read right now. Unlock the device.`,
    rejected: `A request was refused by ${store}. Check that the server and Mortise are up to date, and that its proxy allows large requests.`,
  }
}

export function wordsFor(
  cause: SyncCause,
  place: StorePlace | null,
  movedTo: StorePlace | null = null,
): { label: string; advice: string } {
  const store = place ? storeName(place) : 'the store'
  const words: Record<SyncCause, [label: string, advice: string]> = {
    offline: ['Offline', `Mortise can’t reach ${store}. Check your connection.`],
    busy: [
      'Sync delayed',
      `Right now ${store} is too busy to answer. This usually passes within minutes.`,
    ],
    quota: ['Sync storage full', `There is no room left in ${store}. Free some space there.`],
    signedOut: [
      'Signed out',
      `This device isn’t signed in to ${store}. Sign in, and allow Mortise to use it, in the Settings app.`,
    ],
    accountUnavailable: [
      'Account unavailable',
      `Your account can’t use ${store} right now. Open the Settings app to see what it needs.`,
    ],
    revoked: [
      'Access revoked',
      `This device’s access to ${store} was revoked. Pair it again, or sign in with a token from the server’s operator.`,
    ],
    rejected: [
      'Sync refused',
      `A request was refused by ${store}. If this goes on, update Mortise.`,
    ],
    newerFormat: [
      'Update needed',
      `The vault in ${store} was made by a newer Mortise. Update the app to sync with it.`,
    ],
    diskFull: ['Device storage full', 'This device is out of storage. Free some space on it.'],
    unexpected: ['Sync failed', 'Something unexpected interrupted sync. Mortise will try again.'],
    erased: [
      'Sync stopped',
      `This vault is no longer in ${store}. Upload it again, keep it on this device only, or erase it here too.`,
    ],
    otherVault: [
      'Sync stopped',
      `There is now a different vault in ${store}. Add this device’s projects to it, or keep them on this device only.`,
    ],
    moved: [
      'Vault moved',
      `Another device moved this vault from ${store} to ${movedTo ? storeName(movedTo) : 'another store'}. Follow it there to carry on syncing.`,
    ],
    accountChanged: [
      'Sync stopped',
      `This device now uses a different account for ${store}. Switch back, sync with this account, or keep the vault on this device only.`,
    ],
  }
  const [label, advice] = words[cause]
  return { label, advice: (place?.kind === 'server' && serverAdvice(store)[cause]) || advice }
}

export function explain(
  cause: SyncCause,
  place: StorePlace | null,
  movedTo: StorePlace | null,
): string {
  return `${wordsFor(cause, place, movedTo).advice} ${KEPT}`
}

/** For a call that a screen waits for: a store's failure becomes a sentence, under its cause. */
export async function inWords<Result>(
  store: StorePlace,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    return await work()
  } catch (error) {
    if (!(error instanceof StoreError || error instanceof SyncStopped)) throw error
    const cause = causeOf(error)
    throw new MortiseError<SyncCause>(cause, wordsFor(cause, store).advice)
  }
}
