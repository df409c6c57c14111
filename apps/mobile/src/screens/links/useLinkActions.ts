import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import ExternalLink from 'lucide-react-native/icons/external-link'
import Pencil from 'lucide-react-native/icons/pencil'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { useCopy } from '../../hooks/useCopy'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { useSettleActions } from '../attention/useSettleActions'
import { useCommonActions } from '../history/useCommonActions'
import { useVisit } from './useVisit'

type LinkActions = {
  /** For a link that can't open, this shows the menu, which says why. */
  open(): void
  openMenu(): void
}

export function useLinkActions(linkId: string): LinkActions {
  const { links } = useVault()
  const { navigate } = useNavigation()
  const sheets = useSheets()
  const visit = useVisit()
  const copy = useCopy()
  const commonActions = useCommonActions()
  const settleActions = useSettleActions()

  function openMenu(): void {
    const link = links.get(linkId)
    const {
      projectId,
      title,
      href,
      values: { url },
    } = link
    const whenReadable: SheetAction[] = [
      ...(href ? [{ label: 'Open', icon: ExternalLink, onPress: () => visit(url) }] : []),
      {
        label: 'Copy address',
        detail: links.review(url).hint ?? undefined,
        icon: Copy,
        onPress: () => copy('the address', url),
      },
      { label: 'Edit', icon: Pencil, onPress: () => navigate('LinkEditor', { projectId, linkId }) },
    ]
    sheets.actions({
      title,
      actions: [
        ...settleActions(link),
        ...(link.unreadable ? [] : whenReadable),
        ...commonActions(link),
      ],
    })
  }

  return {
    openMenu,
    open() {
      const { href, unreadable } = links.get(linkId)
      if (href && !unreadable) visit(href)
      else openMenu()
    },
  }
}
