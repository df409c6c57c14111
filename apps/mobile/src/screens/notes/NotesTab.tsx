import { useNavigation } from '@react-navigation/native'
import Images from 'lucide-react-native/icons/images'
import NotebookText from 'lucide-react-native/icons/notebook-text'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { Group } from '../../components/Group'
import { LinkRow } from '../../components/rows'
import { EmptyState } from '../../components/states'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useTabBar } from '../project/useTabBar'
import { NoteListRow } from './NoteListRow'

export function NotesTab({ projectId }: { projectId: string }): ReactNode {
  const navigation = useNavigation()
  const now = useNow()
  const notes = useQuery((vault) => vault.notes.list(projectId), [projectId], {
    projectId,
    entities: ['note'],
  })
  const unused = useQuery((vault) => vault.notes.unusedPictures(projectId).length, [projectId], {
    projectId,
    entities: ['note', 'attachment', 'project'],
  })
  const add = (): void => navigation.navigate('NoteEditor', { projectId })
  useTabBar({ add: { label: 'Add note', onPress: add } })

  return (
    <CardList
      items={notes}
      keyOf={(note) => note.id}
      renderRow={(note) => <NoteListRow note={note} now={now} />}
      footer={
        unused > 0 && (
          <Group>
            <LinkRow
              icon={Images}
              label="Unused pictures"
              value={String(unused)}
              onPress={() => navigation.navigate('UnusedPictures', { projectId })}
            />
          </Group>
        )
      }
      empty={
        <EmptyState
          icon={NotebookText}
          title="No notes yet"
          message="Keep runbooks, checklists, scans and sketches beside this project’s secrets."
          action={{ label: 'New note', onPress: add }}
        />
      }
    />
  )
}
