import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { dirname } from 'node:path'
import { getRequestListener } from '@hono/node-server'
import { serveStatic } from '@hono/node-server/serve-static'
import { Hono } from 'hono'
import { VENDOR_PATHS } from '../browser/vendor'
import { SYNC_SERVER_PATH } from '../page/syncServer'

export type PreviewServer = { port: number; close(): void }

type Options = {
  folder: string
  /** Zero takes any free port. */
  port: number
  /** Awaited before the page itself is served. */
  refresh?: () => Promise<void>
  syncAddress?: () => string | null
}

const VENDOR_FOLDERS = {
  [VENDOR_PATHS['sql.js']]: dirname(require.resolve('sql.js')),
  [VENDOR_PATHS['pdfjs-dist']]: dirname(require.resolve('pdfjs-dist/package.json')),
}

export async function servePreview(options: Options): Promise<PreviewServer> {
  const { folder, port, refresh, syncAddress } = options
  const app = new Hono()
  app.onError((error, context) => context.text(error.message, 500))
  app.use(async (context, next) => {
    if (context.req.header('Sec-Fetch-Dest') === 'document') await refresh?.()
    const hashed = context.req.path.startsWith('/_expo/')
    context.header('Cache-Control', hashed ? 'max-age=31536000, immutable' : 'no-cache')
    await next()
  })
  for (const [prefix, root] of Object.entries(VENDOR_FOLDERS)) {
    const rewriteRequestPath = (path: string): string => path.slice(prefix.length)
    app.use(`${prefix}/*`, serveStatic({ root, rewriteRequestPath }))
  }
  app.get(SYNC_SERVER_PATH, (context) => context.json(syncAddress?.() ?? null))
  app.use(serveStatic({ root: folder }))

  const server = createServer(getRequestListener(app.fetch)).listen(port, '127.0.0.1')
  await once(server, 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
