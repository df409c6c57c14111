import { ICLOUD } from '@mortise/core/sync/places'
import { addFile, digestOf, MB, noise, sha256 } from '../files/support'
import { addProjects, createWorld, projectNames } from '../support/world'
import {
  accessOf,
  android,
  codeFrom,
  killAfterEach,
  offerToSetUp,
  online,
  pair,
  setUp,
  untilProjects,
  untilSynced,
} from './apps'
import { describeServer, until } from './harness'

describeServer('moving a vault', (site) => {
  killAfterEach()
  const contents = noise(MB + 1)
  const untilMoved = (device) => until(() => device.status.problem?.cause === 'moved')

  /** The phone hasn't yet heard of the tablet's project and file. */
  async function inCloud(bytes = contents) {
    const world = createWorld()
    const [phone, tablet] = [await online(world, 'Phone'), await online(world, 'Tablet')]
    phone.faults.cloud.silent = true
    const file = await addFile(tablet, 'build.bin', bytes)
    await world.settle()
    phone.faults.cloud.silent = false
    return { world, phone, tablet, file }
  }

  test('to a server takes all that iCloud has, and a late edit follows its device', async () => {
    const { world, phone, tablet, file } = await inCloud()
    tablet.network.setOnline(false)
    await addProjects(tablet, 'Late')
    const offer = await offerToSetUp(phone, site.address)
    expect([offer.leaving, projectNames(phone)]).toEqual([{ from: 'iCloud', as: 'first' }, []])
    await offer.accept()
    const pixel = await pair(await android('Pixel'), await untilSynced(phone))
    expect(await digestOf(pixel, file)).toBe(sha256(contents))

    const { host } = new URL(site.address)
    const notice = world.cloud
      .raw()
      .records.find(({ entityId }) => entityId === phone.state.vaultId)
    expect(Buffer.from(notice.bytes).includes(host)).toBe(false)
    tablet.app.lock()
    tablet.network.setOnline(true)
    await untilMoved(tablet)
    await tablet.app.unlock()
    expect(tablet.status.problem.explanation).toContain(`from iCloud to ${host}`)
    await pair(tablet, phone)
    await untilProjects(pixel, 'Harbour', 'Late')
  })

  test('back, and forth again, needs no new pairing', async () => {
    const { world, phone, tablet, file } = await inCloud()
    await pair(tablet, await setUp(phone, site.address))
    await addProjects(tablet, 'On the server')
    await untilSynced(tablet)
    const back = await phone.app.sync.examine(ICLOUD)
    expect(back).toMatchObject({ holds: 'thisVault', abandonedFor: null })
    await back.accept()
    await untilMoved(tablet)
    expect(tablet.status.movedTo).toEqual(ICLOUD)
    await addProjects(tablet, 'Late')
    await (await tablet.app.sync.examine(ICLOUD)).accept()
    const third = await online(world, 'Third')
    await untilProjects(third, 'Harbour', 'Late', 'On the server')
    expect(await digestOf(third, file)).toBe(sha256(contents))

    await (await phone.app.sync.examine(phone.app.sync.otherStores()[0])).accept()
    await untilMoved(third)
    await untilProjects(await pair(await android('Pixel'), phone), ...projectNames(third))
  })

  test('from one server to another', async () => {
    const phone = await setUp(await android('Phone'), site.address)
    const tablet = await pair(await android('Tablet'), phone)
    const file = await addFile(tablet, 'build.bin', contents)
    await untilSynced(tablet)
    const { address } = await site.start()
    await setUp(phone, address)
    await untilMoved(tablet)
    expect(tablet.status.movedTo).toEqual({ kind: 'server', address })
    expect(await digestOf(await pair(await android('New'), phone), file)).toBe(sha256(contents))
  })

  test('into another vault brings the files that were only in iCloud', async () => {
    const { phone, tablet, file } = await inCloud()
    const pixel = await setUp(await android('Pixel'), site.address)
    await pair(phone, pixel)
    await untilMoved(tablet)
    await pixel.app.sync.now()
    expect(await digestOf(pixel, file)).toBe(sha256(contents))
  })

  test('into another vault keeps the old server’s token until the notice is there', async () => {
    const phone = await setUp(await android('Phone'), site.address)
    const tablet = await pair(await android('Tablet'), phone)
    const pixel = await setUp(await android('Pixel'), (await site.start()).address)
    phone.platform.fetch = (url, init) =>
      url.startsWith(`${site.address}/`) ? Promise.reject(new TypeError()) : fetch(url, init)
    await pair(phone, pixel)
    phone.platform.fetch = fetch
    await phone.launch()
    await untilMoved(tablet)
    expect(tablet.status.movedTo).toEqual(pixel.status.store)
  })

  test('pairing again at another address of the same server is no move', async () => {
    const phone = await setUp(await android('Phone'), site.address)
    const tablet = await pair(await android('Tablet'), phone)
    const { address } = await site.start()
    const offer = await tablet.app.server.connect({ ...(await codeFrom(phone)), address })
    expect(offer.leaving).toBeNull()
  })

  test('cancelling leaves it syncing where it was', async () => {
    const { phone, tablet } = await inCloud()
    const offer = await offerToSetUp(phone, site.address)
    const signal = { aborted: false }
    const job = { signal, onProgress: (done) => (signal.aborted = done > 0) }
    await expect(offer.accept(job)).rejects.toMatchObject({ code: 'cancelled' })
    await offer.decline()
    await addProjects(phone, 'Still here')
    expect(projectNames(tablet)).toEqual(['Harbour', 'Still here'])
    expect([...phone.faults.keychain.deviceItems.keys()]).toEqual(['deviceId'])
  })

  test('out of a store that is down says so, and leaves the notice once it is up', async () => {
    const { world, phone, tablet, file } = await inCloud()
    phone.faults.cloud.offline = true
    const offer = await offerToSetUp(phone, site.address)
    expect(offer.leaving.as).toBe('cutOff')
    await offer.accept()
    await phone.launch()
    expect([phone.app.sync.untold.get(), tablet.status.state]).toEqual(['iCloud', 'idle'])
    phone.faults.cloud.offline = false
    await world.pass(10_000)
    expect([phone.app.sync.untold.get(), tablet.status.state]).toEqual([null, 'stopped'])
    await pair(tablet, phone)
    await phone.app.sync.now()
    expect(await digestOf(phone, file)).toBe(sha256(contents))
  })

  test('loses nothing to a kill at any write', async () => {
    const small = noise(100)
    let writes = 0
    for (let killed = true; killed; writes++) {
      const { phone, tablet, file } = await inCloud(small)
      const offer = await offerToSetUp(phone, site.address)
      let accepted = false
      phone.killAfterWrites(writes)
      offer.accept().then(
        () => (accepted = true),
        () => {},
      )
      await until(() => phone.dead || (accepted && phone.status.label === 'Up to date'))
      killed = phone.dead
      await phone.launch()
      if (phone.status.store.kind === 'cloud') await setUp(phone, site.address)
      await untilMoved(tablet)
      const pixel = await pair(await android('Pixel'), await untilSynced(phone))
      expect(await digestOf(pixel, file)).toBe(sha256(small))
    }
    expect(writes).toBeGreaterThan(15)
  }, 120_000)

  test('an erase everywhere reaches the store that it left', async () => {
    const { world, phone, tablet } = await inCloud()
    const { store } = await accessOf(await pair(tablet, await setUp(phone, site.address)))
    await phone.app.erase.run('everywhere')
    expect([world.cloud.raw().header, (await store.status()).header]).toEqual([null, null])
    expect(phone.app.shortfall.get()).toBeNull()
  })

  test('an erase everywhere names a store that it left and can’t reach', async () => {
    const { phone } = await inCloud()
    await setUp(phone, site.address)
    phone.faults.cloud.account = null
    await phone.app.erase.run('everywhere')
    expect(phone.state.phase).toBe('erased')
    expect(phone.app.shortfall.get().message).toContain('iCloud')
  })
})
