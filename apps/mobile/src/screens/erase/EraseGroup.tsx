import { useNavigation } from '@react-navigation/native'
import Eraser from 'lucide-react-native/icons/eraser'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'

export function EraseGroup(): ReactNode {
  const navigation = useNavigation()
  return (
    <Group>
      <LinkRow
        icon={Eraser}
        tone="danger"
        label="Erase vault"
        onPress={() => navigation.navigate('Erase')}
      />
    </Group>
  )
}
