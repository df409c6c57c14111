import type { Vault } from '@mortise/core/app/vault'
import { createContext, type ReactNode } from 'react'
import { SWRConfig } from 'swr'
import { useProvided } from './useProvided'

const VaultContext = createContext<Vault | null>(null)

const CACHE = {
  provider: () => new Map(),
  // The vault says when something has changed, so there is nothing to poll for or compare deeply.
  compare: Object.is,
  revalidateOnFocus: false,
  revalidateOnReconnect: false,
}

/** Owns the cache of decrypted reads, which therefore ends with the unlock. */
export function VaultProvider({
  vault,
  children,
}: {
  vault: Vault
  children: ReactNode
}): ReactNode {
  return (
    <VaultContext value={vault}>
      <SWRConfig value={CACHE}>{children}</SWRConfig>
    </VaultContext>
  )
}

export function useVault(): Vault {
  return useProvided(VaultContext)
}
