import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useAction } from '../../hooks/useAction'
import { useApp, useObserved } from '../../hooks/useApp'

export function Shortfall(): ReactNode {
  const navigation = useNavigation()
  const { shortfall } = useApp()
  const shown = useObserved(shortfall)
  const { run } = useAction()
  if (!shown) return null
  const { backupHelps, ...words } = shown
  const restore = { label: 'Restore a backup', onPress: () => navigation.navigate('RestoreBackup') }
  const dismiss = { label: 'Dismiss', onPress: () => run(shortfall.dismiss) }
  return <Notice tone="warning" {...words} actions={backupHelps ? [restore, dismiss] : [dismiss]} />
}
