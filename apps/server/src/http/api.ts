import { PROTOCOL, PROTOCOL_HEADER } from '@mortise/core/wire/protocol'
import { Hono, type MiddlewareHandler } from 'hono'
import { cors } from 'hono/cors'
import { matchedRoutes } from 'hono/route'
import { checkHealth } from '../db/database'
import type { Caller } from '../db/vaults'
import { describeError, type Log } from '../log'
import { Refusal } from '../refusal'
import { authenticate } from './authenticate'
import { deviceRoutes } from './deviceRoutes'
import { enrolRoutes } from './enrolRoutes'
import { refuse } from './refuse'
import type { Services } from './services'
import { storeRoutes } from './storeRoutes'

export function createApi(services: Services): Hono {
  const { db, log, settings, stopping } = services
  const api = new Hono()

  api.use(logRequests(log), async (c, next) => {
    c.header(PROTOCOL_HEADER, PROTOCOL)
    c.header('cache-control', 'no-store')
    c.header('x-content-type-options', 'nosniff')
    await next()
    if (stopping.aborted) c.header('connection', 'close')
  })
  if (settings.ALLOWED_ORIGIN) {
    const { origin } = new URL(settings.ALLOWED_ORIGIN)
    api.use(cors({ origin, exposeHeaders: [PROTOCOL_HEADER, 'retry-after'], maxAge: 3600 }))
  }

  api
    .basePath(`/v${PROTOCOL}`)
    .get('/health', async (c) => {
      await checkHealth(db)
      return c.json({ status: 'ok' })
    })
    .route('/enrol', enrolRoutes(services))
    .use(authenticate(services))
    .route('/', storeRoutes(services))
    .route('/', deviceRoutes(services))

  api.notFound((c) => refuse(c, new Refusal('unknownRoute')))
  api.onError((error, c) =>
    refuse(
      c,
      error instanceof Refusal ? error : new Refusal('unavailable', { retryAfterSeconds: 5 }),
    ),
  )
  return api
}

/** Logs the route's pattern, and nothing that the caller wrote. */
function logRequests(log: Log): MiddlewareHandler<{ Variables: { caller?: Caller } }> {
  return async (c, next) => {
    const start = performance.now()
    await next()
    log('request', {
      method: c.req.method,
      route: matchedRoutes(c).find(({ method }) => method !== 'ALL')?.path,
      status: c.res.status,
      ms: Math.round(performance.now() - start),
      vault: c.var.caller?.vault.id,
      device: c.var.caller?.deviceId,
      error: c.error instanceof Refusal ? c.error.code : c.error && describeError(c.error),
    })
  }
}
