import { expect, test } from './support/fixtures'
import { addProject, button, heading, row } from './support/steps'

const WAITING = 'Waiting for your keychain to sync'
const WAY_OUT = 'delete Mortise’s data under iCloud storage'

test('acceptance check 1: a fresh install shows the empty Projects screen and keeps a key in the keychain', async ({
  phone,
  preview,
}) => {
  await expect(heading(phone, 'No projects yet')).toBeVisible()
  await expect(button(phone, 'Create')).toBeVisible()
  const { header } = await preview.cloudRecords()
  expect(await preview.syncedKeyIds()).toEqual([header.keyId])
  expect(await phone.accessibilityViolations()).toEqual([])
})

test('two new devices that start at once end up in one vault', async ({ launch }) => {
  const [phone, tablet] = await Promise.all([launch('phone'), launch('tablet')])
  await addProject(phone, 'From the phone')
  await addProject(tablet, 'From the tablet')
  await expect(row(tablet, 'From the phone')).toBeVisible()
  await expect(row(phone, 'From the tablet')).toBeVisible()
})

test('a key that arrives late is waited for', async ({ phone, launch, preview }) => {
  await addProject(phone, 'Harbour')
  const tablet = await launch('tablet', { keychainDelayed: true })
  await expect(heading(tablet, WAITING)).toBeVisible()
  await preview.advanceClock(30_000)
  await expect(tablet.getByText(WAY_OUT)).toBeVisible()
  expect(await tablet.accessibilityViolations()).toEqual([])

  await tablet.set({ keychainDelayed: false })
  await preview.advanceClock(10_000)
  await expect(row(tablet, 'Harbour')).toBeVisible()
  expect(await preview.syncedKeyIds()).toHaveLength(1)
})

test('a device that gives up waiting leaves the store alone, and joins once the key has come', async ({
  phone,
  launch,
  preview,
}) => {
  await addProject(phone, 'Harbour')
  await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(1)
  const before = await preview.cloudRecords()
  const tablet = await launch('tablet', { keychainDelayed: true })
  await button(tablet, 'Use a local-only vault').click()
  await button(tablet, 'Start a local-only vault').click()
  await addProject(tablet, 'Meanwhile')

  await button(tablet, /^Sync status/).click()
  await button(tablet, 'Turn on iCloud sync').click()
  await button(tablet, 'Add my projects and sync').click()
  await expect(tablet.getByRole('progressbar', { name: WAITING })).toBeVisible()
  await preview.advanceClock(30_000)
  await expect(tablet.getByText(WAY_OUT)).toBeVisible()
  expect(await preview.cloudRecords()).toEqual(before)

  await tablet.set({ keychainDelayed: false })
  await preview.advanceClock(10_000)
  await expect(row(tablet, 'Harbour')).toBeVisible()
  await expect(row(phone, 'Meanwhile')).toBeVisible()
})

test('with no account, a local-only vault comes with a warning and can sync later', async ({
  launch,
  preview,
}) => {
  const phone = await launch('phone', { signedOut: true })
  await expect(phone.getByText('Only on this device', { exact: true })).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Use a local-only vault').click()
  await addProject(phone, 'Harbour')

  await button(phone, /^Sync status/).click()
  await button(phone, 'Turn on iCloud sync').click()
  await expect(phone.getByRole('alert')).toContainText(/sign(ed)? in/i)
  expect((await preview.cloudRecords()).header).toBeNull()

  await phone.set({ signedOut: false })
  await button(phone, 'Turn on iCloud sync').click()
  await button(phone, 'Upload and sync').click()
  await expect(heading(phone, 'Up to date')).toBeVisible()
  await expect(row(await launch('tablet'), 'Harbour')).toBeVisible()
})

test('a first run with no network goes on by itself when the network returns', async ({
  launch,
}) => {
  const phone = await launch('phone', { offline: true })
  await expect(button(phone, 'Try iCloud again')).toBeVisible()
  await phone.set({ offline: false })
  await expect(heading(phone, 'No projects yet')).toBeVisible()
})

test('an erased device rejoins only when asked, and then starts at Projects', async ({
  phone,
  preview,
}) => {
  await addProject(phone, 'Harbour')
  await expect.poll(async () => (await preview.cloudRecords()).commits).toHaveLength(1)
  await button(phone, 'Settings').click()
  await phone.withHardware((hardware) => hardware.process.app.erase.run('device'))
  await expect(heading(phone, 'The vault has been erased')).toBeVisible()

  await button(phone, 'Set up with iCloud').click()
  await expect(row(phone, 'Harbour')).toBeVisible()
})

test('a keychain that fails is named, and trying again opens the vault', async ({ phone }) => {
  const setFailing = (failing) =>
    phone.withHardware(
      (hardware, failing) => (hardware.installation().keychain.failing = failing),
      failing,
    )
  await addProject(phone, 'Harbour')
  await setFailing(true)
  await phone.launch()
  await expect(heading(phone, 'Can’t reach the vault’s key')).toBeVisible()

  await setFailing(false)
  await button(phone, 'Try again').click()
  await expect(row(phone, 'Harbour')).toBeVisible()
})

test('on Android no screen speaks of Apple’s services', async ({ launch }) => {
  const phone = await launch('phone', { android: true })
  const expectNoApple = () =>
    expect(phone.locator('#root')).not.toContainText(/iCloud|Apple|Face ID|Touch ID|keychain/i)
  await expect(heading(phone, 'Welcome to Mortise')).toBeVisible()
  await expectNoApple()

  await button(phone, 'Use a local-only vault').click()
  await button(phone, 'Settings').click()
  await expect(phone.getByText('at the deadline regardless')).toBeVisible()
  await row(phone, 'Sync').click()
  await expect(heading(phone, 'Sync')).toBeVisible()
  await expectNoApple()

  await button(phone, 'Back').click()
  await button(phone, 'Lock now').click()
  await expect(button(phone, 'Unlock')).toContainText('fingerprint')
})
