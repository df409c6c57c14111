import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Icon } from '../../components/Icon'
import { LinkRow } from '../../components/rows'
import { useApp, useObserved } from '../../hooks/useApp'
import { syncLook } from './looks'

export function SyncRow(): ReactNode {
  const navigation = useNavigation()
  const status = useObserved(useApp().sync.status)
  const { state, label, problem } = status
  return (
    <LinkRow
      leading={<Icon {...syncLook(status)} />}
      label="Sync"
      value={label}
      detail={state === 'offline' ? undefined : problem?.explanation}
      onPress={() => navigation.navigate('Sync')}
    />
  )
}
