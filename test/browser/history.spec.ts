import { editSecret, press, secretsOf, version } from './historySteps'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, projectAction, row } from './support/steps'

test('acceptance check 5: Undo brings a project’s name back, and History shows both commits', async ({
  phone,
}) => {
  await addProject(phone, 'Harbour')
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Rename')
  await field(phone, 'Name').fill('Lighthouse')
  await button(phone, 'Save').click()
  await expect(heading(phone, 'Lighthouse')).toBeVisible()
  await button(phone, 'Undo').click()
  await expect(heading(phone, 'Harbour')).toBeVisible()

  await projectAction(phone, 'History')
  await expect(heading(phone, 'Today')).toBeVisible()
  await expect(row(phone, 'Renamed Harbour to Lighthouse')).toContainText('Project › Name')
  await expect(row(phone, 'Undo: Renamed Harbour to Lighthouse')).toContainText(
    /\d\d:\d\d on Phone/,
  )
  expect(await phone.accessibilityViolations()).toEqual([])
})

test('acceptance check 6: the first value of a secret edited three times is restored by a new commit', async ({
  phone,
}) => {
  const id = await addProject(phone, 'Harbour', { API_KEY: 'first' })
  for (const value of ['second', 'third', 'fourth'])
    await editSecret(phone, id, 'API_KEY', { value })
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'History')
  await expect(row(phone, 'Changed the value of API_KEY')).toHaveCount(3)
  await row(phone, 'Added API_KEY').click()

  const after = version(phone, 'Value after')
  await expect(after).not.toContainText('first')
  await press(after, 'Show')
  await expect(after).toContainText('first')
  await press(after, 'Restore this field')
  await expect(after).toContainText('Current')
  expect(await secretsOf(phone, id)).toMatchObject([{ value: 'first' }])

  await button(phone, 'Back').click()
  await row(phone, 'Restored the value of API_KEY').click()
  await press(version(phone, 'Value before'), 'Go back to this')
  await expect(version(phone, 'Value before')).toContainText('Current')
  expect(await secretsOf(phone, id)).toMatchObject([{ value: 'fourth' }])
  expect(await phone.accessibilityViolations()).toEqual([])
})

test('a project is restored after a preview, and the restore is undone from History', async ({
  phone,
}) => {
  const id = await addProject(phone, 'Harbour', { KEPT: 'old', GONE: '2', LATER: '3' })
  await editSecret(phone, id, 'KEPT', { value: 'new' })
  await editSecret(phone, id, 'GONE', 'delete')
  const latest = await secretsOf(phone, id)
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'History')
  await row(phone, 'Added GONE').click()
  await button(phone, 'Restore project to here').click()
  await expect(phone.getByRole('main')).toContainText(
    /Goes back to how it wasKEPTValue.*Comes backGONE.*Moves to Recently DeletedLATER/,
  )
  expect(await phone.accessibilityViolations()).toEqual([])
  expect(await secretsOf(phone, id)).toEqual(latest)

  await button(phone, 'Restore project').click()
  await row(phone, 'Restored the project to “Added GONE”').click()
  expect(await secretsOf(phone, id)).toMatchObject([
    { name: 'KEPT', value: 'old' },
    { name: 'GONE' },
  ])
  await button(phone, 'Undo change').click()
  await button(phone, 'Undo this change').click()
  await expect(row(phone, 'Undo: Restored the project to “Added GONE”')).toBeVisible()
  expect(await secretsOf(phone, id)).toEqual(latest)
})

test('History is paged, and a note’s change shows as lines', async ({ phone }) => {
  const id = await addProject(phone, 'Harbour')
  await phone.withVault(async ({ secrets, notes }, id) => {
    for (let n = 0; n < 45; n++) await secrets.create(id, { name: `KEY_${n}`, value: 'x' })
    const text = Array.from({ length: 20 }, (_, n) => `Step ${n + 1}`).join('\n')
    const { opened } = await notes.create(id, { title: 'Runbook', text })
    await notes.save(opened, { text: text.replace('Step 20', 'Deploy') })
  }, id)
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'History')
  await row(phone, 'Runbook › Text').click()
  await expect(phone.getByRole('main')).toContainText('20 −Step 2020 +Deploy')
  await expect(phone.getByText('Step 1', { exact: true })).toBeHidden()
  await button(phone, 'Show 16 unchanged lines').click()
  await expect(phone.getByText('Step 1', { exact: true })).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Back').click()
  await expect(row(phone, 'Created Harbour')).toBeHidden()
  await expect(async () => {
    await button(phone, /^Added KEY_/)
      .last()
      .scrollIntoViewIfNeeded()
    await expect(row(phone, 'Created Harbour')).toBeVisible({ timeout: 300 })
  }).toPass()
})

test('Recently Deleted restores, leads to history, and removes a file’s contents for good', async ({
  phone,
}) => {
  const id = await addProject(phone, 'Harbour', { OLD_KEY: 'kept' })
  await editSecret(phone, id, 'OLD_KEY', 'delete')
  const fileId = await phone.withVault(async ({ files, trash, projects }, id) => {
    const bytes = new TextEncoder().encode('private')
    const read = async (at, length) => bytes.subarray(at, at + length)
    await files.add(id, [
      { name: 'key.txt', size: bytes.length, uri: '', read, release: async () => {} },
    ])
    const [file] = files.list(id)
    await trash.delete([file])
    await trash.delete([projects.get(id)])
    return file.id
  }, id)
  await button(phone, 'Settings').click()
  await row(phone, 'Recently Deleted').click()
  await expect(row(phone, 'OLD_KEY')).toContainText('Secret in Harbour')
  expect(await phone.accessibilityViolations()).toEqual([])

  await row(phone, 'Harbour').click()
  await row(phone, 'Restore').click()
  await expect(row(phone, 'Harbour')).toBeHidden()
  await row(phone, 'OLD_KEY').click()
  await row(phone, 'History').click()
  await expect(row(phone, 'Deleted OLD_KEY')).toBeVisible()
  await expect(row(phone, 'Created Harbour')).toBeHidden()
  await button(phone, 'Back').click()
  await row(phone, 'OLD_KEY').click()
  await row(phone, 'Restore').click()
  await expect(row(phone, 'OLD_KEY')).toBeHidden()
  await expect.poll(() => secretsOf(phone, id)).toMatchObject([{ value: 'kept' }])

  await row(phone, 'key.txt').click()
  await row(phone, 'Remove contents permanently').click()
  await button(phone, 'Remove permanently').click()
  await expect(row(phone, 'key.txt')).toContainText('Contents removed')
  expect(await phone.withVault(({ files }, id) => files.arrival(id), fileId)).toEqual({
    state: 'removed',
  })
})
