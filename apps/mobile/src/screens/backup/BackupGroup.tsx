import { useNavigation } from '@react-navigation/native'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { useLastBackup } from './useLastBackup'

export function BackupGroup(): ReactNode {
  const navigation = useNavigation()
  return (
    <Group
      title="Backup"
      footer="A backup opens with its passphrase alone, even if every device and account is lost."
    >
      <ExportRow />
      <LinkRow
        icon={ArchiveRestore}
        label="Restore a backup"
        onPress={() => navigation.navigate('RestoreBackup')}
      />
    </Group>
  )
}

export function ExportRow(): ReactNode {
  const navigation = useNavigation()
  return (
    <LinkRow
      icon={Archive}
      label="Export encrypted backup"
      detail={useLastBackup()}
      onPress={() => navigation.navigate('ExportBackup')}
    />
  )
}
