import { setMember } from '@mortise/core/log/edits'
import { projectRef } from '@mortise/core/projects/projects'
import { exchange } from '../support/replica'
import { createPair, edit, offered, valueOf } from './pair'

function allPages(read) {
  const entries = []
  for (let page = read(); ; page = read(page.next)) {
    entries.push(...page.entries)
    if (!page.next) return entries
  }
}

test('undo is a commit of its own, and can be undone', async () => {
  const { phone, projectId, ref } = await createPair()
  const change = await edit(phone, ref, { value: 'second', note: 'new' })
  const undo = await phone.history.undo(change.commitId)
  expect(phone.secrets.open(ref.id).values).toMatchObject({ value: 'first', note: '' })
  expect(phone.history.ofProject(projectId).entries.slice(0, 2)).toMatchObject([
    { commitId: undo.commitId, deviceName: 'Phone', paths: ['API_KEY › Note, Value'] },
    { commitId: change.commitId },
  ])
  await phone.history.undo(undo.commitId)
  expect(valueOf(phone, ref)).toBe('second')
})

test('the first secret of an environment is listed as added', async () => {
  const { phone, projectId } = await createPair()
  await phone.secrets.create(projectId, { name: 'NEW', value: '1', environment: 'staging' })
  const [entry] = phone.history.ofProject(projectId).entries
  expect(entry.paths).toHaveLength(2)
  expect(entry.action).toBe('created')
})

test('undo leaves alone a field that has been changed since', async () => {
  const { phone, tablet, ref } = await createPair()
  const change = await edit(phone, ref, { value: 'second' })
  await exchange(phone, tablet)
  await edit(tablet, ref, { value: 'third' })
  await exchange(phone, tablet)
  expect(await phone.history.undo(change.commitId)).toBeNull()
  expect(valueOf(phone, ref)).toBe('third')
})

test('undo takes back an addition, a delete and a tag', async () => {
  const { phone, projectId, ref } = await createPair()
  await phone.history.undo(
    (await phone.secrets.create(projectId, { name: 'B', value: '' })).commitId,
  )
  await phone.history.undo((await phone.trash.delete([ref])).commitId)
  const tagged = await phone.log.commit('Tag', [
    setMember(projectRef(projectId), 'tags', { text: 'ios', present: true }),
  ])
  await phone.history.undo(tagged.commitId)
  expect(phone.secrets.list(projectId).map((secret) => secret.id)).toEqual([ref.id])
  expect(phone.projects.list()).toMatchObject([{ counts: { secret: 1 }, values: { tags: [] } }])
})

test('undo goes by the version of a tag that is shown, which need not be the last', async () => {
  const { phone, tablet, projectId } = await createPair()
  const tag = (device, tags) =>
    device.projects.save(projectId, device.projects.open(projectId), { tags })
  const added = await tag(phone, ['web'])
  await tag(tablet, ['web'])
  const removed = await tag(tablet, [])
  await exchange(phone, tablet)

  expect(await tablet.history.undo(removed.commitId)).toBeNull()
  await phone.history.undo(added.commitId)
  expect(phone.projects.get(projectId).values.tags).toEqual([])
})

test('undoing a pick offers both values again, on every device', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'by phone' })
  await edit(tablet, ref, { value: 'by tablet' })
  await exchange(phone, tablet)
  const [conflict] = phone.conflicts.of(ref)
  await phone.history.undo((await phone.conflicts.pick(conflict, conflict.rivals[1])).commitId)
  await exchange(phone, tablet)
  expect(offered(tablet, ref)).toEqual(['by tablet', 'by phone'])
  await edit(tablet, ref, { value: 'later' })
  expect(offered(tablet, ref)).toEqual(['later', 'by phone'])
})

test('a field goes back to what any commit made it', async () => {
  const { phone, ref } = await createPair()
  for (const value of ['second', 'third', 'fourth']) await edit(phone, ref, { value })
  const diffs = phone.history
    .ofItem(ref.id)
    .entries.map((entry) => phone.history.diff(entry.commitId))
  const fields = diffs.map((diff) => diff.items[0].fields.find(({ field }) => field === 'value'))
  expect(JSON.stringify(diffs)).not.toMatch(/second|third/)
  expect(phone.history.texts(fields[1])).toEqual({ before: 'second', after: 'third' })
  await phone.history.restoreField(fields[3])
  expect([valueOf(phone, ref), phone.history.ofItem(ref.id).entries.length]).toEqual(['first', 5])
  expect(await phone.history.restoreField(fields[3])).toBeNull()
})

test('restoring a project changes, deletes and brings back items, as previewed', async () => {
  const { phone, projectId, ref } = await createPair()
  const gone = await phone.secrets.create(projectId, { name: 'GONE', value: 'g' })
  await edit(phone, ref, { value: 'second' })
  await phone.trash.delete([{ ...ref, id: gone.id }])
  await phone.secrets.create(projectId, { name: 'LATER', value: 'l' })
  const then = await phone.history.projectAt(projectId, gone.commitId)
  expect(then.map((item) => item.values.name)).toEqual(['Shop', 'API_KEY', 'GONE'])
  expect(await phone.history.previewRestore(projectId, gone.commitId)).toMatchObject([
    { title: 'API_KEY', action: 'change', fields: ['Value'] },
    { title: 'GONE', action: 'bringBack' },
    { title: 'LATER', action: 'delete' },
  ])
  const restore = await phone.history.restoreProject(projectId, gone.commitId)
  const values = () => phone.secrets.list(projectId).map((secret) => valueOf(phone, secret))
  expect(values()).toEqual(['first', 'g'])
  await phone.history.undo(restore.commitId)
  expect(values()).toEqual(['second', 'l'])
})

test('pages list every commit once, newest first, for a project and for an item', async () => {
  const { phone, tablet, projectId, ref } = await createPair()
  const ids = phone.commits().map((commit) => commit.id)
  for (let round = 0; round < 130; round++) {
    const field = round % 7 === 0 ? 'note' : 'value'
    ids.push((await edit(round % 3 ? phone : tablet, ref, { [field]: `v${round}` })).commitId)
    if (round % 25 === 0) await exchange(phone, tablet)
  }
  await exchange(phone, tablet)
  ids.reverse()
  expect(
    allPages((cursor) => phone.history.ofProject(projectId, cursor)).map((entry) => entry.commitId),
  ).toEqual(ids)
  expect(
    allPages((cursor) => tablet.history.ofItem(ref.id, cursor)).map((entry) => entry.commitId),
  ).toEqual(ids.slice(0, -1))
})
