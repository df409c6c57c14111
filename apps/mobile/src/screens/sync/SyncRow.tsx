import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Icon } from '../../components/Icon'
import { LinkRow } from '../../components/rows'
import { useApp, useObserved } from '../../hooks/useApp'
import { SYNC_LOOKS } from './looks'

export function SyncRow(): ReactNode {
  const navigation = useNavigation()
  const { state, label, problem } = useObserved(useApp().sync.status)
  return (
    <LinkRow
      leading={<Icon {...SYNC_LOOKS[state]} />}
      label="Sync"
      value={label}
      detail={state === 'offline' ? undefined : problem?.explanation}
      onPress={() => navigation.navigate('Sync')}
    />
  )
}
