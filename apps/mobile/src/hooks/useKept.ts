import { useRoute } from '@react-navigation/native'
import { useCallback, useRef, useState, type Dispatch, type SetStateAction } from 'react'
import { useVault } from './useVault'

/**
 * `useState` for a filter, a selection or a choice (plain JSON), sealed so that a lock keeps it. Unlike a
 * draft it ends with its screen. `name` is stored in the clear.
 */
export function useKept<State>(
  name: string,
  initial: State | (() => State),
): [State, Dispatch<SetStateAction<State>>] {
  const { drafts } = useVault()
  const { key } = useRoute()
  const place = `kept:${name}`
  const [state, setState] = useState(() => {
    const kept = drafts.get<{ key: string; state: State }>(place)
    if (kept?.key === key) return kept.state
    return initial instanceof Function ? initial() : initial
  })
  const latest = useRef(state)
  return [
    state,
    useCallback(
      (change) => {
        latest.current = change instanceof Function ? change(latest.current) : change
        setState(latest.current)
        drafts.put(place, { key, state: latest.current })
      },
      [drafts, place, key],
    ),
  ]
}
