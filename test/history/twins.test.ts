import { createPair } from '../log/pair'
import { exchange } from '../support/replica'

async function addedOnBoth(onPhone, onTablet) {
  const { phone, tablet, projectId } = await createPair()
  for (const values of onPhone) await phone.secrets.create(projectId, values)
  for (const values of onTablet) await tablet.secrets.create(projectId, values)
  await exchange(phone, tablet)
  return { phone, tablet, projectId }
}

test('twins say where they were made and how they differ, and keeping one settles both', async () => {
  const { phone } = await addedOnBoth(
    [{ name: 'A', value: '1' }],
    [{ name: 'A', value: '2', note: 'newer' }],
  )
  const { twins } = phone.attention
  const [first, second] = phone.attention.list()
  expect(first.matter).toBe(second.matter)
  const set = twins.of(second)
  expect(set).toMatchObject({
    equal: false,
    twins: [
      { deviceName: 'Phone', details: [{ label: 'Note', text: '' }] },
      { deviceName: 'Tablet', details: [{ label: 'Note', text: 'newer' }] },
    ],
  })
  expect(set.twins.map(twins.text)).toEqual(['1', '2'])
  await twins.keep(set, set.twins[1])
  expect(phone.attention.list()).toEqual([])
  expect(phone.trash.list().items).toMatchObject([{ id: set.twins[0].id }])
})

test('only exact copies are deleted, and two devices that do so apart keep the same one', async () => {
  const same = { name: 'SAME', value: '1' }
  const { phone, tablet, projectId } = await addedOnBoth(
    [same, { name: 'NOTED', value: '1' }],
    [same, { name: 'NOTED', value: '1', note: 'only here' }],
  )
  await phone.attention.twins.deleteCopies()
  await tablet.attention.twins.deleteCopies()
  await exchange(phone, tablet)
  const names = tablet.secrets.list(projectId).map(({ values }) => values.name)
  expect(names).toEqual(['API_KEY', 'SAME', 'NOTED', 'NOTED'])
  expect(tablet.attention.list().map(({ title }) => title)).toEqual(['NOTED', 'NOTED'])
})
