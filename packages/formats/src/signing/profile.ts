import type { FormatCrypto } from '../crypto'
import { corrupt } from '../errors'
import { LIMITS } from '../limits'
import { bytesSource, readWhole, type ByteSource } from '../source'
import { readPlist } from '../tree/plist'
import type { Branch, Tree } from '../tree/tree'
import { parseCertificate, type Certificate } from './certificate'
import { parseDer } from './der'
import { signedContent } from './signedData'

/** What the profile says of itself: Apple's signature on it is not checked. */
export type Profile = {
  name: string
  uuid: string | null
  kind: 'Development' | 'Ad Hoc' | 'Enterprise' | 'Developer ID' | 'App Store'
  platforms: string[]
  teamName: string | null
  teamId: string | null
  appName: string | null
  /** With its prefix, as in "A1B2C3D4E5.com.example.app". */
  appId: string | null
  bundleId: string | null
  createdAt: number | null
  expiresAt: number
  devices: string[]
  allDevices: boolean
  certificates: Certificate[]
  /** Sorted by key. A list has a value for each of its items. */
  entitlements: { key: string; values: string[] }[]
}

const PLATFORMS = new Map([
  ['OSX', 'macOS'],
  ['xrOS', 'visionOS'],
])

export async function readProfile(source: ByteSource, crypto: FormatCrypto): Promise<Profile> {
  const file = await readWhole(source, LIMITS.profileBytes, 'profiles')
  const { tree } = await readPlist(bytesSource(signedContent(parseDer(file))), crypto)
  const fields = new Map(entriesOf(tree))
  const all = (key: string): string[] => valuesOf(fields.get(key))
  const one = (key: string): string | null => all(key)[0] ?? null
  const entitlements = entriesOf(fields.get('Entitlements'))
    .map(([key, value]) => ({ key, values: valuesOf(value) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
  const granted = (wanted: string): string | null =>
    entitlements.find(({ key }) => key === wanted)?.values[0] ?? null

  const name = one('Name')
  const expiresAt = Date.parse(one('ExpirationDate') ?? '')
  if (name === null || Number.isNaN(expiresAt)) throw corrupt()
  const appId = granted('application-identifier') ?? granted('com.apple.application-identifier')
  const reach = {
    platforms: all('Platform').map((platform) => PLATFORMS.get(platform) ?? platform),
    devices: all('ProvisionedDevices'),
    allDevices: one('ProvisionsAllDevices') === 'true',
  }
  return {
    ...reach,
    name,
    uuid: one('UUID'),
    kind: kindOf(reach, granted('get-task-allow') === 'true'),
    teamName: one('TeamName'),
    teamId: one('TeamIdentifier'),
    appName: one('AppIDName'),
    appId,
    bundleId: appId?.replace(/^[^.]*\./, '') ?? null,
    createdAt: Date.parse(one('CreationDate') ?? '') || null,
    expiresAt,
    certificates: all('DeveloperCertificates').map(
      (base64) => parseCertificate(parseDer(crypto.fromBase64(base64)), crypto).certificate,
    ),
    entitlements,
  }
}

/** A profile doesn't name its kind. It follows from where the app may run, and on a Mac there is no Ad Hoc. */
function kindOf(
  { platforms, devices, allDevices }: Pick<Profile, 'platforms' | 'devices' | 'allDevices'>,
  debuggable: boolean,
): Profile['kind'] {
  const mac = platforms[0] === 'macOS'
  if (allDevices) return mac ? 'Developer ID' : 'Enterprise'
  if (debuggable) return 'Development'
  if (devices.length === 0) return 'App Store'
  return mac ? 'Development' : 'Ad Hoc'
}

function entriesOf(tree: Tree | undefined): Branch['entries'] {
  return tree && 'entries' in tree ? tree.entries : []
}

function valuesOf(tree: Tree | undefined): string[] {
  if (tree && 'text' in tree) return [tree.text]
  return entriesOf(tree).flatMap(([key, child]) =>
    valuesOf(child).map((value) => (tree?.kind === 'object' ? `${key}: ${value}` : value)),
  )
}
