import { statusOf } from '@mortise/core/expiry/status'
import type { VaultFile } from '@mortise/core/files/files'
import { useNavigation } from '@react-navigation/native'
import { memo, type ReactNode } from 'react'
import { ConcernPills } from '../../components/ConcernPills'
import { ExpiryPill } from '../../components/ExpiryPill'
import { MoreButton } from '../../components/MoreButton'
import { Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { nameOf } from '../../lib/titles'
import { FileIcon } from './FileIcon'
import { TransferPill } from './TransferPill'
import { kindAndSize } from './wording'

type Props = { file: VaultFile; now: number; onActions: (file: VaultFile) => void }

export const FileRow = memo(
  function FileRow({ file, now, onActions }: Props): ReactNode {
    const navigation = useNavigation()
    const { id: fileId, projectId, values } = file
    return (
      <Row
        label={nameOf(file)}
        leading={<FileIcon {...values.content} />}
        detail={
          <>
            <Text variant="caption" tone="secondary">
              {kindAndSize(file)}
            </Text>
            <Pills>
              {values.signing && <ExpiryPill status={statusOf(values.signing.expiresAt, now)} />}
              <TransferPill fileId={fileId} />
              <ConcernPills item={file} />
            </Pills>
          </>
        }
        onPress={() => navigation.navigate('ViewFile', { projectId, fileId })}
        onLongPress={() => onActions(file)}
        actions={<MoreButton name={nameOf(file)} onPress={() => onActions(file)} />}
      />
    )
  },
  // Each read of the list makes new objects, also for the files that haven't changed.
  (before, after) => JSON.stringify(before) === JSON.stringify(after),
)
