import type { NoteRow } from '@mortise/core/notes/notes'
import { useNavigation } from '@react-navigation/native'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import { memo, type ReactNode } from 'react'
import { ConcernPills } from '../../components/ConcernPills'
import { IconTile } from '../../components/IconTile'
import { MoreButton } from '../../components/MoreButton'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useSheets } from '../../hooks/useSheets'
import { relativeTime } from '../../lib/wording'
import { useCommonActions } from '../history/useCommonActions'

type Props = { note: NoteRow; now: number }

export const NoteListRow = memo(function NoteListRow({ note, now }: Props): ReactNode {
  const navigation = useNavigation()
  const sheets = useSheets()
  const commonActions = useCommonActions()
  const { id, projectId } = note
  const title = note.values.title || 'Title unknown'

  function open(): void {
    if (note.unreadable) navigation.navigate('Settle', { projectId, entity: 'note', id })
    else navigation.navigate('NoteEditor', { projectId, noteId: id })
  }

  function showActions(): void {
    sheets.actions({
      title,
      actions: [...commonActions(note)],
    })
  }

  return (
    <Row
      label={title}
      leading={<IconTile icon={NotebookText} />}
      onPress={open}
      onLongPress={showActions}
      detail={
        <>
          {note.excerpt !== '' && (
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {note.excerpt}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            Updated {relativeTime(note.updatedAt, now)}
          </Text>
          <ConcernPills item={note} />
        </>
      }
      actions={<MoreButton name={title} onPress={showActions} />}
    />
  )
})
