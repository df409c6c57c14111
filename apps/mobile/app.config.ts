import type { ConfigContext, ExpoConfig } from 'expo/config'

const { env } = process
const appId = env.MORTISE_APP_ID ?? 'app.mortise.vault'
const container = env.MORTISE_ICLOUD_CONTAINER ?? `iCloud.${appId}`
const appGroup = env.MORTISE_APP_GROUP ?? `group.${appId}`
const buildNumber = Number(env.MORTISE_BUILD_NUMBER ?? 1)
const exportCode = env.MORTISE_EXPORT_COMPLIANCE_CODE

if (!Number.isInteger(buildNumber) || buildNumber < 1) {
  throw new Error('MORTISE_BUILD_NUMBER must be a whole number, from 1.')
}

const CANVAS = '#0b0d10'

/** What React Native, Expo and SQLite call, each for the app's own data. */
const API_REASONS = {
  UserDefaults: ['CA92.1', '1C8F.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
}

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: appId,
  appleTeamId: env.MORTISE_APPLE_TEAM_ID,
  buildNumber: String(buildNumber),
  supportsTablet: true,
  entitlements: {
    'com.apple.developer.icloud-services': ['CloudKit'],
    'com.apple.developer.icloud-container-identifiers': [container],
    // For CloudKit's silent pushes. Signing for distribution turns it into `production`.
    'aps-environment': 'development',
  },
  infoPlist: {
    MortiseCloudContainer: container,
    UIBackgroundModes: ['remote-notification'],
    NSPhotoLibraryUsageDescription:
      'Mortise encrypts the photos that you choose for a note or a project’s cover.',
    // Without it, “Save Image” in the share sheet ends the app.
    NSPhotoLibraryAddUsageDescription:
      'Mortise saves an unencrypted copy of a picture or video when you ask it to.',
    NSLocalNetworkUsageDescription:
      'Mortise connects to your own sync server, if you run one on this network.',
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    // The app brings its own AES, so it claims no exemption. Without a code, App Store Connect asks.
    ...(exportCode && {
      ITSAppUsesNonExemptEncryption: true,
      ITSEncryptionExportComplianceCode: exportCode,
    }),
  },
  privacyManifests: {
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
      NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
      NSPrivacyAccessedAPITypeReasons: reasons,
    })),
  },
}

const android: ExpoConfig['android'] = {
  package: appId,
  versionCode: buildNumber,
  allowBackup: false,
  adaptiveIcon: {
    foregroundImage: './assets/adaptive-icon.png',
    monochromeImage: './assets/adaptive-icon.png',
    backgroundColor: CANVAS,
  },
  // The template and the libraries ask for these, for features that Mortise doesn't use.
  blockedPermissions: [
    'ACCESS_WIFI_STATE',
    'DOWNLOAD_WITHOUT_NOTIFICATION',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ].map((name) => `android.permission.${name}`),
}

const shareTarget = {
  ios: {
    enabled: true,
    appGroupId: appGroup,
    extensionBundleIdentifier: `${appId}.share`,
    activationRule: {
      supportsFileWithMaxCount: 100,
      supportsImageWithMaxCount: 100,
      supportsMovieWithMaxCount: 100,
    },
  },
  android: {
    enabled: true,
    // Not text/plain: expo-sharing drops a single file of that type.
    singleShareMimeTypes: [
      'application/*',
      'audio/*',
      'font/*',
      'image/*',
      'video/*',
      'text/csv',
      'text/markdown',
      'text/xml',
    ],
    multipleShareMimeTypes: ['*/*'],
  },
}

export default function appConfig({ config }: ConfigContext): ExpoConfig {
  return {
    ...config,
    name: 'Mortise',
    slug: 'mortise',
    // The share extension opens the app by this. The app acts on no link.
    scheme: appId,
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: CANVAS,
    ios,
    android,
    plugins: [
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 160, backgroundColor: CANVAS },
      ],
      [
        'expo-local-authentication',
        { faceIDPermission: 'Mortise uses Face ID to unlock your vault.' },
      ],
      [
        'expo-camera',
        {
          cameraPermission:
            'Mortise uses the camera for photos and scans in your notes, and to read a pairing code.',
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-audio',
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      './plugins/shareExtension.ts',
      ['expo-sharing', shareTarget],
      [
        'expo-build-properties',
        {
          // Built with Xcode 27, an app without scenes is stopped at launch.
          ios: { enableSceneSupport: true },
          android: {
            // expo-camera still names the barcode classes that are left out above.
            extraProguardRules: [
              'com.google.mlkit',
              'com.google.android.gms',
              'androidx.camera.mlkit',
            ]
              .map((name) => `-dontwarn ${name}.**`)
              .join('\n'),
          },
        },
      ],
      'react-native-quick-crypto',
      './plugins/androidPrivacy.ts',
      './plugins/leftToRight.ts',
    ],
  }
}
