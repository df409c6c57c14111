import { addNote, drag, lockAndUnlock, openNote, openNotes, paper, preview } from './noteSteps'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const stored = (device, id) => device.withVault((vault, id) => vault.notes.open(id).values.text, id)
const commitCount = async (shared) => (await shared.cloudRecords()).commits.length

function rewrite(device, id, text) {
  return device.withVault(({ notes }, { id, text }) => notes.save(notes.open(id), { text }), {
    id,
    text,
  })
}

test('a note is written with the toolbar, previewed, ticked, deleted and brought back', async ({
  page,
  phone,
  preview: shared,
}) => {
  const { keyboard } = page
  const text = field(phone, 'Text')
  await addProject(phone, 'Atlas')
  await openNotes(phone)
  await button(phone, 'New note').click()
  await expect(field(phone, 'Title')).toBeFocused()
  await keyboard.type('Runbook\nSteps')
  await button(phone, 'Heading').click()
  await keyboard.type('\n')
  await button(phone, 'Checklist').click()
  await keyboard.type('Build\nShip\n\nCare')
  await button(phone, 'Quote').click()
  await keyboard.type('\n\n')
  await keyboard.insertText('https://example.com/ops\n\nmake\nls -l')
  await keyboard.press('Shift+ArrowUp')
  await keyboard.press('Shift+ArrowLeft')
  await button(phone, 'Code block').click()
  await keyboard.press('Control+End')
  await button(phone, 'Table').click()
  await keyboard.type('Host')
  await expect(text).toHaveValue(
    '# Steps\n- [ ] Build\n- [ ] Ship\n\n> Care\n\nhttps://example.com/ops\n\n```\nmake\nls -l\n```\n\n' +
      '| Host | Value |\n| --- | --- |\n|  |  |\n\n',
  )
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Preview').click()
  await preview(phone).getByRole('checkbox', { name: 'Build' }).check()
  await expect(preview(phone).getByRole('heading', { name: 'Steps' })).toBeVisible()
  await expect(preview(phone).getByRole('blockquote')).toHaveText('Care')
  await expect(preview(phone).getByRole('columnheader')).toHaveText(['Host', 'Value'])
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(preview(phone), 'Copy code').click()
  await expect(phone.getByText(/^Clears from the clipboard/)).toBeVisible()
  expect(await phone.clipboard()).toBe('make\nls -l')
  await preview(phone).getByRole('link').click()
  await expect.poll(phone.openedUrls).toEqual(['https://example.com/ops'])

  await expect.poll(() => commitCount(shared)).toBe(1)
  await button(phone, 'Save').click()
  await expect(button(phone, 'Close')).toBeVisible()
  await preview(phone).getByRole('checkbox', { name: 'Ship' }).check()
  await expect.poll(() => commitCount(shared)).toBe(3)
  await expect(phone.getByText('Added Runbook')).toBeHidden()
  await button(phone, 'Undo').click()
  await expect(preview(phone).getByRole('checkbox', { name: 'Ship' })).not.toBeChecked()
  await button(phone, 'Close').click()
  await expect(row(phone, 'Runbook')).toContainText('StepsUpdated just now')
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'More for Runbook').click()
  await row(phone, 'Delete').click()
  await expect(heading(phone, 'No notes yet')).toBeVisible()
  await button(phone, 'Undo').click()
  await row(phone, 'Runbook').click()
  await expect(preview(phone).getByRole('checkbox', { checked: true })).toHaveCount(1)
})

test('edits on two devices merge, and each conflict is settled in one commit', async ({
  phone,
  tablet,
  preview: shared,
}) => {
  const lines = (first, a, b, c, last) =>
    [first, 'One', a, 'Two', b, 'Three', c, 'Four', last].join('\n')
  const id = await addNote(phone, lines('Start', 'a', 'b', 'c', 'End'))
  await openNote(tablet)
  await tablet.set({ offline: true })
  await rewrite(phone, id, lines('Begin', 'a', 'b', 'c', 'End'))
  await field(tablet, 'Text').fill(lines('Start', 'a', 'b', 'c', 'Finish'))
  await expect(preview(tablet).getByText('Finish')).toBeVisible()
  await button(tablet, 'Save').click()
  await tablet.set({ offline: false })
  await expect(field(tablet, 'Text')).toHaveValue(lines('Begin', 'a', 'b', 'c', 'Finish'))
  await expect.poll(() => stored(phone, id)).toBe(lines('Begin', 'a', 'b', 'c', 'Finish'))

  await openNote(phone)
  await button(phone, 'Edit').click()
  await tablet.set({ offline: true })
  await rewrite(phone, id, lines('Begin', 'a1', 'b1', 'c1', 'Finish'))
  await rewrite(tablet, id, lines('Begin', 'a2', 'b2', 'c2', 'Finish'))
  await tablet.set({ offline: false })
  await expect(phone.getByText('3 passages changed on two devices')).toBeVisible()
  const before = await commitCount(shared)
  await button(phone, 'Choose what to keep').click()
  const conflicts = preview(phone).getByRole('group', { name: 'Conflict' })
  await expect(conflicts).toHaveText([/a1.*a2/s, /b1.*b2/s, /c1.*c2/s])
  expect(await phone.accessibilityViolations()).toEqual([])
  expect(await phone.accessibilityViolations()).toEqual([])
  for (const [index, keep] of ['this', 'that', 'both'].entries()) {
    await button(conflicts.first(), `Keep ${keep}`).click()
    await expect(conflicts).toHaveCount(2 - index)
  }
  await expect(field(tablet, 'Text')).toHaveValue(lines('Begin', 'a1', 'b2', 'c1\nc2', 'Finish'))
  await expect(tablet.getByText(/changed on two devices/)).toBeHidden()
  expect(await commitCount(shared)).toBe(before + 3)
})

test('typing survives a lock, a relaunch and an incoming sync', async ({ phone, tablet }) => {
  const text = field(phone, 'Text')
  const id = await addNote(phone, 'One\nTwo\nThree')
  await openNote(phone)
  await button(phone, 'Edit').click()
  await text.fill('One\nTwo\nThree\nTyped')
  await lockAndUnlock(phone)
  await expect(text).toHaveValue('One\nTwo\nThree\nTyped')

  await button(phone, 'Sketch').click()
  await drag(paper(phone), [0.2, 0.2], [0.8, 0.8])
  await phone.background()
  await phone.launch()
  await expect(paper(phone)).toHaveAccessibleName('Drawing area, 1 stroke')
  await button(phone, 'Cancel').click()
  await button(phone, 'Discard').click()

  await rewrite(tablet, id, 'Synced\nOne\nTwo\nThree')
  await expect(phone.getByText('This note changed while you typed')).toBeVisible()
  await expect(text).toHaveValue('One\nTwo\nThree\nTyped')
  await button(phone, 'Save').click()
  await expect(preview(phone).getByRole('main')).toHaveText('Synced One Two Three Typed')
  await expect.poll(() => stored(tablet, id)).toBe('Synced\nOne\nTwo\nThree\nTyped')

  await button(phone, 'Edit').click()
  await text.fill('Typed during a deletion')
  await tablet.withVault(({ trash, notes }, id) => trash.delete([notes.open(id)]), id)
  await button(phone, 'Restore').click()
  await expect(phone.getByText('This note was deleted')).toBeHidden()
  await button(phone, 'Save').click()
  await expect.poll(() => stored(tablet, id)).toBe('Typed during a deletion')
})

test('HTML stays text, and a remote image isn’t requested', async ({ phone, problems }) => {
  const html = '<script>document.body.remove()</script> <img src="//example.com/a.png"> <b>bold</b>'
  await addNote(phone, `${html}\n\n![Chart](https://example.com/chart.png)`)
  await openNote(phone)
  await expect(preview(phone).getByText(html)).toBeVisible()
  await expect(
    preview(phone).getByText('Images from outside the vault aren’t loaded.'),
  ).toBeVisible()
  await expect(preview(phone).locator('img, b, [href]')).toHaveCount(0)
  expect(problems.take()).toEqual([])
})
