import { changedFields, formErrors, startForm } from './form'

const typed = (form, changes) => ({ ...form, values: { ...form.values, ...changes } })

test('a form holds the entity’s fields and not its sets', () => {
  const { values } = startForm('project', { name: 'Harbour', tags: ['ios'] })
  expect(values).toMatchObject({ name: 'Harbour', cover: null })
  expect(values).not.toHaveProperty('tags')
})

test('typing the old text again is no change', () => {
  const form = typed(startForm('secret', { name: 'A' }), { name: 'B' })
  expect(changedFields(form)).toEqual(['name'])
  expect(changedFields(typed(form, { name: 'A' }))).toEqual([])
})

test('a new item must have its required fields, and each error has its field', () => {
  const form = typed(startForm('secret', {}), { expiresAt: 'soon' })
  expect(formErrors('secret', form)).toEqual({
    name: 'Give the secret a name.',
    expiresAt: expect.stringContaining('year-month-day'),
  })
})

test('a value from a newer version doesn’t block saving another field', () => {
  const form = startForm(
    'secret',
    { name: 'A', kind: 'passkey' },
    { name: [], value: [], kind: [] },
  )
  expect(formErrors('secret', typed(form, { note: 'Rotated' }))).toEqual({})
})
