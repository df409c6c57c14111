import { once } from 'node:events'
import { createServer } from 'node:http'
import { driveDevice } from './support/device'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const control = (page, name) => page.getByRole('button', { name, exact: true })
const under = (page, name) => page.getByRole('region', { name, exact: true })
const phase = (device) => device.withHardware(({ process }) => process?.app.state.get().phase)
const syncStatus = (device) => device.withHardware(({ process }) => process.app.sync.status.get())

async function flip(page, tab, name) {
  await page.getByRole('tab', { name: tab }).click()
  await page.getByRole('switch', { name }).click()
}

test('it starts empty, fits a laptop, keeps the sample across a reload, and resets', async ({
  page,
}) => {
  const [phone, tablet] = [driveDevice(page, 'phone'), driveDevice(page, 'tablet')]
  await page.setViewportSize({ width: 1280, height: 680 })
  await page.goto('/')
  await expect(page.getByRole('heading', { name: 'Development preview' })).toBeVisible()
  for (const device of [phone, tablet])
    await expect(device.getByText('No projects yet')).toBeVisible()
  for (const name of ['Phone', 'Tablet'])
    await expect(under(page, name)).toBeInViewport({ ratio: 1 })

  await control(page, 'Load sample vault').click()
  await expect(row(tablet, 'Harbour API')).toBeVisible()
  await control(page, 'Load sample vault').click()
  await expect(page.getByRole('alert')).toHaveText('The sample vault is already loaded.')

  await addProject(phone, 'Added at the last moment')
  await page.reload()
  for (const device of [phone, tablet])
    await expect(row(device, 'Added at the last moment')).toBeVisible()

  await flip(page, 'Phone', 'Sign out of iCloud')
  await expect(phone.getByText('Signed out').first()).toBeVisible()

  await flip(page, 'Tablet', 'Delay the keychain')
  page.once('dialog', (dialog) => dialog.accept())
  await control(page, 'Reset').click()
  await expect(heading(tablet, 'Waiting for your keychain to sync')).toBeVisible()
  await flip(page, 'Tablet', 'Delay the keychain')
  for (const device of [phone, tablet])
    await expect(device.getByText('No projects yet')).toBeVisible()
})

test('an offline edit survives a relaunch, waits for a full cloud, then syncs', async ({
  page,
  phone,
  tablet,
}) => {
  await expect(heading(phone, 'Projects')).toBeVisible()
  await flip(page, 'Phone', 'Go offline')
  await addProject(phone, 'Atlas')
  await phone.launch()
  await expect(phone.getByText('Offline – 1 change pending')).toBeVisible()

  await flip(page, 'Cloud', 'Cloud is full')
  await flip(page, 'Phone', 'Go offline')
  await expect.poll(() => syncStatus(phone)).toMatchObject({ problem: { cause: 'quota' } })
  await flip(page, 'Cloud', 'Cloud is full')
  await control(page, '1 day').click()
  await expect(row(tablet, 'Atlas')).toBeVisible()
  await expect(under(page, 'Commits (1)')).toContainText('"format":1')
})

test('the cloud can hold a damaged commit and a newer one', async ({ page, phone, launch }) => {
  await addProject(phone, 'Atlas')
  await page.getByRole('tab', { name: 'Cloud' }).click()
  await control(page, 'Corrupt the latest record').click()
  await control(page, 'Add a commit of a newer format').click()
  const tablet = await launch('tablet')
  await expect.poll(() => syncStatus(tablet)).toMatchObject({ health: { newer: 1, unreadable: 1 } })
})

test('the app switcher shows the cover, and biometrics can fail', async ({ page, phone }) => {
  await expect(heading(phone, 'Projects')).toBeVisible()
  await flip(page, 'Phone', 'Fail biometrics')
  await control(under(page, 'Phone'), 'Background').click()
  await expect(phone.getByRole('img', { name: 'Privacy cover' })).toBeVisible()
  await control(page, '5 min').click()
  await control(page, 'Open Mortise').click()
  await expect(button(phone, 'Unlock')).toContainText('Not recognised')

  await flip(page, 'Phone', 'No passcode')
  await control(under(page, 'Phone'), 'Relaunch').click()
  await expect(phone.getByText('This device has no passcode')).toBeVisible()
})

test('conditions hold from the first launch, and Android is a device apart', async ({
  page,
  phone,
  launch,
}) => {
  await addProject(phone, 'Atlas')
  const tablet = await launch('tablet', { signedOut: true, keychainDelayed: true })
  await expect.poll(() => phase(tablet)).toBe('noStore')
  await flip(page, 'Tablet', 'Sign out of iCloud')
  await tablet.launch()
  await expect.poll(() => phase(tablet)).toBe('waitingForKey')

  await flip(page, 'Phone', 'Run as Android')
  await expect.poll(() => phase(phone)).toBe('noStore')
  await flip(page, 'Phone', 'Run as Android')
  await expect(row(phone, 'Atlas')).toBeVisible()
})

test('a device is a viewport of its own, with safe areas', async ({ phone }) => {
  const corner = () =>
    heading(phone, 'Projects').evaluate((title) => title.getBoundingClientRect().toJSON())
  await phone.resize({ width: 320, height: 568 })
  expect((await corner()).top).toBeGreaterThanOrEqual(47)
  await phone.rotate()
  await expect.poll(async () => (await corner()).left).toBeGreaterThanOrEqual(47)
  const png = await phone.screenshot()
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([568, 320])
})

test('a copy reaches the computer’s clipboard, and a real paste reaches a field', async ({
  page,
  phone,
  tablet,
}) => {
  await heading(phone, 'Projects').click()
  await phone.withHardware(({ process }) => process.app.clipboard.copy('Atlas'))
  await expect(page.getByLabel('Clipboard text')).toHaveValue('Atlas')
  expect(await tablet.clipboard()).toBe('')
  await button(tablet, 'Create').click()
  await field(tablet, 'Name').press('ControlOrMeta+V')
  await expect(field(tablet, 'Name')).toHaveValue('Atlas')

  await page.getByLabel('Clipboard text').fill('From another app')
  expect(await phone.clipboard()).toBe('From another app')
})

test('the harness notices errors, outside requests and inaccessible controls', async ({
  phone,
  problems,
}) => {
  const server = createServer((_, response) => response.end()).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const url = `http://127.0.0.1:${server.address().port}/`
  await phone.frame().evaluate(async (url) => {
    console.error('logged')
    void Promise.reject(new Error('rejected'))
    reportError(new Error('thrown'))
    document.body.prepend(document.createElement('button'))
    await fetch(url, { mode: 'no-cors' })
  }, url)
  server.close()

  expect(await phone.accessibilityViolations()).toContainEqual(
    expect.stringMatching(/^button-name/),
  )
  const found = problems.take()
  expect(found).toHaveLength(4)
  for (const text of ['logged', 'rejected', 'thrown', url]) expect(found.join()).toContain(text)
})
