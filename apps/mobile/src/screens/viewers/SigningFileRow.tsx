import type { ExpiryStatus } from '@mortise/core/expiry/status'
import type { SigningFile } from '@mortise/core/signing/check'
import { StackActions, useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { ExpiryPill } from '../../components/ExpiryPill'
import { Pills } from '../../components/Pill'
import { LinkRow } from '../../components/rows'
import { Text } from '../../components/Text'
import { FileIcon } from '../files/FileIcon'

type Props = { file: SigningFile; note?: string; expiry?: ExpiryStatus }

/** Opens another signing file above this one, so that Back retraces the way. */
export function SigningFileRow({ file, note, expiry }: Props): ReactNode {
  const navigation = useNavigation()
  const { id: fileId, projectId, projectName } = file
  return (
    <LinkRow
      label={file.name}
      leading={<FileIcon type={file.type} />}
      detail={
        <>
          <Text variant="caption" tone="secondary">
            {note ? `${note} · ${projectName}` : projectName}
          </Text>
          {expiry && (
            <Pills>
              <ExpiryPill status={expiry} />
            </Pills>
          )}
        </>
      }
      onPress={() => navigation.dispatch(StackActions.push('ViewFile', { projectId, fileId }))}
    />
  )
}
