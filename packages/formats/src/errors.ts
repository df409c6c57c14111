import { TextError } from './text'

type FormatErrorCode = 'corrupt' | 'wrongPassword' | 'limit' | 'unsupported'

/** Why a file can't be shown. `message` is a finished sentence, and never quotes the file. */
export class FormatError extends Error {
  override readonly name = 'FormatError'

  constructor(
    readonly code: FormatErrorCode,
    message: string,
  ) {
    super(message)
  }
}

export function corrupt(message: string = 'It is damaged or incomplete.'): FormatError {
  return new FormatError('corrupt', message)
}

export function overLimit(message: string): FormatError {
  return new FormatError('limit', message)
}

export function unsupported(message: string): FormatError {
  return new FormatError('unsupported', message)
}

/**
 * Runs a library's parser, whose own errors may quote the file. Synchronous, so that a failed read
 * or a cancellation is never taken for damage. `explain` can name another cause than damage.
 */
export function parsing<Result>(parse: () => Result, explain: () => FormatError = corrupt): Result {
  try {
    return parse()
  } catch (error) {
    if (error instanceof TextError) throw unsupported(error.message)
    throw error instanceof FormatError ? error : explain()
  }
}
