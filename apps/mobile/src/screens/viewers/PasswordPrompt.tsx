import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { SwitchRow } from '../../components/rows'
import { ScrollBody } from '../../components/ScrollBody'
import { TextField } from '../../components/TextField'
import { useSlow } from '../files/useSlow'
import type { Attempt } from './useFileView'

type Props = {
  error: string | null
  progress: { fraction: number | undefined; onCancel(): void } | null
  onSubmit(attempt: Attempt): void
}

export function PasswordPrompt({ error, progress, onSubmit }: Props): ReactNode {
  const [password, setPassword] = useState('')
  const [tried, setTried] = useState<string>()
  const [remember, setRemember] = useState(false)
  const slow = useSlow(progress !== null)

  function submit(): void {
    setTried(password)
    onSubmit({ password, remember })
  }

  return (
    <ScrollBody>
      <Notice
        icon={LockKeyhole}
        title="This identity has a password"
        message="Enter the one it was exported with. Once it has been opened, its expiry is tracked and profiles are checked against it."
      />
      <TextField
        password
        label="Password"
        value={password}
        error={error !== null && password === tried ? error : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        // A .p12 password may be in any script.
        keyboardType="default"
        submitBehavior="submit"
        enterKeyHint="go"
        autoFocus
      />
      <Group footer="It is kept encrypted in the vault, so the file opens on all your devices.">
        <SwitchRow label="Remember password" checked={remember} onChange={setRemember} />
      </Group>
      {slow ? (
        <Progress label="Checking the password" {...progress} />
      ) : (
        <Button label="Open" onPress={submit} />
      )}
    </ScrollBody>
  )
}
