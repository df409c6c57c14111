import { MortiseError } from '../lib/errors'

const MESSAGES = {
  notABackup: 'This file isn’t a Mortise backup.',
  newerFormat: 'This backup was made by a newer Mortise. Update the app to restore it.',
  wrongPassphrase: 'Wrong passphrase.',
  backupCutOff: 'This backup is cut off before its end. Copy or download it again.',
  backupDamaged: 'This backup is damaged: part of it fails its check. Try another copy.',
  restoreLost: 'This device no longer has the backup. Restore it again to add the rest.',
  backupTooCostly: 'This backup asks for more memory or time to unlock than Mortise allows.',
}

export type BackupCode = keyof typeof MESSAGES

export function backupError(code: BackupCode): MortiseError<BackupCode> {
  return new MortiseError<BackupCode>(code, MESSAGES[code])
}
