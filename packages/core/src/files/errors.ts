import { MortiseError } from '../lib/errors'

const MESSAGES = {
  notArrived:
    'This file hasn’t reached this device yet. It arrives once this device and the one that added it have synced.',
  contentsRemoved: 'This file’s contents were removed permanently.',
  unreadable:
    'This file is unreadable: its stored bytes fail their check. Restoring a backup that holds it repairs it.',
  tooLarge: 'This file is larger than 100 MB, which is the most that one file can be.',
  sourceUnreadable:
    'This file couldn’t be read to its end. It may have been moved or changed, so pick it again.',
}

export type FileCode = keyof typeof MESSAGES

export function fileError(code: FileCode): MortiseError<FileCode> {
  return new MortiseError<FileCode>(code, MESSAGES[code])
}
