import type { DeletedItem } from '@mortise/core/history/trash'
import { useAction } from '../../hooks/useAction'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import { fileSize } from '../../lib/wording'

/** Asks first: this is the one edit that History can't take back. */
export function useRemoveContents(): (file: Pick<DeletedItem, 'id' | 'title'>) => void {
  const { files } = useVault()
  const sheets = useSheets()
  const toast = useToast()
  const { run } = useAction()
  return ({ id, title }) =>
    sheets.confirm({
      title: `Remove the contents of ${title}?`,
      message: `This erases ${fileSize(files.get(id).values.content.size)} from all your devices and from sync, and can’t be undone. The file’s name stays in History. Backups that you have already made keep their copy.`,
      confirmLabel: 'Remove permanently',
      destructive: true,
      onConfirm: () =>
        run(
          () => files.removeContents(id),
          () => toast({ message: `Removed the contents of ${title}` }),
        ),
    })
}
