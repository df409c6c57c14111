import type { Restored } from '@mortise/core/backup/restore'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import type { ReactNode } from 'react'
import { Group } from '../../components/Group'
import { Row } from '../../components/Row'
import { EmptyState } from '../../components/states'
import { dateAndTime } from '../../lib/wording'
import { describeRestore } from './wording'

type Props = { restored: Restored; onDone: () => void }

export function RestoreReport({ restored, onDone }: Props): ReactNode {
  const { title, message, whole } = describeRestore(restored)
  const { madeAt, deviceName } = restored
  return (
    <>
      <EmptyState
        pose={whole ? 'joined' : 'askew'}
        icon={ArchiveRestore}
        title={title}
        message={message}
        action={{ label: 'Done', onPress: onDone }}
      />
      <Group title="This backup">
        <Row label="Made" value={dateAndTime(madeAt)} />
        <Row label="Device" value={deviceName} />
      </Group>
    </>
  )
}
