import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { deviceId, makeProfile } from '@mortise/dev/sample/filesProfile'
import type { Locator } from '@playwright/test'
import { caseFile, madeFile, openFilesTab, pickFiles } from './support/files'
import { expect, test } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

test('acceptance check 9: a .p12 refuses a wrong password, and opens with the right one', async ({
  phone,
}) => {
  const name = 'aes-with-chain.p12'
  async function enter(password: string) {
    await field(phone, 'Password').fill(password)
    await button(phone, 'Open').click()
  }
  async function reopen() {
    await button(phone, 'Back').click()
    await row(phone, name).click()
  }
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await pickFiles(phone, caseFile(name))
  await row(phone, name).click()

  await enter('old lantern')
  await expect(phone.getByText('Wrong password')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await enter('new lantern 7')
  await expect(heading(phone, 'Modern Test Identity')).toBeVisible()
  await expect(row(phone, 'Valid until')).toContainText('4 Apr 2034 at 04:04')
  expect(await phone.accessibilityViolations()).toEqual([])

  await reopen()
  await phone.getByRole('switch', { name: 'Remember password' }).click()
  await enter('new lantern 7')
  await expect(row(phone, 'Forget password')).toBeVisible()
  await reopen()
  await row(phone, 'Forget password').click()
  await reopen()
  await expect(field(phone, 'Password')).toBeVisible()
})

test('the signing check follows what the vault holds', async ({ phone }) => {
  const fixture = (name: string) =>
    madeFile(name, readFileSync(join(__dirname, '../fixtures/signing', name)))
  const certificate = fixture('distribution.cer')
  const dates = { created: '2024-01-01', expires: '2099-01-01' }
  const profile = makeProfile({
    name: 'Fleet',
    certificates: [certificate.buffer],
    devices: 5000,
    ...dates,
  })
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await pickFiles(phone, [
    madeFile('fleet.mobileprovision', profile),
    certificate,
    fixture('distribution.p12'),
  ])

  await row(phone, 'fleet.mobileprovision').click()
  await expect(phone.getByText('The private key is missing')).toBeVisible()
  await expect(row(phone, 'distribution.cer')).toContainText('Without its key · Harbour')
  expect(await phone.accessibilityViolations()).toEqual([])

  await row(phone, 'distribution.p12').click()
  await field(phone, 'Password').fill('lantern')
  await button(phone, 'Open').click()
  await expect(heading(phone, 'Profiles that depend on it')).toBeVisible()
  await expect(row(phone, 'fleet.mobileprovision')).toBeVisible()
  await button(phone, 'Back').click()
  await expect(phone.getByText('Ready to sign')).toBeVisible()
  await expect(row(phone, 'distribution.p12')).toContainText('With its private key')

  await phone.getByRole('radio', { name: 'Devices' }).click()
  await expect(phone.getByText('5,000 devices')).toBeVisible()
  expect(await phone.getByText(/^00008120-/).count()).toBeLessThan(200)
  await phone.getByRole('searchbox').fill(deviceId(4999).toLowerCase())
  await row(phone, deviceId(4999)).click()
  await expect.poll(phone.clipboard).toBe(deviceId(4999))
})

test('markup in a file runs no script and makes no request', async ({
  phone,
  context,
  baseURL,
}) => {
  const address = `${baseURL}/from-a-file`
  const requests: string[] = []
  context.on('request', (request) => request.url() === address && requests.push(request.url()))
  // A console error fails any test, so a script that ran would be noticed even without its request.
  const script = `<script>console.error('ran');fetch('${address}')</script>`
  const markup = `</td></div>${script}<img src='${address}'><meta http-equiv=refresh content='0;url=${address}'>`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9">${script}<image href="${address}" width="9" height="9"/></svg>`
  await addProject(phone, 'Harbour')
  await openFilesTab(phone, 'Harbour')
  await pickFiles(phone, [
    madeFile('a.json', JSON.stringify({ [markup]: markup })),
    madeFile('a.csv', `id,"${markup}"\n1,"${markup}"`),
    madeFile('a.svg', svg),
  ])

  await row(phone, 'a.svg').click()
  await expect(phone.getByRole('img', { name: 'a.svg' })).toHaveJSProperty('naturalWidth', 9)
  for (const name of ['a.json', 'a.csv']) {
    await button(phone, 'Back').click()
    await row(phone, name).click()
    const page = phone.frameLocator('iframe')
    await expect(page.getByText(markup)).toHaveCount(2)
    await expect(page.locator('main script, img, body meta')).toHaveCount(0)
  }
  expect(requests).toEqual([])
})

test.describe('with the sample vault', () => {
  test.use({ sample: true })

  test('every type of file opens', async ({ tablet }) => {
    const page = tablet.frameLocator('iframe')
    const shows = (locator: Locator) => () => expect(locator).toBeVisible()
    const plays = (tag: string) => () =>
      expect(tablet.locator(tag)).toHaveJSProperty('readyState', 4)

    const projects = {
      'Harbour API': {
        async 'fullchain.pem'() {
          await expect(row(tablet, '*.api.harbour.example')).toBeVisible()
          await tablet.getByRole('radio', { name: 'Harbour Sample Root' }).click()
          await expect(heading(tablet, 'Harbour Sample Root')).toBeVisible()
        },
        async 'nginx.conf'() {
          await expect(page.getByText('listen 443 ssl;')).toBeVisible()
          await button(tablet, 'File actions').click()
          await row(tablet, 'Copy contents').click()
          await expect.poll(tablet.clipboard).toContain('server {\n  listen 443 ssl;')
        },
        'service-account.json': shows(page.getByText('104857600123456789012')),
        async 'staging.sqlite'() {
          await button(tablet, 'Last page').click()
          await expect(tablet.getByText('201–240 of 240')).toBeVisible()
          await expect(page.getByRole('cell', { name: '240', exact: true })).toBeAttached()
          await tablet.getByText('Schema').click()
          await expect(row(tablet, 'takings')).toContainText('CREATE VIEW')
          expect(await tablet.accessibilityViolations()).toEqual([])
        },
      },
      'Harbour iOS': {
        'AppIcon.png': () =>
          expect(tablet.getByRole('img', { name: 'AppIcon.png' })).toHaveJSProperty(
            'naturalWidth',
            512,
          ),
        'AuthKey_SAMPLE7K2Q.p8': shows(row(tablet, 'SAMPLE7K2Q')),
        'distribution.p12': shows(row(tablet, 'Harbour distribution')),
        'ExportOptions.plist': shows(page.getByText('app-store-connect')),
        'Harbour App Store.mobileprovision': shows(tablet.getByText('Ready to sign')),
        'Harbour-2.4.0.ipa': shows(row(tablet, 'Info.plist')),
      },
      Storefront: {
        'hero-loop.webm': plays('video'),
        'order-chime.wav': plays('audio'),
        'LiberationSans-Bold.ttf': shows(page.getByRole('img', { name: 'Sphinx' })),
      },
      Infrastructure: {
        'dns-records.csv': shows(page.getByRole('cell', { name: 'Private, primary' })),
        'Recovery codes.pdf': shows(tablet.locator('canvas')),
        'Rotation runbook.docx': shows(page.getByText('Revoke the old key.')),
      },
      'Home lab': {
        'router-backup.tar.gz': shows(row(tablet, 'firewall')),
        'firmware-2.1.bin': shows(tablet.getByText(/^[\da-f]{64}$/)),
      },
    }

    for (const [project, files] of Object.entries(projects)) {
      await openFilesTab(tablet, project)
      for (const [name, check] of Object.entries(files)) {
        await row(tablet, name).click()
        await check()
        if (await tablet.locator('iframe').count())
          expect(await tablet.accessibilityViolations()).toEqual([])
        await button(tablet, 'Back').click()
      }
    }
    await expect.poll(tablet.scratchFiles).toEqual([])
  })
})
