import { readFileSync } from 'node:fs'
import { caseFile, madeFile, openFilesTab, pickFiles } from './support/files'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, lockNow, row } from './support/steps'

test('acceptance check 10: a ZIP lists its entries, and nothing is extracted', async ({
  phone,
}) => {
  const stored = () => phone.withHardware((device) => [...device.installation().disk.files.keys()])
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await expect(heading(phone, 'No files yet')).toBeVisible()
  await pickFiles(phone, [caseFile('utf8-flagged.zip'), caseFile('truncated.zip')])
  await expect(row(phone, 'utf8-flagged.zip')).toContainText('ZIP archive · 340 B')
  const before = await stored()

  await row(phone, 'utf8-flagged.zip').click()
  for (const path of ['résumé.txt', 'plain.txt']) await expect(row(phone, path)).toBeVisible()
  await expect(row(phone, '鍵.txt')).toContainText('設定/')
  expect(await phone.scratchFiles()).toEqual([])
  expect(await stored()).toEqual(before)
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Back').click()
  await row(phone, 'truncated.zip').click()
  await expect(heading(phone, 'Can’t read this file')).toBeVisible()
  expect(await phone.download(button(phone, 'Share'))).toEqual({
    name: 'truncated.zip',
    buffer: readFileSync(caseFile('truncated.zip')),
  })
})

test('a file reaches the other device, which can rename and delete it', async ({
  phone,
  tablet,
}) => {
  const name = 'AuthKey_TESTKEY001.p8'
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await openFilesTab(tablet, 'Harbour')
  // The store hands over the commit but, until the tablet next comes to the front, not the contents.
  await tablet.withHardware((device) => {
    const { cloud, presence } = device.ports()
    const { fetchRecord } = cloud
    cloud.fetchRecord = async () => null
    presence.subscribe(() => Object.assign(cloud, { fetchRecord }))
  })

  await phone.set({ offline: true })
  await pickFiles(phone, caseFile(name))
  await expect(row(phone, name)).toContainText('Waiting to upload')
  expect(await phone.accessibilityViolations()).toEqual([])
  await phone.set({ offline: false })
  await expect(row(phone, name)).not.toContainText(/upload/i)

  await expect(row(tablet, name)).toContainText('Not arrived yet')
  await row(tablet, name).click()
  await expect(heading(tablet, 'Not arrived yet')).toBeVisible()
  await tablet.background()
  await tablet.foreground()
  await expect(row(tablet, 'Algorithm')).toContainText('EC, P-256')

  await button(tablet, 'File actions').click()
  await row(tablet, 'Rename').click()
  await field(tablet, 'Name').fill('Push key')
  await button(tablet, 'Save').click()
  await row(phone, 'Push key').click()
  await row(phone, 'Key ID').click()
  await expect.poll(phone.clipboard).toBe('TESTKEY001')
  await expect(phone.getByText('BEGIN PRIVATE KEY')).toHaveCount(0)
  await button(phone, 'Show private key').click()
  await expect(phone.getByText('BEGIN PRIVATE KEY')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(tablet, 'File actions').click()
  await row(tablet, 'Delete').click()
  await expect(heading(tablet, 'No files yet')).toBeVisible()
  await expect(phone.getByText('This file was deleted')).toBeVisible()
  await button(tablet, 'Undo').click()
  await expect(row(tablet, 'Push key')).toBeVisible()
})

test('an import shows again after a lock, can be cancelled, and names what failed', async ({
  phone,
}) => {
  const projectId = await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await phone.withVault((vault, projectId) => {
    const read = (_offset: number, length: number) =>
      new Promise<Uint8Array>((resolve) => setTimeout(resolve, 500, new Uint8Array(length)))
    const slow = { name: 'slow.bin', uri: 'slow', size: 100 * 2 ** 20, read, async release() {} }
    void vault.files.imports.start(projectId, [slow])
    void vault.files.imports.start(projectId, [{ ...slow, name: 'huge.mov', size: slow.size + 1 }])
  }, projectId)

  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await expect(phone.getByRole('progressbar', { name: 'Encrypting slow.bin' })).toBeVisible()
  await expect(phone.getByText('Couldn’t add huge.mov')).toBeVisible()
  await expect(phone.getByText('larger than 100 MB')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Cancel: Encrypting slow.bin').click()
  await expect(phone.getByRole('progressbar')).toHaveCount(0)
  await button(phone, 'Dismiss').click()
  await expect(phone.getByText('Couldn’t add')).toHaveCount(0)
  await expect(heading(phone, 'No files yet')).toBeVisible()
})

test('a file shared in goes where the user says, and no plaintext is left behind', async ({
  phone,
}) => {
  const picture = madeFile('logo.png', readFileSync(caseFile('really-a-png.pdf')))
  await addProject(phone, 'Harbour')

  await phone.shareIn(picture)
  await expect(phone.getByText('logo.png')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Cancel').click()
  await expect.poll(phone.scratchFiles).toEqual([])

  await lockNow(phone)
  await phone.shareIn(picture)
  await expect(phone.getByText('logo.png')).toBeVisible()
  await lockNow(phone)
  await expect.poll(phone.scratchFiles).toEqual([])
  await button(phone, 'Unlock').click()
  await phone.getByRole('searchbox', { name: 'Find or name a project' }).fill('Brand')
  await row(phone, 'New project “Brand”').click()
  await expect(heading(phone, 'Brand')).toBeVisible()

  for (const leave of [() => button(phone, 'Back').click(), () => lockNow(phone)]) {
    await row(phone, 'logo.png').click()
    await expect(phone.getByRole('img', { name: 'logo.png' })).toBeVisible()
    expect(await phone.scratchFiles()).toHaveLength(1)
    await leave()
    await expect.poll(phone.scratchFiles).toEqual([])
  }
})
