import { changeFields, createItem, setMember } from '@mortise/core/log/edits'
import { projectRef } from '@mortise/core/projects/projects'
import { createReplica, exchange } from '../support/replica'
import { createPair, edit, offered, valueOf } from './pair'

test('edits to different fields both survive', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'rotated' })
  await edit(tablet, ref, { note: 'from the dashboard' })
  await exchange(phone, tablet)
  for (const device of [phone, tablet]) {
    expect(device.secrets.open(ref.id)).toMatchObject({
      values: { value: 'rotated', note: 'from the dashboard' },
      conflicts: [],
    })
  }
})

test('two rotations stay on offer through a later edit, until the user picks', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'by phone' })
  await edit(tablet, ref, { value: 'by tablet' })
  await exchange(phone, tablet)
  expect(offered(phone, ref)).toEqual(['by tablet', 'by phone'])
  expect(phone.attention.list()).toMatchObject([
    { title: 'API_KEY', projectName: 'Shop', concern: 'conflict' },
  ])

  await edit(phone, ref, { value: 'later' })
  expect(offered(phone, ref)).toEqual(['later', 'by phone'])

  const [conflict] = phone.conflicts.of(ref)
  await phone.conflicts.pick(conflict, conflict.rivals[1])
  await exchange(phone, tablet)
  expect([valueOf(tablet, ref), tablet.attention.list()]).toEqual(['by phone', []])
})

test('the same value from two devices is no conflict', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'same' })
  await edit(tablet, ref, { value: 'same' })
  await exchange(phone, tablet)
  expect(phone.attention.list()).toEqual([])
})

test('a change that syncs in while an editor is open is not overwritten', async () => {
  const { phone, tablet, ref } = await createPair()
  const opened = phone.secrets.open(ref.id)
  await edit(tablet, ref, { value: 'by tablet', note: 'kept' })
  await exchange(phone, tablet)
  await phone.secrets.save(opened, { ...opened.values, value: 'by phone' })
  expect(offered(phone, ref)).toEqual(['by phone', 'by tablet'])
  expect(phone.secrets.open(ref.id).values.note).toBe('kept')
})

test('the same name from two devices stays twice, flagged, until one is renamed', async () => {
  const { phone, tablet, projectId } = await createPair()
  const first = await phone.secrets.create(projectId, { name: 'TOKEN', value: 'a' })
  await tablet.secrets.create(projectId, { name: 'TOKEN', value: 'b' })
  await exchange(phone, tablet)
  expect(phone.secrets.list(projectId).map((secret) => secret.duplicate)).toEqual([
    false,
    true,
    true,
  ])
  expect(tablet.attention.list().map((item) => item.concern)).toEqual(['duplicate', 'duplicate'])
  await edit(phone, first, { name: 'OLD_TOKEN' })
  expect(phone.attention.list()).toEqual([])
})

test('an edit that the deleting device had not seen is marked, and one that it had seen is not', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { note: 'seen' })
  await edit(tablet, ref, { value: 'unseen' })
  await phone.trash.delete([ref])
  expect(phone.trash.list().items).toMatchObject([{ title: 'API_KEY', editedAfterDelete: false }])
  await exchange(phone, tablet)
  expect(tablet.trash.list().items).toMatchObject([{ editedAfterDelete: true }])
  await tablet.trash.keepDeleted(ref)
  expect(tablet.attention.list()).toEqual([])
  await tablet.trash.restore(ref)
  expect(valueOf(tablet, ref)).toBe('unseen')
})

test('an addition to a deleted project marks the project', async () => {
  const { phone, tablet, projectId } = await createPair()
  await tablet.secrets.create(projectId, { name: 'NEW', value: 'x' })
  await phone.trash.delete([projectRef(projectId)])
  await exchange(phone, tablet)
  expect(phone.projects.list()).toEqual([])
  expect(phone.attention.list()).toMatchObject([{ title: 'Shop', concern: 'editedAfterDelete' }])
})

test('two added tags both stay, and an addition outlives a removal that did not know of it', async () => {
  const { phone, tablet, projectId } = await createPair()
  const tag = (device, text, present) =>
    device.log.commit('Tag', [setMember(projectRef(projectId), 'tags', { text, present })])
  await tag(phone, 'ios', true)
  await tag(phone, 'live', true)
  await tag(tablet, 'web', true)
  await tag(tablet, 'live', true)
  await tag(tablet, 'live', false)
  await exchange(phone, tablet)
  expect(tablet.projects.get(projectId).values.tags).toEqual(['ios', 'live', 'web'])
})

test('an open editor does not remove a tag that was added again meanwhile', async () => {
  const { phone, tablet, projectId } = await createPair()
  const tag = (device, present, base) =>
    device.log.commit('Tag', [
      setMember(projectRef(projectId), 'tags', { text: 'web', present }, base),
    ])
  await tag(phone, true)
  const { base } = phone.projects.open(projectId)
  await tag(tablet, true)
  await exchange(phone, tablet)

  await tag(phone, false, base)
  expect(phone.projects.get(projectId).values.tags).toEqual(['web'])
  await tag(phone, false, phone.projects.open(projectId).base)
  expect(phone.projects.get(projectId).values.tags).toEqual([])
})

test('note text merges against the nearest common ancestor, also after devices cross', async () => {
  const { phone, tablet, projectId } = await createPair()
  const ref = { entity: 'note', id: 'note-1', projectId }
  const change = (device, from, to) => {
    const opened = device.log.items.open('note', ref.id)
    return device.log.commit('Edit', [
      changeFields(ref, opened, { text: opened.values.text.replace(from, to) }),
    ])
  }
  await phone.log.commit('Add', [createItem(ref, { title: 'Runbook', text: 'a\n-\nb\n=\nc' })])
  await exchange(phone, tablet)
  for (const [a, c] of [
    ['a', 'c'],
    ['a+', 'c+'],
    ['a++', 'c++'],
  ]) {
    await change(phone, a, `${a}+`)
    await change(tablet, c, `${c}+`)
    await exchange(phone, tablet)
  }
  expect(phone.log.items.open('note', ref.id)).toMatchObject({
    values: { text: 'a+++\n-\nb\n=\nc+++' },
    conflicts: [],
  })
})

test('a note that is saved with its conflict unsettled still needs attention', async () => {
  const { phone, tablet, projectId } = await createPair()
  const { id } = await phone.notes.create(projectId, { title: 'Runbook', text: 'a' })
  const rewrite = (device, change) => {
    const opened = device.notes.open(id)
    return device.notes.save(opened, { text: change(opened.values.text) })
  }
  await exchange(phone, tablet)
  await rewrite(phone, () => 'b')
  await rewrite(tablet, () => 'c')
  await exchange(phone, tablet)

  await rewrite(phone, (text) => `${text}\nmore`)
  expect(phone.attention.list()).toMatchObject([{ title: 'Runbook', concern: 'conflict' }])
  await rewrite(phone, () => 'b')
  expect(phone.attention.list()).toEqual([])
})

test('a commit waits for its parent until a pull has finished without it', async () => {
  const { phone, ref } = await createPair()
  await edit(phone, ref, { value: 'second' })
  await edit(phone, ref, { value: 'third' })
  const [project, added, second, third] = phone.commits()
  const late = createReplica('Late')
  await late.receive([third, added], { pullFinished: false })
  expect(late.projects.list()).toEqual([])
  await late.receive([project], { pullFinished: false })
  expect(valueOf(late, ref)).toBe('first')
  await late.receive([])
  expect([valueOf(late, ref), late.log.index.health().missing]).toEqual(['third', 1])
  await late.receive([second])
  expect([valueOf(late, ref), offered(late, ref), late.log.index.health().missing]).toEqual([
    'third',
    [],
    0,
  ])
})
