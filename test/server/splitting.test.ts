import { addProjects, createWorld, projectNames } from '../support/world'
import { android, killAfterEach, offerToSetUp, online, pair, setUp } from './apps'
import { describeServer, until } from './harness'

describeServer('a vault in two stores', (site) => {
  killAfterEach()
  const untilMoved = (device) => until(() => device.status.problem?.cause === 'moved')

  async function inCloud() {
    const world = createWorld()
    const [phone, tablet] = [await online(world, 'Phone'), await online(world, 'Tablet')]
    await addProjects(phone, 'Harbour')
    return { world, phone, tablet }
  }

  async function leftBehind() {
    const devices = await inCloud()
    await setUp(devices.phone, site.address)
    await untilMoved(devices.tablet)
    return devices
  }

  test('turning sync off first makes it no less a move', async () => {
    const { phone, tablet } = await inCloud()
    await phone.app.sync.turnOff()
    await addProjects(tablet, 'Late')
    expect(projectNames(await setUp(phone, site.address))).toEqual(['Harbour', 'Late'])
    await untilMoved(tablet)
  })

  test('a device left behind can’t set the same server up again, and is warned of another', async () => {
    const { tablet } = await leftBehind()
    await expect(offerToSetUp(tablet, site.address)).rejects.toMatchObject({ code: 'alreadyThere' })
    const elsewhere = await offerToSetUp(tablet, (await site.start()).address)
    expect(elsewhere.abandonedFor).toBe(new URL(site.address).host)
  })

  test('a move that another device has overtaken does nothing', async () => {
    const { phone, tablet } = await inCloud()
    const offer = await offerToSetUp(tablet, site.address)
    await setUp(phone, site.address)
    await untilMoved(tablet)
    await expect(offer.accept()).rejects.toMatchObject({ code: 'storeChanged' })
  })

  test('a device left behind can’t erase it everywhere', async () => {
    const { world, tablet } = await leftBehind()
    await expect(tablet.app.erase.run('everywhere')).rejects.toMatchObject({ code: 'moved' })
    expect([world.cloud.raw().commits.length, world.syncedKeys.size]).toEqual([1, 1])
  })

  test('an erase everywhere reaches the store and key of a vault that was added to this one', async () => {
    const { world, phone } = await inCloud()
    await pair(phone, await setUp(await android('Pixel'), site.address))
    await phone.app.erase.run('everywhere')
    expect([world.cloud.raw().commits, world.syncedKeys.size]).toEqual([[], 0])
  })
})
