import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins'

/**
 * The app is in English. On a phone set to Arabic or Hebrew, Android would mirror its layout but not
 * its icons or touches, so a crop handle would move away from the finger.
 */
const withLeftToRight: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application.$['android:supportsRtl'] = 'false'
    return mod
  })

export default withLeftToRight
