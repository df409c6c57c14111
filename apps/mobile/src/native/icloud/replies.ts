import { StoreError, type StoreFailure } from '@mortise/core/ports/syncStore'
import type { CloudError, CloudItems, CloudReply } from '../../../modules/cloud-kit'

/** When items fail for several reasons, the first here wins: what the user must fix comes before what passes. */
const FAILURES: [StoreFailure, string[]][] = [
  ['signedOut', ['notAuthenticated']],
  ['accountUnavailable', ['accountTemporarilyUnavailable']],
  ['noVault', ['zoneNotFound', 'userDeletedZone']],
  ['quota', ['quotaExceeded']],
  ['tokenExpired', ['changeTokenExpired']],
  ['busy', ['serviceUnavailable', 'requestRateLimited', 'zoneBusy', 'assetFileNotFound']],
  ['offline', ['networkUnavailable', 'networkFailure', 'serverResponseLost']],
]

export function causesOf(error: CloudError): CloudError[] {
  return [error, ...(error.inner ?? []).flatMap(causesOf)]
}

function toStoreError(errors: CloudError[]): StoreError {
  const causes = errors.flatMap(causesOf)
  const known = FAILURES.find(([, codes]) => causes.some(({ code }) => codes.includes(code)))
  const seconds = Math.max(0, ...causes.map((cause) => cause.retryAfterSeconds ?? 0))
  return new StoreError(known?.[0] ?? 'rejected', Math.ceil(seconds * 1000) || null)
}

export function valueOf<Value>(reply: CloudReply<Value>): Value {
  if ('error' in reply) throw toStoreError([reply.error])
  return reply.value
}

/** The items that succeeded. Throws if any failed, unless with the `expected` code. */
export function valuesOf<Value>(items: CloudItems<Value>, expected?: string): Value[] {
  const values: Value[] = []
  const errors: CloudError[] = []
  for (const item of Object.values(items)) {
    if ('value' in item) values.push(item.value)
    else if (item.error.code !== expected) errors.push(item.error)
  }
  if (errors.length > 0) throw toStoreError(errors)
  return values
}
