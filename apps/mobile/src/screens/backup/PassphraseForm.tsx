import { passphraseErrors } from '@mortise/core/backup/passphrase'
import Dices from 'lucide-react-native/icons/dices'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Buttons } from '../../components/Buttons'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useVault } from '../../hooks/useVault'
import { GeneratedPassphrase } from './GeneratedPassphrase'

type Props = {
  /** Takes the place of the buttons while the backup is being made. */
  progress: ReactNode
  onChosen: (passphrase: string) => void
}

/** Keeps no draft. It never starts with a generated one, which after a lock would differ from the one saved. */
export function PassphraseForm({ progress, onChosen }: Props): ReactNode {
  const { backups } = useVault()
  const [generated, setGenerated] = useState<string | null>(null)
  const [typed, setTyped] = useState('')
  const [repeated, setRepeated] = useState('')
  const [tried, setTried] = useState(false)
  const errors = passphraseErrors(typed, repeated)

  function submit(): void {
    setTried(true)
    if (!errors) onChosen(typed)
  }

  return (
    <>
      <Text variant="body" tone="secondary">
        One file holds every project, with its history and files. Only its passphrase opens it, and
        nobody can recover that for you.
      </Text>
      {generated === null ? (
        <>
          <TextField
            password
            label="Passphrase"
            hint="At least 12 characters. Several unrelated words work well."
            error={tried ? errors?.passphrase : undefined}
            editable={!progress}
            value={typed}
            onChangeText={setTyped}
          />
          <TextField
            password
            label="Repeat passphrase"
            error={tried ? errors?.repeated : undefined}
            editable={!progress}
            value={repeated}
            onChangeText={setRepeated}
            onSubmitEditing={submit}
          />
          {progress ?? (
            <Buttons>
              <Button label="Create backup" onPress={submit} />
              <Button
                kind="plain"
                icon={Dices}
                label="Generate a passphrase"
                onPress={() => setGenerated(backups.generatePassphrase())}
              />
            </Buttons>
          )}
        </>
      ) : (
        <GeneratedPassphrase
          passphrase={generated}
          progress={progress}
          onAccept={() => onChosen(generated)}
          onReject={() => setGenerated(null)}
        />
      )}
    </>
  )
}
