import { z } from 'zod'
import type { VaultKey } from '../crypto/vaultKey'
import type { Crypto } from '../ports/crypto'
import type { RecordKey, SyncStore, VaultHeader } from '../ports/syncStore'
import type { StorePlace } from './places'

const destination = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('cloud') }),
  z.object({ kind: z.literal('server'), address: z.string() }),
])

const noticePlace = ({ vaultId }: VaultHeader): string => `vault|${vaultId}|moved`

/** A store that holds this record is one that the vault has left. No file has the vault's id. */
export const noticeKey = ({ vaultId }: VaultHeader): RecordKey => ({ entityId: vaultId, index: 0 })

export function sealNotice(key: VaultKey, header: VaultHeader, to: StorePlace): string {
  return key.sealText(noticePlace(header), JSON.stringify(to))
}

/** Still sealed, since a locked device has to stop too. */
export async function fetchNotice(
  crypto: Crypto,
  store: SyncStore,
  header: VaultHeader,
): Promise<string | null> {
  const key = noticeKey(header)
  if ((await store.missingRecords([key])).length > 0) return null
  const bytes = await store.fetchRecord(key)
  return bytes && crypto.toBase64(bytes)
}

/** Null for one that this vault's key didn't seal, so a store can't send devices elsewhere. */
export function openNotice(key: VaultKey, header: VaultHeader, sealed: string): StorePlace | null {
  const json = key.openText(noticePlace(header), sealed)
  return json === null ? null : (destination.safeParse(JSON.parse(json)).data ?? null)
}
