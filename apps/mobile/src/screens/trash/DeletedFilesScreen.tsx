import File from 'lucide-react-native/icons/file'
import Shredder from 'lucide-react-native/icons/shredder'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import { nameOf } from '../../lib/titles'
import { fileSize } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'
import { useRemoveContents } from './useRemoveContents'

/** The files that went with a deleted project, which Recently Deleted doesn't list one by one. */
export function DeletedFilesScreen({ route, navigation }: ScreenProps<'DeletedFiles'>): ReactNode {
  const { projectId } = route.params
  const { project, files } = useQuery(
    (vault) => ({ project: vault.projects.get(projectId), files: vault.files.list(projectId) }),
    [projectId],
    { projectId },
  )
  const removeContents = useRemoveContents()
  const stored = project.deleted ? files.filter(({ values }) => !values.removed) : []
  return (
    <Screen title="Deleted files" subtitle={nameOf(project)}>
      <CardList
        items={stored}
        header={
          stored.length > 0 && (
            <Notice
              icon={Shredder}
              title="Remove files permanently"
              message="A file that you remove here can’t be opened again, even if you restore the project."
            />
          )
        }
        keyOf={({ id }) => id}
        renderRow={(file) => (
          <Row
            icon={File}
            label={nameOf(file)}
            detail={fileSize(file.values.content.size)}
            actions={
              <IconButton
                icon={Shredder}
                tone="danger"
                label={`Remove the contents of ${nameOf(file)}`}
                onPress={() => removeContents({ id: file.id, title: nameOf(file) })}
              />
            }
          />
        )}
        empty={
          <EmptyState
            icon={Shredder}
            title="Nothing left to remove"
            message="No file that was deleted with this project is still stored."
            action={{ label: 'Done', onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  )
}
