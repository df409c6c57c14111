import { createAttachments } from '@mortise/core/files/attachments'
import { createNotes } from '@mortise/core/notes/notes'
import { findConflicts } from '@mortise/formats/markdown/conflicts'
import { BLANK_SKETCH, draw } from '@mortise/formats/markdown/sketch'
import { insertAttachments } from '@mortise/formats/markdown/toolbar'
import { exchange } from '../support/replica'
import { photo, shopOnTwoDevices } from './support'

async function noteOnBoth(text) {
  const { phone, tablet, projectId } = await shopOnTwoDevices()
  const [here, there] = [phone, tablet].map((each) => createNotes(each, createAttachments(each)))
  const { id, opened } = await here.create(projectId, { text })
  const sync = () => exchange(phone, tablet)
  await sync()
  return { phone, projectId, here, there, id, opened, sync }
}

test('the title and the excerpt come from the first lines', async () => {
  const { here, projectId } = await noteOnBoth(
    '\r\n# **Deploy** steps\r---\r\n- [ ] Set `API_BASE_URL` in [CI](https://example.org)',
  )
  await here.create(projectId, {})
  expect(here.list(projectId).map(({ values, excerpt }) => [values, excerpt])).toEqual([
    [{ title: 'Untitled note' }, ''],
    [{ title: 'Deploy steps' }, 'Set API_BASE_URL in CI'],
  ])
})

test('an editor that stays open saves again without overwriting what synced in', async () => {
  const { phone, here, there, id, opened, sync } = await noteOnBoth('a\nb\nc')
  await there.save(there.open(id), { text: 'a\nb\nc\ntablet' })
  await sync()
  const commits = phone.commits().length
  const first = await here.save(opened, { text: 'one\na\nb\nc' })
  const second = await here.save(first.opened, { text: 'two\na\nb\nc' })
  expect(await here.save(second.opened, second.opened.values)).toBeNull()
  expect(phone.commits()).toHaveLength(commits + 2)
  expect(here.open(id)).toMatchObject({ values: { text: 'two\na\nb\nc\ntablet' }, conflicts: [] })
})

test('ticks on neighbouring items from two devices both stay', async () => {
  const { here, there, id, sync } = await noteOnBoth('- [ ] a\n- [ ] b')
  await here.tick(id, { line: 0, label: 'a', checked: true })
  await there.tick(id, { line: 1, label: 'b', checked: true })
  await sync()
  expect(there.open(id).values.text).toBe('- [x] a\n- [x] b')
})

test('a conflict outlasts a save that left it in, until it is settled', async () => {
  const { here, there, id, opened, projectId, sync } = await noteOnBoth('a\nb')
  await here.save(opened, { text: 'a\nphone' })
  await there.save(opened, { text: 'a\ntablet' })
  await sync()
  await here.save(here.open(id), { text: `top\n${here.open(id).values.text}` })
  await sync()
  expect(there.list(projectId)[0].conflicts).toEqual(['text'])
  const [conflict] = findConflicts(there.open(id).values.text)
  await there.settle(id, { id: conflict.id, keep: 'both' })
  await sync()
  expect(here.open(id)).toMatchObject({ values: { text: 'top\na\nphone\ntablet' }, conflicts: [] })
  expect(await here.settle(id, { id: conflict.id, keep: 'this' })).toBeNull()
})

test('photos, scans and sketches show inline, or say that they have not arrived', async () => {
  const { here, there, projectId, sync } = await noteOnBoth('')
  function add(...kinds) {
    here.pictures.add(kinds.map((kind) => ({ file: photo(), kind })))
    return here.addPictures(projectId)
  }
  const images = [
    ...(await add('photo')),
    ...(await add('scan', 'scan')),
    ...(await add()),
    ...(await here.addSketch(
      projectId,
      draw(BLANK_SKETCH, { ink: 'Red', pen: 'Fine', points: [[1, 1]] }),
    )),
  ]
  const { text } = insertAttachments({ text: '', selection: { start: 0, end: 0 } }, images)
  const shown = (await here.preview(text)).matchAll(/<img src="data:image\/(.+?);.+?alt="(.+?)"/g)
  expect(Array.from(shown, ([, type, label]) => `${label}: ${type}`)).toEqual([
    'Photo: jpeg',
    'Scan, page 1: jpeg',
    'Scan, page 2: jpeg',
    'Sketch: svg+xml',
  ])
  await sync()
  expect(await there.preview(text)).toContain('hasn’t reached this device')
})

test('a page that can’t be read adds nothing, and the pages still wait', async () => {
  const { phone, here, projectId } = await noteOnBoth('')
  const [good, bad, scaled] = [photo(), photo(), photo()]
  phone.platform.images.toJpeg = async (file) =>
    file === good ? scaled : Promise.reject(new Error('broken'))
  const commits = phone.commits().length
  here.pictures.add([good, bad].map((file) => ({ file, kind: 'scan' })))
  await expect(here.addPictures(projectId)).rejects.toThrow('broken')
  expect([good, bad, scaled].map((file) => file.release.mock.calls.length)).toEqual([0, 0, 1])
  expect(here.pictures.get()).toHaveLength(2)
  expect(phone.commits()).toHaveLength(commits)
})

test('a denied camera falls back to the picker', async () => {
  const { phone, here } = await noteOnBoth('')
  const sources = async () => [await here.acquire('photo'), await here.acquire('scan')]
  expect(await sources()).toEqual(['picker', 'picker'])
  phone.platform.camera = { request: async () => true, scanPages: async () => [] }
  expect(await sources()).toEqual(['viewfinder', 'scanner'])
})
