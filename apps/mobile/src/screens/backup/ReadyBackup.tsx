import type { PreparedBackup } from '@mortise/core/backup/prepare'
import { countOf } from '@mortise/core/lib/words'
import Archive from 'lucide-react-native/icons/archive'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { Row } from '../../components/Row'
import { useAction } from '../../hooks/useAction'
import { fileSize } from '../../lib/wording'
import { listLacking } from './wording'

const NAMED_AT_MOST = 50

type Props = { backup: PreparedBackup; onShared: () => void }

export function ReadyBackup({ backup, onShared }: Props): ReactNode {
  const { run, busy } = useAction()
  const { lacking, lackingChanges, earlierVaults } = backup
  const gaps = listLacking(lacking.length, lackingChanges)
  const unnamed = lacking.length - NAMED_AT_MOST
  return (
    <>
      <Group
        title="Ready to save"
        footer="Mortise has read it back, and it opens with your passphrase. It is deleted from this device when you leave this screen."
      >
        <Row icon={Archive} label={backup.name} detail={fileSize(backup.size)} />
      </Group>
      {gaps !== '' && (
        <Notice
          tone="warning"
          title={`This backup lacks ${gaps}`}
          message="What is damaged, or hasn’t reached this device, can’t be saved from here. Another device may have it."
        />
      )}
      {earlierVaults > 0 && (
        <Notice
          tone="warning"
          title={`This backup leaves out ${countOf(earlierVaults, 'earlier vault')}`}
          message="Mortise keeps a vault that is damaged or lacks its key on this device. Only what could be added from it is included."
        />
      )}
      <Button
        icon={Share}
        label="Save or share"
        busy={busy}
        onPress={() => run(backup.share, (shared) => shared && onShared())}
      />
      {lacking.length > 0 && (
        <Group
          title="Not included"
          footer={unnamed > 0 ? `And ${countOf(unnamed, 'more file')}.` : undefined}
        >
          {lacking.slice(0, NAMED_AT_MOST).map(({ id, name, projectName }) => (
            <Row key={id} label={name} detail={projectName} />
          ))}
        </Group>
      )}
    </>
  )
}
