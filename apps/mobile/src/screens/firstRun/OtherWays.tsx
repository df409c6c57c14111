import { useNavigation } from '@react-navigation/native'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import Server from 'lucide-react-native/icons/server'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { useOpenConnect } from '../server/useOpenConnect'

/** The ways to a vault that need neither an account nor a synced keychain. */
export function OtherWays(): ReactNode {
  const navigation = useNavigation()
  return (
    <Group>
      <LinkRow icon={Server} label="Use your own server" onPress={useOpenConnect()} />
      <LinkRow
        icon={ArchiveRestore}
        label="Restore a backup"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </Group>
  )
}
