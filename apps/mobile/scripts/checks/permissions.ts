import { existsSync } from 'node:fs'
import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { AndroidConfig, IOSConfig, type AndroidManifest, type InfoPlist } from 'expo/config-plugins'
import { APP, autolinking, compare, expo } from './expo'
import type { AndroidLinking } from './linking'

const ENTITLEMENTS = [
  'aps-environment',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  'com.apple.security.application-groups',
]
const IOS_PERMISSIONS = ['Camera', 'FaceID', 'LocalNetwork', 'PhotoLibrary', 'PhotoLibraryAdd']
const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'WAKE_LOCK',
]
const GOOGLE_SERVICE =
  /^\s*(implementation|api)\b.*(firebase|mlkit|play-services|installreferrer).*/gm

type Projects = {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, string[]> }
  android: { manifest: AndroidManifest; gradleProperties: { key?: string; value?: string }[] }
}

export async function checkPermissions(): Promise<string[]> {
  // A copy, since prebuild rewrites package.json and would replace a developer's own native projects.
  await mkdir(join(APP, '.expo'), { recursive: true })
  const copy = await mkdtemp(join(APP, '.expo/prebuild-'))
  try {
    for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins'])
      await cp(join(APP, name), join(copy, name), { recursive: true })
    await expo(['prebuild', '--no-install'], copy)
    const config = JSON.parse(await expo(['config', '--type', 'introspect', '--json'], copy))
    const { ios, android }: Projects = config._internal.modResults
    return [
      ...checkIos(ios),
      ...(await checkShareExtension(copy)),
      ...(await checkAndroid(android, join(copy, 'android/app/src/main/res'))),
    ]
  } finally {
    await rm(copy, { recursive: true, force: true })
  }
}

const unless = (holds: unknown, problem: string): string[] => (holds ? [] : [problem])

function checkIos({ infoPlist, entitlements }: Projects['ios']): string[] {
  const asked = Object.keys(infoPlist).flatMap(
    (key) => /^NS(.+)UsageDescription$/.exec(key)?.[1] ?? [],
  )
  const icloud = (name: string): string[] =>
    entitlements[`com.apple.developer.icloud-${name}`] ?? []
  return [
    ...compare('entitlement', Object.keys(entitlements), ENTITLEMENTS),
    ...compare('iCloud service', icloud('services'), ['CloudKit']),
    ...compare('iCloud container', icloud('container-identifiers'), [
      String(infoPlist.MortiseCloudContainer),
    ]),
    ...compare('iOS permission', asked, IOS_PERMISSIONS),
    ...compare('background mode', (infoPlist.UIBackgroundModes ?? []) as string[], [
      'remote-notification',
    ]),
    ...unless(infoPlist.UIApplicationSceneManifest, 'Built with Xcode 27, the app wouldn’t launch'),
  ]
}

async function checkShareExtension(root: string): Promise<string[]> {
  const targetName = 'expo-sharing-extension'
  const plist = await readFile(join(root, 'ios', targetName, 'Info.plist'), 'utf8')
  const release = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(
    IOSConfig.XcodeUtils.getPbxproj(root),
    { targetName },
  )
  return [
    ...unless(
      plist.includes('<string>Mortise</string>'),
      'The share extension isn’t called Mortise',
    ),
    ...unless(release?.buildSettings.DEVELOPMENT_TEAM, 'The share extension has no signing team'),
  ]
}

async function checkAndroid(
  { manifest, gradleProperties }: Projects['android'],
  resources: string,
): Promise<string[]> {
  const linking = await autolinking<AndroidLinking>('resolve', 'android')
  const libraries = await libraryFolders(linking)
  const inLibraries = (path: string): string[] =>
    libraries.map((folder) => join(folder, path)).filter(existsSync)

  const merged = await Promise.all(
    inLibraries('src/main/AndroidManifest.xml').map(
      AndroidConfig.Manifest.readAndroidManifestAsync,
    ),
  )
  const entries = [manifest, ...merged].flatMap((each) => each.manifest['uses-permission'] ?? [])
  const removed = entries
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name'])
  const asked = entries.map(({ $ }) => $['android:name']).filter((name) => !removed.includes(name))

  const scripts = await Promise.all(
    [...inLibraries('build.gradle'), ...inLibraries('build.gradle.kts')].map((path) =>
      readFile(path, 'utf8'),
    ),
  )
  const scanner = gradleProperties.find(({ key }) => key === 'expo.camera.barcode-scanner-enabled')
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$
  const rules = join(resources, `${application['android:dataExtractionRules']?.slice(1)}.xml`)

  return [
    ...compare(
      'Android permission',
      asked,
      ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
    ),
    ...compare(
      'Google service',
      scripts.flatMap((script) => script.match(GOOGLE_SERVICE) ?? []).map((line) => line.trim()),
      [],
    ),
    ...unless(
      scanner?.value === 'false' && linking.configuration?.buildFromSource?.includes('expo-camera'),
      'expo-camera would bring in ML Kit',
    ),
    ...unless(
      application['android:allowBackup'] === 'false',
      'Android would back up the app’s data',
    ),
    ...unless(existsSync(rules), 'Android would transfer the app’s data to a new device'),
  ]
}

async function libraryFolders({ modules }: AndroidLinking): Promise<string[]> {
  type Config = {
    dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>
  }
  const { dependencies } = await autolinking<Config>('react-native-config', 'android')
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ].map(({ sourceDir }) => sourceDir)
}
