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
import { describeLoss, eraseEffect, lastWarning } from './wording'

const SCOPES = {
  device: { label: 'This device only', where: 'from this device' },
  everywhere: { label: 'Everywhere', where: 'everywhere' },
}

export function EraseScreen(): ReactNode {
  const { erase, sync } = useApp()
  const sheets = useSheets()
  const { attempt, busy, failure } = useAttempt()
  // What exists only here changes as sync goes on.
  useObserved(sync.status)
  const onlyHere = erase.onlyHere()
  const stores = erase.stores()
  const [scope, setScope] = useState<EraseScope>('device')
  const { where } = SCOPES[scope]

  function ask(): void {
    sheets.confirm({
      title: `Erase the vault ${where}?`,
      message: lastWarning(scope, stores, erase.onlyHere()),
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
                detail={eraseEffect(option, stores, onlyHere)}
                checked={option === scope}
                onPress={() => setScope(option)}
              />
            ))}
          </Group>
        )}
        <Notice {...describeLoss(scope, stores, onlyHere)} />
        <Group title="Before you erase">
          <ExportRow />
        </Group>
        {failure && <FailureNotice title="Nothing was erased" message={failure.message} />}
        <Button kind="danger" label={`Erase ${where}`} busy={busy} onPress={ask} />
      </ScrollBody>
    </Screen>
  )
}
