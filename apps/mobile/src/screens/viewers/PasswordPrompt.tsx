import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { ScrollBody } from '../../components/ScrollBody'
import { TextField } from '../../components/TextField'
import { useSlow } from '../../hooks/useSlow'

type Props = {
  title: string
  message: string
  lastTried: string | undefined
  /** Shown for as long as the field holds `lastTried`. */
  error: string | null
  progress: { fraction: number | undefined; onCancel(): void } | null
  onSubmit(password: string): void
  children?: ReactNode
}

export function PasswordPrompt(props: Props): ReactNode {
  const { title, message, lastTried, error, progress, children } = props
  const [password, setPassword] = useState(lastTried ?? '')
  const slow = useSlow(progress !== null)
  const submit = (): void => props.onSubmit(password)

  return (
    <ScrollBody>
      <Notice icon={LockKeyhole} title={title} message={message} />
      <TextField
        password
        label="Password"
        value={password}
        error={error !== null && password === lastTried ? error : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submit}
        // A file's password may be in any script.
        keyboardType="default"
        submitBehavior="submit"
        enterKeyHint="go"
        autoFocus
      />
      {children}
      {slow ? (
        <Progress label="Checking the password" {...progress} />
      ) : (
        <Button label="Open" onPress={submit} />
      )}
    </ScrollBody>
  )
}
