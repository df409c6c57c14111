import { addNote, drag, image, lockAndUnlock, openNote, paper, preview } from './noteSteps'
import { radio } from './secretSteps'
import { expect, test } from './support/fixtures'
import { button, field, heading, row } from './support/steps'

const sizeOf = (picture) => picture.evaluate((img) => [img.naturalWidth, img.naturalHeight])
const png = async (device) => ({
  name: 'Picked.png',
  mimeType: 'image/png',
  buffer: await device.screenshot(),
})

test('a photo, a scan and a sketch go in at the cursor and reach the second device', async ({
  phone,
  tablet,
}) => {
  await addNote(phone, 'Above\nBelow')
  await openNote(phone)
  await button(phone, 'Edit').click()
  await field(phone, 'Text').press('Control+Home')
  await field(phone, 'Text').press('End')

  await button(phone, 'Sketch').click()
  await drag(paper(phone), [0.2, 0.2], [0.8, 0.2])
  await radio(phone, 'Red').click()
  await drag(paper(phone), [0.2, 0.5], [0.8, 0.6])
  await radio(phone, 'Eraser').click()
  await drag(paper(phone), [0.5, 0.1], [0.5, 0.9])
  await expect(button(phone, 'Add')).toBeDisabled()
  await button(phone, 'Undo stroke').click()
  await drag(paper(phone), [0.5, 0.1], [0.5, 0.3])
  await lockAndUnlock(phone)
  await expect(paper(phone)).toHaveAccessibleName('Drawing area, 1 stroke')
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Add').click()

  await button(phone, 'Photo').click()
  await row(phone, 'Take a photo').click()
  await button(phone, 'Take picture').click()
  await button(phone, 'Add').click()

  await button(phone, 'Scan').click()
  await button(phone, 'Take picture').click()
  await button(phone, 'Crop more').click({ clickCount: 5 })
  await expect(phone.getByText('10% off the top')).toBeVisible()
  await button(phone, 'Next page').click()
  await button(phone, 'Take picture').click()
  await drag(phone.getByTestId('crop left top'), [0.5, 0.5], [2, 2])
  expect(await phone.accessibilityViolations()).toEqual([])
  await lockAndUnlock(phone)
  await button(phone, 'Add').click()
  await expect(field(phone, 'Text')).toHaveValue(
    /^Above\n\n!\[Sketch].+\n\n!\[Photo].+\n\n!\[Scan, page 1].+\n\n!\[Scan, page 2].+\n\nBelow$/,
  )
  await button(phone, 'Save').click()
  expect(await phone.scratchFiles()).toEqual([])

  await openNote(tablet)
  const arrived = (name) => image(preview(tablet), name)
  await expect(preview(tablet).getByRole('img')).toHaveCount(4)
  await expect.poll(() => sizeOf(arrived('Photo'))).toEqual([1200, 1600])
  await expect.poll(() => sizeOf(arrived('Scan, page 1'))).toEqual([1200, 1440])
  const [width, height] = await sizeOf(arrived('Scan, page 2'))
  expect(1200 - width).toBeGreaterThan(100)
  expect(1600 - height).toBeCloseTo(1200 - width, -1)
  const svg = atob((await arrived('Sketch').getAttribute('src')).split(',')[1])
  expect(svg.match(/stroke="#\w+"/g)).toEqual(['stroke="#ff6b66"'])
})

test('pictures that aren’t added leave nothing behind, and a denied camera opens the picker', async ({
  phone,
}) => {
  await addNote(phone, '')
  await openNote(phone)
  await button(phone, 'Edit').click()
  await button(phone, 'Scan').click()
  await button(phone, 'Take picture').click()
  await expect.poll(phone.scratchFiles).toHaveLength(1)
  await button(phone, 'Cancel').click()
  await button(phone, 'Discard').click()
  await expect.poll(phone.scratchFiles).toEqual([])

  await phone.set({ cameraDenied: true })
  const picked = await png(phone)
  await phone.chooseFiles(button(phone, 'Scan'), [picked, picked])
  await expect(image(phone, 'Page 1 of 2')).toBeVisible()
  await button(phone, 'Add').click()
  await button(phone, 'Photo').click()
  await phone.chooseFiles(row(phone, 'Take a photo'), picked)
  await expect(phone.getByText('Mortise can’t use the camera')).toBeVisible()
  await button(phone, 'Preview').click()
  await expect(preview(phone).getByRole('img')).toHaveCount(3)
  expect(await phone.scratchFiles()).toEqual([])
})

test('a failed add keeps its pictures, and one that no note shows can be removed for good', async ({
  phone,
}) => {
  const chunks = () => phone.withHardware((device) => device.installation().disk.files.size)
  await addNote(phone, '')
  await openNote(phone)
  await button(phone, 'Edit').click()
  const good = await png(phone)
  await button(phone, 'Photo').click()
  await phone.chooseFiles(row(phone, 'Choose from library'), [
    { ...good, buffer: good.buffer.subarray(0, 9) },
    good,
  ])
  await expect(heading(phone, 'Can’t read this picture')).toBeVisible()
  await button(phone, 'Remove').click()
  await button(phone, 'Add').click()
  await expect(field(phone, 'Text')).toHaveValue(/^!\[Photo]/)
  await button(phone, 'Cancel').click()
  await button(phone, 'Discard').click()

  await row(phone, 'Unused pictures').click()
  await expect(image(phone, 'Unused picture')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  expect(await chunks()).toBe(1)
  await row(phone, 'Remove permanently').click()
  await button(phone, 'Remove picture').click()
  await expect(heading(phone, 'No unused pictures')).toBeVisible()
  await expect.poll(chunks).toBe(0)
})
