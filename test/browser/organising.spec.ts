import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, lockNow, projectAction, row } from './support/steps'

const tagged = (device, tag) => device.getByRole('checkbox', { name: `Tagged ${tag}` })

test('a cover, tags and a repository are one commit, and show in the other device’s grid', async ({
  page,
  phone,
  tablet,
}) => {
  const id = await addProject(phone, 'Harbour')
  await phone.withVault((vault) => vault.projects.create({ name: 'Shop', tags: ['client'] }))
  await button(tablet, 'Show as grid').click()
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Edit project')
  const photo = { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() }
  await phone.chooseFiles(button(phone, 'Choose a cover'), photo)
  await expect(button(phone, 'Replace cover')).toBeEnabled()
  expect(await phone.scratchFiles()).toEqual([])
  await field(phone, 'Tags').fill('cl')
  await button(phone, 'Add client').click()
  await field(phone, 'Tags').fill('#iOS')
  await field(phone, 'GitHub repositories').fill('nonsense')
  await button(phone, 'Save').click()
  await expect(phone.getByRole('alert')).toContainText('owner/name')
  await field(phone, 'GitHub repositories').fill('git@github.com:acme/harbour.git')
  await field(phone, 'GitHub repositories').press('Enter')
  expect(await phone.accessibilityViolations()).toEqual([])

  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await button(phone, 'Save').click()
  await button(phone, 'Open acme/harbour on GitHub').click()
  await expect.poll(phone.openedUrls).toEqual(['https://github.com/acme/harbour'])
  const { entries } = await phone.withVault((vault, id) => vault.history.ofProject(id), id)
  expect(entries).toHaveLength(2)

  const cover = row(tablet, 'Harbour').locator('img')
  await expect(cover).toHaveJSProperty('naturalWidth', 800)
  await expect(row(tablet, 'Harbour')).toContainText('ios')
  expect(await tablet.accessibilityViolations()).toEqual([])

  await button(phone, 'Tags: client, ios').click()
  await button(phone, 'Remove cover').click()
  await button(phone, 'Remove ios').click()
  await button(phone, 'Save').click()
  await expect(cover).toHaveCount(0)
  await expect(row(tablet, 'Harbour')).not.toContainText('ios')
  await button(phone, 'Undo').click()
  await expect(cover).toHaveJSProperty('naturalWidth', 800)

  await button(tablet, /^Undo: /).click()
  await expect(tablet.getByRole('img', { name: 'the cover from after this change' })).toBeVisible()
})

test('the tag filter narrows the grid, outlasts a rotation, and lets go of a tag that is gone', async ({
  phone,
}) => {
  const shop = await phone.withVault(async ({ projects }) => {
    await projects.create({ name: 'App one', tags: ['client', 'ios', 'swift'] })
    await projects.create({ name: 'App three', tags: ['personal'] })
    return projects.create({ name: 'App two', tags: ['client', 'web'] })
  })
  const tiles = button(phone, /^App /)
  await button(phone, 'Show as grid').click()
  await tagged(phone, 'client').click()
  await expect(tiles).toHaveText([/App one/, /App two/])

  await phone.rotate()
  await expect(phone.locator('nav')).toContainText('2 of 3 projects')
  await expect(tagged(phone, 'client')).toBeChecked()
  await expect(button(phone, 'Show as list')).toBeVisible()
  await phone.rotate()

  await button(phone, 'Filter by tags').click()
  await phone.getByRole('checkbox', { name: /^web/ }).click()
  await button(phone, 'Show 1 project').click()
  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await expect(tiles).toHaveText([/App two/])
  await tagged(phone, 'ios').click()
  await expect(heading(phone, 'No project has all these tags')).toBeVisible()

  await phone.withVault(
    ({ projects }, id) => projects.save(id, projects.open(id), { tags: [] }),
    shop.id,
  )
  await expect(tiles).toHaveText([/App one/])
  await phone.getByRole('checkbox', { name: 'All projects' }).click()
  await expect(tiles).toHaveCount(3)
})

test('links are recognised, and are opened, copied, edited and deleted', async ({ phone }) => {
  const id = await addProject(phone, 'Harbour')
  await row(phone, 'Harbour').click()
  await phone.getByRole('tab', { name: 'Links' }).click()
  await button(phone, 'New link').click()
  await button(phone, 'Save').click()
  await expect(phone.getByRole('alert')).toHaveText('Enter the link’s address.')
  await phone.setClipboard('git@github.com:acme/harbour.git\n')
  await button(phone, 'Paste').click()
  await expect(phone.getByText('GitHub repository')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Save').click()
  await row(phone, 'acme/harbour').click()

  await phone.withVault(async ({ links }, id) => {
    await links.create(id, { url: 'https://apps.apple.com/gb/app/tides/id1' })
    await links.create(id, {
      url: 'https://apps.apple.com.example/app/tides/id1',
      title: 'Copycat',
    })
    await links.create(id, { url: 'ssh://deploy@bastion.example', title: 'Bastion' })
  }, id)
  const storeIcon = (title) => row(phone, title).getByRole('img', { name: 'App Store' })
  await expect(storeIcon('Tides')).toBeVisible()
  await expect(row(phone, 'Copycat')).toContainText('apps.apple.com.example')
  await expect(storeIcon('Copycat')).toHaveCount(0)
  expect(await phone.accessibilityViolations()).toEqual([])

  await row(phone, 'Bastion').click()
  await expect(phone.getByRole('dialog')).toContainText('Only http and https addresses open')
  await row(phone, 'Copy address').click()
  await expect.poll(phone.clipboard).toBe('ssh://deploy@bastion.example')
  expect(await phone.openedUrls()).toEqual(['https://github.com/acme/harbour'])

  await button(phone, 'More for acme/harbour').click()
  await button(phone, 'Edit').click()
  await field(phone, 'Address').fill('github.com/acme/lighthouse/pulls')
  await button(phone, 'Save').click()
  await button(phone, 'More for acme/lighthouse').click()
  await button(phone, 'Delete').click()
  await expect(row(phone, 'acme/lighthouse')).toHaveCount(0)
  await button(phone, 'Undo').click()
  await button(phone, 'More for acme/lighthouse').click()
  await button(phone, 'History').click()
  await expect(phone.getByText('Added acme/harbour', { exact: true })).toBeVisible()
})
