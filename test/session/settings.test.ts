import { createPair } from '../support/world'

test('settings outlive a launch and stay on their device', async () => {
  const { phone, tablet } = await createPair()
  await Promise.all([
    phone.app.settings.update({ autoLockSec: 300 }),
    phone.app.settings.update({ clipboardClearSec: null }),
  ])
  await phone.launch()
  expect(phone.app.settings.get()).toMatchObject({ autoLockSec: 300, clipboardClearSec: null })
  expect(tablet.app.settings.get()).toMatchObject({
    autoLockSec: 60,
    clipboardClearSec: 30,
    reminders: false,
  })
})

test('a saved value that isn’t on offer falls back alone', async () => {
  const { phone } = await createPair()
  phone.faults.preferences.set('settings', '{"autoLockSec":99999,"projectLayout":"grid"}')
  await phone.launch()
  expect(phone.app.settings.get()).toMatchObject({ autoLockSec: 60, projectLayout: 'grid' })
})

test('a change that can’t be saved is taken back', async () => {
  const { phone } = await createPair()
  jest.spyOn(phone.platform.preferences, 'set').mockRejectedValue(new Error('No room'))
  await expect(phone.app.settings.update({ autoLockSec: 0 })).rejects.toThrow('No room')
  expect(phone.app.settings.get().autoLockSec).toBe(60)
})
