import { useIsFocused } from '@react-navigation/native'
import { useNow } from '../../hooks/useNow'
import { useVault } from '../../hooks/useVault'
import { relativeTime } from '../../lib/wording'
import { listLacking } from './wording'

/** In words. */
export function useLastBackup(): string {
  // A backup is no commit, so only the return from its screen says that there may be a new one.
  useIsFocused()
  const now = useNow()
  const last = useVault().backups.last()
  if (!last) return 'No backup has been made on this device'
  const lacking = listLacking(last.lacking, last.lackingChanges)
  return `Last backup ${relativeTime(last.at, now)}${lacking && `, without ${lacking}`}`
}
