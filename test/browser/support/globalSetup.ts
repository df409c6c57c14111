import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { buildPreview, exportFolder } from '@mortise/dev/scripts/build'
import { servePreview } from '@mortise/dev/scripts/serve'

export default async function globalSetup(): Promise<() => void> {
  const folder = exportFolder('test')
  const reuse = process.env.REUSE_EXPORT && existsSync(join(folder, 'index.html'))
  if (!reuse) await buildPreview(folder)
  const server = await servePreview({ folder, port: 0 })
  process.env.PREVIEW_URL = `http://127.0.0.1:${server.port}`
  return server.close
}
