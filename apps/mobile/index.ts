import { createApp } from '@mortise/core/app/createApp'
import { registerRootComponent } from 'expo'
import { createElement } from 'react'
import { connectDevice } from './src/native/device'
import { Launch } from './src/native/Launch'
import { whenInForeground } from './src/native/presence'

const { platform, views } = connectDevice()

// A silent push can launch the app on a locked phone, whose keychain can't be read.
const app = whenInForeground(platform.presence).then(() => createApp(platform))

registerRootComponent(() => createElement(Launch, { app, views }))
