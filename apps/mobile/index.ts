import { createApp } from '@mortise/core/app/createApp'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { privacyCover } from './modules/privacy-cover'
import { createNativePlatform } from './src/native/device'
import { Launch } from './src/native/Launch'
import { dismissModalsWithNavigator } from './src/native/modals'
import { whenInForeground } from './src/native/presence'

const { platform, views } = createNativePlatform()

// A silent push can launch the app on a locked phone, whose keychain can't be read.
const app = whenInForeground(platform.presence).then(() => {
  const started = createApp(platform)
  dismissModalsWithNavigator(privacyCover, started.state)
  return started
})

registerRootComponent(() => createElement(Launch, { app, views }))
