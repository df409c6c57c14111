import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { base64 } from '@scure/base'

type Contents = {
  name: string
  /** Year-month-day. */
  created: string
  expires: string
  certificates: Uint8Array[]
  /** With any it is a development profile, and with none one for the App Store. */
  devices: number
}

const TAG = { integer: 0x02, octets: 0x04, oid: 0x06, sequence: 0x30, set: 0x31, explicit: 0xa0 }
const OID = {
  data: '2a864886f70d010701',
  signedData: '2a864886f70d010702',
  sha256: '608648016503040201',
}

function der(tag: keyof typeof TAG, ...parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const body = concatBytes(...parts)
  const hex = body.length.toString(16)
  const length = hexToBytes(hex.length % 2 === 0 ? hex : `0${hex}`)
  const head = body.length < 0x80 ? [TAG[tag]] : [TAG[tag], 0x80 + length.length]
  return new Uint8Array(concatBytes(Uint8Array.from(head), length, body))
}

const typed = (oid: string, content: Uint8Array): Uint8Array<ArrayBuffer> =>
  der('sequence', der('oid', hexToBytes(oid)), der('explicit', content))

/** An unsigned provisioning profile. It is made afresh so that its dates can be counted from today. */
export function makeProfile(contents: Contents): Uint8Array<ArrayBuffer> {
  const data = typed(OID.data, der('octets', utf8ToBytes(plistOf(contents))))
  const version = der('integer', Uint8Array.of(1))
  const digests = der('set', der('sequence', der('oid', hexToBytes(OID.sha256))))
  return typed(OID.signedData, der('sequence', version, digests, data, der('set')))
}

export function deviceId(index: number): string {
  return `00008120-${(0x1a2b3c4d5e6f + index * 0x9e3779b1).toString(16).toUpperCase().padStart(16, '0')}`
}

function plistOf({ name, created, expires, certificates, devices }: Contents): string {
  const ids = Array.from({ length: devices }, (_, index) => `<string>${deviceId(index)}</string>`)
  return `<?xml version="1.0" encoding="UTF-8"?>
<plist version="1.0"><dict>
  <key>Name</key><string>${name}</string>
  <key>UUID</key><string>${crypto.randomUUID()}</string>
  <key>AppIDName</key><string>Harbour</string>
  <key>Platform</key><array><string>iOS</string></array>
  <key>TeamName</key><string>Harbour Sample Ltd</string>
  <key>TeamIdentifier</key><array><string>SAMPLETEAM</string></array>
  <key>CreationDate</key><date>${created}T12:00:00Z</date>
  <key>ExpirationDate</key><date>${expires}T12:00:00Z</date>
  <key>DeveloperCertificates</key>
  <array>${certificates.map((bytes) => `<data>${base64.encode(bytes)}</data>`).join('')}</array>
  <key>Entitlements</key><dict>
    <key>application-identifier</key><string>SAMPLETEAM.example.harbour.app</string>
    <key>aps-environment</key><string>${devices > 0 ? 'development' : 'production'}</string>
    <key>com.apple.developer.team-identifier</key><string>SAMPLETEAM</string>
    <key>get-task-allow</key><${devices > 0}/>
    <key>keychain-access-groups</key>
    <array><string>SAMPLETEAM.*</string><string>com.apple.token</string></array>
  </dict>
  <key>ProvisionedDevices</key><array>${ids.join('')}</array>
</dict></plist>`
}
