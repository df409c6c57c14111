import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, projectAction, row } from './support/steps'

test('a project needs a name, opens once it is saved, and reaches the other device', async ({
  phone,
  tablet,
}) => {
  await button(phone, 'Create').click()
  await button(phone, 'Save').click()
  await expect(phone.getByRole('alert')).toHaveText('Give the project a name.')
  await field(phone, 'Name').fill('x'.repeat(81))
  await expect(phone.getByRole('alert')).toContainText('at most 80 characters')
  expect(await phone.accessibilityViolations()).toEqual([])

  await field(phone, 'Name').fill('Harbour API')
  await button(phone, 'Save').click()
  await expect(heading(phone, 'Harbour API')).toBeVisible()
  await expect(phone.getByRole('tab', { name: 'Secrets', selected: true })).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Back').click()
  await expect(row(phone, 'Harbour API')).toContainText('Empty')
  await expect(row(tablet, 'Harbour API')).toBeVisible()
  expect(await tablet.accessibilityViolations()).toEqual([])
})

test('a double tap on Save makes one project', async ({ phone }) => {
  await button(phone, 'Create').click()
  await field(phone, 'Name').fill('Once')
  await button(phone, 'Save').evaluate((save) => {
    save.click()
    save.click()
  })
  await expect(heading(phone, 'Once')).toBeVisible()
  expect(await phone.withVault((vault) => vault.projects.list().length)).toBe(1)
})

test('Cancel asks before it discards typed text', async ({ phone }) => {
  await button(phone, 'Create').click()
  await field(phone, 'Name').fill('Half a na')
  await button(phone, 'Cancel').click()
  await button(phone, 'Keep editing').click()
  await expect(field(phone, 'Name')).toHaveValue('Half a na')

  await button(phone, 'Cancel').click()
  await button(phone, 'Discard').click()
  await button(phone, 'Create').click()
  await expect(field(phone, 'Name')).toHaveValue('')
  await button(phone, 'Cancel').click()
  await expect(heading(phone, 'No projects yet')).toBeVisible()
})

test('deleting a project asks first, and Undo brings it back with its secrets', async ({
  phone,
}) => {
  await addProject(phone, 'Harbour', { A: '1', B: '2' })
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Delete')
  await expect(button(phone, 'Delete project')).toBeInViewport()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Delete project').click()
  await expect(heading(phone, 'No projects yet')).toBeVisible()
  await expect(button(phone, 'Recently Deleted')).toBeVisible()

  await button(phone, 'Undo').click()
  await expect(row(phone, 'Harbour')).toContainText('2 secrets')
})

test('an open project that another device deletes says so, and can be restored', async ({
  phone,
  tablet,
}) => {
  await addProject(phone, 'Harbour')
  await row(tablet, 'Harbour').click()
  await phone.withVault((vault) => vault.trash.delete(vault.projects.list()))
  await button(tablet, 'Restore project').click()
  await expect(row(phone, 'Harbour')).toBeVisible()
})

test('the sort order is chosen in a sheet and outlasts a launch', async ({ phone, preview }) => {
  await addProject(phone, 'App one')
  await preview.advanceClock(1000)
  await addProject(phone, 'App two')
  const rows = button(phone, /^App /)
  await expect(rows).toContainText(['App one', 'App two'])

  await button(phone, 'Sort by: Name').click()
  await phone.getByRole('radio', { name: 'Updated' }).click()
  await expect(rows).toContainText(['App two', 'App one'])
  await phone.launch()
  await expect(rows).toContainText(['App two', 'App one'])
})

test('a wide screen keeps Projects beside what it opens', async ({ tablet }) => {
  await addProject(tablet, 'Harbour', { HARBOUR_KEY: '1' })
  await addProject(tablet, 'Lighthouse', { LIGHTHOUSE_KEY: '2' })
  await row(tablet, 'Harbour').click()
  await expect(tablet.getByText('HARBOUR_KEY')).toBeVisible()
  await row(tablet, 'Lighthouse').click()
  await expect(tablet.getByText('LIGHTHOUSE_KEY')).toBeVisible()
  await expect(tablet.getByText('HARBOUR_KEY')).toHaveCount(0)

  await button(tablet, 'New project').click()
  const name = await field(tablet, 'Name').evaluate((input) => {
    const { left, right } = input.getBoundingClientRect()
    return { left, right: innerWidth - right }
  })
  expect(name.left).toBeGreaterThan(200)
  expect(name.left).toBeCloseTo(name.right, 0)
})

test('rotating between one column and two remounts nothing', async ({ phone }) => {
  await addProject(phone, 'Harbour')
  await row(phone, 'Harbour').click()
  const tab = await phone.getByRole('tab', { name: 'Secrets' }).elementHandle()
  await projectAction(phone, 'Rename')
  const input = await field(phone, 'Name').elementHandle()

  await phone.rotate()
  await expect(phone.locator('nav')).toHaveCount(1)
  expect(await input.evaluate((element) => element.isConnected)).toBe(true)
  expect(await tab.evaluate((element) => element.isConnected)).toBe(true)
  await button(phone, 'Cancel').click()
  await expect(heading(phone, 'Projects')).toBeVisible()
  await expect(heading(phone, 'Harbour')).toBeVisible()
})

test('a screen that crashes shows a way back and none of the error', async ({
  phone,
  problems,
}) => {
  await addProject(phone, 'Harbour', { TOKEN: 'sk_live_1' })
  await phone.withVault((vault) => {
    vault.projects.get = () => {
      throw new Error('Choked on sk_live_1')
    }
  })
  await row(phone, 'Harbour').click()
  await expect(heading(phone, 'Can’t show this screen')).toBeVisible()
  await expect(phone.locator('body')).not.toContainText('sk_live_1')
  expect(problems.take().join()).toContain('Choked')

  await button(phone, 'Go back').click()
  await expect(heading(phone, 'Projects')).toBeVisible()
})

test('when Projects itself keeps crashing, a backup can still be reached', async ({
  phone,
  problems,
}) => {
  await expect(heading(phone, 'Projects')).toBeVisible()
  await phone.withVault((vault) => {
    vault.projects.list = () => {
      throw new Error('Choked')
    }
  })
  await addProject(phone, 'Harbour')
  await expect(heading(phone, 'Can’t show this screen')).toBeVisible()
  await button(phone, 'Settings').click()
  await expect(row(phone, 'Export encrypted backup')).toBeVisible()
  expect(problems.take().join()).toContain('Choked')
})

test('only the project with something to settle is marked', async ({ phone, tablet }) => {
  await addProject(phone, 'Shop')
  const id = await addProject(phone, 'Harbour', { TOKEN: '1' })
  await expect(row(tablet, 'Harbour')).toContainText('1 secret')
  await tablet.set({ offline: true })
  for (const [value, device] of Object.entries({ phone, tablet })) {
    await device.withVault(
      ({ secrets }, { id, value }) => secrets.save(secrets.open(secrets.list(id)[0].id), { value }),
      { id, value },
    )
  }
  await tablet.set({ offline: false })
  await expect(row(phone, 'Harbour')).toContainText('Needs attention')
  await expect(row(phone, 'Shop')).not.toContainText('Needs attention')
})
