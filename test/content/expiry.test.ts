import { createExpiry } from '@mortise/core/expiry/expiry'
import { planReminders } from '@mortise/core/expiry/plan'
import { keepReminders } from '@mortise/core/expiry/reminders'
import { createItem, setDeleted } from '@mortise/core/log/edits'
import { projectRef } from '@mortise/core/projects/projects'
import { createSettings } from '@mortise/core/settings/settings'
import { shopOnTwoDevices, wait } from './support'

const march = (day, hour) => new Date(2031, 2, day, hour).getTime()
const NOW = march(1, 23)

async function shop() {
  const { phone, projectId } = await shopOnTwoDevices()
  phone.platform.clock.now = () => NOW
  const cleanUps = []
  const context = { ...phone, onLock: (cleanUp) => cleanUps.push(cleanUp) }
  const add = (name, expiresAt) => phone.secrets.create(projectId, { name, value: '1', expiresAt })
  const lock = () => cleanUps.forEach((cleanUp) => cleanUp())
  return { phone: context, projectId, add, lock, expiry: createExpiry(context) }
}

test('lists secrets and signing files by date, and follows changes', async () => {
  const { phone, projectId, add, expiry } = await shop()
  await add('LATER', '2031-04-01')
  await add('MONTH', '2031-03-31')
  await add('TODAY', '2031-03-01')
  await add('NEVER', null)
  const { id } = await add('OLD', '2031-02-28')
  await phone.log.commit('Added', [
    createItem(
      { entity: 'file', id: 'file-1', projectId },
      {
        name: 'push.p12',
        content: { name: 'push.p12', size: 0, sha256: '00', mime: '', type: 'p12' },
        signing: { expiresAt: march(1, 9), certificates: [], withPrivateKey: [] },
      },
    ),
  ])
  expect(expiry.badges().byProject.size).toBe(0)
  await wait(phone, 1000)
  expect(
    expiry
      .list()
      .items.map(({ kind, title, state, label }) => `${kind} ${title}, ${state}: ${label}`),
  ).toEqual([
    'Secret OLD, expired: Expired yesterday',
    'Identity push.p12, expired: Expired today',
    'Secret TODAY, soon: Expires today',
    'Secret MONTH, soon: Expires in 30 days',
    'Secret LATER, later: Expires in 31 days',
  ])
  await phone.secrets.rotate(phone.secrets.open(id), { value: '2', expiresAt: null })
  expect(expiry.badges().byProject.get(projectId)).toEqual({ expired: 1, soon: 2 })
  await phone.log.commit('Deleted', [setDeleted(projectRef(projectId), true)])
  expect(expiry.list()).toEqual({ items: [], complete: true })
})

test('reminders come at ten, 30, 7 and 1 days before, one a day, the nearest 60', () => {
  const plan = planReminders(['2031-03-04', '2031-04-02', march(33, 1), '2031-03-02'], NOW)
  expect(plan.map(({ at, body }) => [at, body])).toEqual([
    [march(3, 10), '1 item expires tomorrow. 2 items expire in 30 days.'],
    [march(26, 10), '2 items expire in 7 days.'],
    [march(32, 10), '2 items expire tomorrow.'],
  ])
  const daily = planReminders(
    Array.from({ length: 200 }, (_, day) => march(200 - day, 12)),
    NOW,
  )
  expect([daily.length, daily.at(-1).at]).toEqual([60, march(61, 10)])
})

test('the system’s reminders follow the vault and the setting, and outlast a lock', async () => {
  const { phone, add, lock, expiry } = await shop()
  let scheduled = []
  phone.platform.reminders.replaceAll = async (plan) => void (scheduled = plan)
  const settings = createSettings(phone.platform)
  const reminders = keepReminders(phone, expiry, settings)
  await add('STRIPE', '2031-03-05')
  await wait(phone, 1000)
  expect(scheduled).toHaveLength(0)
  await reminders.turn(true)
  expect(scheduled).toHaveLength(1)
  await reminders.turn(false)
  expect(scheduled).toHaveLength(0)
  await reminders.turn(true)
  await add('SENTRY', '2031-06-01')
  await wait(phone, 0)
  lock()
  await wait(phone, 1000)
  expect(scheduled).toHaveLength(4)
  expect(JSON.stringify(scheduled)).not.toMatch(/STRIPE|SENTRY|Shop/)
})

test('reminders stay off when the system refuses', async () => {
  const { phone, expiry } = await shop()
  phone.platform.reminders.request = async () => false
  const settings = createSettings(phone.platform)
  await expect(keepReminders(phone, expiry, settings).turn(true)).rejects.toMatchObject({
    code: 'notAllowed',
  })
  expect(settings.get().reminders).toBe(false)
})
