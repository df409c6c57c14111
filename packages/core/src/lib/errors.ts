/**
 * A failure that the user can be told about. `message` is a finished sentence that names the cause
 * and never holds a secret; code tells failures apart by `code`.
 */
export class MortiseError<Code extends string = CommonCode> extends Error {
  override readonly name = 'MortiseError'

  constructor(
    readonly code: NoInfer<Code>,
    message: string,
  ) {
    super(message)
  }
}

/** A feature with causes of its own names them in a union and throws `MortiseError<ItsCode>`. */
type CommonCode =
  | 'cancelled'
  | 'databaseDamaged'
  | 'diskFull'
  | 'invalid'
  | 'keychain'
  | 'locked'
  | 'newerFormat'
  | 'notFound'
  | 'tooLarge'
  | 'unreadable'

export function hasCode<Code extends string = CommonCode>(
  error: unknown,
  code: NoInfer<Code>,
): error is MortiseError<Code> {
  return error instanceof MortiseError && error.code === code
}

export function diskFull(): MortiseError {
  return new MortiseError(
    'diskFull',
    'This device is out of storage. Free some space and try again.',
  )
}

export function databaseDamaged(): MortiseError {
  return new MortiseError('databaseDamaged', 'The vault’s database on this device is damaged.')
}

export function cancelled(): MortiseError {
  return new MortiseError('cancelled', 'Cancelled.')
}

export function vaultLocked(): MortiseError {
  return new MortiseError('locked', 'The vault is locked.')
}
