import { randomBytes, randomUUID } from 'node:crypto'
import { createServerVault } from '@mortise/core/server/enrol'
import { createServerStore } from '@mortise/core/server/store'
import { syncStoreContract } from '../contracts/syncStore'
import { firstDevice, newCommit, pairedDevice, ports, pullAll, setupToken } from './clients'
import { describeServer, until, untilBlocked } from './harness'

const newRecord = () => ({ entityId: randomUUID(), index: 0, bytes: randomBytes(64) })

describeServer('the server’s store', (site) => {
  syncStoreContract('the server', async () => {
    const link = await createServerVault(ports, { address: site.address, setupToken })
    const store = createServerStore(ports, link)
    async function another() {
      const first = { link, store, header: (await store.status()).header, key: randomBytes(32) }
      return (await pairedDevice(first, site.address)).store
    }
    return { store, another }
  })

  test('a push that stalls after taking its position is not stepped over', async () => {
    const slow = await firstDevice(site.address)
    const quick = await pairedDevice(slow, (await site.start()).address)
    const [early, late] = [newCommit(), newCommit()]

    // An uncommitted row where the first push will put its data stalls it in mid-transaction.
    await site.database.query('begin')
    const { account } = await slow.store.status()
    const [{ shelf }] = await site.database.query('select shelf from vaults where id = ?', [
      account,
    ])
    await site.database.query("insert into commit_parts values (?, 1, 0, '')", [shelf])
    const pushes = [slow.store.push([early], [])]
    await untilBlocked(site.database, 1)
    pushes.push(quick.store.push([late], []))
    await untilBlocked(site.database, 2)

    const during = await pullAll(quick.store)
    await site.database.query('rollback')
    await Promise.all(pushes)
    const after = await pullAll(quick.store, during.token)
    expect([...during.ids, ...after.ids]).toEqual([early.id, late.id])
  })

  test('pages are bounded by count and by size', async () => {
    const { store } = await firstDevice(site.address)
    const small = Array.from({ length: 1001 }, () => newCommit())
    await store.push([...small, newCommit(1_500_000), newCommit(3_000_000), newCommit()], [])
    const pages = [await store.pull(null)]
    while (pages.at(-1).more) pages.push(await store.pull(pages.at(-1).token))
    expect(pages.map((page) => page.commits.length)).toEqual([1000, 2, 1, 1])
  })

  test('an id twice in one push is stored once, and ids differ by case', async () => {
    const { store } = await firstDevice(site.address)
    const commits = ['a', 'A', 'a'].map((id) => ({ ...newCommit(), id }))
    await store.push(commits, [])
    expect((await store.pull(null)).commits).toEqual(commits.slice(0, 2))
  })

  test('a watcher hears of a push to another instance', async () => {
    const writer = await firstDevice(site.address)
    const watcher = await pairedDevice(writer, (await site.start()).address)
    let hints = 0
    const stop = watcher.store.watch(() => hints++)
    await until(() => hints === 1)
    await writer.store.push([newCommit()], [])
    await until(() => hints > 1)
    stop()
    expect(hints).toBe(2)
  })

  test('an erase leaves no rows of the contents behind', async () => {
    const { store } = await firstDevice(site.address)
    const { account } = await store.status()
    await store.push([newCommit()], [newRecord()])
    const [{ shelf }] = await site.database.query('select shelf from vaults where id = ?', [
      account,
    ])
    const rowsIn = (table) =>
      site.database.query('select 1 from ?? where shelf = ?', [table, shelf])

    await store.erase()
    await until(async () => (await rowsIn('erased_shelves')).length === 0)
    for (const table of ['journal', 'commit_parts', 'records'])
      expect(await rowsIn(table)).toEqual([])
  })
})

describeServer('a database restored from an old dump', (site) => {
  const expired = { failure: 'tokenExpired' }

  test('expires a token even when its commit comes back at the same position', async () => {
    const { store } = await firstDevice(site.address)
    const [kept, lost, last, unseen] = [newCommit(), newCommit(), newCommit(), newCommit()]
    await store.push([kept], [])
    const before = await pullAll(store)
    const dump = await site.database.dump()
    await store.push([lost, last], [])
    const { token } = await pullAll(store)

    await site.database.restore(dump)
    await expect(store.pull(token)).rejects.toMatchObject(expired)
    await store.push([unseen, last], [])
    await expect(store.pull(token)).rejects.toMatchObject(expired)
    expect((await pullAll(store, before.token)).ids).toEqual([unseen.id, last.id])
  })

  test('expires a token when only chunks were lost', async () => {
    const { store } = await firstDevice(site.address)
    await store.push([newCommit()], [])
    const dump = await site.database.dump()
    await store.push([], [newRecord()])
    const { token } = await pullAll(store)

    await site.database.restore(dump)
    await expect(store.pull(token)).rejects.toMatchObject(expired)
  })

  test.each(['', 'from-icloud', '1.', '-1.start', '99999999999999999999.a'])(
    'treats the foreign token %j as expired',
    async (token) => {
      const { store } = await firstDevice(site.address)
      await store.push([newCommit()], [])
      await expect(store.pull(token)).rejects.toMatchObject(expired)
    },
  )
})
