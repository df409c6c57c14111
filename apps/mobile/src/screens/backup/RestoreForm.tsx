import type { BackupCode } from '@mortise/core/backup/errors'
import type { RestoreState } from '@mortise/core/backup/restore'
import { hasCode } from '@mortise/core/lib/errors'
import Archive from 'lucide-react-native/icons/archive'
import ArchiveRestore from 'lucide-react-native/icons/archive-restore'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Buttons } from '../../components/Buttons'
import { FailureNotice } from '../../components/FailureNotice'
import { Group } from '../../components/Group'
import { Progress } from '../../components/Progress'
import { Row } from '../../components/Row'
import { EmptyState } from '../../components/states'
import { TextField } from '../../components/TextField'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { fileSize } from '../../lib/wording'

const ONLY_ADDS = 'Its projects, history and files are added. Nothing you have is overwritten.'

type Props = { state: Extract<RestoreState, { step: 'idle' | 'chosen' | 'checking' }> }

export function RestoreForm({ state }: Props): ReactNode {
  const { restore, device } = useApp()
  const { attempt, failure } = useAttempt()
  const [passphrase, setPassphrase] = useState('')
  const mistyped = hasCode<BackupCode>(failure, 'wrongPassphrase') ? failure.message : undefined
  const trouble = failure && !mistyped && (
    <FailureNotice title="Nothing was restored" message={failure.message} />
  )

  const start = (): void => attempt(() => restore.start(passphrase))
  const choose = (): void =>
    attempt(async () => {
      const [picked] = await device.pickers.documents({ multiple: false })
      if (picked) await restore.choose(picked)
    })

  if (state.step === 'idle') {
    return (
      <>
        {trouble}
        <EmptyState
          icon={ArchiveRestore}
          title="Choose a Mortise backup"
          message={ONLY_ADDS}
          action={{ label: 'Choose file', onPress: choose }}
        />
      </>
    )
  }
  return (
    <>
      {trouble}
      <Group footer={ONLY_ADDS}>
        <Row icon={Archive} label={state.name} detail={fileSize(state.size)} />
      </Group>
      <TextField
        password
        autoFocus
        label="Passphrase"
        hint="The one that this backup was made with."
        error={mistyped}
        editable={state.step === 'chosen'}
        returnKeyType="go"
        value={passphrase}
        onChangeText={setPassphrase}
        onSubmitEditing={start}
      />
      {state.step === 'checking' ? (
        <Progress
          label="Checking the backup"
          fraction={state.fraction || undefined}
          onCancel={() => restore.cancel().catch(device.reportError)}
        />
      ) : (
        <Buttons>
          <Button label="Restore" disabled={passphrase === ''} onPress={start} />
          <Button kind="plain" label="Choose another file" onPress={choose} />
        </Buttons>
      )}
    </>
  )
}
