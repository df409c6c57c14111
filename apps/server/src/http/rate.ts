import { getConnInfo } from '@hono/node-server/conninfo'
import type { Context } from 'hono'
import { RateLimiterMemory } from 'rate-limiter-flexible'
import { Refusal } from '../refusal'
import type { Settings } from '../settings'

/** Counts in memory, so that refusing a flood writes nothing to the database. */
export function perMinute(points: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points, duration: 60 })
  return async (key) => {
    await limiter.consume(key).catch(({ msBeforeNext }: { msBeforeNext: number }) => {
      throw new Refusal('rateLimited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) || 1 })
    })
  }
}

/** A limit for callers who have shown no valid token, and so are known only by their address. */
export function attemptsByAddress(settings: Settings): (c: Context) => Promise<void> {
  const count = perMinute(settings.ATTEMPTS_PER_MINUTE)
  return (c) => count(clientAddress(c, settings.TRUSTED_PROXIES))
}

/** Each proxy appends the address that it heard from. Anything further left is the client's own claim. */
function clientAddress(c: Context, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? ''
  const chain = [...(c.req.header('x-forwarded-for')?.split(',') ?? []), peer]
  return chain.at(-1 - trustedProxies)?.trim() ?? peer
}
