import type { BrowserContext } from '@playwright/test'

export type Problems = {
  /** Lets the app contact a sync server that the test has started. */
  allowOrigin(url: string): void
  /** The problems so far, which then no longer fail the test. For a test that provokes one. */
  take(): string[]
}

/** Console errors, uncaught errors, unhandled rejections and requests to anywhere else, in any frame. */
export function watchForProblems(context: BrowserContext, previewUrl: string): Problems {
  const found: string[] = []
  const origins = new Set([new URL(previewUrl).origin])

  function checkRequest(url: string): void {
    const { protocol, origin } = new URL(url)
    if (/^(http|ws)s?:$/.test(protocol) && !origins.has(origin)) found.push(`Request to ${url}`)
  }

  context.on('console', (message) => {
    if (message.type() === 'error') found.push(`Console error: ${message.text()}`)
  })
  context.on('weberror', (thrown) =>
    found.push(`Uncaught ${thrown.error().stack || thrown.error()}`),
  )
  context.on('request', (request) => checkRequest(request.url()))
  context.on('page', (page) => page.on('websocket', (socket) => checkRequest(socket.url())))

  return {
    allowOrigin: (url) => void origins.add(new URL(url).origin),
    take: () => found.splice(0),
  }
}
