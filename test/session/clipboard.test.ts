import { createPair } from '../support/world'

async function copied(clipboardClearSec = 15) {
  const { world, phone, tablet } = await createPair()
  phone.faults.clipboard.systemExpiry = false
  await phone.app.settings.update({ clipboardClearSec })
  await phone.app.clipboard.copy('secret')
  return { world, phone, tablet, clipboard: phone.clipboard }
}

test('a copy is cleared after the chosen interval, locked or not', async () => {
  const { world, phone, clipboard } = await copied()
  phone.app.lock()
  await world.pass(14_999)
  expect(clipboard.peek()).toBe('secret')
  await world.pass(1)
  expect(clipboard.peek()).toBe('')
})

test('what the user has copied since is left alone', async () => {
  const { world, clipboard } = await copied()
  clipboard.copyFromAnotherApp('shopping list')
  await world.pass(60_000)
  expect(clipboard.peek()).toBe('shopping list')
})

test('copying again starts the interval again', async () => {
  const { world, phone, clipboard } = await copied()
  await world.pass(10_000)
  expect(await phone.app.clipboard.copy('secret')).toBe(15)
  await world.pass(10_000)
  expect(clipboard.peek()).toBe('secret')
})

test('"never" never clears', async () => {
  const { world, clipboard } = await copied(null)
  await world.pass(3_600_000)
  expect(clipboard.peek()).toBe('secret')
})

test('a suspended app clears on its return', async () => {
  const { world, phone, clipboard } = await copied()
  phone.presence.set('background')
  phone.clock.suspend(20_000)
  phone.presence.set('active')
  await world.settle()
  expect(clipboard.peek()).toBe('')
})

test('the system clears for an app that was killed', async () => {
  const { world, phone } = await createPair()
  await phone.app.clipboard.copy('secret')
  phone.kill()
  await world.pass(30_000)
  expect(phone.clipboard.peek()).toBe('')
})

describe('when the system won’t say what it holds', () => {
  test('it is cleared at the deadline', async () => {
    const { world, phone, clipboard } = await copied()
    phone.faults.clipboard.wontSay = true
    await world.pass(15_000)
    expect(clipboard.peek()).toBe('')
  })

  test('text that the user comes back to paste is looked at first', async () => {
    const { world, phone, clipboard } = await copied()
    phone.faults.clipboard.wontSay = true
    phone.presence.set('background')
    phone.clock.suspend(50_000)
    clipboard.copyFromAnotherApp('new key')
    phone.presence.set('active')
    await world.pass(200)
    phone.faults.clipboard.wontSay = false
    await world.pass(5000)
    expect(await phone.app.clipboard.paste()).toBe('new key')
  })
})

test('a copy reaches other devices only when asked to', async () => {
  const { world, phone, tablet } = await copied()
  expect(tablet.clipboard.peek()).toBe('')
  await phone.app.clipboard.copy('shared', { forOtherDevices: true })
  expect(tablet.clipboard.peek()).toBe('shared')
  await world.pass(15_000)
  expect(tablet.clipboard.peek()).toBe('')
})
