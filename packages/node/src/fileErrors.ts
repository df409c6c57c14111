import { diskFull } from '@mortise/core/lib/errors'

const codeOf = (error: unknown): string | undefined => (error as NodeJS.ErrnoException).code

export function explainFull(error: unknown): never {
  throw codeOf(error) === 'ENOSPC' || codeOf(error) === 'EDQUOT' ? diskFull() : error
}

export function whenAbsent<Value>(value: Value): (error: unknown) => Value {
  return (error) => {
    if (codeOf(error) === 'ENOENT') return value
    throw error
  }
}
