import type { ServerAccess } from '@mortise/core/server/access'
import { useNavigation } from '@react-navigation/native'
import { useApp, useObserved } from '../../hooks/useApp'

export function useVaultId(): string | null {
  const state = useObserved(useApp().state)
  return state.phase === 'unlocked' ? state.vaultId : null
}

export function useOpenConnect(): (by?: ServerAccess['by']) => void {
  const navigation = useNavigation()
  const vaultId = useVaultId()
  return (by = 'pairingCode') => navigation.navigate('ConnectServer', { by, vaultId })
}
