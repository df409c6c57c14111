import type { Vault } from '@mortise/core/app/vault'
import { useRoute } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { useVault } from './useVault'

type DraftRoute = { name: string; params?: object }
type Stored<State> = { route: DraftRoute; state: State }

type Options<State> = {
  /** Stored in the clear, so it is made of ids. */
  name: string
  start: (vault: Vault) => State
  /** Whether the state holds anything that the user would miss. Nothing else is stored. */
  isDirty: (state: State) => boolean
}

type Draft<State> = {
  state: State
  dirty: boolean
  update(change: (state: State) => State): void
  /** Call it once the state has been saved or given up. */
  forget(): void
}

/** Screen state (plain JSON) that is sealed on the device as it changes, to survive a lock or a kill. */
export function useDraft<State>({ name, start, isDirty }: Options<State>): Draft<State> {
  const vault = useVault()
  const route = useRoute()
  const [state, setState] = useState(
    () => vault.drafts.get<Stored<State>>(name)?.state ?? start(vault),
  )
  // Sealed in the event and not in an effect, which a lock in the same moment would never run.
  const latest = useRef(state)

  return {
    state,
    dirty: isDirty(state),
    update(change) {
      const next = change(latest.current)
      latest.current = next
      setState(next)
      const stored: Stored<State> = {
        route: { name: route.name, params: route.params },
        state: next,
      }
      if (isDirty(next)) vault.drafts.put(name, stored)
      else vault.drafts.discard(name)
    },
    forget: () => vault.drafts.discard(name),
  }
}

/** The editor that had unsaved text when the app was killed. */
export function interruptedRoute({ drafts }: Vault): DraftRoute | null {
  for (const name of drafts.names()) {
    const route = drafts.get<Stored<unknown>>(name)?.route
    if (route) return route
  }
  return null
}
