import { join } from 'node:path'
import { rootCertificates } from 'node:tls'
import { zipSync } from 'fflate'
import { madeFile, openFilesTab, pickFiles } from './support/files'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

test.beforeEach(async ({ phone }) => {
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
})

test('a PDF asks for its password', async ({ phone }) => {
  await pickFiles(phone, join(__dirname, '../fixtures/formats/password.pdf'))
  await row(phone, 'password.pdf').click()
  await expect(phone.getByText('This PDF has a password')).toBeVisible()
  await expect(phone.getByText('Wrong password')).toBeHidden()
  await field(phone, 'Password').fill('candle')
  await button(phone, 'Open').click()
  await expect(phone.getByText('Wrong password')).toBeVisible()
  await field(phone, 'Password').fill('lantern')
  await button(phone, 'Open').click()
  await expect(phone.locator('canvas')).toBeVisible()
})

test('a bundle is searched, iWork shows its picture, and a copied value is timed', async ({
  page,
  phone,
}) => {
  const shown = phone.frameLocator('iframe')
  const keynote = {
    'Index/Document.iwa': new Uint8Array(1),
    'QuickLook/Thumbnail.png': await phone.screenshot(),
  }
  await pickFiles(phone, [
    madeFile('roots.pem', rootCertificates.join('\n')),
    madeFile('Pitch.key', zipSync(keynote)),
    madeFile('account.json', '{"token":"tok_123"}'),
  ])

  await row(phone, 'roots.pem').click()
  await row(phone, 'Showing').click()
  await expect(phone.getByRole('searchbox')).toBeVisible()
  await phone.getByRole('searchbox').fill('internet security research')
  await expect(row(phone, 'ISRG Root X2')).toBeInViewport()
  expect(await phone.accessibilityViolations()).toEqual([])
  await row(phone, 'ISRG Root X2').click()
  await expect(heading(phone, 'ISRG Root X2')).toBeVisible()

  await button(phone, 'Back').click()
  await row(phone, 'Pitch.key').click()
  await expect(shown.getByRole('img', { name: 'First page' })).toBeVisible()
  expect((await phone.download(button(phone, 'Open in…'))).name).toBe('Pitch.key')

  await button(phone, 'Back').click()
  await row(phone, 'account.json').click()
  await shown.getByText('tok_123').click()
  await page.keyboard.press('ControlOrMeta+C')
  await expect(phone.getByText(/^Clears from the clipboard/)).toBeVisible()
  expect(await phone.clipboard()).toBe('tok_123')
})

test('a photo has its history, and is Unreadable once its only copy is damaged', async ({
  phone,
}) => {
  await phone.set({ offline: true })
  const photo = { name: 'Shot.png', mimeType: 'image/png', buffer: await phone.screenshot() }
  await button(phone, 'Add files').click()
  await phone.chooseFiles(row(phone, 'From Photos'), photo)
  await expect(row(phone, 'Shot.png')).toContainText('PNG image')
  await phone.withHardware((device) => {
    for (const bytes of device.installation().disk.files.values()) bytes[20]! ^= 1
  })
  await row(phone, 'Shot.png').click()
  await expect(heading(phone, 'Unreadable')).toBeVisible()
  expect(await phone.scratchFiles()).toEqual([])
  await button(phone, 'File actions').click()
  await row(phone, 'History').click()
  await expect(row(phone, 'Added Shot.png')).toBeVisible()
})
