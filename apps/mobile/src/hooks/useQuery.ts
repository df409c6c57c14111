import type { Vault } from '@mortise/core/app/vault'
import { NavigationContext } from '@react-navigation/native'
import { use, useId, useLayoutEffect, useState } from 'react'
import useSWR, { unstable_serialize, useSWRConfig } from 'swr'
import { watchChanges, whileShown, type Scope } from '../lib/watchChanges'
import { useApp } from './useApp'
import { useVault } from './useVault'

type Outcome<Data> = { value: Data } | { error: unknown }

type Query<Data> = { key: string; read: (vault: Vault) => Data; scope: Scope; first: Outcome<Data> }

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
  // The sidebar is in no screen, and is never covered.
  const screen = use(NavigationContext)
  const { cache } = useSWRConfig()
  const key = unstable_serialize([useId(), inputs, scope])

  const begin = (): Query<Data> => ({ key, read, scope, first: { value: read(vault) } })
  const [kept, keep] = useState(begin)
  const query = kept.key === key ? kept : begin()
  if (query !== kept) keep(query)
  const { data = query.first, mutate } = useSWR<Outcome<Data>>(key, null)

  useLayoutEffect(() => {
    const refreshes = whileShown(screen, clock, () => {
      void mutate(outcomeOf(query, vault), { revalidate: false })
    })
    const stop = watchChanges(vault, clock, query.scope, refreshes.request)
    return () => {
      stop()
      refreshes.stop()
      // Nothing keeps it current from here on, and it may hold a revealed value.
      cache.delete(query.key)
    }
  }, [vault, clock, screen, cache, mutate, query])

  if ('error' in data) throw data.error
  return data.value
}

/** A refresh runs inside the write that caused it, so it must not throw. */
function outcomeOf<Data>({ read }: Query<Data>, vault: Vault): Outcome<Data> {
  try {
    return { value: read(vault) }
  } catch (error) {
    return { error }
  }
}
