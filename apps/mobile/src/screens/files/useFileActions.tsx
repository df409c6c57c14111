import type { VaultFile } from '@mortise/core/files/files'
import { isCopyableText } from '@mortise/core/files/text'
import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Info from 'lucide-react-native/icons/info'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import type { ComponentProps } from 'react'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import type { Progress } from '../../components/Progress'
import { useAction } from '../../hooks/useAction'
import { useCopy } from '../../hooks/useCopy'
import { useJob } from '../../hooks/useJob'
import { useSheets } from '../../hooks/useSheets'
import { useSlow } from '../../hooks/useSlow'
import { useVault } from '../../hooks/useVault'
import { nameOf } from '../../lib/titles'
import { useCommonActions } from '../history/useCommonActions'
import { FileFacts } from '../viewers/FileFacts'

type FileActions = {
  showActions(file: VaultFile): void
  share(file: VaultFile): void
  /** Set while a large file is being decrypted for the share sheet. */
  sharing: ComponentProps<typeof Progress> | null
}

export function useFileActions(onDeleted?: () => void): FileActions {
  const { files } = useVault()
  const navigation = useNavigation()
  const sheets = useSheets()
  const copy = useCopy()
  const { run } = useAction()
  const commonActions = useCommonActions(onDeleted)
  const { start, progress } = useJob()
  const slow = useSlow(progress !== null && progress.fraction !== 1)
  const share = (file: VaultFile): void => start((job) => files.share(file.id, job))

  function actionsFor(file: VaultFile): SheetAction[] {
    const { id, projectId, values } = file
    const copyText = {
      label: 'Copy contents',
      icon: Copy,
      disabled: values.removed,
      onPress: () =>
        run(
          () => files.text(id),
          (text) => copy(nameOf(file), text),
        ),
    }
    return [
      { label: 'Share', icon: Share, disabled: values.removed, onPress: () => share(file) },
      ...(isCopyableText(values.content) ? [copyText] : []),
      {
        label: 'Details',
        icon: Info,
        onPress: () => sheets.custom('Details', () => <FileFacts file={file} />),
      },
      {
        label: 'Rename',
        icon: Pencil,
        disabled: file.unreadable,
        onPress: () => navigation.navigate('RenameFile', { projectId, fileId: id }),
      },
      ...commonActions(file),
    ]
  }

  return {
    share,
    sharing: slow ? { label: 'Decrypting to share', ...progress } : null,
    showActions: (file) => sheets.actions({ title: nameOf(file), actions: actionsFor(file) }),
  }
}
