import type { FailureCause } from '@mortise/core/app/types'
import type { ReactNode } from 'react'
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
                  'The damaged copy is set aside, not deleted. Changes that never synced won’t be in the rebuilt vault.',
                confirmLabel: 'Rebuild',
              }}
            />
          )}
          <SetupButton step="retry" label="Try again" kind={damaged ? 'plain' : 'primary'} />
        </>
      }
    />
  )
}
