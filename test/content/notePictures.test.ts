import { attachmentMarkdown } from '@mortise/formats/markdown/attachments'
import { chunksOnDisk, projectOf } from '../files/support'
import { settle } from '../support/device'
import { createWorld } from '../support/world'

const CROP = { x: 0.1, y: 0.1, width: 0.5, height: 0.5 }
const page = (phone) => phone.scratch.pickerCopy('Page.jpg', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0))

async function start() {
  const phone = await createWorld().launch('Phone')
  return { phone, projectId: await projectOf(phone) }
}

test('a lock while pages are being added keeps them sealed, with their crops', async () => {
  const { phone, projectId } = await start()
  phone.vault.notes.pictures.add([{ file: page(phone), kind: 'scan', crop: CROP }])
  const adding = phone.vault.notes.addPictures(projectId)
  phone.app.lock()
  await expect(adding).rejects.toMatchObject({ code: 'cancelled' })
  await settle()
  expect(phone.scratch.uris()).toEqual([])

  await phone.app.unlock()
  await settle()
  expect(phone.vault.notes.pictures.get()).toMatchObject([{ crop: CROP }])
  expect(await phone.vault.notes.addPictures(projectId)).toMatchObject([{ label: 'Scan' }])
  await settle()
  expect([phone.scratch.uris(), chunksOnDisk(phone)]).toEqual([[], 1])
})

test.each([
  ['wait if the vault is unlocked again', 1],
  ['are released while it is still locked', 0],
])('pages that the scanner hands over after a lock %s', async (_, kept) => {
  const { phone } = await start()
  Object.assign(phone.platform.camera, {
    request: async () => true,
    async scanPages() {
      phone.app.lock()
      if (kept) await phone.app.unlock()
      await settle()
      return [page(phone)]
    },
  })
  await phone.launch()
  expect(await phone.vault.notes.acquire('scan')).toBe('scanner')
  await settle()
  expect(phone.scratch.uris()).toHaveLength(kept)
  await phone.app.unlock()
  expect(phone.vault.notes.pictures.get()).toHaveLength(kept)
})

test('a picture can be removed permanently once no note shows it', async () => {
  const { phone, projectId } = await start()
  const { notes, projects, trash } = phone.vault
  notes.pictures.add([{ file: page(phone), kind: 'photo' }])
  const [picture] = await notes.addPictures(projectId)
  const text = attachmentMarkdown(picture)
  const note = await notes.create(projectId, { text })
  const pasted = await notes.create((await projects.create({ name: 'Other' })).id, { text })
  expect(await notes.preview(text)).toContain('<img')
  expect(notes.unusedPictures(projectId)).toEqual([])

  await trash.delete([note.opened])
  expect(notes.unusedPictures(projectId)).toMatchObject([{ id: picture.id }])
  await expect(notes.removePicture(picture.id)).rejects.toThrow('in Other still shows')
  await trash.delete([pasted.opened])
  await notes.removePicture(picture.id)
  expect([notes.unusedPictures(projectId), chunksOnDisk(phone)]).toEqual([[], 0])
  expect(await notes.preview(text)).toContain('removed permanently')
})
