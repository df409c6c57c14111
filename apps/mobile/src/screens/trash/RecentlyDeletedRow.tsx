import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { LinkRow } from '../../components/rows'

export function RecentlyDeletedRow(): ReactNode {
  const navigation = useNavigation()
  return (
    <LinkRow
      icon={Trash}
      label="Recently Deleted"
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  )
}
