import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const query = (device) => device.getByRole('searchbox', { name: 'Search all projects' })

test('acceptance check 12: a tag finds its projects, and a secret’s value finds nothing', async ({
  phone,
}) => {
  await phone.withVault(async ({ projects }) => {
    await projects.create({ name: 'Harbour', tags: ['payments'] })
    await projects.create({ name: 'Shop', tags: ['payments', 'web'] })
  })
  await addProject(phone, 'Blog', { QUEUE: 'payments', TOKEN: 'xylophone' })
  await button(phone, 'Search').click()
  await expect(query(phone)).toBeFocused()
  await query(phone).pressSequentially('payments')
  await expect(row(phone, 'Harbour')).toContainText('tagged payments')
  await expect(row(phone, 'Shop')).toContainText('tagged payments')
  await expect(phone.getByRole('heading', { level: 2 })).toHaveText(['Shop', 'Harbour'])
  expect(await phone.accessibilityViolations()).toEqual([])

  await query(phone).fill('token')
  await expect(row(phone, 'TOKEN')).toBeVisible()
  await query(phone).fill('xylophone')
  await expect(heading(phone, 'No matches')).toBeVisible()
})

test('results follow a sync and a rotation, and each kind opens', async ({ phone, tablet }) => {
  const id = await addProject(tablet, 'Stripe sandbox', { STRIPE_SECRET_KEY: 'sk_1' })
  await button(phone, 'Search').click()
  await query(phone).fill('stripe')
  await expect(phone.getByText('2 matches')).toBeVisible()
  await tablet.withVault(async ({ notes, links, files }, id) => {
    await notes.create(id, { title: 'Runbook', text: 'Call Stripe before noon.' })
    await links.create(id, { url: 'https://pay.example', title: 'Stripe dashboard' })
    const bytes = new Uint8Array([0, 1, 2])
    const read = async (at, length) => bytes.slice(at, at + length)
    await files.add(id, [{ name: 'stripe.bin', uri: '', size: 3, read, release: async () => {} }])
  }, id)
  await expect(phone.getByText('5 matches')).toBeVisible()
  await expect(row(phone, 'Runbook').getByText('Stripe', { exact: true })).toHaveCSS(
    'font-weight',
    '700',
  )

  await phone.rotate()
  await expect(phone.locator('nav')).toBeVisible()
  await expect(query(phone)).toHaveValue('stripe')
  await phone.rotate()

  await button(phone, 'Copy STRIPE_SECRET_KEY').click()
  await expect.poll(phone.clipboard).toBe('sk_1')
  await row(phone, 'Stripe dashboard').click()
  await expect.poll(phone.openedUrls).toEqual(['https://pay.example'])
  await row(phone, 'STRIPE_SECRET_KEY').click()
  await expect(field(phone, 'Name')).toHaveValue('STRIPE_SECRET_KEY')
  await button(phone, 'Cancel').click()
  await row(phone, 'stripe.bin').click()
  await expect(heading(phone, 'stripe.bin').first()).toBeVisible()
  await button(phone, 'Back').click()
  await row(phone, 'Stripe sandbox').click()
  await expect(phone.getByRole('tab', { name: 'Secrets' })).toBeVisible()
  await button(phone, 'Back').click()
  await row(phone, 'Runbook').click()
  await expect(phone.frameLocator('iframe').getByText('Call Stripe before noon.')).toBeVisible()
})
