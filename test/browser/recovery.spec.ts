import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const file = (buffer) => ({
  name: 'Vault.mortisebackup',
  mimeType: 'application/octet-stream',
  buffer,
})
const expectAccessible = async (device) =>
  expect(await device.accessibilityViolations()).toEqual([])
// Stretching a passphrase in JavaScript takes seconds.
const slowly = expect.configure({ timeout: 60_000 })

test('a backup restores on a device that never had the key, and from Settings', async ({
  phone,
  launch,
}) => {
  test.slow()
  await addProject(phone, 'Harbour', { API_KEY: 'sk_live_plainly' })
  await button(phone, 'Settings').click()
  await row(phone, 'Export encrypted backup').click()
  await field(phone, 'Passphrase').fill('four words on paper')
  await button(phone, 'Create backup').click()
  await expect(phone.getByRole('alert')).toContainText('differ')
  await expectAccessible(phone)

  await button(phone, 'Generate a passphrase').click()
  await button(phone, 'Copy the passphrase').click()
  await phone.getByRole('checkbox', { name: /saved it/ }).click()
  const passphrase = await phone.clipboard()
  await button(phone, 'Create backup').click()
  await slowly(button(phone, 'Save or share')).toBeVisible()
  const { buffer } = await phone.download(button(phone, 'Save or share'))
  expect(buffer.toString('latin1')).not.toMatch(/Harbour|API_KEY|sk_live/)
  await button(phone, 'Done').click()
  await expect(row(phone, 'Export encrypted backup')).toContainText('Last backup')

  const tablet = await launch('tablet', { android: true, keychainDelayed: true })
  await row(tablet, 'Restore a backup').click()
  await tablet.chooseFiles(button(tablet, 'Choose file'), file(Buffer.from('A=1')))
  await expect(tablet.getByRole('alert')).toContainText('isn’t a Mortise backup')
  await tablet.chooseFiles(button(tablet, 'Choose file'), file(Buffer.from(buffer).fill(2, 14, 15)))
  await expect(tablet.getByRole('alert')).toContainText('newer Mortise')
  await tablet.chooseFiles(button(tablet, 'Choose file'), file(buffer))
  await field(tablet, 'Passphrase').fill('four words on paper')
  await button(tablet, 'Restore').click()
  await slowly(tablet.getByRole('alert')).toContainText('Wrong passphrase')
  await expectAccessible(tablet)
  await field(tablet, 'Passphrase').fill(passphrase)
  await button(tablet, 'Restore').click()
  await slowly(tablet.getByText('Added 1 project, 1 secret and 2 changes')).toBeVisible()
  await row(tablet, 'Harbour').click()
  await expect(tablet.getByText('API_KEY')).toBeVisible()

  await row(phone, 'Restore a backup').click()
  await phone.chooseFiles(button(phone, 'Choose file'), file(buffer))
  await field(phone, 'Passphrase').fill(passphrase)
  await button(phone, 'Restore').click()
  await slowly(heading(phone, 'Nothing to add')).toBeVisible()
  await button(phone, 'Done').click()
  expect([await phone.scratchFiles(), await tablet.scratchFiles()]).toEqual([[], []])
})

test('erasing this device spares the others, and erasing everywhere stops them', async ({
  phone,
  tablet,
  preview,
}) => {
  async function erase(where) {
    await button(phone, `Erase ${where}`).click()
    await button(phone, 'Erase now').click()
  }
  await addProject(phone, 'Harbour')
  await expect(row(tablet, 'Harbour')).toBeVisible()
  await phone.set({ offline: true })
  await addProject(phone, 'Unsent')
  await button(phone, 'Settings').click()
  await row(phone, 'Erase vault').click()
  await expect(phone.getByText('Only on this device: 1 change')).toBeVisible()
  await expect(row(phone, 'Export encrypted backup')).toBeVisible()
  await expectAccessible(phone)
  await erase('from this device')
  await expect(heading(phone, 'The vault has been erased')).toBeVisible()
  await phone.set({ offline: false })
  await button(phone, 'Set up with iCloud').click()
  await expect(row(phone, 'Harbour')).toBeVisible()

  await phone.set({ offline: true })
  await button(phone, 'Settings').click()
  await row(phone, 'Erase vault').click()
  await phone.getByRole('radio', { name: /^Everywhere/ }).click()
  await erase('everywhere')
  await expect(phone.getByRole('alert')).toContainText('Nothing was erased')
  await phone.set({ offline: false })
  await erase('everywhere')
  await expect(heading(phone, 'The vault has been erased')).toBeVisible()
  expect([(await preview.cloudRecords()).header, await preview.syncedKeyIds()]).toEqual([null, []])
  await expect(tablet.getByText('Sync needs your decision')).toBeVisible()
  await expect(row(tablet, 'Harbour')).toBeVisible()
})
