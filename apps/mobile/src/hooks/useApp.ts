import type { App } from '@mortise/core/app/types'
import type { Observable } from '@mortise/core/lib/observable'
import { createContext, useSyncExternalStore } from 'react'
import type { DeviceViews } from '../deviceViews'
import { useProvided } from './useProvided'

export const AppContext = createContext<App | null>(null)
export const ViewsContext = createContext<DeviceViews | null>(null)

export function useApp(): App {
  return useProvided(AppContext)
}

export function useDeviceViews(): DeviceViews {
  return useProvided(ViewsContext)
}

/** For `app.state`, `app.settings`, `app.sync.status` and the like. */
export function useObserved<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.get)
}
