import { deviceName, pairingId, pairingOffer } from '@mortise/core/wire/access'
import { identifier } from '@mortise/core/wire/protocol'
import { Hono } from 'hono'
import { listDevices, nameDevice, revokeDevice } from '../db/devices'
import { cancelPairing, offerPairing, pairingState } from '../db/invitations'
import { check, readJson, smallBody } from './input'
import type { Services, SignedIn } from './services'

export function deviceRoutes({ db }: Services): Hono<SignedIn> {
  return new Hono<SignedIn>()
    .get('/devices', async (c) => c.json({ devices: await listDevices(db, c.var.caller.vault.id) }))
    .put('/device-name', smallBody, async (c) => {
      const { sealedName } = await readJson(c, deviceName)
      await nameDevice(db, c.var.caller, sealedName)
      return c.body(null, 204)
    })
    .delete('/devices/:id', async (c) => {
      await revokeDevice(db, c.var.caller, check(identifier, c.req.param('id')))
      return c.body(null, 204)
    })
    .put('/pairings/:id', smallBody, async (c) => {
      const { wrappedKey } = await readJson(c, pairingOffer)
      await offerPairing(db, c.var.caller, check(pairingId, c.req.param('id')), wrappedKey)
      return c.body(null, 204)
    })
    .get('/pairings/:id', async (c) =>
      c.json({ state: await pairingState(db, c.var.caller, check(pairingId, c.req.param('id'))) }),
    )
    .delete('/pairings/:id', async (c) => {
      await cancelPairing(db, c.var.caller, check(pairingId, c.req.param('id')))
      return c.body(null, 204)
    })
}
