import { readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins'

const DISPLAY_NAME = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/

/**
 * expo-sharing leaves its extension without a signing team, and called "expo-sharing-extension".
 * List this before it, since the last plugin's changes are made first.
 */
const withShareExtension: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    IOSConfig.DevelopmentTeam.updateDevelopmentTeamForPbxproj(mod.modResults, mod.ios?.appleTeamId)
    const plist = join(mod.modRequest.platformProjectRoot, 'expo-sharing-extension/Info.plist')
    await writeFile(plist, (await readFile(plist, 'utf8')).replace(DISPLAY_NAME, mod.name))
    return mod
  })

export default withShareExtension
