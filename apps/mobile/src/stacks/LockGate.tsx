import type { AppState } from '@mortise/core/app/types'
import { createCell } from '@mortise/core/lib/observable'
import type { InitialState } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { ToastHost } from '../components/overlays/ToastHost'
import { VaultProvider } from '../hooks/useVault'
import { LockScreen } from '../screens/lock/LockScreen'
import { VaultStack } from './VaultStack'

type Props = { state: Extract<AppState, { phase: 'locked' | 'unlocked' }> }

/** A lock unmounts every screen, sheet, toast and cache. Only the user's place, as route names and ids, is kept. */
export function LockGate({ state }: Props): ReactNode {
  const [place] = useState(() => createCell<InitialState | undefined>(undefined))
  if (state.phase === 'locked') {
    return (
      <ToastHost>
        <LockScreen lock={state} />
      </ToastHost>
    )
  }
  return (
    <VaultProvider key={state.vaultId} vault={state.vault}>
      <VaultStack place={place} />
    </VaultProvider>
  )
}
