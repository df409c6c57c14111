import { createEmitter } from '@mortise/core/lib/emitter'
import { createCell } from '@mortise/core/lib/observable'
import type { AppPresence, Network, Presence } from '@mortise/core/ports/device'

export type StandInPresence = AppPresence & { set(presence: Presence): void }

/** Has no state to save: a launch is always in the foreground. */
export function createPresence(): StandInPresence {
  const { get, set, subscribe } = createCell<Presence>('active')
  return { current: get, set, subscribe }
}

export type StandInNetwork = Network & { setOnline(online: boolean): void }

/** Takes the device's cloud faults, so that one switch cuts both. */
export function createNetwork(
  state: { offline: boolean },
  onChange: () => void = () => {},
): StandInNetwork {
  const changes = createEmitter<boolean>()
  return {
    subscribe: changes.subscribe,
    setOnline(online) {
      state.offline = !online
      changes.emit(online)
      onChange()
    },
  }
}
