import { enrolment } from '../wire/access'
import { readAddress } from './address'
import { tidyTyped } from './pairingCode'
import { request, type ServerLink, type ServerPorts } from './request'

/** Gives the address in its one spelling if a working server is there, or else says what is. */
export async function checkServer(ports: ServerPorts, typedAddress: string): Promise<string> {
  const address = readAddress(typedAddress)
  await request(ports, { address }, { method: 'GET', path: '/health' })
  return address
}

/** Makes an empty store on the server, whose header is still to be claimed. */
export function createServerVault(
  ports: ServerPorts,
  input: { address: string; setupToken: string },
): Promise<ServerLink> {
  return enrol(ports, input.address, '/enrol/create', { secret: input.setupToken.trim() })
}

/** Spends a token from the server's operator. `vaultId` is the vault that this device holds, if any. */
export function signIn(
  ports: ServerPorts,
  input: { address: string; signInToken: string; vaultId: string | null },
): Promise<ServerLink> {
  const json = { secret: tidyTyped(input.signInToken), vaultId: input.vaultId }
  return enrol(ports, input.address, '/enrol/sign-in', json)
}

async function enrol(
  ports: ServerPorts,
  typedAddress: string,
  path: string,
  json: unknown,
): Promise<ServerLink> {
  // A mistyped address that belongs to someone else never sees the secret.
  const address = await checkServer(ports, typedAddress)
  const answer = await request(ports, { address }, { method: 'POST', path, json })
  return { address, ...answer.as(enrolment) }
}
