import { createEmitter } from '@mortise/core/lib/emitter'
import { StoreError, type SyncStore, type VaultHeader } from '@mortise/core/ports/syncStore'
import type { CloudKitModule, CloudRecord, NewCloudRecord } from '../../../modules/cloud-kit'
import { inBatches } from './batches'
import {
  chunkName,
  chunkRecord,
  commitName,
  commitRecord,
  commitsFrom,
  FIELDS,
  HEADER_NAME,
  headerFrom,
  headerRecord,
  ZONE,
  type Utf8,
} from './records'
import { valueOf, valuesOf } from './replies'

const named = (names: string[]): { name: string }[] => names.map((name) => ({ name }))
const namesOf = (items: { name: string }[]): string[] => items.map(({ name }) => name)

function nullIfNoVault(error: unknown): null {
  if (error instanceof StoreError && error.failure === 'noVault') return null
  throw error
}

export function createIcloudStore(cloudKit: CloudKitModule, utf8: Utf8): SyncStore {
  const hints = createEmitter()
  let headerSeen = false
  let subscribed = false
  let accountChanges = 0
  let changesReported = 0

  cloudKit.addListener('onPush', () => hints.emit())
  cloudKit.addListener('onAccountChange', () => {
    accountChanges++
    headerSeen = subscribed = false
    hints.emit()
  })

  /** Work begun under one account must not go on in another, so it stops until `status` has said whose this is. */
  function sameAccount(): CloudKitModule {
    if (accountChanges !== changesReported) throw new StoreError('busy')
    return cloudKit
  }

  const fetch = (names: string[], fields: string[], via = sameAccount): Promise<CloudRecord[]> =>
    inBatches(named(names), 'unknownItem', (batch) =>
      via().fetchRecords(ZONE, namesOf(batch), fields),
    )

  const create = (records: NewCloudRecord[]): Promise<unknown> =>
    inBatches(records, 'serverRecordChanged', (batch) => sameAccount().createRecords(ZONE, batch))

  async function readHeader(): Promise<VaultHeader | null> {
    const found = await fetch([HEADER_NAME], FIELDS.header, () => cloudKit).catch(nullIfNoVault)
    const header = found?.[0] ? headerFrom(found[0]) : null
    headerSeen = header !== null
    // A subscription goes with its zone. Sync works without one, so a refusal waits for the next status.
    subscribed = headerSeen && (subscribed || 'value' in (await cloudKit.subscribe(ZONE)))
    return header
  }

  /** A claim that was cut short leaves a zone without a header, which CloudKit would let us use. */
  async function requireVault(): Promise<void> {
    sameAccount()
    if (!headerSeen && !(await readHeader())) throw new StoreError('noVault')
  }

  return {
    async status() {
      const changes = accountChanges
      const state = valueOf(await cloudKit.accountStatus())
      if (state === 'noAccount') throw new StoreError('signedOut')
      if (state !== 'available') throw new StoreError('accountUnavailable')
      const [account, header] = await Promise.all([cloudKit.userId().then(valueOf), readHeader()])
      changesReported = changes
      sameAccount()
      return { account, header }
    },
    async claim(header) {
      valueOf(await sameAccount().createZone(ZONE))
      await create([headerRecord(header)])
      const winner = await readHeader()
      if (!winner) throw new StoreError('busy')
      return winner
    },
    async push(commits, records) {
      await requireVault()
      await create(commits.map((commit) => commitRecord(commit, utf8)))
      await create(records.map(chunkRecord))
    },
    async pull(sinceToken) {
      await requireVault()
      const page = valueOf(await sameAccount().fetchChanges(ZONE, sinceToken, FIELDS.commit))
      return {
        commits: commitsFrom(valuesOf(page.records), utf8),
        token: page.token,
        more: page.more,
      }
    },
    async fetchCommit(id) {
      await requireVault()
      return commitsFrom(await fetch([commitName(id)], FIELDS.commit), utf8)[0] ?? null
    },
    async fetchRecord(key) {
      await requireVault()
      return (await fetch([chunkName(key)], FIELDS.chunk))[0]?.bytes ?? null
    },
    async missingRecords(keys) {
      await requireVault()
      const stored = new Set(namesOf(await fetch(keys.map(chunkName), [])))
      return keys.filter((key) => !stored.has(chunkName(key)))
    },
    async deleteRecords(keys) {
      await requireVault()
      await inBatches(named(keys.map(chunkName)), 'unknownItem', (batch) =>
        sameAccount().deleteRecords(ZONE, namesOf(batch)),
      )
    },
    async erase() {
      headerSeen = subscribed = false
      await sameAccount().deleteZone(ZONE).then(valueOf).catch(nullIfNoVault)
    },
    watch: hints.subscribe,
  }
}
