import { randomUUID } from 'node:crypto'
import { createIcloudStore } from '@mortise/mobile/src/native/icloud/icloudStore'
import { nodeCrypto } from '@mortise/node/crypto'
import { syncStoreContract } from '../contracts/syncStore'
import { createCloudKit } from './cloudKit'

const newHeader = () => ({ format: 1, vaultId: randomUUID(), keyId: randomUUID(), check: 'AAAA' })
const newCommits = (count, length = 100) =>
  Array.from({ length: count }, () => ({ id: randomUUID(), data: 'x'.repeat(length) }))
const failureOf = (call) =>
  call.then(
    () => 'none',
    (error) => error.failure,
  )

function connect(cloud, user) {
  const device = cloud.connect(user)
  return { ...device, store: createIcloudStore(device.module, nodeCrypto) }
}

async function claimed() {
  const cloud = createCloudKit()
  const device = connect(cloud)
  const header = await device.store.claim(newHeader())
  device.requests.length = 0
  const stored = (user) => cloud.records(user).filter(({ type }) => type === 'Commit').length
  return { ...device, cloud, header, stored }
}

syncStoreContract('iCloud', () => {
  const cloud = createCloudKit()
  return { store: connect(cloud).store, another: () => connect(cloud).store }
})

describe('batching', () => {
  test.each([
    ['count', 1000, 100, 3],
    ['bytes', 20, 200_000, 3],
    ['nothing when commits are assets', 5, 1_500_000, 1],
  ])('splits by %s, without a refusal', async (_, count, length, expected) => {
    const { store, requests, stored } = await claimed()
    await store.push(newCommits(count, length), [])
    expect([stored(), requests.length]).toEqual([count, expected])
  })

  test('halves when the server has lowered its limit, and stays there', async () => {
    const { store, faults, requests, stored } = await claimed()
    faults.maxItems = 120
    await store.push(newCommits(1000), [])
    expect([stored(), requests.length]).toEqual([1000, 2 + 10])
  })

  test('gives up on a single item that is too large', async () => {
    const { store, faults } = await claimed()
    faults.maxItems = 0
    expect(await failureOf(store.push(newCommits(3), []))).toBe('rejected')
  })

  test('sends a commit once when it is listed twice', async () => {
    const { store } = await claimed()
    const [commit] = newCommits(1)
    await store.push([commit, { ...commit, data: 'later' }], [])
    expect(await store.fetchCommit(commit.id)).toEqual(commit)
  })

  test('asks after and deletes more chunks than one request holds', async () => {
    const { store } = await claimed()
    const keys = Array.from({ length: 900 }, (_, index) => ({ entityId: 'file', index }))
    await store.push(
      [],
      keys.slice(1).map((key) => ({ ...key, bytes: new Uint8Array(28) })),
    )
    expect(await store.missingRecords(keys)).toEqual([keys[0]])
    await store.deleteRecords(keys)
    expect(await store.missingRecords(keys)).toEqual(keys)
  })
})

describe('failures', () => {
  test.each([
    [{ offline: true }, 'offline'],
    [{ quotaFull: true }, 'quota'],
    [{ accountUnavailable: true }, 'accountUnavailable'],
    [{ failedItems: 1 }, 'busy'],
    [{ lostAcknowledgements: 1 }, 'offline'],
  ])('%j fails a push as %s, and the retry completes it', async (fault, failure) => {
    const { store, faults, stored } = await claimed()
    const [healthy, commits] = [{ ...faults }, newCommits(3)]
    Object.assign(faults, fault)
    expect(await failureOf(store.push(commits, []))).toBe(failure)
    Object.assign(faults, healthy)
    await store.push(commits, [])
    expect(stored()).toBe(3)
  })

  test('passes on how long to wait', async () => {
    const { store, faults } = await claimed()
    faults.throttled = 1
    await expect(store.pull(null)).rejects.toMatchObject({ failure: 'busy', retryAfterMs: 2500 })
  })

  test('gives no token for a page with a failed item', async () => {
    const { store, faults } = await claimed()
    await store.push(newCommits(3), [])
    faults.failedItems = 1
    expect(await failureOf(store.pull(null))).toBe('offline')
  })

  test('never takes a failed item for an absent one', async () => {
    const { store, faults } = await claimed()
    const key = { entityId: 'file', index: 0 }
    faults.failedItems = 4
    const calls = [
      store.status(),
      store.fetchCommit('id'),
      store.fetchRecord(key),
      store.missingRecords([key]),
    ]
    expect(await Promise.all(calls.map(failureOf))).toEqual(['busy', 'busy', 'busy', 'busy'])
  })

  test('never takes a damaged header for no vault', async () => {
    const { store, module } = connect(createCloudKit())
    await module.createZone('Vault')
    await module.createRecords('Vault', [
      { name: 'header', type: 'Header', field: 'header', text: '{' },
    ])
    expect(await failureOf(store.status())).toBe('rejected')
  })

  test('reports an expired token', async () => {
    const { store, cloud } = await claimed()
    const { token } = await store.pull(null)
    cloud.expireTokens()
    expect(await failureOf(store.pull(token))).toBe('tokenExpired')
  })
})

describe('the header', () => {
  test('has one winner when two devices claim at once', async () => {
    const cloud = createCloudKit()
    const [first, second] = await Promise.all(
      [0, 1].map(() => connect(cloud).store.claim(newHeader())),
    )
    expect(second).toEqual(first)
  })

  test('is needed even where a cut-off claim left a zone', async () => {
    const { store, faults } = connect(createCloudKit())
    faults.lostAcknowledgements = 1
    expect(await failureOf(store.claim(newHeader()))).toBe('offline')
    expect(await failureOf(store.push(newCommits(1), []))).toBe('noVault')
  })

  test('is not put back unasked after the user deleted the data in Settings', async () => {
    const { store, cloud, header } = await claimed()
    cloud.purge()
    expect(await failureOf(store.push(newCommits(1), []))).toBe('noVault')
    expect([(await store.status()).header, cloud.records()]).toEqual([null, []])
    expect(await store.claim(header)).toEqual(header)
  })
})

describe('accounts and pushes', () => {
  test('hints at another device’s push, also after an erase and a new claim', async () => {
    const { store, cloud, header } = await claimed()
    const onChange = jest.fn()
    connect(cloud).store.watch(onChange)
    await store.push(newCommits(1), [])
    await store.erase()
    await store.claim(header)
    await store.push(newCommits(1), [])
    expect(onChange).toHaveBeenCalledTimes(2)
  })

  test('subscribes once a launch', async () => {
    const { cloud } = await claimed()
    const { store, requests } = connect(cloud)
    await store.status()
    await store.status()
    expect(requests.filter((call) => call === 'subscribe')).toHaveLength(1)
  })

  test('reports signing out at once', async () => {
    const { store, signIn } = await claimed()
    const onChange = jest.fn()
    store.watch(onChange)
    signIn(null)
    expect(onChange).toHaveBeenCalledTimes(1)
    expect(await failureOf(store.status())).toBe('signedOut')
  })

  test('neither finishes a push nor erases in an account that signed in meanwhile', async () => {
    const { store, cloud, signIn, stored } = await claimed()
    const theirs = await connect(cloud, 'other').store.claim(newHeader())
    connect(cloud).store.watch(() => signIn('other'))
    expect(await failureOf(store.push(newCommits(500), []))).toBe('busy')
    expect(await failureOf(store.erase())).toBe('busy')
    expect([stored(), stored('other')]).toEqual([400, 0])
    expect(await store.status()).toEqual({ account: '_other', header: theirs })
  })
})
