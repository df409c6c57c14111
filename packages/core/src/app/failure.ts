import { MortiseError } from '../lib/errors'
import type { Platform } from '../ports/platform'
import type { AppState, FailureCause } from './types'

const NAMED: FailureCause[] = ['keychain', 'newerFormat', 'databaseDamaged', 'diskFull']

export function failedState(platform: Platform, error: unknown): AppState {
  if (error instanceof MortiseError) {
    const cause = NAMED.find((named) => named === error.code) ?? 'other'
    return { phase: 'failed', cause, message: error.message }
  }
  platform.reportError(error)
  const message = 'Something unexpected kept Mortise from opening the vault. Try again.'
  return { phase: 'failed', cause: 'other', message }
}
