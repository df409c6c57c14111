import { editSecret, press, secretsOf, version } from './historySteps'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, projectAction, row } from './support/steps'

const attentionAlert = (device) => button(device, /^\d+ items? needs? attention/)

/** Both devices hold API_KEY, make their edits offline, and then sync. */
async function apart({ phone, tablet }, edit) {
  const id = await addProject(phone, 'Harbour', { API_KEY: 'first' })
  await expect.poll(() => secretsOf(tablet, id)).toHaveLength(1)
  for (const device of [phone, tablet]) await device.set({ offline: true })
  await edit(id)
  for (const device of [phone, tablet]) await device.set({ offline: false })
  return id
}

async function review(device, concern) {
  await attentionAlert(device).click()
  await device.getByRole('main').getByText(concern, { exact: true }).first().click()
}

test('acceptance check 7: offline edits to different fields of one secret both survive', async ({
  phone,
  tablet,
}) => {
  const id = await apart({ phone, tablet }, async (id) => {
    await editSecret(phone, id, 'API_KEY', { value: 'rotated' })
    await editSecret(tablet, id, 'API_KEY', { note: 'From the dashboard' })
    await expect(tablet.getByText('Offline – 1 change pending')).toBeVisible()
  })
  for (const device of [phone, tablet]) {
    await expect
      .poll(() => secretsOf(device, id))
      .toMatchObject([{ value: 'rotated', note: 'From the dashboard' }])
    await expect(attentionAlert(device)).toBeHidden()
  }
  await row(tablet, 'Harbour').click()
  await projectAction(tablet, 'History')
  await expect(row(tablet, 'API_KEY › Value')).toContainText('on Phone')
  await expect(row(tablet, 'API_KEY › Note')).toContainText('on Tablet')
})

test('two rotations are offered masked, one is picked, and Undo offers both again', async ({
  phone,
  tablet,
}) => {
  const id = await apart({ phone, tablet }, async (id) => {
    await editSecret(phone, id, 'API_KEY', { value: 'left' })
    await editSecret(tablet, id, 'API_KEY', { value: 'right' })
  })
  await review(phone, 'Changed on two devices')
  const [mine, theirs] = [version(phone, 'Value from Phone'), version(phone, 'Value from Tablet')]
  await expect(theirs).toContainText('Current')
  await press(mine, 'Show')
  await expect(mine).toContainText('left')
  expect(await phone.accessibilityViolations()).toEqual([])
  await press(theirs, 'Copy')
  await expect.poll(() => phone.clipboard()).toBe('right')
  await expect(theirs).not.toContainText('right')

  await press(mine, 'Use this one')
  await expect(heading(phone, 'Settled')).toBeVisible()
  await expect.poll(() => secretsOf(tablet, id)).toMatchObject([{ value: 'left' }])
  await button(phone, 'Undo').click()
  await expect(button(phone, 'Use this one')).toHaveCount(2)
  await expect(theirs).toContainText('Current')
  await expect.poll(() => secretsOf(tablet, id)).toMatchObject([{ value: 'right' }])
  await expect(attentionAlert(tablet)).toBeVisible()
})

test('a note whose line was changed twice leads to its editor', async ({ phone, tablet }) => {
  const id = await addProject(phone, 'Harbour')
  await phone.withVault(
    ({ notes }, id) => notes.create(id, { title: 'Runbook', text: 'Deploy' }),
    id,
  )
  await expect(row(tablet, 'Harbour')).toContainText('1 note')
  const write = ({ notes }, [id, text]) => notes.save(notes.open(notes.list(id)[0].id), { text })
  await phone.set({ offline: true })
  await phone.withVault(write, [id, 'Deploy on Monday'])
  await tablet.withVault(write, [id, 'Deploy on Friday'])
  await phone.set({ offline: false })
  await review(phone, 'Changed on two devices')
  await row(phone, 'Settle in the note').click()
  await expect(phone.getByText('1 passage changed on two devices')).toBeVisible()
})

test('a name made twice is settled by dropping copies, keeping one, or renaming', async ({
  phone,
  tablet,
}) => {
  const add = ({ secrets }, [id, value]) =>
    Promise.all(
      ['SAME', 'KEEP', 'RENAME'].map((name) =>
        secrets.create(id, { name, value: name === 'SAME' ? 'same' : value }),
      ),
    )
  const id = await apart({ phone, tablet }, async (id) => {
    await phone.withVault(add, [id, 'left'])
    await tablet.withVault(add, [id, 'right'])
  })
  await attentionAlert(phone).click()
  await expect(row(phone, 'Same name twice')).toHaveCount(3)
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Keep one of each').click()
  await expect(row(phone, 'SAME')).toBeHidden()

  await row(phone, 'KEEP').click()
  await expect(phone.getByText('Their values differ')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await press(version(phone, 'Made on Tablet'), 'Keep')
  await button(phone, 'Done').click()

  await row(phone, 'RENAME').click()
  await press(version(phone, 'Made on Tablet'), 'Rename')
  await field(phone, 'Name').fill('RENAMED')
  await button(phone, 'Save').click()
  await button(phone, 'Done').click()
  await expect(heading(phone, 'Nothing to settle')).toBeVisible()
  expect((await secretsOf(phone, id)).map(({ name, value }) => `${name}=${value}`)).toEqual([
    'API_KEY=first',
    'SAME=same',
    'RENAME=left',
    'KEEP=right',
    'RENAMED=right',
  ])
})

test('an edit against a delete is flagged, and comes back with the edit', async ({
  phone,
  tablet,
}) => {
  const id = await apart({ phone, tablet }, async (id) => {
    await editSecret(phone, id, 'API_KEY', 'delete')
    await editSecret(tablet, id, 'API_KEY', { value: 'rotated' })
  })
  await review(phone, 'Edited after it was deleted')
  await expect(row(phone, 'Deleted API_KEY')).toContainText('on Phone')
  await expect(row(phone, 'API_KEY › Value')).toContainText('on Tablet')
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Keep deleted').click()
  await expect(heading(phone, 'Settled')).toBeVisible()
  await button(phone, 'Undo').click()
  await button(phone, 'Restore with the edit').click()
  await expect.poll(() => secretsOf(tablet, id)).toMatchObject([{ value: 'rotated' }])
  await expect(attentionAlert(tablet)).toBeHidden()
})

test('a damaged change makes its item Unreadable until it is restored, and a newer one asks for an update', async ({
  phone,
  tablet,
  preview,
}) => {
  const id = await apart({ phone, tablet }, async (id) => {
    await tablet.set({ offline: false })
    await editSecret(tablet, id, 'API_KEY', { value: 'damaged' })
    await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(3)
    await preview.corruptLatestCommit()
    await preview.addNewerCommit()
  })
  await review(phone, 'Unreadable')
  const last = version(phone, 'Last readable value')
  await press(last, 'Show')
  await expect(last).toContainText('first')
  expect(await phone.accessibilityViolations()).toEqual([])

  await row(phone, 'All earlier versions').click()
  await expect(phone.getByRole('main')).toContainText('Update Mortise to see 1 change')
  await button(phone, 'Back').click()
  await expect(last).not.toContainText('first')
  await press(last, 'Restore this version')
  await expect(heading(phone, 'Settled')).toBeVisible()
  expect(await secretsOf(phone, id)).toMatchObject([{ value: 'first' }])

  // The device that can still read the change is offered both values.
  await review(tablet, 'Changed on two devices')
  await expect(button(tablet, 'Use this one')).toHaveCount(2)
})
