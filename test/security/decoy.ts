import { once } from 'node:events'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

export type Decoy = { address: string; connections(): number; stop(): void }

/** A loopback server for the addresses that tests plant in content. It also counts a bare connection. */
export async function startDecoy(): Promise<Decoy> {
  let connections = 0
  const server = createServer((_request, response) => response.end())
  server.on('connection', () => connections++)
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    address: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    connections: () => connections,
    stop: () => server.close().closeAllConnections(),
  }
}
