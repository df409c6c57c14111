import { MARKER, reveals } from '../security/marker'
import { openNewProject, secretAction } from './secretSteps'
import { madeFile } from './support/files'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const CRASHED = 'Can’t show this screen'
const DAMAGED = 'This device’s copy is damaged'
// Stretching a passphrase in JavaScript takes seconds.
const slowly = expect.configure({ timeout: 60_000 })

/** Makes a read throw an error that holds content. Gives the function that mends it. */
async function breakRead(device, subject, method) {
  await device.withVault(
    (vault, { subject, method, marker }) => {
      const working = vault[subject][method]
      window.mend = () => void (vault[subject][method] = working)
      vault[subject][method] = () => {
        throw new Error(`Choked on ${marker}`)
      }
    },
    { subject, method, marker: MARKER },
  )
  return () => device.frame().evaluate(() => window.mend())
}

/** Overwrites the first page of the vault's database while the app is closed. Gives its name. */
async function damageDatabase(device) {
  const name = await device.withHardware((hardware) => {
    hardware.process.app.close()
    const { databases } = hardware.installation()
    const name = Array.from(databases.keys()).find((name) => name.startsWith('vault'))
    databases.get(name).fill(7, 0, 4096)
    return name
  })
  await device.launch()
  await expect(heading(device, DAMAGED)).toBeVisible()
  return name
}

const bytesOf = (device, database) =>
  device.withHardware(
    (hardware, name) => hardware.installation().databases.get(name).join(),
    database,
  )

test('a crash in a tab, an editor or the first screen shows a way on, and no content', async ({
  phone,
  problems,
}) => {
  async function expectCrash() {
    await expect(heading(phone, CRASHED)).toBeVisible()
    expect(reveals(await phone.frame().content())).toBe(false)
    expect(problems.take().join()).toContain('Choked')
  }
  await openNewProject(phone, { TOKEN: MARKER })
  await row(phone, 'TOKEN').click()
  await expect(phone.getByText(MARKER)).toBeVisible()
  await breakRead(phone, 'links', 'list')
  await phone.getByRole('tab', { name: 'Links' }).click()
  await expectCrash()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Go back').click()

  await row(phone, 'Harbour').click()
  await secretAction(phone, 'TOKEN', 'Edit')
  await field(phone, 'Note').fill(`Typed ${MARKER}`)
  const mendEditor = await breakRead(phone, 'secrets', 'review')
  await field(phone, 'Name').fill('RENAMED')
  await expectCrash()
  await mendEditor()
  await button(phone, 'Try again').click()
  await expect(field(phone, 'Note')).toHaveValue(`Typed ${MARKER}`)
  await button(phone, 'Save').click()
  await expect(row(phone, 'RENAMED')).toBeVisible()
  await button(phone, 'Back').click()

  const mendProjects = await breakRead(phone, 'projects', 'list')
  await addProject(phone, 'Shop')
  await expectCrash()
  await mendProjects()
  await button(phone, 'Try again').click()
  await expect(row(phone, 'Shop')).toBeVisible()
})

test('a damaged database is set aside, and the vault is rebuilt from sync', async ({
  phone,
  preview,
}) => {
  await addProject(phone, 'Harbour', { TOKEN: MARKER })
  await expect.poll(async () => (await preview.cloudRecords()).commits.length).toBe(2)
  const database = await damageDatabase(phone)
  const damaged = await bytesOf(phone, database)
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Try again').click()
  await button(phone, 'Rebuild the vault').click()
  await button(phone, 'Rebuild').click()
  await expect(phone.getByText('Changes that hadn’t synced may be missing')).toBeVisible()
  await row(phone, 'Harbour').click()
  await row(phone, 'TOKEN').click()
  await expect(phone.getByText(MARKER)).toBeVisible()

  await phone.launch()
  await expect(row(phone, 'Harbour')).toBeVisible()
  expect((await bytesOf(phone, database)) === damaged).toBe(true)
})

test('a vault that never synced is rebuilt from a backup', async ({ launch }) => {
  test.slow()
  const passphrase = 'four words on paper'
  const phone = await launch('phone', { android: true })
  await phone.withHardware((hardware) => hardware.process.app.setup.startLocalOnly())
  await addProject(phone, 'Harbour', { TOKEN: MARKER })
  await phone.withVault(({ backups }, passphrase) => backups.prepare(passphrase), passphrase)
  const backup = await phone.withHardware((hardware) => {
    const { scratch } = hardware.ports()
    return scratch.bytesAt(scratch.uris()[0])
  })
  const database = await damageDatabase(phone)
  const damaged = await bytesOf(phone, database)

  await expect(phone.getByText('only a backup is sure')).toBeVisible()
  await button(phone, 'Restore a backup').click()
  await phone.chooseFiles(button(phone, 'Choose file'), madeFile('Vault.mortisebackup', backup))
  await field(phone, 'Passphrase').fill(passphrase)
  await button(phone, 'Restore').click()
  await slowly(phone.getByText('Added 1 project, 1 secret')).toBeVisible()
  await row(phone, 'Harbour').click()
  await row(phone, 'TOKEN').click()
  await expect(phone.getByText(MARKER)).toBeVisible()
  expect((await bytesOf(phone, database)) === damaged).toBe(true)
})
