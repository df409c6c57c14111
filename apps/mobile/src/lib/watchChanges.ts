import type { Entity } from '@mortise/core/entities/entities'
import type { Observable } from '@mortise/core/lib/observable'
import type { LogChange } from '@mortise/core/log/log'
import type { Clock } from '@mortise/core/ports/clock'

/** Which changes a read depends on. Each part narrows it, so `{}` is every change. */
export type Scope = {
  projectId?: string
  itemId?: string
  entities?: readonly Entity[]
  /** For a read that also changes through work in the background. */
  revision?: Observable<number>
}

type Source = { subscribe(listener: (change: LogChange) => void): () => void }

type Screen = {
  isFocused(): boolean
  addListener(event: 'focus', listener: () => void): () => void
}

export const QUIET_MS = 400
export const COVERED_MS = 1500

/**
 * Calls `refresh` for changes within the scope. The user's own edit shows at once. So does the
 * first change of a sync, but the rest of a burst is gathered, so that lists aren't read per slice.
 */
export function watchChanges(
  source: Source,
  clock: Clock,
  scope: Scope,
  refresh: () => void,
): () => void {
  let endQuiet: (() => void) | null = null
  let missed = false

  function refreshThenRest(): void {
    missed = false
    refresh()
    endQuiet = clock.after(QUIET_MS, () => {
      endQuiet = null
      if (missed) refreshThenRest()
    })
  }

  const unsubscribe = source.subscribe(({ items, local }) => {
    if (!items.some((item) => isWithin(scope, item))) return
    if (local) refresh()
    else if (endQuiet) missed = true
    else refreshThenRest()
  })

  const stopFollowing = scope.revision?.subscribe(refresh)

  return () => {
    unsubscribe()
    stopFollowing?.()
    endQuiet?.()
  }
}

/**
 * Holds refreshes back while another screen covers this one. It catches up when it is shown again,
 * or once changes have stopped, since a swipe back shows it before it has the focus.
 */
export function whileShown(
  screen: Screen | undefined,
  clock: Clock,
  refresh: () => void,
): { request: () => void; stop: () => void } {
  let cancelHeld: (() => void) | null = null

  function catchUp(): void {
    cancelHeld?.()
    cancelHeld = null
    refresh()
  }

  const stopListening = screen?.addListener('focus', () => cancelHeld && catchUp())
  return {
    request() {
      if (!screen || screen.isFocused()) return catchUp()
      cancelHeld?.()
      cancelHeld = clock.after(COVERED_MS, catchUp)
    },
    stop() {
      stopListening?.()
      cancelHeld?.()
    },
  }
}

function isWithin(
  { projectId, itemId, entities }: Scope,
  item: LogChange['items'][number],
): boolean {
  return (
    (projectId === undefined || item.projectId === projectId) &&
    (itemId === undefined || item.id === itemId) &&
    (entities === undefined || entities.some((entity) => entity === item.entity))
  )
}
