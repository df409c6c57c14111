import { cheapCrypto as crypto, exportBackup, restore } from '../backup/support'
import { addProjects, createPair, createWorld, projectNames } from '../support/world'

const spoil = (commit) => ({ ...commit, data: commit.data.replace('\n', '\nAAAA') })

test('a good copy that is pulled after the one extra fetch still heals', async () => {
  const { world, phone, tablet } = await createPair()
  const dump = world.cloud.snapshot()
  tablet.network.setOnline(false)
  await addProjects(phone, 'A')
  world.cloud.corrupt(world.cloud.raw().commits[0].id)
  tablet.network.setOnline(true)
  await world.settle()
  expect(tablet.status.health.unreadable).toBe(1)
  world.cloud.rollBack(dump)
  await world.pass(600_000)
  expect([projectNames(tablet), tablet.status.notices]).toEqual([['A'], []])
})

test('a commit that the store damaged counts as only here, until the store has it whole', async () => {
  const world = createWorld()
  const phone = await world.launch('Phone')
  const dump = world.cloud.snapshot()
  const { push } = phone.platform.cloud
  phone.platform.cloud.push = (commits, records) => push(commits.map(spoil), records)
  phone.network.setOnline(false)
  await addProjects(phone, 'A')
  phone.app.lock()
  phone.network.setOnline(true)
  await world.settle()
  await phone.launch()
  expect(phone.app.erase.onlyHere().changes).toBe(1)
  expect(phone.status).toMatchObject({
    label: 'Synced, except 1 change',
    notices: [{ title: '1 change got damaged in iCloud' }],
  })

  phone.platform.cloud.push = push
  world.cloud.rollBack(dump)
  await world.settle()
  expect([phone.app.erase.onlyHere().changes, phone.status.label]).toEqual([0, 'Up to date'])
})

test('one that was only damaged on its way back is no cause for alarm', async () => {
  const phone = await createWorld().launch('Phone')
  const { pull } = phone.platform.cloud
  phone.platform.cloud.pull = (token) =>
    pull(token).then((page) => ({ ...page, commits: page.commits.map(spoil) }))
  await addProjects(phone, 'A')
  expect(phone.status.label).toBe('Up to date')
})

test('nor is a commit that two devices have each re-sealed', async () => {
  const source = await createWorld().launch('Old', { crypto })
  await addProjects(source, 'A')
  const backup = await exportBackup(source)
  const world = createWorld()
  const devices = [
    await world.launch('Phone', { crypto }),
    await world.launch('Tablet', { crypto }),
  ]
  const fetches = devices.map(({ platform }) => jest.spyOn(platform.cloud, 'fetchCommit'))
  for (const device of devices) {
    device.network.setOnline(false)
    await restore(device, backup)
  }
  for (const device of devices) device.network.setOnline(true)
  await world.settle()
  for (const device of devices) expect(device.status.label).toBe('Up to date')
  for (const fetch of fetches) expect(fetch).not.toHaveBeenCalled()
})
