import type { Vault } from '@mortise/core/app/vault'
import { useId, useState } from 'react'
import { unstable_serialize } from 'swr'
import useSWRSubscription, { type SWRSubscriptionOptions } from 'swr/subscription'
import { watchChanges, type Scope } from '../lib/watchChanges'
import { useApp } from './useApp'
import { useVault } from './useVault'

/**
 * A read that stays current. It has its data in the first render, runs again when `inputs` (plain
 * data) change or a change falls within `scope`, and throws to the screen's error boundary.
 */
export function useQuery<Data>(
  read: (vault: Vault) => Data,
  inputs: readonly unknown[],
  scope: Scope = {},
): Data {
  const vault = useVault()
  const { clock } = useApp().device
  const key = unstable_serialize([useId(), ...inputs])

  const [kept, keep] = useState(() => ({ key, value: read(vault) }))
  const first = kept.key === key ? kept : { key, value: read(vault) }
  if (first !== kept) keep(first)

  const { data = first, error } = useSWRSubscription(
    key,
    (_key, { next }: SWRSubscriptionOptions<{ value: Data }, unknown>) => {
      const stop = watchChanges(vault, clock, scope, () => {
        try {
          next(null, { value: read(vault) })
        } catch (failure) {
          next(failure)
        }
      })
      return () => {
        stop()
        // Nothing keeps it current from here on, and it may hold a revealed value.
        next(null, undefined)
      }
    },
  )
  if (error !== undefined) throw error
  return data.value
}
