import { randomBytes, randomUUID } from 'node:crypto'
import type { SealedCommit, SyncStore, VaultHeader } from '@mortise/core/ports/syncStore'
import { createServerVault } from '@mortise/core/server/enrol'
import { offerPairing, redeemPairing } from '@mortise/core/server/pairing'
import type { ServerLink, ServerPorts } from '@mortise/core/server/request'
import { createServerStore } from '@mortise/core/server/store'
import { createManualClock } from '@mortise/dev/standIns/clock'
import { nodeCrypto } from '@mortise/node/crypto'

export const setupToken = randomBytes(16).toString('hex')

export const ports: ServerPorts = { clock: createManualClock(), crypto: nodeCrypto, fetch }

export type Client = { link: ServerLink; store: SyncStore; header: VaultHeader; key: Uint8Array }

export async function firstDevice(address: string): Promise<Client> {
  const link = await createServerVault(ports, { address, setupToken })
  const store = createServerStore(ports, link)
  const check = randomBytes(35).toString('base64')
  const header = await store.claim({ format: 1, vaultId: randomUUID(), keyId: randomUUID(), check })
  return { link, store, header, key: randomBytes(32) }
}

export async function pairedDevice(first: Client, address: string): Promise<Client> {
  const { code } = await offerPairing(ports, first.link, first)
  const paired = await redeemPairing(ports, { address, code })
  return { ...paired, store: createServerStore(ports, paired.link) }
}

export function newCommit(length: number = 120): SealedCommit {
  return { id: randomUUID(), data: randomBytes(length * 0.75).toString('base64') }
}

export async function pullAll(
  store: Pick<SyncStore, 'pull'>,
  since: string | null = null,
): Promise<{ ids: string[]; token: string }> {
  const page = await store.pull(since)
  const ids = page.commits.map((commit) => commit.id)
  if (!page.more) return { ids, token: page.token }
  const rest = await pullAll(store, page.token)
  return { ids: [...ids, ...rest.ids], token: rest.token }
}
