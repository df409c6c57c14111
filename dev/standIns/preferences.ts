import type { Preferences } from '@mortise/core/ports/device'

export function createPreferences(
  state: Map<string, string> = new Map(),
  onChange: () => void = () => {},
): Preferences {
  return {
    get: async (name) => state.get(name) ?? null,
    async set(name, value) {
      state.set(name, value)
      onChange()
    },
  }
}
