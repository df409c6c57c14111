import { createWorld } from '../support/world'

async function unlocked(autoLockSec = 60, system = 'ios') {
  const world = createWorld()
  const phone = await world.launch('Phone', { device: { name: 'Phone', system } })
  await phone.app.settings.update({ autoLockSec })
  const { lock } = phone.faults
  lock.answers = { biometrics: 'dismissed', passcode: 'dismissed' }
  return { world, phone, lock, methods: () => lock.prompts.map((prompt) => prompt.method) }
}

describe('unlocking', () => {
  test('offers only the passcode after three failures, a relaunch notwithstanding', async () => {
    const { phone, lock, methods } = await unlocked()
    lock.answers.biometrics = 'failed'
    phone.app.lock()
    await phone.app.unlock()
    await phone.app.unlock()
    expect(phone.state).toMatchObject({
      method: 'biometrics',
      biometricsName: 'Face ID',
      failed: true,
    })
    await phone.app.unlock()
    expect(phone.state).toMatchObject({ phase: 'locked', method: 'passcode' })
    lock.answers.passcode = 'ok'
    await phone.launch()
    expect(methods()).toEqual(['biometrics', 'biometrics', 'biometrics', 'passcode'])
    phone.app.lock()
    expect(phone.state.method).toBe('biometrics')
  })

  test('falls back to the passcode when biometrics are unavailable, or on request', async () => {
    const { phone, lock, methods } = await unlocked()
    phone.app.lock()
    await phone.app.unlockWithPasscode()
    lock.script = ['unavailable', 'ok']
    await phone.app.unlock()
    expect([phone.state.phase, methods()]).toEqual([
      'unlocked',
      ['passcode', 'biometrics', 'passcode'],
    ])
  })

  test('a device with no passcode is warned, then opens on a tap', async () => {
    const { phone, lock } = await unlocked()
    lock.biometricsName = null
    lock.answers.passcode = 'unavailable'
    await phone.launch()
    expect(phone.state).toMatchObject({ phase: 'locked', method: 'none' })
    await phone.app.unlock()
    expect([phone.state.phase, await phone.app.confirm('Back up')]).toEqual(['unlocked', true])

    lock.answers.passcode = 'dismissed'
    phone.app.lock()
    await phone.app.unlock()
    expect(phone.state).toMatchObject({ phase: 'locked', method: 'passcode' })
  })

  test('two taps make one prompt', async () => {
    const { phone, methods } = await unlocked()
    phone.app.lock()
    await Promise.all([phone.app.unlock(), phone.app.unlock()])
    expect(methods()).toHaveLength(1)
  })

  test('doesn’t complete behind the back of a user who has left', async () => {
    const { phone, lock } = await unlocked(0)
    phone.app.lock()
    lock.script = ['ok']
    const unlocking = phone.app.unlock()
    phone.presence.set('background')
    await unlocking
    expect(phone.state.phase).toBe('locked')
  })

  test('a launch in the background prompts only once the app is in front', async () => {
    const { world, phone, methods } = await unlocked()
    phone.presence.set('background')
    await phone.launch()
    expect(methods()).toEqual([])
    phone.presence.set('active')
    await world.settle()
    expect(methods()).toEqual(['biometrics'])
  })

  test('confirm asks again, with its reason', async () => {
    const { phone, lock } = await unlocked()
    lock.script = ['failed', 'ok']
    expect([await phone.app.confirm('Pair'), await phone.app.confirm('Pair')]).toEqual([
      false,
      true,
    ])
    expect(lock.prompts[0].reason).toBe('Pair')
  })
})

describe('leaving the app', () => {
  test('inactive covers, and never locks or prompts', async () => {
    const { world, phone, methods } = await unlocked(0)
    phone.presence.set('inactive')
    expect(phone.app.covered.get()).toBe(true)
    await world.pass(600_000)
    phone.presence.set('active')
    expect([phone.app.covered.get(), phone.state.phase, methods()]).toEqual([false, 'unlocked', []])
  })

  test('the background locks after the delay, and the return prompts once', async () => {
    const { world, phone, methods } = await unlocked(60)
    phone.presence.set('background')
    await world.pass(59_999)
    expect(phone.state.phase).toBe('unlocked')
    await world.pass(1)
    expect([phone.state.phase, methods()]).toEqual(['locked', []])
    for (const presence of ['active', 'inactive', 'active']) {
      phone.presence.set(presence)
      await world.settle()
    }
    expect(methods()).toEqual(['biometrics'])
  })

  test.each([
    ['a short absence', 10_000, 0, 'unlocked'],
    ['suspension', 61_000, 0, 'locked'],
    ['sleep, which stops the uptime', 0, 61_000, 'locked'],
    ['the date set back to just after leaving', 3_600_000, -3_590_000, 'locked'],
    ['the date set back during sleep', 0, -60_000, 'locked'],
  ])('after %s the cover lifts on the right screen', async (_, awayMs, shiftMs, phase) => {
    const { phone } = await unlocked(60)
    phone.presence.set('background')
    phone.clock.suspend(awayMs)
    phone.clock.shiftDate(shiftMs)
    const seen = []
    phone.app.covered.subscribe(() => seen.push(phone.state.phase))
    phone.presence.set('active')
    expect(seen).toEqual([phase])
  })

  test.each([
    ['android', 30_000, 'unlocked', 0],
    ['android', 121_000, 'locked', 1],
    ['ios', 1000, 'locked', 1],
  ])(
    'on %s, a picker with %d ms in the background leaves it %s',
    async (system, ms, phase, prompts) => {
      const { world, phone, methods } = await unlocked(0, system)
      phone.platform.pickers.documents = async () => {
        phone.presence.set('background')
        phone.clock.suspend(ms)
        return []
      }
      await phone.app.device.pickers.documents({ multiple: false })
      phone.presence.set('active')
      await world.settle()
      expect([phone.state.phase, methods().length]).toEqual([phase, prompts])
      phone.presence.set('background')
      expect(phone.state.phase).toBe('locked')
    },
  )

  test('a picker that never answers excuses no later absence', async () => {
    const { world, phone } = await unlocked(0, 'android')
    phone.platform.pickers.photos = () => new Promise(() => {})
    void phone.app.device.pickers.photos({ multiple: false })
    await world.pass(120_000)
    phone.presence.set('background')
    expect(phone.state.phase).toBe('locked')
  })

  test.each([
    ['dismissed', 'locked'],
    ['ok', 'unlocked'],
  ])('Android’s passcode screen, %s, doesn’t come up again', async (result, phase) => {
    const { world, phone } = await unlocked(0, 'android')
    const prompt = jest.spyOn(phone.platform.lock, 'authenticate').mockImplementation(async () => {
      phone.presence.set('background')
      return result
    })
    phone.app.lock()
    await phone.app.unlock()
    phone.presence.set('active')
    await world.settle()
    expect([phone.state.phase, prompt.mock.calls.length]).toEqual([phase, 1])
  })
})

test('a lock drops the key, keeps drafts and sweeps plaintext, as a launch does', async () => {
  const { world, phone, lock } = await unlocked()
  const { vault } = phone
  vault.drafts.put('note', 'half typed')
  await phone.scratch.create('open.pdf')
  phone.app.lock()
  await expect(vault.projects.create({ name: 'A' })).rejects.toMatchObject({ code: 'locked' })
  await world.settle()
  expect(phone.scratch.uris()).toEqual([])

  await phone.scratch.create('left.pdf')
  lock.script = ['ok']
  await phone.launch()
  expect([phone.vault.drafts.get('note'), phone.scratch.uris()]).toEqual(['half typed', []])
})

test('a draft outlasts a lock on a full disk, and is written once there is room', async () => {
  const phone = await createWorld().launch('Phone')
  phone.faults.disk.full = true
  phone.vault.drafts.put('note', 'half typed')
  phone.app.lock()
  await phone.app.unlock()
  expect(phone.vault.drafts.get('note')).toBe('half typed')
  phone.app.lock()
  phone.faults.disk.full = false
  await phone.app.unlock()
  await phone.launch()
  expect(phone.vault.drafts.get('note')).toBe('half typed')
})
