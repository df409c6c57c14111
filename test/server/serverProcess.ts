import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'

export type ServerProcess = {
  address: string
  /** Gives the exit code, or null if the signal killed it. */
  end(signal: NodeJS.Signals): Promise<number | null>
}

/** The server as an operator runs it, on a free loopback port. */
export async function spawnServer(settings: Record<string, string>): Promise<ServerProcess> {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', require.resolve('@mortise/server/main')],
    {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  )
  const exited = once(child, 'exit').then(([code]) => code as number | null)
  const firstLine = once(createInterface(child.stdout), 'line').then(([line]) => line as string)
  const started = await Promise.race([firstLine, exited])
  if (typeof started !== 'string') throw new Error('The server didn’t start.')

  return {
    address: (JSON.parse(started) as { address: string }).address,
    end(signal) {
      child.kill(signal)
      return exited
    },
  }
}
