import { createNoteImages } from '@mortise/core/notes/images'
import { createMemoryScratch } from '@mortise/dev/standIns/scratch'
import { createReplica } from '../support/replica'

test.each([
  ['scanner', true],
  ['picker', false],
])('pictures that the %s hands over after a lock are released', async (_source, allowed) => {
  const replica = createReplica('Phone')
  const scratch = createMemoryScratch()
  const cleanUps = []
  async function lockThenAnswer() {
    for (const cleanUp of cleanUps) cleanUp()
    return [scratch.pickerCopy('Page.jpg', new Uint8Array(1))]
  }
  const images = createNoteImages({
    ...replica,
    onLock: (cleanUp) => cleanUps.push(cleanUp),
    platform: {
      ...replica.platform,
      camera: { request: async () => allowed, scanPages: lockThenAnswer },
      pickers: { ...replica.platform.pickers, photos: lockThenAnswer },
    },
  })
  await expect(images.acquire('scan')).rejects.toMatchObject({ code: 'cancelled' })
  expect(scratch.uris()).toEqual([])
})
