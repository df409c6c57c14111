import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, projectAction, row } from './support/steps'

const NARROW = { width: 320, height: 568 }
const SIZES = [{ width: 844, height: 390 }, { width: 568, height: 320 }, NARROW]
const PROJECT = 'بوابة الدفع الإلكتروني للعملاء في الشرق الأوسط وشمال أفريقيا (النسخة الثانية)'
const SECRET = 'VERY_LONG_'.repeat(8)

async function fitsEverySize(phone, landmark) {
  await expect(landmark).toBeVisible()
  for (const size of SIZES) {
    await phone.resize(size)
    await expect.poll(phone.layoutFaults, `${landmark} at ${size.width} wide`).toEqual([])
  }
}

test('the main screens fit 320 points and landscape, with long and right-to-left names', async ({
  phone,
}) => {
  const id = await addProject(phone, PROJECT, { [SECRET]: 'sk_live_1' })
  await phone.withVault(
    async ({ notes, links }, { id, title }) => {
      await notes.create(id, { title, text: title })
      await links.create(id, { title, url: 'https://example.com' })
    },
    { id, title: SECRET },
  )
  const fits = (landmark) => fitsEverySize(phone, landmark)

  await fits(row(phone, PROJECT))
  await button(phone, 'Settings').click()
  await fits(heading(phone, 'Settings'))
  await button(phone, 'Back').click()

  await row(phone, PROJECT).click()
  for (const [tab, add] of [
    ['Notes', 'Add note'],
    ['Files', 'Add files'],
    ['Links', 'Add link'],
    ['Secrets', 'Add secret'],
  ]) {
    await phone.getByRole('tab', { name: tab }).click()
    await fits(button(phone, add))
  }
  await button(phone, `More for ${SECRET}`).click()
  await fits(phone.getByRole('dialog'))
  await row(phone, 'Edit').click()
  await fits(heading(phone, 'Edit secret'))
  expect(await phone.frame().content()).not.toContain('sk_live')
  await button(phone, 'Generate').click()
  await fits(heading(phone, 'Generator'))
  await button(phone, 'Use').click()
  await button(phone, 'Save').click()

  await projectAction(phone, 'History')
  await fits(heading(phone, 'History'))
  await button(phone, /^Changed the value/).click()
  await fits(heading(phone, 'Change'))
  expect(await phone.frame().content()).not.toContain('sk_live')
})

test('the first screen keeps its title and button in sight, and the check sees a planted fault', async ({
  launch,
}) => {
  const phone = await launch('phone', { signedOut: true })
  const title = heading(phone, 'Welcome to Mortise')
  await fitsEverySize(phone, title)
  for (const size of SIZES) {
    await phone.resize(size)
    await expect(title).toBeInViewport({ ratio: 1 })
    await expect(button(phone, 'Use a local-only vault')).toBeInViewport({ ratio: 1 })
  }

  const restyle = (element, style) => Object.assign(element.style, style) && null
  await row(phone, 'Restore a backup').evaluate(restyle, { position: 'fixed', top: '-60px' })
  await button(phone, 'Try iCloud again').evaluate(restyle, { scale: '0.5' })
  await title.evaluate(restyle, { width: '900px' })
  expect(await phone.layoutFaults()).toEqual(
    expect.arrayContaining([
      'Out of reach: Restore a backup',
      'Too small: Try iCloud again',
      'Cut off: Welcome to Mortise',
    ]),
  )
})

test('Projects keeps its place when it becomes the sidebar, beside an overview', async ({
  phone,
}) => {
  await phone.withVault(async ({ projects, secrets }) => {
    for (let number = 10; number < 50; number++) await projects.create({ name: `App ${number}` })
    await secrets.create(projects.list()[0].id, {
      name: 'OLD',
      value: '1',
      expiresAt: '2020-01-01',
    })
  })
  await row(phone, 'App 35').evaluate((element) => element.scrollIntoView())
  await expect(row(phone, 'App 36')).toBeInViewport()

  await phone.rotate()
  await expect(row(phone, 'Added OLD')).toBeVisible()
  await expect(row(phone, 'OLD')).toContainText('Expired')
  await expect(row(phone, 'App 36')).toBeInViewport()
  expect(await phone.accessibilityViolations()).toEqual([])
  await phone.rotate()
  await expect(heading(phone, 'Overview')).toBeHidden()
  await expect(row(phone, 'App 36')).toBeInViewport()
})

test('one banner shows at a time, and never over a sheet', async ({ phone }) => {
  await addProject(phone, 'Harbour', { TOKEN: '1' })
  await row(phone, 'Harbour').click()
  await projectAction(phone, 'Rename')
  await field(phone, 'Name').fill('Lighthouse')
  await button(phone, 'Save').click()
  await button(phone, 'Copy TOKEN').click()
  await expect(phone.getByText('Copied TOKEN')).toBeVisible()
  expect(await button(phone, 'Undo').count()).toBe(0)

  await button(phone, 'Project actions').click()
  expect(await phone.getByRole('status').count()).toBe(0)
})

test('on a tablet, a banner stays above the buttons of a centred editor', async ({ tablet }) => {
  await addProject(tablet, 'Harbour', { TOKEN: '1' })
  await row(tablet, 'Harbour').click()
  await projectAction(tablet, 'Copy as .env')
  await button(tablet, 'Copy').click()
  const copy = await button(tablet, 'Copy').boundingBox()
  const banner = () => tablet.getByRole('status').boundingBox()
  await expect.poll(() => banner().then(({ y, height }) => y + height)).toBeLessThan(copy.y)
})
