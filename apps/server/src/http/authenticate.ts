import type { MiddlewareHandler } from 'hono'
import { recognise } from '../db/devices'
import { Refusal } from '../refusal'
import { attemptsByAddress, perMinute } from './rate'
import type { Services, SignedIn } from './services'

/** The token alone decides the vault: no request names one. It runs before any body is read. */
export function authenticate({ db, settings }: Services): MiddlewareHandler<SignedIn> {
  const countRequest = perMinute(settings.REQUESTS_PER_MINUTE)
  const countBadToken = attemptsByAddress(settings)

  return async (c, next) => {
    const token = /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1]
    const caller = token ? await recognise(db, token) : null
    if (!caller) {
      // Counted only now, so that a stranger at the same address can't lock real devices out.
      await countBadToken(c)
      throw new Refusal('signedOut')
    }
    c.set('caller', caller)
    await countRequest(caller.deviceId)
    if (caller.revoked) throw new Refusal('revoked')
    await next()
  }
}
