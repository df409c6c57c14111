import { readFileSync } from 'node:fs'
import { basename, resolve } from 'node:path'
import { parseArgs } from 'node:util'
import { KNOWN } from '@mortise/formats/detection/types'
import { TextError } from '@mortise/formats/text'
import { nodeCrypto } from '@mortise/node/crypto'
import { createMemoryDatabases } from '@mortise/node/databases'
import { inspectEnv } from './inspectEnv'
import { inspectFile } from './inspectFile'

type Report = { type: string; facts?: object; error?: string; message?: string }

const USAGE = 'Usage: npm run -s inspect -- FILE [--password PASSWORD]'

async function inspect(bytes: Buffer, name: string, password?: string): Promise<Report> {
  const options = { crypto: nodeCrypto, openImage: createMemoryDatabases().openImage, password }
  const { mime, ...report } = await inspectFile(bytes, name, options)
  const namedEnv = /(^|\.)env(\.|$)/i.test(name)
  // A signing request or a public key is PEM, though no viewer decodes it.
  const unclaimed =
    mime === KNOWN.text.mime && !/^\s*-----BEGIN /.test(bytes.toString('utf8', 0, 99))
  if (report.type !== 'other' || !(namedEnv || unclaimed)) return report
  try {
    return { type: 'env', ...inspectEnv(bytes) }
  } catch (error) {
    if (!(error instanceof TextError)) throw error
    return namedEnv ? { type: 'env', error: error.code, message: error.message } : report
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { password: { type: 'string' } },
    allowPositionals: true,
  })
  const [file, ...extra] = positionals
  if (!file || extra.length > 0) throw new Error('Name one file.')
  // npm runs scripts from the root, and keeps the caller's folder here.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? '.', file))
  const { message, ...report } = await inspect(bytes, basename(file), values.password)
  console.log(JSON.stringify(report, null, 2))
  if (message) console.error(message)
  if (report.error) process.exitCode = 1
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 2
})
