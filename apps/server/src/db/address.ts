import { isLoopback } from '@mortise/core/wire/loopback'
import type { ConnectionOptions } from 'mysql2'

/**
 * Without TLS, MySQL has the password encrypted to a public key that it sends unsigned. Anyone on
 * the path could send their own instead, so that is allowed only where there is no path.
 */
export function connectionOptions(url: string): ConnectionOptions {
  return { uri: url, allowPublicKeyRetrieval: isLoopback(new URL(url)) }
}
