import type { App } from '@mortise/core/app/types'
import type { ReactNode } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import type { DeviceViews } from './deviceViews'
import { AppContext, useObserved, ViewsContext } from './hooks/useApp'
import { PrivacyCover } from './screens/lock/PrivacyCover'
import { AppBoundary } from './stacks/boundaries'
import { FirstRunStack } from './stacks/FirstRunStack'
import { LockGate } from './stacks/LockGate'
import { color } from './styles/tokens'

/** The whole app. The entry point wraps it in a `SafeAreaProvider`. */
export function Root({ app, views }: { app: App; views: DeviceViews }): ReactNode {
  const state = useObserved(app.state)
  const covered = useObserved(app.covered)
  const hasVault = state.phase === 'locked' || state.phase === 'unlocked'
  return (
    <AppContext value={app}>
      <ViewsContext value={views}>
        <GestureHandlerRootView style={styles.fill}>
          <KeyboardProvider>
            <StatusBar barStyle="light-content" />
            <View aria-hidden={covered} collapsable={false} style={styles.fill}>
              <AppBoundary>{hasVault ? <LockGate state={state} /> : <FirstRunStack />}</AppBoundary>
            </View>
            {covered && <PrivacyCover />}
          </KeyboardProvider>
        </GestureHandlerRootView>
      </ViewsContext>
    </AppContext>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: color.canvas } })
