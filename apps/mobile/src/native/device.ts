import type { Platform } from '@mortise/core/ports/platform'
import AsyncStorage from '@react-native-async-storage/async-storage'
import Clipboard from '@react-native-clipboard/clipboard'
import NetInfo from '@react-native-community/netinfo'
import { Camera } from 'expo-camera'
import { deviceName, modelName } from 'expo-device'
import { getDocumentAsync } from 'expo-document-picker'
import * as ImageManipulator from 'expo-image-manipulator'
import * as LocalAuthentication from 'expo-local-authentication'
import * as incoming from 'expo-sharing'
import * as SQLite from 'expo-sqlite'
import { AppState, Linking, Platform as System } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import { launchImageLibrary } from 'react-native-image-picker'
import QuickCrypto from 'react-native-quick-crypto'
import Share from 'react-native-share'
import { requireCloudKit } from '../../modules/cloud-kit'
import { fileIo } from '../../modules/file-io'
import { keychain } from '../../modules/keychain'
import { pageScanner } from '../../modules/page-scanner'
import { passcode } from '../../modules/passcode'
import { privacyCover } from '../../modules/privacy-cover'
import { privateClipboard } from '../../modules/private-clipboard'
import { reminders } from '../../modules/reminders'
import type { DeviceViews } from '../deviceViews'
import { createClipboard } from './clipboard'
import { createClock } from './clock'
import { createDatabases } from './databases'
import { createCamera } from './files/camera'
import { createDisk } from './files/disk'
import { createFileSystem } from './files/fileSystem'
import { createImages } from './files/images'
import { createPickers } from './files/pickers'
import { createScratch } from './files/scratch'
import { createSharing } from './files/sharing'
import { createIcloudStore } from './icloud/icloudStore'
import { createKeyStore } from './keyStore'
import { createLock } from './lock'
import { createNetwork } from './network'
import { createPreferences } from './preferences'
import { createPresence, liftCoverOnReturn } from './presence'
import { createQuickCrypto } from './quickCrypto'
import { createReminders } from './reminders'
import { createViews } from './views/views'

/** Hands each native library to its adapter. */
export function createNativePlatform(): { platform: Platform; views: DeviceViews } {
  const system = System.OS === 'ios' ? 'ios' : 'android'
  // iOS calls every device "iPhone" or "iPad", so the model tells them apart better.
  const name = (system === 'android' && deviceName) || modelName || 'Phone'
  const device = { system, name } as const
  const reportError = (error: unknown): void => ErrorUtils.getGlobalHandler()(error, false)
  const crypto = createQuickCrypto(QuickCrypto)
  const clock = createClock((run) => requestIdleCallback(run))
  const presence = createPresence(AppState)
  const files = createFileSystem(BlobUtil.fs, fileIo, crypto)
  const { receive, ...scratch } = createScratch(files, { crypto, device, reportError })

  const platform: Platform = {
    device,
    crypto,
    clock,
    presence,
    scratch,
    reportError,
    databases: createDatabases(SQLite),
    disk: createDisk(files),
    keyStore: createKeyStore(keychain, system, crypto),
    lock: createLock(LocalAuthentication, passcode, system),
    cloud: system === 'ios' ? createIcloudStore(requireCloudKit(), crypto) : null,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    clipboard: createClipboard(Clipboard, privateClipboard),
    network: createNetwork(NetInfo),
    preferences: createPreferences(AsyncStorage),
    pickers: createPickers({ getDocumentAsync, launchImageLibrary }, receive),
    sharing: createSharing({ share: Share, incoming, linking: Linking }, receive, presence),
    images: createImages(ImageManipulator, receive),
    camera: createCamera(Camera, pageScanner, receive),
    reminders: createReminders(reminders, Linking, clock),
  }
  liftCoverOnReturn(privacyCover, platform)
  return { platform, views: createViews(system, receive) }
}
