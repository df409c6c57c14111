import { KNOWN, type Format } from './types'

const ALIASES = new Map<string, Format>([
  ['cer', 'cert'],
  ['crt', 'cert'],
  ['pfx', 'p12'],
  ['mobileprovision', 'profile'],
  ['provisionprofile', 'profile'],
  ['entitlements', 'plist'],
  ['jsonc', 'json'],
  ['geojson', 'json'],
  ['sqlite3', 'sqlite'],
  ['ipa', 'zip'],
  ['apk', 'zip'],
  ['aab', 'zip'],
  ['jar', 'zip'],
  ['tgz', 'gz'],
  ['jpeg', 'jpg'],
  // A shell's .profile.
  ['profile', 'text'],
])

export function extensionOf(name: string): string {
  return /\.([a-z0-9]+)$/.exec(name.trim().toLowerCase())?.[1] ?? ''
}

export function formatByExtension(extension: string): Format | undefined {
  return (
    ALIASES.get(extension) ?? (Object.hasOwn(KNOWN, extension) ? (extension as Format) : undefined)
  )
}
