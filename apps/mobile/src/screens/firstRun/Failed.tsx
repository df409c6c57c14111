import type { FailureCause } from '@mortise/core/app/types'
import type { ReactNode } from 'react'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { Damaged } from './Damaged'
import { SetupButton } from './SetupButton'

const TITLES: Record<Exclude<FailureCause, 'databaseDamaged'>, string> = {
  keychain: 'Can’t reach the vault’s key',
  newerFormat: 'Update Mortise to open this vault',
  diskFull: 'No room for the vault',
  other: 'Can’t open the vault',
}

export function Failed({ cause, message }: { cause: FailureCause; message: string }): ReactNode {
  if (cause === 'databaseDamaged') return <Damaged />
  return (
    <Interstitial
      picture={<Drawing pose="askew" />}
      title={TITLES[cause]}
      message={message}
      actions={<SetupButton step="retry" label="Try again" />}
    />
  )
}
