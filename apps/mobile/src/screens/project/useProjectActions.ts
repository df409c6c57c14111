import type { Project } from '@mortise/core/projects/projects'
import { useNavigation } from '@react-navigation/native'
import Pencil from 'lucide-react-native/icons/pencil'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Tags from 'lucide-react-native/icons/tags'
import Trash from 'lucide-react-native/icons/trash'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import { useEnvActions } from '../env/useEnvActions'

/** The rows of a project's actions sheet, in order. */
export function useProjectActions(project: Project): SheetAction[] {
  const navigation = useNavigation()
  const sheets = useSheets()
  const { write } = useWrite()
  const projectId = project.id
  const envActions = useEnvActions(projectId)

  function confirmDelete(): void {
    sheets.confirm({
      title: `Delete ${nameOf(project)}?`,
      message:
        'It moves to Recently Deleted on all your devices, with everything in it. You can restore it at any time.',
      confirmLabel: 'Delete project',
      destructive: true,
      onConfirm: () =>
        write(
          (vault) => vault.trash.delete([project]),
          () => navigation.goBack(),
        ),
    })
  }

  return [
    ...envActions,
    {
      label: 'History',
      icon: History,
      onPress: () => navigation.navigate('History', { projectId }),
    },
    {
      label: 'Edit project',
      detail: 'Cover, tags and repositories',
      icon: Tags,
      disabled: project.unreadable,
      onPress: () => navigation.navigate('EditProject', { projectId }),
    },
    {
      label: 'Rename',
      icon: Pencil,
      disabled: project.unreadable,
      onPress: () => navigation.navigate('RenameProject', { projectId }),
    },
    { label: 'Delete', icon: Trash, destructive: true, onPress: confirmDelete },
  ]
}
