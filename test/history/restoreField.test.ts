import { setMember } from '@mortise/core/log/edits'
import { projectRef } from '@mortise/core/projects/projects'
import { createPair, edit, valueOf } from '../log/pair'

test('a field goes back to either side of a change, and each side says where it stands', async () => {
  const { phone, ref } = await createPair()
  const { commitId } = await edit(phone, ref, { value: 'second' })
  await edit(phone, ref, { value: 'third' })
  const [field] = phone.history.diff(commitId).items[0].fields
  const state = () => [
    valueOf(phone, ref),
    phone.history.standing(field, 'before'),
    phone.history.standing(field, 'after'),
  ]
  expect(state()).toEqual(['third', 'restorable', 'restorable'])
  await phone.history.restoreField(field, 'before')
  expect(state()).toEqual(['first', 'current', 'restorable'])
  await phone.history.restoreField(field, 'after')
  expect(state()).toEqual(['second', 'restorable', 'current'])
})

test('going back to before a tag was added removes the tag', async () => {
  const { phone, projectId } = await createPair()
  const { commitId } = await phone.log.commit('Tagged', [
    setMember(projectRef(projectId), 'tags', { text: 'web', present: true }),
  ])
  const [field] = phone.history.diff(commitId).items[0].fields
  await phone.history.restoreField(field, 'before')
  expect(phone.projects.get(projectId).values.tags).toEqual([])
  expect(phone.history.standing(field, 'before')).toBe('current')
})

test('a restored field can be found again, even if its item and project were deleted', async () => {
  const { phone, ref, projectId } = await createPair()
  const { commitId } = await edit(phone, ref, { value: 'second' })
  await phone.trash.delete([ref])
  await phone.trash.delete([projectRef(projectId)])
  await phone.history.restoreField(phone.history.diff(commitId).items[0].fields[0], 'before')
  expect([valueOf(phone, ref), phone.trash.list().items]).toEqual(['first', []])
})
