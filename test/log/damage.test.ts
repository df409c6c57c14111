import { openCommit, sealCommit, valuePlace } from '@mortise/core/log/commit'
import { setMember } from '@mortise/core/log/edits'
import { resealCommit } from '@mortise/core/log/reseal'
import { projectRef } from '@mortise/core/projects/projects'
import { createReplica } from '../support/replica'
import { createPair, edit, valueOf } from './pair'

function flipBit({ id, data }) {
  const [header, body] = data.split('\n')
  const bytes = Buffer.from(body, 'base64')
  bytes[40] ^= 1
  return { id, data: `${header}\n${bytes.toString('base64')}` }
}

function rewritten(device, sealed, change) {
  const { header, body } = openCommit(device.key, sealed).commit
  change(header, body)
  return sealCommit(device.key, header, body)
}

async function withDamagedEdit() {
  const pair = await createPair()
  await edit(pair.phone, pair.ref, { value: 'second' })
  const whole = pair.phone.commits().at(-1)
  await pair.tablet.receive([flipBit(whole)])
  return { ...pair, whole }
}

test('a flipped bit makes the item Unreadable, and its earlier versions stay in History', async () => {
  const { tablet, ref } = await withDamagedEdit()
  expect(tablet.attention.list()).toMatchObject([{ title: 'API_KEY', concern: 'unreadable' }])
  expect(() => valueOf(tablet, ref)).toThrow(expect.objectContaining({ code: 'unreadable' }))
  const [first] = tablet.history.ofItem(ref.id).entries
  await tablet.history.restoreField(
    tablet.history.diff(first.commitId).items[0].fields.find(({ masked }) => masked),
  )
  expect([valueOf(tablet, ref), tablet.attention.list()]).toEqual(['first', []])
})

test('restoring the project to before a damaged commit makes its item readable', async () => {
  const { phone, tablet, projectId, ref } = await withDamagedEdit()
  await phone.secrets.create(projectId, { name: 'LATER', value: '1' })
  await tablet.receive(phone.commits())
  const [after, before] = tablet.history.ofProject(projectId).entries
  expect(await tablet.history.previewRestore(projectId, after.commitId)).toEqual([])
  expect(await tablet.history.previewRestore(projectId, before.commitId)).toMatchObject([
    { title: 'API_KEY', action: 'change', fields: ['Value'] },
    { title: 'LATER', action: 'delete' },
  ])
  await tablet.history.restoreProject(projectId, before.commitId)
  expect([valueOf(tablet, ref), tablet.attention.list()]).toEqual(['first', []])
})

test('a damaged commit that no item shows is counted until the user has seen it', async () => {
  const { phone, tablet, projectId } = await withDamagedEdit()
  expect(tablet.attention.untraced()).toBe(0)
  await phone.secrets.create(projectId, { name: 'NEW', value: '1' })
  await tablet.receive([flipBit(phone.commits().at(-1))])
  expect(tablet.attention.untraced()).toBe(1)
  tablet.attention.dismissUntraced()
  expect(tablet.attention.untraced()).toBe(0)

  await phone.secrets.create(projectId, { name: 'NEWER', value: '2' })
  await tablet.receive([{ id: phone.commits().at(-1).id, data: 'no header either' }])
  expect(tablet.attention.untraced()).toBe(1)
})

test('a second fetch that is whole repairs the item', async () => {
  const { tablet, ref, whole } = await withDamagedEdit()
  await tablet.log.index.refetch(async () => whole)
  expect([valueOf(tablet, ref), tablet.log.index.health().unreadable]).toEqual(['second', 0])
})

const indexOf = ({ db }) =>
  ['items', 'versions', 'damage', 'held'].map((table) =>
    db.all(`SELECT * FROM ${table} ORDER BY 1, 2`),
  )

test.each([
  ['commit', async (tablet, whole) => tablet.receive([flipBit(whole)])],
  [
    'index row',
    async (tablet, whole) => {
      await tablet.receive([whole])
      tablet.db.run(`UPDATE items SET heads = json_replace(heads, '$.value[0][1]', 'AAAA')`)
    },
  ],
])('a damaged %s is healed without indexing the others again', async (_, damage) => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'second' })
  const whole = phone.commits().at(-1)
  await damage(tablet, whole)
  await edit(phone, ref, { note: 'later' })
  const { id: other } = await phone.projects.create({ name: 'Other' })
  await tablet.receive(phone.commits())
  expect(() => valueOf(tablet, ref)).toThrow(expect.objectContaining({ code: 'unreadable' }))

  const touched = []
  tablet.subscribe(({ items }) => touched.push(...items.map(({ id }) => id)))
  await tablet.log.index.refetch(async () => whole)
  expect(valueOf(tablet, ref)).toBe('second')
  expect([touched.includes(ref.id), touched.includes(other)]).toEqual([true, false])
  const healed = indexOf(tablet)
  tablet.log.index.rebuild()
  expect(healed).toEqual(indexOf(tablet))
})

test('an export warns of a damaged commit, which may have added an override', async () => {
  const { phone, tablet, projectId } = await createPair()
  const scope = { projectId, environment: 'production' }
  await phone.secrets.create(projectId, {
    name: 'API_KEY',
    value: 'live',
    environment: 'production',
  })
  const whole = phone.commits().at(-1)
  await tablet.receive([flipBit(whole)])
  const exported = () => tablet.env.export({ ...scope, format: 'env' })
  expect((await exported()).warnings).toMatchObject([
    { message: 'This device can’t read 1 change, so a secret may be missing or out of date.' },
  ])
  await tablet.log.index.refetch(async () => whole)
  expect(await exported()).toMatchObject({ file: { text: 'API_KEY=live\n' }, warnings: [] })
})

test('damaged bytes are fetched once more, kept, and outlive a delete', async () => {
  const { tablet, ref, whole } = await withDamagedEdit()
  const fetch = jest.fn(async () => ({ id: whole.id, data: 'worse' }))
  await tablet.log.index.refetch(fetch)
  await tablet.log.index.refetch(fetch)
  await tablet.trash.delete([ref])
  expect(fetch).toHaveBeenCalledTimes(1)
  expect(tablet.commits()).toContainEqual({ ...flipBit(whole), seq: 3 })
  expect(tablet.attention.list()).toEqual([])
})

test('a later readable version makes the item work again', async () => {
  const { phone, tablet, ref } = await withDamagedEdit()
  await edit(phone, ref, { value: 'third' })
  await tablet.receive(phone.commits())
  expect(valueOf(tablet, ref)).toBe('third')
})

test('versions on either side of a damaged commit aren’t said to be concurrent', async () => {
  const { phone, tablet, ref } = await withDamagedEdit()
  await edit(phone, ref, { value: 'third' })
  await tablet.receive(phone.commits())
  expect(tablet.attention.of(ref)).toMatchObject({ concerns: ['conflict'], acrossDamage: true })

  const [conflict] = tablet.conflicts.of(ref)
  await tablet.conflicts.pick(conflict, conflict.rivals[0])
  await edit(phone, ref, { value: 'fourth' })
  await tablet.receive(phone.commits())
  expect(tablet.attention.of(ref)).toMatchObject({ concerns: ['conflict'], acrossDamage: false })
})

test('a store can’t move an old value to a new clock', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'old' })
  const { id, data } = phone.commits().at(-1)
  await edit(phone, ref, { value: 'new' })
  await tablet.receive([{ id, data: data.replace(/"clock":"./, '"clock":"a') }, ...phone.commits()])
  expect([valueOf(tablet, ref), tablet.log.index.health().unreadable]).toEqual(['new', 1])
})

test('a value moved to another field fails its tag', async () => {
  const { phone, tablet, projectId, ref } = await createPair()
  await edit(phone, ref, { value: 'second' })
  await tablet.receive([
    rewritten(phone, phone.commits().at(-1), (_, body) => (body.items[0].fields[0][0] = 'note')),
  ])
  expect(tablet.secrets.list(projectId)).toMatchObject([{ unreadable: true, values: { note: '' } }])
})

test('a project whose first commit is damaged still leads to its secrets', async () => {
  const { phone, projectId } = await createPair()
  const [created, added] = phone.commits()
  const late = createReplica('Late')
  await late.receive([flipBit(created), added])
  expect(late.projects.list()).toMatchObject([
    { id: projectId, unreadable: true, counts: { secret: 1 } },
  ])
})

test('a commit of a newer format is kept and counted, and makes nothing Unreadable', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'second' })
  const newer = rewritten(phone, phone.commits().at(-1), (header) => (header.format = 2))
  await tablet.receive([newer])
  expect(tablet.log.index.health()).toMatchObject({ newer: 1, unreadable: 0 })
  expect(tablet.commits()).toContainEqual({ ...newer, seq: 3 })
  expect(valueOf(tablet, ref)).toBe('first')
})

test('a commit held by an older app is applied after the update', async () => {
  const { phone, tablet, ref } = await createPair()
  await edit(phone, ref, { value: 'second' })
  const { id, data } = phone.commits().at(-1)
  tablet.db.run('INSERT INTO commits (id, data) VALUES (?, ?)', [id, data])
  tablet.db.run(`INSERT INTO held (id, reason, format) VALUES (?, 'newer', 1)`, [id])
  await tablet.receive([])
  expect([valueOf(tablet, ref), tablet.log.index.health().newer]).toEqual(['second', 0])
})

test('unknown entities and fields are kept through an undo and a re-seal', async () => {
  const { phone, tablet, projectId, ref } = await createPair()
  const { commitId } = await edit(phone, ref, { value: 'second' })
  const passkey = { entity: 'passkey', id: 'passkey-1', projectId }
  const future = (item) => ['colour', phone.key.sealText(valuePlace(item, 'colour'), '"teal"'), []]
  await tablet.receive([
    rewritten(phone, phone.commits().at(-1), (_, body) => {
      body.items[0].fields.push(future(ref))
      body.items.push({ ...passkey, created: true, fields: [future(passkey)] })
    }),
  ])
  expect(tablet.history.ofProject(projectId).entries[0].paths).toEqual(['API_KEY › Value'])
  await tablet.history.undo(commitId)
  const other = createReplica('Other', 2)
  await other.receive(
    tablet.commits().map((commit) => resealCommit(tablet.key, other.key, commit).sealed),
  )
  expect(valueOf(other, ref)).toBe('first')
  for (const item of [ref, passkey]) {
    const [{ heads }] = other.db.all('SELECT heads FROM items WHERE id = ?', [item.id])
    expect(other.log.values.shown(item, 'colour', JSON.parse(heads).colour)).toBe('teal')
  }
})

test('a tag that was re-sealed under another key can be removed there', async () => {
  const { phone, projectId } = await createPair()
  const tag = (device, present) =>
    device.log.commit('Tag', [setMember(projectRef(projectId), 'tags', { text: 'ios', present })])
  await tag(phone, true)
  const other = createReplica('Other', 2)
  await other.receive(
    phone.commits().map((commit) => resealCommit(phone.key, other.key, commit).sealed),
  )
  expect(other.projects.get(projectId).values.tags).toEqual(['ios'])
  await tag(other, false)
  expect(other.projects.get(projectId).values.tags).toEqual([])
})
