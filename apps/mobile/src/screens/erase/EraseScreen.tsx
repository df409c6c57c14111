import type { EraseScope } from '@mortise/core/setup/types'
import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { FailureNotice } from '../../components/FailureNotice'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { ChoiceRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { ScrollBody } from '../../components/ScrollBody'
import { useApp, useObserved } from '../../hooks/useApp'
import { useAttempt } from '../../hooks/useAttempt'
import { useSheets } from '../../hooks/useSheets'
import { ExportRow } from '../backup/BackupGroup'
import { eraseEffect, listOnlyHere } from './wording'

const SCOPES = {
  device: { label: 'This device only', where: 'from this device' },
  everywhere: { label: 'Everywhere', where: 'everywhere' },
}

export function EraseScreen(): ReactNode {
  const { erase } = useApp()
  const sheets = useSheets()
  const { attempt, busy, failure } = useAttempt()
  const stores = erase.stores()
  const [scope, setScope] = useState<EraseScope>('device')
  const { where } = SCOPES[scope]

  function ask(): void {
    const onlyHere = listOnlyHere(erase.onlyHere())
    const loss =
      onlyHere && stores.length > 0 ? ` You lose ${onlyHere} that only this device has.` : ''
    sheets.confirm({
      title: `Erase the vault ${where}?`,
      message: `${eraseEffect(scope, stores)}${loss} This can’t be undone.`,
      confirmLabel: 'Erase now',
      destructive: true,
      onConfirm: () => attempt(() => erase.run(scope)),
    })
  }

  return (
    <Screen title="Erase vault">
      <ScrollBody>
        {stores.length > 0 && (
          <Group role="radiogroup" title="Where">
            {(['device', 'everywhere'] as const).map((option) => (
              <ChoiceRow
                key={option}
                label={SCOPES[option].label}
                detail={eraseEffect(option, stores)}
                checked={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </Group>
        )}
        <Loss scope={scope} />
        <Group title="Before you erase">
          <ExportRow />
        </Group>
        {failure && <FailureNotice title="Nothing was erased" message={failure.message} />}
        <Button kind="danger" label={`Erase ${where}`} busy={busy} onPress={ask} />
      </ScrollBody>
    </Screen>
  )
}

function Loss({ scope }: { scope: EraseScope }): ReactNode {
  const { erase, sync } = useApp()
  // What exists only here shrinks as sync goes on.
  useObserved(sync.status)
  const onlyHere = listOnlyHere(erase.onlyHere())
  const message = 'Without a backup, erasing loses this for good.'
  if (erase.stores().length === 0)
    return (
      <Notice tone="warning" title="The whole vault is only on this device" message={message} />
    )
  if (onlyHere)
    return <Notice tone="warning" title={`Only on this device: ${onlyHere}`} message={message} />
  if (scope === 'device') return <Notice tone="success" title="Everything here has synced" />
  return <Notice tone="warning" title="Only a backup or another device can bring it back" />
}
