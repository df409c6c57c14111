import type { CommitDiff } from '@mortise/core/history/diff'
import { countOf } from '@mortise/core/lib/words'
import { useNavigation } from '@react-navigation/native'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Undo from 'lucide-react-native/icons/undo-2'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BarButton } from '../../components/BarButton'
import { Button } from '../../components/Button'
import { BarPill, FloatingBar } from '../../components/FloatingBar'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useWrite } from '../../hooks/useWrite'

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

const styles = StyleSheet.create({ wide: { flex: 1 } })
