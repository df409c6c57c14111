import { countOf } from '@mortise/core/lib/words'
import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import FileOutput from 'lucide-react-native/icons/file-output'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { BarButton } from '../../components/BarButton'
import type { Action } from '../../components/Button'
import { BarPill, FloatingBar } from '../../components/FloatingBar'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { Chip } from '../../components/Pill'
import { Text } from '../../components/Text'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'
import { column } from '../../styles/layout'
import { space } from '../../styles/tokens'

type CountProps = { count: number; all: Action; onDone: () => void }

export function SelectionCount({ count, all, onDone }: CountProps): ReactNode {
  return (
    <View style={styles.count}>
      <Text aria-live="polite" variant="strong" style={styles.grow}>
        {countOf(count, 'selected', 'selected')}
      </Text>
      <Chip {...all} />
      <Chip label="Done" onPress={onDone} />
    </View>
  )
}

type ActionsProps = { projectId: string; selected: readonly Item<'secret'>[] }

export function SelectionActions({ projectId, selected }: ActionsProps): ReactNode {
  const { navigate } = useNavigation()
  const sheets = useSheets()
  const { write, busy } = useWrite()
  const params = { projectId, secretIds: selected.map(({ id }) => id) }
  const what = countOf(selected.length, 'secret')

  const actions: SheetAction[] = [
    { label: 'Copy as .env', icon: FileOutput, onPress: () => navigate('EnvExport', params) },
    {
      label: 'Move or copy',
      icon: FolderInput,
      onPress: () => navigate('TransferSecrets', params),
    },
    {
      label: 'Delete',
      icon: Trash,
      destructive: true,
      onPress: () =>
        sheets.confirm({
          title: `Delete ${what}?`,
          message:
            'What you delete moves to Recently Deleted, where you can restore it at any time.',
          confirmLabel: `Delete ${what}`,
          destructive: true,
          onConfirm: () => write((vault) => vault.trash.delete(selected)),
        }),
    },
  ]

  return (
    <FloatingBar>
      <BarPill role="toolbar">
        {actions.map(({ destructive, ...action }) => (
          <BarButton
            key={action.label}
            {...action}
            tone={destructive ? 'danger' : 'accent'}
            disabled={busy || selected.length === 0}
          />
        ))}
      </BarPill>
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  count: {
    ...column,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
  },
  grow: { flexGrow: 1 },
})
