import { countOf } from '@mortise/core/lib/words'
import { findConflicts } from '@mortise/formats/markdown/conflicts'
import Trash from 'lucide-react-native/icons/trash'
import type { ComponentProps, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useWrite } from '../../hooks/useWrite'
import { space } from '../../styles/tokens'
import type { Attaching } from './useAttaching'
import type { Note } from './useNote'

type Props = {
  note: Note
  progress: Attaching['progress']
  /** Given while the preview, where a conflict is settled, is out of sight. */
  onReview?: () => void
  onChooseTitle: () => void
}

/** One notice at a time, the most pressing, so that the text keeps its room above the keyboard. */
export function NoteNotices({ note, progress, onReview, onChooseTitle }: Props): ReactNode {
  const { write } = useWrite()
  const { stored } = note

  function mostPressing(): ComponentProps<typeof Notice> | null {
    if (stored?.deleted) {
      const restore = (): void => write((vault) => vault.trash.restore(stored))
      const actions = [{ label: 'Restore', onPress: restore }]
      return { tone: 'warning', icon: Trash, title: 'This note was deleted', actions }
    }
    const conflicts = findConflicts(note.values.text).length
    if (conflicts > 0) {
      return {
        tone: 'warning',
        title: `${countOf(conflicts, 'passage')} changed on two devices`,
        actions: onReview && [{ label: 'Choose what to keep', onPress: onReview }],
      }
    }
    if (note.overtaken)
      return { title: 'This note changed while you typed', message: 'Saving merges both.' }
    if (stored?.conflicts.includes('title') && !note.dirty) {
      const actions = [{ label: 'Choose a title', onPress: onChooseTitle }]
      return { tone: 'warning', title: 'The title changed on two devices', actions }
    }
    return null
  }

  const notice = mostPressing()
  useAnnouncement(notice?.title)
  const shown = progress ? (
    <Progress label="Encrypting pictures" {...progress} />
  ) : (
    notice && <Notice {...notice} />
  )
  return shown && <View style={styles.inset}>{shown}</View>
}

const styles = StyleSheet.create({ inset: { marginHorizontal: space.lg, marginTop: space.md } })
