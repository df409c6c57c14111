import type { ServerAccess } from '@mortise/core/server/access'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FailureNotice } from '../../components/FailureNotice'
import { Segmented } from '../../components/Segmented'
import { Text } from '../../components/Text'
import { TextField } from '../../components/TextField'
import { useApp } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { PairingScanner } from './PairingScanner'
import { useVaultId } from './useOpenConnect'
import { FIELD_AT_FAULT, WAYS } from './ways'

type By = ServerAccess['by']
type Props = {
  by: By
  onChoose: (by: By) => void
  connect: (access: ServerAccess) => Promise<void>
}

/** Keeps no draft, so that no code or token is ever stored. */
export function AccessForm({ by, onChoose, connect }: Props): ReactNode {
  const { sync, device } = useApp()
  const { attempt, busy, failure } = useAttempt()
  const [address, setAddress] = useState(() => {
    const { movedTo, store, problem } = sync.status.get()
    const wanted = movedTo ?? (problem && store)
    return wanted?.kind === 'server' ? wanted.address : ''
  })
  const [secrets, setSecrets] = useState({ pairingCode: '', setupToken: '', signInToken: '' })
  const [triedBy, setTriedBy] = useState(by)
  // Signing in gives access but no key, which takes the vault at hand or a keychain that syncs.
  const mayHaveKey = useVaultId() !== null || device.system === 'ios'
  const ways: By[] = ['pairingCode', 'setupToken', ...(mayHaveKey ? ['signInToken' as const] : [])]
  const way = WAYS[by]
  const fault = failure && triedBy === by ? (FIELD_AT_FAULT[failure.code] ?? 'other') : null

  function submit(typed = { address, secret: secrets[by] }): void {
    setAddress(typed.address)
    setSecrets({ ...secrets, [by]: typed.secret })
    setTriedBy(by)
    attempt(() => connect({ by, ...typed }))
  }

  return (
    <>
      <Segmented
        label="How to connect"
        options={ways.map((value) => ({ value, label: WAYS[value].choice }))}
        value={by}
        onChange={onChoose}
      />
      <Text variant="body" tone="secondary">
        {way.purpose}
      </Text>
      {by === 'pairingCode' && (
        <PairingScanner
          onScanned={(seen) => submit({ address: seen.address, secret: seen.code })}
        />
      )}
      <TextField
        exact
        label="Server address"
        placeholder="vault.example.com"
        keyboardType="url"
        error={fault === 'address' ? failure?.message : undefined}
        value={address}
        onChangeText={setAddress}
      />
      <TextField
        key={by}
        exact
        password={by === 'setupToken'}
        autoCapitalize={by === 'setupToken' ? 'none' : 'characters'}
        label={way.field}
        hint={way.hint}
        error={fault === 'secret' ? failure?.message : undefined}
        returnKeyType="go"
        value={secrets[by]}
        onChangeText={(secret) => setSecrets({ ...secrets, [by]: secret })}
        onSubmitEditing={() => submit()}
      />
      {failure && fault === 'other' && (
        <FailureNotice title="Not connected" message={failure.message} />
      )}
      <Button label={way.action} busy={busy} onPress={submit} />
    </>
  )
}
