import type { App } from '@mortise/core/app/types'
import { Suspense, use, type ReactNode } from 'react'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import type { DeviceViews } from '../deviceViews'
import { Root } from '../Root'

type Props = { app: Promise<App>; views: DeviceViews }

function Started({ app, views }: Props): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Root app={use(app)} views={views} />
    </SafeAreaProvider>
  )
}

/** Draws nothing until the app has started, which keeps the splash screen up. */
export function Launch(props: Props): ReactNode {
  return (
    <Suspense>
      <Started {...props} />
    </Suspense>
  )
}
