import type { Preferences } from '@mortise/core/ports/device'

type StorageModule = {
  getItem(name: string): Promise<string | null>
  setItem(name: string, value: string): Promise<void>
}

export function createPreferences(storage: StorageModule): Preferences {
  return {
    get: (name) => storage.getItem(name),
    set: (name, value) => storage.setItem(name, value),
  }
}
