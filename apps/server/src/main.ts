import { describeError, logToConsole } from './log'
import { startServer } from './server'
import { readSettings } from './settings'

async function main(): Promise<void> {
  const server = await startServer(readSettings(process.env), logToConsole)
  const signalled = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop))
  logToConsole('listening', { address: server.address })
  await signalled
  logToConsole('stopping')
  await server.stop()
}

main().catch((error) => {
  console.error(describeError(error))
  process.exitCode = 1
})
