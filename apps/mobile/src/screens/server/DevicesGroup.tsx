import { useNavigation } from '@react-navigation/native'
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { useApp, useObserved } from '../../hooks/useApp'

/** Only a server keeps a list of devices. With iCloud, that is the Apple account's. */
export function DevicesGroup(): ReactNode {
  const navigation = useNavigation()
  if (useObserved(useApp().sync.status).store?.kind !== 'server') return null
  return (
    <Group>
      <LinkRow
        icon={TabletSmartphone}
        label="Devices"
        detail="Pair another, or revoke one"
        onPress={() => navigation.navigate('Devices')}
      />
    </Group>
  )
}
