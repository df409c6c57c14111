import { StoreError, type RecordKey, type StoreFailure, type SyncStore } from '../ports/syncStore'
import { inBatches } from '../wire/batches'
import { pullPage, recordKeys, storedCommit, storeStatus, vaultHeader } from '../wire/store'
import { ServerError, type ServerCode } from './errors'
import { request, type Answer, type Call, type ServerLink, type ServerPorts } from './request'
import { watchServer } from './watch'

const failures: Partial<Record<ServerCode, StoreFailure>> = {
  noVault: 'noVault',
  quota: 'quota',
  rateLimited: 'busy',
  revoked: 'revoked',
  signedOut: 'signedOut',
  tokenExpired: 'tokenExpired',
  tokenUnreadable: 'accountUnavailable',
  unavailable: 'busy',
  unreachable: 'offline',
  upstreamDown: 'offline',
}

export function asStoreError(error: unknown): unknown {
  if (!(error instanceof ServerError)) return error
  return new StoreError(failures[error.code] ?? 'rejected', error.retryAfterMs)
}

/** `access` may be the function that reads the link from the keychain, which is tried until it works. */
export function createServerStore(
  ports: ServerPorts,
  access: ServerLink | (() => Promise<ServerLink>),
): SyncStore {
  let link = access

  async function send(call: Call): Promise<Answer> {
    if (typeof link === 'function') link = await link()
    return request(ports, link, call)
  }

  async function ask<T>(call: Call, read: (answer: Answer) => T): Promise<T> {
    try {
      return read(await send(call))
    } catch (error) {
      throw asStoreError(error)
    }
  }
  const tell = (call: Call): Promise<void> => ask(call, () => {})

  return {
    status: () => ask({ method: 'GET', path: '/vault' }, (answer) => answer.as(storeStatus)),
    claim: (header) =>
      ask({ method: 'PUT', path: '/vault', json: header }, (answer) => answer.as(vaultHeader)),
    async push(commits, records) {
      for (const batch of inBatches(commits, (commit) => commit.data.length)) {
        const json = { commits: batch.map(({ id, data }) => ({ id, data })) }
        await tell({ method: 'POST', path: '/commits', json })
      }
      for (const record of records)
        await tell({ method: 'PUT', path: recordPath(record), bytes: record.bytes })
    },
    pull(sinceToken) {
      const query = sinceToken === null ? '' : `?since=${encodeURIComponent(sinceToken)}`
      return ask({ method: 'GET', path: `/commits${query}` }, (answer) => answer.as(pullPage))
    },
    fetchCommit: (id) =>
      ask({ method: 'GET', path: `/commits/${encodeURIComponent(id)}` }, (answer) =>
        answer.empty ? null : answer.as(storedCommit),
      ),
    fetchRecord: (key) =>
      ask({ method: 'GET', path: recordPath(key) }, (answer) =>
        answer.empty ? null : answer.bytes,
      ),
    async missingRecords(keys) {
      const missing: RecordKey[] = []
      for (const call of keyCalls('/records/missing', keys))
        missing.push(...(await ask(call, (answer) => answer.as(recordKeys).keys)))
      return missing
    },
    async deleteRecords(keys) {
      for (const call of keyCalls('/records/delete', keys)) await tell(call)
    },
    erase: () => tell({ method: 'DELETE', path: '/vault' }),
    watch: (onChange) => watchServer(ports.clock, send, onChange),
  }
}

function recordPath({ entityId, index }: RecordKey): string {
  return `/records/${encodeURIComponent(entityId)}/${index}`
}

function keyCalls(path: string, keys: readonly RecordKey[]): Call[] {
  // A whole record is a key too, and its bytes must not travel.
  const bare = keys.map(({ entityId, index }) => ({ entityId, index }))
  return inBatches(bare).map((batch) => ({ method: 'POST', path, json: { keys: batch } }))
}
