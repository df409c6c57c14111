import { createEmitter } from './emitter'

/** The shape that React's `useSyncExternalStore` takes. */
export type Observable<Value> = {
  get(): Value
  subscribe(listener: (value: Value) => void): () => void
}

export type Cell<Value> = Observable<Value> & { set(value: Value): void }

export function createCell<Value>(initial: Value): Cell<Value> {
  const changes = createEmitter<Value>()
  let current = initial
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set(value) {
      if (Object.is(value, current)) return
      current = value
      changes.emit(value)
    },
  }
}
