import { expect, test } from './support/fixtures'
import { addProject, button, heading, row } from './support/steps'

const stored = (preview) => expect.poll(async () => (await preview.cloudRecords()).commits.length)

test('the clipboard interval is chosen from six, and outlasts a launch', async ({ phone }) => {
  await button(phone, 'Settings').click()
  expect(await phone.accessibilityViolations()).toEqual([])
  await row(phone, 'Clear clipboard').click()
  await expect(phone.getByRole('radio')).toHaveText([
    '15 seconds',
    '30 seconds',
    '1 minute',
    '2 minutes',
    '5 minutes',
    'Never',
  ])
  await expect(phone.getByRole('radio', { checked: true })).toHaveText('30 seconds')
  expect(await phone.accessibilityViolations()).toEqual([])
  await phone.getByRole('radio', { name: '15 seconds' }).click()

  await phone.launch()
  await button(phone, 'Settings').click()
  await expect(row(phone, 'Clear clipboard')).toContainText('15 seconds')
})

test('an immediate auto-lock locks as soon as the app is left', async ({ phone }) => {
  await button(phone, 'Settings').click()
  await row(phone, 'Auto-lock').click()
  await phone.getByRole('radio', { name: 'Immediately' }).click()
  await phone.set({ biometricsFail: true })
  await phone.background()
  await phone.foreground()
  await expect(button(phone, 'Unlock')).toBeVisible()
})

test('offline edits are counted until they have gone up', async ({ phone, preview }) => {
  await expect(button(phone, 'Sync status: Up to date')).toBeVisible()
  await phone.set({ offline: true })
  await addProject(phone, 'Harbour', { A: '1' })
  await button(phone, 'Sync status: Offline – 2 changes pending').click()
  await expect(heading(phone, 'Offline – 2 changes pending')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await phone.set({ offline: false })
  await expect(heading(phone, 'Up to date')).toBeVisible()
  await stored(preview).toBe(2)
})

test('a full iCloud is explained in Settings, and the queue goes up once there is room', async ({
  phone,
  preview,
}) => {
  await button(phone, 'Settings').click()
  await preview.setCloudFull(true)
  await addProject(phone, 'Harbour')
  await expect(row(phone, 'Sync')).toContainText(/full|storage/)

  await row(phone, 'Sync').click()
  await preview.setCloudFull(false)
  await button(phone, 'Sync now').click()
  await stored(preview).toBe(1)
})

test.describe('when another device erases the vault everywhere', () => {
  test.beforeEach(async ({ phone, tablet }) => {
    await addProject(tablet, 'Harbour')
    await expect(row(phone, 'Harbour')).toBeVisible()
    await tablet.withHardware((hardware) => hardware.process.app.erase.run('everywhere'))
    await button(phone, /^Sync needs your decision/).click()
  })

  test('sync stops, and uploads again only when asked', async ({ phone, preview }) => {
    await button(phone, 'Sync this vault with iCloud').click()
    await expect(button(phone, 'Upload and sync')).toBeVisible()
    expect((await preview.cloudRecords()).header).toBeNull()
    await button(phone, 'Upload and sync').click()
    await stored(preview).toBe(1)
  })

  test('the vault can stay on this device only', async ({ phone, preview }) => {
    await button(phone, 'Keep it on this device only').click()
    await button(phone, 'Stop syncing').click()
    await expect(button(phone, 'Turn on iCloud sync')).toBeVisible()
    await button(phone, 'Back').click()
    await expect(row(phone, 'Harbour')).toBeVisible()
    expect((await preview.cloudRecords()).header).toBeNull()
  })
})

test('a change from a newer version is reported on Projects', async ({ phone, preview }) => {
  await addProject(phone, 'Harbour')
  await stored(preview).toBe(1)
  await preview.addNewerCommit()
  await expect(phone.getByText('Update Mortise to see 1 change').first()).toBeVisible()
})

test('a change that can’t be read is counted on the Sync screen', async ({
  phone,
  launch,
  preview,
}) => {
  await addProject(phone, 'Harbour', { A: '1' })
  await stored(preview).toBe(2)
  await preview.corruptLatestCommit()
  const tablet = await launch('tablet')
  await button(tablet, /^Sync status/).click()
  await expect(tablet.getByRole('main').getByText(/1 change .*read/i)).toBeVisible()
})
