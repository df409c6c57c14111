import { editSecret, secretsOf } from './historySteps'
import { lockAndUnlock } from './noteSteps'
import { openNewProject, radio, secretAction, text, valuesOf } from './secretSteps'
import { expect, test } from './support/fixtures'
import { button, field, heading, projectAction, row } from './support/steps'

test('a lock keeps a filter, a selection and a search, and leaving ends them', async ({
  phone,
}) => {
  await openNewProject(phone, { MAIL_KEY: '1', MAIL_HOST: '2', PORT: '3' })
  await phone.getByRole('searchbox').fill('mail')
  await button(phone, 'Select secrets').click()
  await button(phone, 'Select all').click()
  await phone.rotate()
  await lockAndUnlock(phone)
  await phone.rotate()
  await expect(phone.getByRole('searchbox')).toHaveValue('mail')
  await expect(text(phone, '2 selected')).toBeVisible()
  await button(phone, 'Back').click()

  await button(phone, 'Search').click()
  await phone.getByRole('searchbox').fill('harb')
  await lockAndUnlock(phone)
  await row(phone, 'Harbour').click()
  await expect(button(phone, 'Copy PORT')).toBeVisible()
})

test('a Laravel file pasted as production is exported as production, or not at all', async ({
  phone,
  tablet,
}) => {
  const id = await openNewProject(phone)
  await phone.setClipboard('APP_NAME="My shop"\nMAIL_FROM_NAME="${APP_NAME}"')
  await button(phone, 'Paste a .env').click()
  await button(phone, 'Paste').click()
  await row(phone, 'Environment').click()
  await radio(phone, /^production/).click()
  await button(phone, 'Expand').click()
  await button(phone, 'Import').click()
  await button(phone, 'Dismiss').click()
  await expect.poll(() => valuesOf(tablet, id)).toMatchObject({ MAIL_FROM_NAME: 'My shop' })

  await phone.withVault(({ environments }, id) => environments.add(id, 'development'), id)
  await projectAction(phone, 'Copy as .env')
  await row(phone, 'Environment').click()
  await radio(phone, 'production').click()
  await expect(text(phone, 'APP_NAME="My shop"')).toBeVisible()
  await lockAndUnlock(phone)
  await expect(text(phone, 'APP_NAME="My shop"')).toBeVisible()
  await tablet.withVault(
    ({ environments }, id) => environments.rename(id, 'production', 'live'),
    id,
  )
  await expect(text(phone, 'production was renamed or deleted')).toBeVisible()
  await expect(button(phone, 'Copy')).toBeHidden()
  await button(phone, 'Close').click()
  await projectAction(phone, 'History')
  await expect(button(phone, /^Imported/)).toContainText('live › APP_NAME')
})

test('an editor says when the other device deletes its secret, and keeps what was typed', async ({
  phone,
  tablet,
}) => {
  const id = await openNewProject(phone, { API_KEY: '1' })
  await expect.poll(() => secretsOf(tablet, id)).toHaveLength(1)
  await secretAction(phone, 'API_KEY', 'Edit')
  await field(phone, 'Note').fill('For the webhook')
  await editSecret(tablet, id, 'API_KEY', 'delete')
  await expect(text(phone, 'This secret was deleted')).toBeVisible()
  await phone.background()
  await phone.launch()
  await button(phone, 'Restore').click()
  await button(phone, 'Save').click()
  await expect(row(phone, 'API_KEY')).toContainText('For the webhook')
})

test('an Unreadable secret leads from Search to Settle, and can be deleted', async ({
  phone,
  tablet,
  preview,
}) => {
  const id = await openNewProject(phone, { API_KEY: 'first' })
  await expect.poll(() => secretsOf(tablet, id)).toHaveLength(1)
  await row(phone, 'API_KEY').click()
  await phone.set({ offline: true })
  await editSecret(tablet, id, 'API_KEY', { value: 'damaged' })
  await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(3)
  await preview.corruptLatestCommit()
  await phone.set({ offline: false })
  await expect(text(phone, 'This value is unreadable')).toBeVisible()
  await button(phone, 'Back').click()
  await button(phone, 'Search').click()
  await phone.getByRole('searchbox').fill('api')
  await row(phone, 'API_KEY').click()
  await button(phone, 'Settle').click()
  await row(phone, 'Delete secret').click()
  await expect(heading(phone, 'Settled')).toBeVisible()
})

test('a file that was deleted with its project has its contents removed', async ({ phone }) => {
  await phone.withVault(async ({ projects, files, trash }) => {
    const { id } = await projects.create({ name: 'Harbour' })
    const read = async (at, length) => new Uint8Array([0, 1, 2]).slice(at, at + length)
    await files.add(id, [{ name: 'dump.bin', uri: '', size: 3, read, release: async () => {} }])
    await trash.delete([projects.get(id)])
  })
  await button(phone, 'Settings').click()
  await row(phone, 'Recently Deleted').click()
  await row(phone, 'Harbour').click()
  await row(phone, 'Remove files permanently').click()
  await button(phone, 'Remove the contents of dump.bin').click()
  await button(phone, 'Remove permanently').click()
  await button(phone, 'Done').click()
  await expect(row(phone, 'dump.bin')).toContainText('Contents removed')
  await expect(row(phone, 'Harbour')).not.toContainText('Edited after')
})
