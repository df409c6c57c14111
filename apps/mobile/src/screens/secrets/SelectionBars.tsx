import { countOf } from '@mortise/core/lib/words'
import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import FileOutput from 'lucide-react-native/icons/file-output'
import FolderInput from 'lucide-react-native/icons/folder-input'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import type { Action } from '../../components/Button'
import { BarPill, FloatingBar } from '../../components/FloatingBar'
import { Icon } from '../../components/Icon'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { Chip } from '../../components/Pill'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'
import { radius, size, space } from '../../styles/tokens'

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
        {actions.map(({ label, icon, destructive, onPress }) => {
          const tone = destructive ? 'danger' : 'accent'
          return (
            <Touchable
              key={label}
              disabled={busy || selected.length === 0}
              onPress={onPress}
              style={styles.action}
            >
              <Icon icon={icon} tone={tone} />
              <Text variant="small" tone={tone} centered maxFontSizeMultiplier={1.3}>
                {label}
              </Text>
            </Touchable>
          )
        })}
      </BarPill>
    </FloatingBar>
  )
}

const styles = StyleSheet.create({
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: size.readable,
    paddingHorizontal: space.lg,
  },
  grow: { flex: 1 },
  action: { flex: 1, alignItems: 'center', gap: 1, borderRadius: radius.bar },
})
