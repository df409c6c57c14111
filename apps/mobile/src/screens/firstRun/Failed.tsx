import type { FailureCause } from '@mortise/core/app/types'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { SetupButton } from './SetupButton'

const TITLES: Record<FailureCause, string> = {
  keychain: 'Can’t reach the vault’s key',
  newerFormat: 'Update Mortise to open this vault',
  databaseDamaged: 'This device’s copy is damaged',
  diskFull: 'No room for the vault',
  other: 'Can’t open the vault',
}

export function Failed({ cause, message }: { cause: FailureCause; message: string }): ReactNode {
  const navigation = useNavigation()
  const damaged = cause === 'databaseDamaged'
  return (
    <Interstitial
      picture={<Drawing pose="askew" />}
      title={TITLES[cause]}
      message={message}
      actions={
        <>
          {damaged && (
            <SetupButton
              step="rebuild"
              label="Rebuild the vault"
              askFirst={{
                title: 'Rebuild from sync?',
                message:
                  'The damaged copy is set aside, not deleted. Mortise saves what it can from it, and fetches the rest from sync.',
                confirmLabel: 'Rebuild',
              }}
            />
          )}
          {damaged && (
            <Button
              kind="secondary"
              label="Restore a backup"
              onPress={() => navigation.navigate('RestoreBackup')}
            />
          )}
          <SetupButton step="retry" label="Try again" kind={damaged ? 'plain' : 'primary'} />
        </>
      }
    />
  )
}
