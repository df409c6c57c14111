import type { PreparedBackup } from '@mortise/core/backup/prepare'
import Archive from 'lucide-react-native/icons/archive'
import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { EmptyState } from '../../components/states'
import { useApp, useObserved } from '../../hooks/useApp'
import { useOwned } from '../../hooks/useOwned'
import { useScreenJob } from '../../hooks/useScreenJob'
import { useVault } from '../../hooks/useVault'
import type { ScreenProps } from '../../stacks/routeTypes'
import { PassphraseForm } from './PassphraseForm'
import { ReadyBackup } from './ReadyBackup'

export function ExportScreen({ navigation }: ScreenProps<'ExportBackup'>): ReactNode {
  const { backups } = useVault()
  const { firstSync } = useObserved(useApp().sync.status)
  const job = useScreenJob()
  const [prepared, setPrepared] = useOwned<PreparedBackup>((backup) => backup.discard())
  const [shared, setShared] = useState(false)

  return (
    <EditorFrame title="Export backup" cancelLabel={shared ? 'Close' : 'Cancel'}>
      {shared ? (
        <EmptyState
          pose="joined"
          icon={Archive}
          title="Backup exported"
          message="Keep it off this device, and apart from its passphrase."
          action={{ label: 'Done', onPress: navigation.goBack }}
        />
      ) : prepared ? (
        <ReadyBackup backup={prepared} onShared={() => setShared(true)} />
      ) : (
        <>
          {firstSync && (
            <Notice
              tone="warning"
              title="This device doesn’t have the whole vault yet"
              message="A backup made now holds only what has arrived so far."
            />
          )}
          <PassphraseForm
            progress={
              job.progress && <Progress label="Writing and checking the backup" {...job.progress} />
            }
            onChosen={(passphrase) =>
              job.start((options) => backups.prepare(passphrase, options), setPrepared)
            }
          />
        </>
      )}
    </EditorFrame>
  )
}
