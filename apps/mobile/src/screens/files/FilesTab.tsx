import Paperclip from 'lucide-react-native/icons/paperclip'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { Progress } from '../../components/Progress'
import { EmptyState } from '../../components/states'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useTabBar } from '../project/useTabBar'
import { FileRow } from './FileRow'
import { ImportList } from './ImportList'
import { Pinned } from './Pinned'
import { useAddFiles } from './useAddFiles'
import { useFileActions } from './useFileActions'

export function FilesTab({ projectId }: { projectId: string }): ReactNode {
  const files = useQuery((vault) => vault.files.list(projectId), [projectId], {
    projectId,
    entities: ['file'],
  })
  const now = useNow()
  const add = useAddFiles(projectId)
  const { showActions, sharing } = useFileActions()
  useTabBar({ add: { label: 'Add files', onPress: add } })

  return (
    <>
      <ImportList projectId={projectId} />
      {sharing && (
        <Pinned>
          <Progress {...sharing} />
        </Pinned>
      )}
      <CardList
        items={files}
        keyOf={(file) => file.id}
        renderRow={(file) => <FileRow file={file} now={now} onActions={showActions} />}
        empty={
          <EmptyState
            icon={Paperclip}
            title="No files yet"
            message="Keep certificates, keys, profiles and documents here, and see what is inside them."
            action={{ label: 'Choose files', onPress: add }}
          />
        }
      />
    </>
  )
}
