import type { Settings } from '@mortise/core/settings/settings'
import { useApp, useObserved } from './useApp'
import { useFailure } from './useToast'

export function useSettings(): [settings: Settings, update: (changes: Partial<Settings>) => void] {
  const { settings } = useApp()
  const showFailure = useFailure()
  return [useObserved(settings), (changes) => void settings.update(changes).catch(showFailure)]
}
