import { addFile, MB, noise, projectOf } from '../files/support'
import { addProjects, createWorld } from '../support/world'
import { MARKER, reveals } from './marker'

test('the key stays in the keychain until the lock is passed', async () => {
  const phone = await createWorld().launch('Phone')
  await addProjects(phone, 'Harbour')
  const authenticate = jest.spyOn(phone.platform.lock, 'authenticate').mockResolvedValue('failed')
  const readKey = jest.spyOn(phone.platform.keyStore, 'get')
  await phone.launch()
  const { unlock, unlockWithPasscode, setup, sync } = phone.app
  for (const attempt of [unlock, unlockWithPasscode, sync.now, ...Object.values(setup)])
    await attempt()
  await expect(sync.examine()).rejects.toMatchObject({ code: 'locked' })
  expect([phone.state.phase, readKey.mock.calls.length]).toEqual(['locked', 0])

  authenticate.mockResolvedValue('ok')
  await unlock()
  expect([phone.state.phase, readKey.mock.calls.length]).toEqual(['unlocked', 1])
})

test('a file whose chunks a store has swapped is refused', async () => {
  const world = createWorld()
  const id = await addFile(await world.launch('Phone'), 'firmware.bin', noise(2 * MB))
  await world.settle()
  const [first, second] = world.cloud.raw().records
  ;[first.bytes, second.bytes] = [second.bytes, first.bytes]
  const tablet = await world.launch('Tablet')
  await expect(tablet.vault.files.source(id).read(0, 1)).rejects.toMatchObject({
    code: 'unreadable',
  })
})

test('a refusal repeats no value, password or file contents', async () => {
  const phone = await createWorld().launch('Phone')
  const { secrets, notes, links, files } = phone.vault
  const projectId = await projectOf(phone)
  const tooLong = MARKER.repeat(MB / 2)
  const rejections = await Promise.allSettled([
    secrets.create(projectId, { name: 'A', value: tooLong }),
    secrets.create(projectId, { name: 'A', value: MARKER, note: tooLong }),
    secrets.create(projectId, { name: 'A', value: MARKER, expiresAt: MARKER }),
    notes.create(projectId, { text: tooLong }),
    links.create(projectId, { url: tooLong }),
    phone.app.restore.choose(phone.scratch.pickerCopy('backup', Buffer.from(MARKER))),
  ])
  expect(rejections.map(({ reason }) => reason?.name)).toEqual(rejections.map(() => 'MortiseError'))

  const views = [
    await files.view(await addFile(phone, 'aes-with-chain.p12'), { password: MARKER }),
    await files.view(await addFile(phone, 'a.plist', Buffer.from(`bplist00${MARKER}`))),
    await files.view(await addFile(phone, 'a.db', Buffer.from(`SQLite format 3\0${MARKER}`))),
  ]
  expect(views.map(({ type }) => type)).toEqual(['needsPassword', 'cantRead', 'cantRead'])
  expect(reveals([rejections, views])).toBe(false)
})
