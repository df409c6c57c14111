import type { CommitDiff } from '@mortise/core/history/diff'
import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import type { LucideIcon } from 'lucide-react-native'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button, type Action } from '../../components/Button'
import { BarPill, FloatingBar } from '../../components/FloatingBar'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useWrite } from '../../hooks/useWrite'
import { radius, space } from '../../styles/tokens'

export function ChangeBar({ diff, projectId }: { diff: CommitDiff; projectId: string }): ReactNode {
  const { commitId } = diff
  const navigation = useNavigation()
  const sheets = useSheets()
  const toast = useToast()
  const { write, busy } = useWrite()
  const touched = diff.items.length + diff.otherItems

  function undo(): void {
    write(
      (vault) => vault.history.undo(commitId),
      (receipt) => {
        if (!receipt) toast({ tone: 'accent', message: 'Nothing of this change is left to undo.' })
        else if (navigation.isFocused()) navigation.goBack()
      },
    )
  }

  function askThenUndo(): void {
    sheets.confirm({
      title: `Undo this change${touched > 1 ? ` to ${countOf(touched, 'item')}` : ''}?`,
      message:
        'What it changed goes back, unless it was changed again since. What it added moves to Recently Deleted. History keeps every version.',
      confirmLabel: 'Undo this change',
      onConfirm: undo,
    })
  }

  return (
    <FloatingBar>
      {busy ? (
        <Button busy kind="secondary" label="Undoing…" onPress={undo} style={styles.wide} />
      ) : (
        <BarPill>
          <BarButton icon={Undo} label="Undo change" onPress={askThenUndo} />
          <BarButton
            icon={History}
            label="Restore project to here"
            onPress={() => navigation.navigate('RestoreProject', { projectId, commitId })}
          />
        </BarPill>
      )}
    </FloatingBar>
  )
}

function BarButton({ icon, label, onPress }: Action & { icon: LucideIcon }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <Icon icon={icon} tone="accent" />
      <Text variant="small" centered maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  wide: { flex: 1 },
  button: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
  },
})
