export type Emitter<Event> = {
  emit(event: Event): void
  subscribe(listener: (event: Event) => void): () => void
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>()
  return {
    emit(event) {
      // A copy, so that a listener added by another one waits for the next event.
      for (const listener of Array.from(listeners)) listener(event)
    },
    subscribe(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
