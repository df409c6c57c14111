import { randomBytes, randomUUID } from 'node:crypto'
import {
  MAX_COMMIT_LENGTH,
  type SealedCommit,
  type SealedRecord,
  type StoreFailure,
  type SyncStore,
  type VaultHeader,
} from '@mortise/core/ports/syncStore'

export type StoreUnderTest = {
  /** A device's connection to a store that holds no vault yet. */
  store: SyncStore
  /** A second device's connection. Called only after `store` has claimed a vault. */
  another(): SyncStore | Promise<SyncStore>
}

const LARGEST_RECORD = 1024 * 1024 + 28

function newHeader(): VaultHeader {
  const check = randomBytes(35).toString('base64')
  return { format: 1, vaultId: randomUUID(), keyId: randomUUID(), check }
}

function newCommit(): SealedCommit {
  const id = randomUUID()
  return { id, data: `{"format":1,"id":"${id}"}\n${randomBytes(90).toString('base64')}` }
}

function newRecord(
  index: number,
  size: number = 64,
  entityId: string = randomUUID(),
): SealedRecord {
  return { entityId, index, bytes: new Uint8Array(randomBytes(size)) }
}

const keyOf = ({ entityId, index }: SealedRecord) => ({ entityId, index })
const byId = (commits: SealedCommit[]) => new Map(commits.map(({ id, data }) => [id, data]))

async function pullAll(store: SyncStore, since: string | null = null) {
  const commits = new Map<string, string>()
  for (let token = since; ;) {
    const page = await store.pull(token)
    for (const { id, data } of page.commits) commits.set(id, data)
    token = page.token
    if (!page.more) return { commits, token }
  }
}

async function expectFailure(call: Promise<unknown>, failure: StoreFailure): Promise<void> {
  await expect(call).rejects.toMatchObject({ name: 'StoreError', failure })
}

async function expectRecord(store: SyncStore, record: SealedRecord): Promise<void> {
  const bytes = await store.fetchRecord(keyOf(record))
  expect(bytes && Buffer.compare(bytes, record.bytes)).toBe(0)
}

/** What core relies on in every store. `open` is called once for each test. */
export function syncStoreContract(
  name: string,
  open: () => StoreUnderTest | Promise<StoreUnderTest>,
): void {
  async function claimed() {
    const opened = await open()
    return { ...opened, header: await opened.store.claim(newHeader()) }
  }

  describe(`${name} as a SyncStore`, () => {
    test('holds no vault at first, and refuses to work without one', async () => {
      const { store } = await open()
      const key = keyOf(newRecord(0))
      expect((await store.status()).header).toBeNull()
      await expectFailure(store.push([newCommit()], []), 'noVault')
      await expectFailure(store.pull(null), 'noVault')
      await expectFailure(store.fetchCommit(randomUUID()), 'noVault')
      await expectFailure(store.fetchRecord(key), 'noVault')
      await expectFailure(store.missingRecords([key]), 'noVault')
      await expectFailure(store.deleteRecords([key]), 'noVault')
      expect((await store.status()).header).toBeNull()
    })

    test('keeps the first header claimed, under the same account', async () => {
      const { store, another } = await open()
      const { account } = await store.status()
      const header = newHeader()
      expect(await store.claim(header)).toEqual(header)
      expect(await store.claim(header)).toEqual(header)
      expect(await (await another()).claim(newHeader())).toEqual(header)
      expect(await store.status()).toEqual({ account, header })
    })

    test('returns pushed commits to every device, the sender too', async () => {
      const { store, another } = await claimed()
      const commits = [newCommit(), newCommit()]
      await store.push(commits, [])
      expect((await pullAll(store)).commits).toEqual(byId(commits))
      expect((await pullAll(await another())).commits).toEqual(byId(commits))
    })

    test('carries on from a token, that of an empty store too', async () => {
      const { store, another } = await claimed()
      const other = await another()
      let { token } = await pullAll(store)
      for (const commit of [newCommit(), newCommit()]) {
        await other.push([commit], [])
        const pulled = await pullAll(store, token)
        expect(pulled.commits.get(commit.id)).toBe(commit.data)
        token = (await pullAll(store, pulled.token)).token
      }
    })

    test('pages through more commits than one request holds', async () => {
      const { store } = await claimed()
      const commits = Array.from({ length: 2100 }, newCommit)
      await store.push(commits, [])
      expect((await pullAll(store)).commits).toEqual(byId(commits))
    })

    test('skips nothing that is pushed during a pull', async () => {
      const { store, another } = await claimed()
      const other = await another()
      const commits = Array.from({ length: 30 }, newCommit)
      const pushes = Promise.all(commits.map((commit) => other.push([commit], [])))
      const during = await pullAll(store)
      await pushes
      const after = await pullAll(store, during.token)
      expect(new Map([...during.commits, ...after.commits])).toEqual(byId(commits))
    })

    test('never updates: the first write of an id or key stays', async () => {
      const { store } = await claimed()
      const [commit, later, record] = [newCommit(), newCommit(), newRecord(0)]
      await store.push([commit], [record])
      await store.push(
        [{ id: commit.id, data: newCommit().data }, later],
        [newRecord(0, 64, record.entityId)],
      )
      expect((await pullAll(store)).commits).toEqual(byId([commit, later]))
      await expectRecord(store, record)
    })

    test('fetches one commit, whatever ASCII it holds', async () => {
      const { store } = await claimed()
      const printable = String.fromCharCode(...Array.from({ length: 95 }, (_, at) => at + 32))
      const commit = { id: randomUUID(), data: ` ${printable}\n\n${printable} ` }
      await store.push([commit], [])
      expect(await store.fetchCommit(commit.id)).toEqual(commit)
      expect(await store.fetchCommit(randomUUID())).toBeNull()
    })

    test('takes a commit of the largest size', async () => {
      const { store } = await claimed()
      const data = randomBytes((MAX_COMMIT_LENGTH / 4) * 3).toString('base64')
      const large = { id: randomUUID(), data }
      await store.push([newCommit(), large, newCommit()], [])
      const { commits } = await pullAll(store)
      expect([commits.size, commits.get(large.id) === data]).toEqual([3, true])
    })

    test('keeps records of the largest size apart by index, and out of pulls', async () => {
      const { store, another } = await claimed()
      const entityId = randomUUID()
      const records = [0, 1, 10].map((index) => newRecord(index, LARGEST_RECORD, entityId))
      await store.push([], records)
      const other = await another()
      for (const record of records) await expectRecord(other, record)
      expect(await other.fetchRecord({ entityId, index: 2 })).toBeNull()
      expect((await pullAll(other)).commits.size).toBe(0)
    })

    test('says which records it lacks, and deletes only those named', async () => {
      const { store } = await claimed()
      const [kept, deleted, absent] = [newRecord(0), newRecord(1), newRecord(2)]
      const keys = [kept, deleted, absent].map(keyOf)
      await store.push([], [kept, deleted])
      expect(await store.missingRecords(keys)).toEqual([keyOf(absent)])
      await store.deleteRecords(keys.slice(1))
      expect(new Set(await store.missingRecords(keys))).toEqual(new Set(keys.slice(1)))
      expect(await store.fetchRecord(keyOf(deleted))).toBeNull()
      await expectRecord(store, kept)
    })

    test('takes empty lists', async () => {
      const { store } = await claimed()
      await store.push([], [])
      await store.deleteRecords([])
      expect(await store.missingRecords([])).toEqual([])
    })

    test('erases for every device, and can be asked twice', async () => {
      const { store, another } = await claimed()
      const other = await another()
      await store.push([newCommit()], [])
      await store.erase()
      await store.erase()
      expect((await other.status()).header).toBeNull()
      await expectFailure(other.push([newCommit()], []), 'noVault')
    })

    test('starts empty when claimed again, and expires the tokens from before', async () => {
      const { store, header } = await claimed()
      const [record, fresh] = [newRecord(0), [newCommit(), newCommit()]]
      await store.push([newCommit()], [record])
      const { token } = await pullAll(store)
      await store.erase()
      await store.claim(header)
      await store.push(fresh, [])
      await expectFailure(store.pull(token), 'tokenExpired')
      expect((await pullAll(store)).commits).toEqual(byId(fresh))
      expect(await store.fetchRecord(keyOf(record))).toBeNull()
    })

    test('gives no hints after watching has stopped', async () => {
      const { store, another } = await claimed()
      let hints = 0
      store.watch(() => hints++)()
      await (await another()).push([newCommit()], [])
      await pullAll(store)
      expect(hints).toBe(0)
    })
  })
}
