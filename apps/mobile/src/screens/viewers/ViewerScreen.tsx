import type { VaultFile } from '@mortise/core/files/files'
import { concernsOf } from '@mortise/core/history/attention'
import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { IconButton } from '../../components/IconButton'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { Screen } from '../../components/Screen'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import type { ScreenProps } from '../../stacks/routeTypes'
import { Pinned } from '../files/Pinned'
import { useFileActions } from '../files/useFileActions'
import { kindAndSize } from '../files/wording'
import { FileContents } from './FileContents'

const FULL_WIDTH = /^(pdf|image|video|json|plist|csv|sqlite)$/

export function ViewerScreen({ route, navigation }: ScreenProps<'ViewFile'>): ReactNode {
  const { fileId } = route.params
  const file = useQuery((vault) => vault.files.get(fileId), [fileId], { itemId: fileId })
  const { showActions, share, sharing } = useFileActions(() => navigation.goBack())
  const { content, removed } = file.values

  return (
    <Screen
      title={nameOf(file)}
      subtitle={kindAndSize(file)}
      fullWidth={FULL_WIDTH.test(content.type) || content.mime === 'text/plain'}
      actions={
        <>
          {!removed && <IconButton icon={Share} label="Share file" onPress={() => share(file)} />}
          {!file.deleted && (
            <IconButton icon={Ellipsis} label="File actions" onPress={() => showActions(file)} />
          )}
        </>
      }
    >
      <Standing file={file} />
      {sharing && (
        <Pinned>
          <Progress {...sharing} />
        </Pinned>
      )}
      <FileContents key={`${fileId} ${removed}`} file={file} onShare={() => share(file)} />
    </Screen>
  )
}

/** What has happened to the file, on this device or another, that the user may want to answer. */
function Standing({ file }: { file: VaultFile }): ReactNode {
  const navigation = useNavigation()
  const { write } = useWrite()
  const { projectId, entity, id } = file
  const [concern] = concernsOf(file)
  const restore = (): void => write((vault) => vault.trash.restore(file))
  const review = (): void => navigation.navigate('Settle', { projectId, entity, id })
  if (!concern && !file.deleted) return null
  return (
    <Pinned>
      {concern ? (
        <Notice
          tone="warning"
          title={CONCERN_LABELS[concern]}
          actions={[{ label: 'Review', onPress: review }]}
        />
      ) : (
        <Notice
          icon={Trash}
          title="This file was deleted"
          actions={file.values.removed ? [] : [{ label: 'Restore', onPress: restore }]}
        />
      )}
    </Pinned>
  )
}
