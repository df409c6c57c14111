import { buildPreview, exportFolder, whenSourcesChange } from './build'
import { servePreview } from './serve'
import { startSyncServer } from './syncServer'

async function startPreview(stopped: AbortSignal): Promise<void> {
  const folder = exportFolder('preview')
  const refresh = whenSourcesChange(() => {
    console.log('Building the preview…')
    return buildPreview(folder, { signal: stopped })
  })
  await refresh()
  const { DATABASE_URL, PORT, SERVER_PORT } = process.env
  let address: string | null = null
  const port = Number(PORT || 8081)
  const preview = await servePreview({ folder, port, refresh, syncAddress: () => address })
  stopped.addEventListener('abort', preview.close)
  const previewOrigin = `http://localhost:${preview.port}`
  if (DATABASE_URL) {
    const options = { databaseUrl: DATABASE_URL, port: SERVER_PORT || '8787', previewOrigin }
    const server = await startSyncServer(options)
    if (stopped.aborted) return server.stop()
    stopped.addEventListener('abort', server.stop)
    address = server.address
    console.log(`Sync server: ${address} (its test set-up token is on the page’s Server tab)`)
  }
  console.log(`Mortise development preview: ${previewOrigin}`)
  console.log('Reload the page after changing the code. Ctrl+C stops it.')
}

const running = new AbortController()
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => running.abort())

startPreview(running.signal).catch((error: NodeJS.ErrnoException) => {
  if (running.signal.aborted) return
  console.error(error.message)
  if (error.code === 'EADDRINUSE')
    console.error('Set PORT, or for the sync server SERVER_PORT, to a free port.')
  process.exitCode = 1
  running.abort()
})
