import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins'

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n')

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`

/** Since Android 12, `allowBackup` doesn't stop a transfer to a new phone, where the key would be missing. */
const withNoTransfer: ConfigPlugin = (config) =>
  withDangerousMod(
    withAndroidManifest(config, (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
      application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
      return mod
    }),
    [
      'android',
      async (mod) => {
        const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml')
        await mkdir(folder, { recursive: true })
        await writeFile(join(folder, 'data_extraction_rules.xml'), EXTRACTION_RULES)
        return mod
      },
    ],
  )

/** By default the system's web view sends usage figures and Safe Browsing lookups to Google. */
const withQuietWebView: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { addMetaDataItemToMainApplication: add, getMainApplicationOrThrow } =
      AndroidConfig.Manifest
    const application = getMainApplicationOrThrow(mod.modResults)
    add(application, 'android.webkit.WebView.MetricsOptOut', 'true')
    add(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false')
    return mod
  })

/** expo-camera would have Play fetch ML Kit's scanner on install, and hide the app from devices without a camera. */
const withPlainCamera: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const removal = {
      'android:name': 'com.google.mlkit.vision.DEPENDENCIES',
      'tools:node': 'remove',
    }
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(
      application,
      removal['android:name'],
    )
    application['meta-data'] = [...(application['meta-data'] ?? []), { $: removal }]
    mod.modResults.manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }))
    return mod
  })

const withAndroidPrivacy: ConfigPlugin = (config) =>
  withPlainCamera(withQuietWebView(withNoTransfer(config)))

export default withAndroidPrivacy
