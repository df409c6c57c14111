import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { useApp } from '../../hooks/useApp'
import { SetupButton } from './SetupButton'

const SET_ASIDE = 'The damaged copy is set aside, not deleted.'

const FROM_SYNC = {
  title: 'Rebuild from sync?',
  message: `${SET_ASIDE} Mortise saves what it can from it, and fetches the rest from sync.`,
  confirmLabel: 'Rebuild',
}

const FROM_ITSELF = {
  title: 'Go on without a backup?',
  message: `${SET_ASIDE} Mortise saves what it can from it, which may be nothing. You can still restore a backup later.`,
  confirmLabel: 'Go on',
}

export function Damaged(): ReactNode {
  const navigation = useNavigation()
  const syncs = useApp().setup.syncs()
  return (
    <Interstitial
      picture={<Drawing pose="askew" />}
      title="This device’s copy is damaged"
      message={
        syncs
          ? 'Everything that has synced can be fetched again. Changes that hadn’t may be lost.'
          : 'This vault doesn’t sync, so only a backup is sure to bring its contents back.'
      }
      actions={
        <>
          {syncs && <SetupButton step="rebuild" label="Rebuild the vault" askFirst={FROM_SYNC} />}
          <Button
            kind={syncs ? 'secondary' : 'primary'}
            label="Restore a backup"
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          {!syncs && (
            <SetupButton
              step="rebuild"
              kind="secondary"
              label="Save what can be read"
              askFirst={FROM_ITSELF}
            />
          )}
          <SetupButton step="retry" label="Try again" kind="plain" />
        </>
      }
    />
  )
}
