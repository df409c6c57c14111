import { refusalMessages, type RefusalCode } from '@mortise/core/wire/protocol'

/** A request that the server turns down on purpose. Thrown in a transaction, it rolls that back. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly extra: { detail?: string; retryAfterSeconds?: number } = {},
  ) {
    super(refusalMessages[code])
  }
}
