import { secretRequest } from '@mortise/core/wire/access'
import { Hono } from 'hono'
import { createVault } from '../db/devices'
import { redeemPairing, redeemSignIn, signInHeader } from '../db/invitations'
import { Refusal } from '../refusal'
import { isSameSecret } from '../secrets'
import { readJson, smallBody } from './input'
import { attemptsByAddress } from './rate'
import type { Services } from './services'

/** The three ways in which a device gets its token. */
export function enrolRoutes({ db, settings }: Services): Hono {
  const countAttempt = attemptsByAddress(settings)

  return new Hono()
    .use((c, next) => countAttempt(c).then(next), smallBody)
    .post('/create', async (c) => {
      const { secret } = await readJson(c, secretRequest)
      if (!isSameSecret(secret, settings.SETUP_TOKEN)) throw new Refusal('badSetupToken')
      return c.json(await createVault(db), 201)
    })
    .post('/pair', async (c) => {
      const { secret } = await readJson(c, secretRequest)
      return c.json(await redeemPairing(db, secret), 201)
    })
    .post('/look', async (c) => {
      const { secret } = await readJson(c, secretRequest)
      return c.json({ header: await signInHeader(db, secret) })
    })
    .post('/sign-in', async (c) => {
      const { secret } = await readJson(c, secretRequest)
      return c.json(await redeemSignIn(db, secret), 201)
    })
}
