import type { VaultHeader } from '../ports/syncStore'
import { enrolment, signInVault } from '../wire/access'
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

type SignIn = { address: string; signInToken: string }

/** Which vault a token from the server's operator is for. This leaves it unused. */
export async function vaultForSignIn(
  ports: ServerPorts,
  input: SignIn,
): Promise<VaultHeader | null> {
  const address = await checkServer(ports, input.address)
  const json = { secret: tidyTyped(input.signInToken) }
  const answer = await request(ports, { address }, { method: 'POST', path: '/enrol/look', json })
  return answer.as(signInVault).header
}

export function signIn(ports: ServerPorts, input: SignIn): Promise<ServerLink> {
  return enrol(ports, input.address, '/enrol/sign-in', { secret: tidyTyped(input.signInToken) })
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
