import { z } from 'zod'
import { identifier } from './protocol'
import { vaultHeader } from './store'

export const PAIRING_MINUTES = 10

const secret = z.string().max(1024)
const sealedText = z.base64().max(1024)

export const secretRequest = z.object({ secret })

export const signInVault = z.object({ header: vaultHeader.nullable() })

export const enrolment = z.object({ deviceId: identifier, token: identifier })
export type Enrolment = z.infer<typeof enrolment>

export const pairedEnrolment = enrolment.extend({ header: vaultHeader, wrappedKey: sealedText })

/** The SHA-256 of a pairing's lookup key, which is itself sent only to redeem it. */
export const pairingId = z.hash('sha256')

export const pairingOffer = z.object({ wrappedKey: sealedText })

export const pairingProgress = z.object({ state: z.enum(['waiting', 'used', 'expired']) })
export type PairingState = z.infer<typeof pairingProgress>['state']

export const deviceName = z.object({ sealedName: sealedText })

const device = z.object({
  id: identifier,
  sealedName: z.string().nullable(),
  addedAt: z.number(),
  lastSeenAt: z.number(),
})
export type Device = z.infer<typeof device>

export const deviceList = z.object({ devices: z.array(device) })
