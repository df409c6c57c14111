import { createListings } from '@mortise/core/secrets/listing'
import { createReplica, exchange } from '../support/replica'

const lines = (prefix, count) =>
  Array.from({ length: count }, (_, at) => `${prefix}_${at}=value\n`).join('')
const names = ({ rows }) => rows.map(({ secret }) => secret.values.name)
const everythingSettled = () => new Promise((resolve) => setImmediate(resolve))

/** On a device that has decrypted none of it. Shared secrets come both first and last. */
async function longProject() {
  const [author, phone] = [createReplica('Tablet'), createReplica('Phone')]
  const { id: projectId } = await author.projects.create({ name: 'Shop' })
  for (const [environment, text] of [
    [null, lines('EARLY', 30)],
    ['staging', lines('OWN', 400)],
    [null, lines('LATE', 30)],
  ])
    await author.env.import(await author.env.preview({ projectId, environment }, text))
  await exchange(author, phone)
  return { phone, projectId }
}

test.each([null, 'staging'])(
  'a long list in %s starts with rows that keep their places when the rest arrives',
  async (environment) => {
    const { phone, projectId } = await longProject()
    const first = phone.secrets.listing({ projectId, environment })
    expect(first.complete).toBe(false)
    expect(first.rows.length).toBeGreaterThanOrEqual(30)

    await new Promise((resolve) => phone.secrets.revision.subscribe(resolve))
    const whole = phone.secrets.listing({ projectId, environment })
    expect(whole).toMatchObject({ complete: true, environment, environments: ['staging'] })
    expect(whole.rows).toHaveLength(460)
    expect(names(whole).slice(0, first.rows.length)).toEqual(names(first))
  },
)

test('an environment that is gone lists everything', async () => {
  const { phone, projectId } = await longProject()
  phone.secrets.list(projectId)
  const listing = phone.secrets.listing({ projectId, environment: 'qa' })
  expect(listing.environment).toBeNull()
  expect(listing.rows).toHaveLength(460)
})

test('an editor gets the environments without waiting for a long list', async () => {
  const { phone, projectId } = await longProject()
  expect(phone.secrets.environmentsSoFar(projectId)).toEqual(['staging'])
  expect(phone.log.items.listStart('secret', projectId).complete).toBe(false)
})

test('a lock ends the reading', async () => {
  const { phone, projectId } = await longProject()
  let lock
  const { listing, revision } = createListings({ ...phone, onLock: (run) => (lock = run) })
  listing({ projectId, environment: null })
  lock()
  await everythingSettled()
  expect(revision.get()).toBe(0)
  expect(phone.log.items.listStart('secret', projectId).complete).toBe(false)
})

test('a failure in the background is reported, and doesn’t leave the screen waiting', async () => {
  const { phone, projectId } = await longProject()
  const reportError = jest.fn()
  const platform = { ...phone.platform, reportError }
  const { listing, revision } = createListings({ ...phone, platform })
  listing({ projectId, environment: null })
  phone.db.exec('DROP TABLE items')
  await everythingSettled()
  expect(reportError).toHaveBeenCalledTimes(1)
  expect(revision.get()).toBe(1)
})
