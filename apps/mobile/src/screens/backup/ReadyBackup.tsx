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

const NAMED_AT_MOST = 50

type Props = { backup: PreparedBackup; onShared: () => void }

export function ReadyBackup({ backup, onShared }: Props): ReactNode {
  const { run, busy } = useAction()
  const { lacking } = backup
  const unnamed = lacking.length - NAMED_AT_MOST
  return (
    <>
      <Group
        title="Ready to save"
        footer="Mortise has read it back, and it opens with your passphrase. It is deleted from this device when you leave this screen."
      >
        <Row icon={Archive} label={backup.name} detail={fileSize(backup.size)} />
      </Group>
      {lacking.length > 0 && (
        <Notice
          tone="warning"
          title={`It lacks the contents of ${countOf(lacking.length, 'file')}`}
          message="They haven’t reached this device, or are damaged. Everything else is included."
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
