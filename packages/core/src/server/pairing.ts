import { createVaultKey, KEY_LENGTH, type VaultKey } from '../crypto/vaultKey'
import type { Crypto } from '../ports/crypto'
import type { VaultHeader } from '../ports/syncStore'
import {
  pairedEnrolment,
  PAIRING_MINUTES,
  pairingProgress,
  type PairingState,
} from '../wire/access'
import { checkServer } from './enrol'
import { ServerError } from './errors'
import {
  randomPairingSecret,
  readPairingCode,
  writePairingCode,
  writePairingQr,
} from './pairingCode'
import { request, type ServerLink, type ServerPorts } from './request'

export type PairingOffer = {
  code: string
  /** The text for a QR code: the code and the server's address. */
  qr: string
  /** By this device's clock. */
  expiresAt: number
  state(): Promise<PairingState>
  cancel(): Promise<void>
}

type KeyedVault = { header: VaultHeader; key: Uint8Array }

/** Leaves the vault key on the server, wrapped under a new code. It ends this device's last offer. */
export async function offerPairing(
  ports: ServerPorts,
  link: ServerLink,
  vault: KeyedVault,
): Promise<PairingOffer> {
  const { crypto, clock } = ports
  const secret = randomPairingSecret(crypto)
  const code = writePairingCode(crypto, secret)
  const wrapped = wrappingKey(crypto, secret).sealBytes(keyPlace(vault.header), vault.key)

  const hasher = crypto.hasher('sha256')
  hasher.update(crypto.encodeUtf8(lookupKey(crypto, secret)))
  const path = `/pairings/${crypto.toHex(hasher.digest())}`

  const expiresAt = clock.now() + PAIRING_MINUTES * 60_000
  const json = { wrappedKey: crypto.toBase64(wrapped) }
  await request(ports, link, { method: 'PUT', path, json })
  return {
    code,
    qr: writePairingQr({ address: link.address, code }),
    expiresAt,
    async state() {
      const answer = await request(ports, link, { method: 'GET', path })
      return answer.as(pairingProgress).state
    },
    async cancel() {
      await request(ports, link, { method: 'DELETE', path })
    },
  }
}

export async function redeemPairing(
  ports: ServerPorts,
  input: { address: string; code: string },
): Promise<KeyedVault & { link: ServerLink }> {
  const { crypto } = ports
  const secret = readPairingCode(crypto, input.code)
  const address = await checkServer(ports, input.address)
  const json = { secret: lookupKey(crypto, secret) }
  const answer = await request(ports, { address }, { method: 'POST', path: '/enrol/pair', json })

  const { header, wrappedKey, ...device } = answer.as(pairedEnrolment)
  const key = wrappingKey(crypto, secret).openBytes(keyPlace(header), crypto.fromBase64(wrappedKey))
  if (!key) throw new ServerError('pairingAltered')
  return { header, key, link: { address, ...device } }
}

/** All that the server learns of a code. It says nothing about the wrapping key. */
function lookupKey(crypto: Crypto, secret: Uint8Array): string {
  return crypto.toHex(crypto.hkdf(secret, 'mortise|pairing|lookup', KEY_LENGTH))
}

function wrappingKey(crypto: Crypto, secret: Uint8Array): VaultKey {
  return createVaultKey(crypto, 'pairing', crypto.hkdf(secret, 'mortise|pairing|wrap', KEY_LENGTH))
}

/** Binds the key to its header, so that the server can't pass it on with another. */
function keyPlace({ format, vaultId, keyId, check }: VaultHeader): string {
  return `pairing|${vaultId}|${format}|${keyId}|${check}`
}
