import { buildPreview, exportFolder, whenSourcesChange } from './build'
import { servePreview } from './serve'

async function startPreview(stopped: AbortSignal): Promise<void> {
  const folder = exportFolder('preview')
  const refresh = whenSourcesChange(() => {
    console.log('Building the preview…')
    return buildPreview(folder, stopped)
  })
  await refresh()
  const server = await servePreview({ folder, port: Number(process.env.PORT || 8081), refresh })
  stopped.addEventListener('abort', server.close)
  console.log(`Mortise development preview: http://localhost:${server.port}`)
  console.log('Reload the page after changing the code. Ctrl+C stops it.')
}

const running = new AbortController()
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => running.abort())

startPreview(running.signal).catch((error: NodeJS.ErrnoException) => {
  if (running.signal.aborted) return
  console.error(error.message)
  if (error.code === 'EADDRINUSE') console.error('Set PORT to a free port.')
  process.exitCode = 1
  running.abort()
})
