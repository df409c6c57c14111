import type { Pickers } from '@mortise/core/ports/device'
import type { OutsideFile } from '@mortise/core/ports/disk'
import Folder from 'lucide-react-native/icons/folder'
import Images from 'lucide-react-native/icons/images'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'

/** Asks where from, then imports what was picked. More can be added while that runs. */
export function useAddFiles(projectId: string): () => void {
  const { pickers } = useApp().device
  const { imports } = useVault().files
  const sheets = useSheets()
  const offerUndo = useUndoBanner()
  const { run } = useAction()

  async function add(files: OutsideFile[]): Promise<void> {
    if (files.length > 0) offerUndo((await imports.start(projectId, files)).receipt)
  }
  const pick = (from: keyof Pickers): void => run(() => pickers[from]({ multiple: true }), add)

  return () =>
    sheets.actions({
      title: 'Add files',
      actions: [
        {
          label: 'From Files',
          detail: 'Any type, up to 100 MB each',
          icon: Folder,
          onPress: () => pick('documents'),
        },
        { label: 'From Photos', icon: Images, onPress: () => pick('photos') },
      ],
    })
}
