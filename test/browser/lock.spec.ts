import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, lockNow, projectAction, row } from './support/steps'

const cover = (device) => device.getByRole('img', { name: 'Privacy cover' })

const prompts = (device) =>
  device.withHardware((hardware) =>
    hardware.installation().lock.prompts.map(({ method }) => method),
  )

test('acceptance check 8: the app switcher shows the cover, and unlocking is required after the delay', async ({
  phone,
  preview,
}) => {
  await addProject(phone, 'Harbour', { STRIPE_KEY: 'sk_live_1' })
  await row(phone, 'Harbour').click()
  await phone.getByText('STRIPE_KEY').click()
  await expect(phone.getByText('sk_live_1')).toBeVisible()
  const asked = (await prompts(phone)).length

  await phone.background()
  await expect(cover(phone)).toHaveCSS('background-color', 'rgb(11, 13, 16)')
  const onTopEverywhere = await cover(phone).evaluate((view) =>
    [0.01, 0.25, 0.5, 0.99].every((at) =>
      view.contains(document.elementFromPoint(innerWidth * at, innerHeight * at)),
    ),
  )
  expect(onTopEverywhere).toBe(true)

  await preview.advanceClock(30_000)
  await phone.foreground()
  await expect(cover(phone)).toHaveCount(0)
  expect(await prompts(phone)).toHaveLength(asked)

  await phone.background()
  await phone.set({ biometricsFail: true })
  await preview.advanceClock(61_000)
  await phone.foreground()
  await expect(button(phone, 'Unlock')).toContainText('Not recognised')
  expect(await phone.frame().content()).not.toMatch(/Harbour|STRIPE_KEY|sk_live_1/)

  await phone.set({ biometricsFail: false })
  await button(phone, 'Unlock').click()
  await expect(phone.getByText('STRIPE_KEY').first()).toBeVisible()
})

test('after three failures only the passcode is offered', async ({ phone }) => {
  await button(phone, 'Settings').click()
  await phone.set({ biometricsFail: true })
  await button(phone, 'Lock now').click()
  expect(await phone.accessibilityViolations()).toEqual([])
  for (let attempt = 0; attempt < 3; attempt++) {
    await expect(button(phone, 'Unlock')).toContainText('Face ID')
    await button(phone, 'Unlock').click()
  }
  await expect(button(phone, 'Unlock')).toContainText('your passcode')
  await button(phone, 'Unlock').click()

  await expect(heading(phone, 'Settings')).toBeVisible()
  expect((await prompts(phone)).slice(-4)).toEqual([
    'biometrics',
    'biometrics',
    'biometrics',
    'passcode',
  ])
})

test('the passcode can be used as soon as biometrics have failed once', async ({ phone }) => {
  await button(phone, 'Settings').click()
  await phone.set({ biometricsFail: true })
  await button(phone, 'Lock now').click()
  await button(phone, 'Unlock').click()
  await button(phone, 'Use passcode').click()
  await expect(heading(phone, 'Settings')).toBeVisible()
})

test('a device with no passcode is warned before the vault opens', async ({ phone }) => {
  await expect(heading(phone, 'Projects')).toBeVisible()
  await phone.set({ noPasscode: true })
  await phone.launch()
  await expect(heading(phone, 'This device has no passcode')).toBeVisible()
  await button(phone, 'Open anyway').click()
  await expect(heading(phone, 'Projects')).toBeVisible()
})

test('a lock takes sheets and banners with it, and unlocking returns to the last screen', async ({
  phone,
}) => {
  await button(phone, 'Create').click()
  await field(phone, 'Name').fill('Harbour')
  await button(phone, 'Save').click()

  async function lockAndUnlock() {
    await lockNow(phone)
    await expect(button(phone, 'Unlock')).toBeVisible()
    expect(await phone.frame().content()).not.toContain('Harbour')
    await button(phone, 'Unlock').click()
  }

  await expect(button(phone, 'Undo')).toBeVisible()
  await lockAndUnlock()
  await button(phone, 'Project actions').click()
  await expect(phone.getByRole('dialog', { name: 'Harbour' })).toBeVisible()
  await lockAndUnlock()

  await expect(heading(phone, 'Harbour')).toBeVisible()
  await button(phone, 'Back').click()
  await expect(heading(phone, 'Projects')).toBeVisible()
})

test('typed text survives a lock and a kill, and its draft goes once it is saved', async ({
  phone,
}) => {
  await addProject(phone, 'Harbour')
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Rename')
  await field(phone, 'Name').fill('Lighth')
  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await expect(field(phone, 'Name')).toHaveValue('Lighth')

  await field(phone, 'Name').fill('Lighthouse')
  await phone.background()
  await phone.foreground()
  await phone.launch()
  await expect(field(phone, 'Name')).toHaveValue('Lighthouse')
  await button(phone, 'Save').click()
  await expect(heading(phone, 'Lighthouse')).toBeVisible()
  expect(await phone.withVault((vault) => vault.drafts.names())).toEqual([])
})

test('a draft keeps its baseline, so a rename that synced in meanwhile is not silently replaced', async ({
  phone,
  tablet,
}) => {
  const id = await addProject(phone, 'Harbour')
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Rename')
  await field(phone, 'Name').fill('From the phone')
  await expect(row(tablet, 'Harbour')).toBeVisible()
  await tablet.withVault(
    (vault, id) => vault.projects.rename(id, vault.projects.open(id), 'From the tablet'),
    id,
  )
  const project = () => phone.withVault((vault, id) => vault.projects.get(id), id)
  await expect.poll(async () => (await project()).values.name).toBe('From the tablet')

  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await button(phone, 'Save').click()
  await button(phone, 'Back').click()
  await expect(row(phone, 'From the phone')).toContainText('Changed on two devices')
})
