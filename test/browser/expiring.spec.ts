import { expect, test } from './support/fixtures'
import { button, heading, row } from './support/steps'

const DAY_MS = 86_400_000

test.use({ sample: true })

test('Expiring lists every project’s dates, and reminds without naming anything', async ({
  phone,
  preview,
}) => {
  await expect(row(phone, 'Infrastructure')).toContainText('1 expired')
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, /^Expiring: \d+ expired/).click()
  await expect(button(phone, /^[A-Z_]+ Secret/)).toContainText([
    /CLOUDFLARE_API_TOKEN.*Infrastructure.*Expired 3 days ago/,
    /SMTP_PASSWORD.*Harbour API.*Expires in 5 days/,
    /GITHUB_TOKEN.*Expires in 24 days/,
    /STRIPE_SECRET_KEY.*Expires in 3 months/,
  ])

  const reminders = phone.getByRole('switch', { name: 'Expiry reminders' })
  await phone.set({ remindersDenied: true })
  await reminders.click()
  await expect(phone.getByRole('alert')).toContainText('Notifications are off for Mortise')
  await expect(reminders).not.toBeChecked()
  expect(await phone.reminders()).toEqual([])
  expect(await phone.accessibilityViolations()).toEqual([])
  await row(phone, 'Open system settings').click()
  await expect.poll(phone.openedUrls).toEqual(['app-settings:'])

  await phone.set({ remindersDenied: false })
  await reminders.click()
  await expect(row(phone, 'Open system settings')).toBeHidden()
  await expect.poll(phone.reminders).not.toEqual([])
  for (const { title, body } of await phone.reminders())
    expect(`${title}: ${body}`).toMatch(
      /^Expiring soon:( \d+ items? expires? (tomorrow|in 7 days|in 30 days)\.)+$/,
    )

  await button(phone, / Profile · /)
    .first()
    .click()
  await expect(heading(phone, /\.mobileprovision$/)).toBeVisible()
  await button(phone, 'Back').click()
  await row(phone, 'SMTP_PASSWORD').click()
  await expect(heading(phone, /^Rotate/)).toBeVisible()
  await button(phone, 'Cancel').click()

  await preview.advanceClock(DAY_MS)
  await expect(row(phone, 'SMTP_PASSWORD')).toContainText('Expires in 4 days')

  await button(phone, 'Back').click()
  await button(phone, 'Settings').click()
  await reminders.click()
  await expect.poll(phone.reminders).toEqual([])
})
