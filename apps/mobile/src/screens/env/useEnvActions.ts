import { useNavigation } from '@react-navigation/native'
import FileInput from 'lucide-react-native/icons/file-input'
import FileOutput from 'lucide-react-native/icons/file-output'
import Layers from 'lucide-react-native/icons/layers'
import type { SheetAction } from '../../components/overlays/sheetBodies'

/** Rows of a project's actions sheet. */
export function useEnvActions(projectId: string): SheetAction[] {
  const { navigate } = useNavigation()
  return [
    {
      label: 'Copy as .env',
      icon: FileOutput,
      onPress: () => navigate('EnvExport', { projectId }),
    },
    { label: 'Import .env', icon: FileInput, onPress: () => navigate('EnvImport', { projectId }) },
    { label: 'Environments', icon: Layers, onPress: () => navigate('Environments', { projectId }) },
  ]
}
