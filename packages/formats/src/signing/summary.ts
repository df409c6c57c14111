import type { FormatCrypto } from '../crypto'
import { FormatError } from '../errors'
import type { ByteSource, Pause } from '../source'
import type { Certificate } from './certificate'

/** What lists need from a signing file. Certificates go by SHA-256 fingerprint, in lower-case hex. */
export type SigningSummary = { expiresAt: number; certificates: string[]; withPrivateKey: string[] }

/**
 * Null for other types, for a file that can't be read, and for a .p12 that has a password.
 * The parsers load on first use.
 */
export async function readSigningSummary(
  source: ByteSource,
  type: string,
  crypto: FormatCrypto,
  pause?: Pause,
): Promise<SigningSummary | null> {
  try {
    if (type === 'cert') {
      const { readCertificates } = await import('./certificates')
      return summarizeCertificates(await readCertificates(source, crypto, pause))
    }
    if (type === 'p12') {
      const { readIdentity } = await import('./identity')
      const identity = await readIdentity(source, '', crypto, pause)
      return summarizeCertificates(identity.certificates)
    }
    if (type !== 'profile') return null
    const { readProfile } = await import('./profile')
    const { expiresAt, certificates } = await readProfile(source, crypto)
    return { expiresAt, certificates: fingerprints(certificates), withPrivateKey: [] }
  } catch (error) {
    if (error instanceof FormatError) return null
    throw error
  }
}

/** A chain expires with its leaf: the authorities above it are often stale copies that nothing uses. */
export function summarizeCertificates(certificates: Certificate[]): SigningSummary | null {
  if (certificates.length === 0) return null
  const leaves = certificates.filter((one) => one.hasPrivateKey || !one.isAuthority)
  const deciding = leaves.length > 0 ? leaves : certificates
  return {
    expiresAt: Math.min(...deciding.map((one) => one.notAfter)),
    certificates: fingerprints(certificates),
    withPrivateKey: fingerprints(certificates.filter((one) => one.hasPrivateKey)),
  }
}

function fingerprints(certificates: Certificate[]): string[] {
  return [...new Set(certificates.map((one) => one.sha256))]
}
