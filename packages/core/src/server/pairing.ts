import { digest } from '@mortise/formats/crypto'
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
import { ifPossible, ServerError } from './errors'
import {
  randomPairingSecret,
  readPairingCode,
  writePairingCode,
  writePairingQr,
} from './pairingCode'
import { request, type ServerLink, type ServerPorts } from './request'

export type PairingOffer = {
  address: string
  code: string
  /** The text for a QR code: the code and the server's address. */
  qr: string
  /** By this device's clock. */
  expiresAt: number
  /** Reports once that the code was used or has expired. Returns the function that stops it. */
  watch(onEnd: (end: Exclude<PairingState, 'waiting'>) => void): () => void
  /** If the server can't be reached, the code still expires by itself. */
  cancel(): Promise<void>
}

const POLL_MS = 1000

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

  const id = digest(crypto, 'sha256', crypto.encodeUtf8(lookupKey(crypto, secret)))
  const path = `/pairings/${crypto.toHex(id)}`

  const expiresAt = clock.now() + PAIRING_MINUTES * 60_000
  const json = { wrappedKey: crypto.toBase64(wrapped) }
  await request(ports, link, { method: 'PUT', path, json })
  return {
    address: link.address,
    code,
    qr: writePairingQr({ address: link.address, code }),
    expiresAt,
    watch(onEnd) {
      let cancelPoll: (() => void) | null = clock.after(POLL_MS, poll)
      async function poll(): Promise<void> {
        const state = await request(ports, link, { method: 'GET', path })
          .then((answer) => answer.as(pairingProgress).state)
          .catch((): PairingState => (clock.now() < expiresAt ? 'waiting' : 'expired'))
        if (!cancelPoll) return
        if (state === 'waiting') cancelPoll = clock.after(POLL_MS, poll)
        else onEnd(state)
      }
      return () => {
        cancelPoll?.()
        cancelPoll = null
      }
    },
    cancel: () => ifPossible(request(ports, link, { method: 'DELETE', path })),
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
