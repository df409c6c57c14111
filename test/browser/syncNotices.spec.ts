import { expect, test } from './support/fixtures'
import { addProject, button } from './support/steps'

test('an unreadable change leaves Projects once its item is settled, and stays under Sync', async ({
  tablet,
  launch,
  preview,
}) => {
  const projectId = await addProject(tablet, 'Harbour', { A: '1' })
  const item = await tablet.withVault(async ({ secrets }, projectId) => {
    const [{ id }] = secrets.list(projectId)
    await secrets.save(secrets.open(id), { value: '2' })
    return { entity: 'secret', id, projectId }
  }, projectId)
  await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(3)
  await preview.corruptLatestCommit()
  const phone = await launch('phone')
  const notice = phone.getByText('1 change can’t be read')
  await expect(notice).toBeVisible()
  await phone.withVault((vault, item) => vault.trash.delete([item]), item)
  await expect(notice).toBeHidden()
  await button(phone, /^Sync status/).click()
  await expect(notice).toBeVisible()
})

test('an unreadable change that added an item stays on Projects until it is dismissed', async ({
  tablet,
  launch,
  preview,
}) => {
  await addProject(tablet, 'Harbour', { A: '1' })
  await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(2)
  await preview.corruptLatestCommit()
  const phone = await launch('phone')
  await expect(phone.getByText('Something that was added may be missing')).toBeVisible()
  await button(phone, 'Dismiss').click()
  await expect(phone.getByText('1 change can’t be read')).toBeHidden()
})
