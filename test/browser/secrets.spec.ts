import {
  checkbox,
  commitsOf,
  openNewProject,
  radio,
  secretAction,
  text,
  valuesOf,
} from './secretSteps'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, lockNow, row } from './support/steps'

const jwt = (claims) =>
  [{ alg: 'HS256' }, claims, 'signature']
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.')

test('acceptance check 2: a hex secret of length 32 reads 128 bits, and saving adds one commit', async ({
  phone,
}) => {
  const projectId = await openNewProject(phone)
  const before = await commitsOf(phone, projectId)
  await button(phone, 'New secret').click()
  await field(phone, 'Name').fill('session key')
  await button(phone, 'Use SESSION_KEY').click()
  await button(phone, 'Generate').click()
  await lockNow(phone)
  await button(phone, 'Unlock').click()

  await radio(phone, 'UUID').click()
  await expect(text(phone, '122 bits')).toBeVisible()
  await expect(field(phone, 'Length')).toBeHidden()
  await radio(phone, 'Hex').click()
  await field(phone, 'Length').fill('257')
  await expect(text(phone, 'Choose a length from 8 to 256.')).toBeVisible()
  await expect(button(phone, 'Use')).toBeDisabled()
  await field(phone, 'Length').fill('32')
  await expect(text(phone, '128 bits')).toBeVisible()
  const shown = phone.getByText(/^[0-9a-f]{32}$/)
  const first = await shown.innerText()
  await row(phone, 'Regenerate').click()
  await expect(shown).not.toHaveText(first)
  const value = await shown.innerText()
  expect(await phone.accessibilityViolations()).toEqual([])

  await button(phone, 'Use').click()
  await expect(field(phone, 'Value')).toHaveValue(value)
  await expect(radio(phone, 'API key')).toBeChecked()
  await button(phone, 'Save').click()
  await expect(row(phone, 'SESSION_KEY')).toBeVisible()
  expect(await commitsOf(phone, projectId)).toEqual(['Added SESSION_KEY', ...before])
  expect(await valuesOf(phone, projectId)).toEqual({ SESSION_KEY: value })
})

test('acceptance check 11: the cloud holds no name, value or note in the clear', async ({
  phone,
  preview,
}) => {
  await openNewProject(phone)
  const typed = { Name: 'STRIPE_SECRET_KEY', Value: 'sk_marker_value', Note: 'marker in a note' }
  await button(phone, 'Add secret').click()
  for (const [label, words] of Object.entries(typed)) await field(phone, label).fill(words)
  await button(phone, 'Save').click()
  await expect.poll(async () => (await preview.cloudRecords()).commits.length).toBe(2)

  const stored = JSON.stringify(await preview.cloudRecords())
  const decoded = stored
    .match(/[\w+/-]{16,}/g)
    .map((run) => Buffer.from(run, 'base64').toString('latin1'))
  for (const words of ['Harbour', ...Object.values(typed)])
    expect(stored + decoded.join()).not.toContain(words)
})

test('a secret is found, revealed and copied, and only an explicit copy may leave the device', async ({
  phone,
  tablet,
}) => {
  const clipboards = () => Promise.all([phone.clipboard(), tablet.clipboard()])
  await openNewProject(phone, { STRIPE_KEY: 'sk_0l1O', MAIL_PASSWORD: 'stripe!', PORT: '80' })
  await expect(phone.getByRole('img', { name: 'hidden' })).toHaveCount(3)
  expect(await phone.frame().content()).not.toContain('sk_0l1O')

  await row(phone, 'MAIL_PASSWORD').click({ delay: 900 })
  await expect(text(phone, 'Copied MAIL_PASSWORD')).toBeVisible()
  await expect(text(phone, 'stripe!')).toBeHidden()
  expect(await clipboards()).toEqual(['stripe!', ''])
  await secretAction(phone, 'PORT', 'Copy for my other devices')
  await expect(text(phone, 'Copied PORT')).toBeVisible()
  expect(await clipboards()).toEqual(['80', '80'])
  await button(phone, 'Copy STRIPE_KEY').click()
  await expect(text(phone, 'Copied STRIPE_KEY')).toBeVisible()
  expect(await clipboards()).toEqual(['sk_0l1O', '80'])

  await phone.getByRole('searchbox', { name: 'Filter secrets' }).fill('stripe')
  await expect(row(phone, 'MAIL_PASSWORD')).toBeHidden()
  await row(phone, 'STRIPE_KEY').click()
  await expect(text(phone, 'sk_0l1O')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await phone.background()
  await phone.foreground()
  await expect(row(phone, 'STRIPE_KEY')).toHaveAccessibleName(/hidden/)

  await row(phone, 'STRIPE_KEY').click()
  await button(phone, 'Add secret').click()
  await field(phone, 'Name').fill('PORT')
  await expect(text(phone, 'PORT already exists in this project.')).toBeVisible()
  await expect(phone.getByText('sk_0l1O')).toHaveCount(0)
})

test('a value is kept exactly, carriage returns too, through a paste and a later edit', async ({
  phone,
}) => {
  const projectId = await openNewProject(phone)
  await phone.setClipboard(' "one"\r\ntwo\u200B\r\n')
  await button(phone, 'Add secret').click()
  await field(phone, 'Name').fill('PEM')
  await button(phone, 'Paste').click()
  await expect(
    phone.getByText(/Starts with a space.*carriage return, zero-width space/),
  ).toBeVisible()
  await button(phone, 'Save').click()

  await secretAction(phone, 'PEM', 'Edit')
  await expect(button(phone, 'Show value')).toBeVisible()
  await expect(field(phone, 'Value')).toBeHidden()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Edit value').click()
  await field(phone, 'Value').press('ControlOrMeta+End')
  await field(phone, 'Value').pressSequentially('3')
  await button(phone, 'Save').click()
  await expect(text(phone, 'Changed the value of PEM')).toBeVisible()
  expect(await valuesOf(phone, projectId)).toEqual({ PEM: ' "one"\r\ntwo\u200B\r\n3' })
})

test('a JWT shows its claims and offers its expiry, and a rotation is one commit', async ({
  phone,
}) => {
  const projectId = await openNewProject(phone, { TOKEN: jwt({ sub: 'deploy-bot', exp: 1e9 }) })
  await row(phone, 'TOKEN').click()
  await expect(text(phone, 'deploy-bot')).toBeVisible()
  await expect(text(phone, '9 Sep 2001, 01:46')).toBeVisible()
  await button(phone, 'Use the token’s expiry').click()
  await expect(row(phone, 'TOKEN')).toContainText('Expired')

  const before = await commitsOf(phone, projectId)
  await secretAction(phone, 'TOKEN', 'Rotate')
  await expect(heading(phone, 'Rotate secret')).toBeVisible()
  await button(phone, 'Rotate').click()
  await expect(text(phone, 'Enter the new value.')).toBeVisible()
  const next = jwt({ sub: 'deploy-bot' })
  await field(phone, 'New value').fill(next)
  await button(phone, 'Choose from a calendar').click()
  await field(phone, 'Calendar').fill('2040-02-29')
  await expect(field(phone, 'Expiry')).toHaveValue('2040-02-29')
  await field(phone, 'Expiry').fill('2041-01-01')
  await expect(field(phone, 'Calendar')).toHaveValue('2041-01-01')
  await checkbox(phone, '30 days').click()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Rotate').click()
  await expect(row(phone, 'TOKEN')).toContainText('Expires in 30 days')
  expect(await commitsOf(phone, projectId)).toEqual(['Rotated TOKEN', ...before])
  expect(await valuesOf(phone, projectId)).toEqual({ TOKEN: next })
})

test('many secrets are copied, moved and deleted at once, each with one Undo', async ({
  phone,
}) => {
  const all = { A: '1', B: '2', C: '3', D: '4' }
  const otherId = await addProject(phone, 'Other', { C: 'its own' })
  const projectId = await openNewProject(phone, all)
  await button(phone, 'Select secrets').click()
  for (const name of [/^A /, /^B /, /^C /]) await checkbox(phone, name).click()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Copy as .env').click()
  await button(phone, 'Copy').click()
  await expect.poll(phone.clipboard).toBe('A=1\nB=2\nC=3\n')
  await button(phone, 'Close').click()

  await button(phone, 'Move or copy').click()
  await radio(phone, 'Other').click()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Move').click()
  await expect(text(phone, 'A secret with this name is already there.')).toBeVisible()
  expect(await valuesOf(phone, otherId)).toEqual({ A: '1', B: '2', C: 'its own' })
  await button(phone, 'Close').click()
  await expect(row(phone, 'A')).toBeHidden()
  await button(phone, 'Undo').click()
  await expect(row(phone, 'A')).toBeVisible()
  expect(await valuesOf(phone, otherId)).toEqual({ C: 'its own' })

  await button(phone, 'Select secrets').click()
  await button(phone, 'Select all').click()
  await button(phone, 'Delete').click()
  await button(phone, 'Delete 4 secrets').click()
  await expect(heading(phone, 'No secrets yet')).toBeVisible()
  await button(phone, 'Undo').click()
  await expect(row(phone, 'D')).toBeVisible()
  expect(await valuesOf(phone, projectId)).toEqual(all)
})
