import { filterRows } from '@mortise/core/secrets/rows'
import { exchange } from '../support/replica'
import { createShop } from './shop'

test('stores a value exactly, and points out its edges', async () => {
  const { phone, projectId } = await createShop()
  const value = ' {"a": "“b”"}\n'
  const { id } = await phone.secrets.create(projectId, { name: 'my json', value })
  expect(phone.secrets.reveal(id)).toMatchObject({
    value,
    notices: ['Starts with a space.', 'Ends with a line break.'],
  })
})

test('refuses a name that its environment already has', async () => {
  const { phone, projectId } = await createShop('A=1\nB=2')
  const { secrets } = phone
  const taken = { code: 'nameTaken' }
  const { id } = await secrets.create(projectId, { name: 'A', value: '', environment: 'qa' })
  await expect(secrets.create(projectId, { name: ' A', value: '' })).rejects.toMatchObject(taken)
  await expect(secrets.save(secrets.open(phone.idOf('B')), { name: 'A' })).rejects.toMatchObject(
    taken,
  )
  await expect(secrets.save(secrets.open(id), { environment: null })).rejects.toMatchObject(taken)
  expect(
    secrets.review({ projectId }, { name: 'A', environment: 'qa', expiresAt: 'x' }).errors,
  ).toEqual({
    name: 'A already exists in qa.',
    expiresAt: expect.stringContaining('year-month-day'),
  })
  expect(secrets.review({ projectId, id }, secrets.open(id).values).errors).toEqual({})
})

test('a secret that two devices both created can still be edited', async () => {
  const { phone, tablet } = await createShop()
  await phone.paste('A=1')
  await tablet.paste('A=2')
  await exchange(phone, tablet)
  expect(await phone.set('A', '3')).not.toBeNull()
})

test.each([
  [{ value: '2' }, 'Changed the value of A'],
  [{ value: '2', kind: 'token', note: 'n' }, 'Changed the value, kind and note of A'],
  [{ name: 'B' }, 'Renamed A to B'],
  [{ name: 'B', value: '2' }, 'Renamed A to B and changed its value'],
  [{ environment: 'qa' }, 'Moved A to qa'],
  [{ name: 'A ' }, undefined],
])('saving %j is summed up as %s', async (changes, summary) => {
  const { phone } = await createShop('A=1')
  const opened = phone.secrets.open(phone.idOf('A'))
  const receipt = await phone.secrets.save(opened, { ...opened.values, ...changes })
  expect(receipt?.summary).toBe(summary)
})

test('rotates the value and the date in one commit', async () => {
  const { phone } = await createShop('A=1')
  const opened = phone.secrets.open(phone.idOf('A'))
  const next = { value: '2', expiresAt: '2031-01-01' }
  await expect(phone.secrets.rotate(opened, { ...next, value: '1' })).rejects.toThrow(
    'current value',
  )
  const { summary, commitId } = await phone.secrets.rotate(opened, next)
  expect([summary, phone.secrets.open(opened.id).values]).toMatchObject(['Rotated A', next])
  await phone.history.undo(commitId)
  expect(phone.secrets.open(opened.id).values).toEqual(opened.values)
})

test('filters by name and note, never by value', async () => {
  const { phone, projectId } = await createShop('STRIPE_LIVE_KEY=1\nOTHER=stripe live')
  await phone.secrets.create(projectId, { name: 'LIVE_HOOK', value: '', note: 'From Stripe' })
  const found = filterRows(
    phone.secrets.listing({ projectId, environment: null }).rows,
    'live stripe',
  )
  expect(found.map(({ secret }) => secret.values.name)).toEqual(['STRIPE_LIVE_KEY', 'LIVE_HOOK'])
})
