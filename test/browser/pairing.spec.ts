import { TEST_SETUP_TOKEN } from '@mortise/dev/page/syncServer'
import { decodeQR } from 'qr/decode.js'
import { createScratchDatabase } from '../server/scratchDatabase'
import { spawnServer } from '../server/serverProcess'
import { expect, test as base } from './support/fixtures'
import { addProject, button, field, heading, row } from './support/steps'

const { DATABASE_URL } = process.env

const test = base.extend({
  async address({ baseURL, page, problems }, provide) {
    const database = await createScratchDatabase(DATABASE_URL)
    const server = await spawnServer({
      DATABASE_URL: database.url,
      SETUP_TOKEN: TEST_SETUP_TOKEN,
      ALLOWED_ORIGIN: baseURL,
    })
    problems.allowOrigin(server.address)
    await provide(server.address)
    // The apps go first, or they would report the server's going.
    await page.goto('about:blank')
    await server.end('SIGKILL')
    await database.drop()
    // Chromium logs each of the server's refusals as an error.
    expect(problems.take().filter((problem) => !/status of 40[13]/.test(problem))).toEqual([])
  },
})
test.skip(!DATABASE_URL, 'DATABASE_URL is not set')

const expectAccessible = async (device) =>
  expect(await device.accessibilityViolations()).toEqual([])

async function setUp(device, address, token) {
  await device.getByRole('radio', { name: 'First device' }).click()
  await field(device, 'Server address').fill(address)
  await field(device, 'Set-up token').fill(token)
  await button(device, 'Set up').click()
}

/** From the pixels, as a camera would. */
async function readQrCode(page, device) {
  const png = await device.getByRole('img', { name: 'Pairing QR code' }).screenshot()
  const pixels = await page.evaluate(async (bytes) => {
    const image = await createImageBitmap(new Blob([bytes]))
    const { width, height } = image
    const canvas = new OffscreenCanvas(width, height).getContext('2d')
    canvas.drawImage(image, 0, 0)
    return { width, height, data: canvas.getImageData(0, 0, width, height).data }
  }, new Uint8Array(png))
  return decodeQR(pixels)
}

test('a vault moves to a server, an Android device pairs by typing, and is revoked', async ({
  address,
  phone,
  launch,
  preview,
}) => {
  await addProject(phone, 'Harbour')
  await button(phone, 'Settings').click()
  await row(phone, 'Sync').click()
  await button(phone, 'Use your own server').click()
  await setUp(phone, address, 'a guess')
  await expect(phone.getByRole('alert')).toContainText('isn’t this server’s set-up token')
  await expectAccessible(phone)
  await setUp(phone, address, TEST_SETUP_TOKEN)
  await button(phone, 'Move the vault').click()
  await button(phone, 'Done').click()
  await button(phone, 'Back').click()
  await row(phone, 'Devices').click()
  await button(phone, 'Pair another device').click()
  await button(phone, 'Show a pairing code').click()
  await phone.resize({ width: 568, height: 320 })
  await expect(phone.getByRole('img', { name: 'Pairing QR code' })).toBeInViewport({ ratio: 1 })
  await phone.rotate()
  await button(phone, 'Copy the pairing code').click()
  await expect(phone.getByText(/^(10:00|9:\d\d)$/)).toBeVisible()
  const code = await phone.clipboard()
  await expectAccessible(phone)

  const tablet = await launch('tablet', { android: true, keychainDelayed: true })
  await row(tablet, 'Use your own server').click()
  await field(tablet, 'Server address').fill(new URL(address).host)
  await field(tablet, 'Pairing code').fill(code.slice(0, -1))
  await button(tablet, 'Pair this device').click()
  await expect(tablet.getByRole('alert')).toContainText('32 letters and digits')
  await field(tablet, 'Pairing code').fill(code.toLowerCase().replaceAll('-', ' '))
  await button(tablet, 'Pair this device').click()
  await expect(row(tablet, 'Harbour')).toBeVisible()
  await button(phone, 'Done').click()

  await button(phone, /^Revoke .*Tablet/i).click()
  await button(phone, 'Revoke access').click()
  await expect(button(phone, /^Revoke/)).toHaveCount(0)
  await expectAccessible(phone)
  await preview.advanceClock(5000)
  await button(tablet, /^Sync needs your decision/).click()
  await expect(heading(tablet, 'Access revoked')).toBeVisible()
  await expect(row(tablet, 'Harbour')).toBeVisible()
  await button(tablet, 'Pair this device again').click()
  await expect(field(tablet, 'Server address')).toHaveValue(address)
})

test('a device with projects of its own scans a code, and is asked before they are added', async ({
  address,
  page,
  phone,
  launch,
}) => {
  const tablet = await launch('tablet', { android: true })
  await phone.set({ keychainDelayed: true, cameraDenied: true })
  await row(tablet, 'Use your own server').click()
  await setUp(tablet, address, TEST_SETUP_TOKEN)
  await addProject(tablet, 'Theirs')
  await button(tablet, 'Settings').click()
  await row(tablet, 'Devices').click()
  await button(tablet, 'Pair another device').click()
  await button(tablet, 'Show a pairing code').click()

  await addProject(phone, 'Mine')
  await button(phone, /^Sync status/).click()
  await button(phone, 'Use your own server').click()
  await button(phone, 'Scan the QR code').click()
  await expect(phone.getByRole('alert')).toContainText('can’t use the camera')
  await phone.set({ cameraDenied: false })
  await button(phone, 'Scan the QR code').click()
  await expect(button(phone, 'Stop scanning')).toBeVisible()
  await phone.showCode('WIFI:S:Harbour;;')
  await expect(phone.getByRole('alert')).toContainText('isn’t a Mortise pairing code')
  await expectAccessible(phone)
  await phone.showCode(await readQrCode(page, tablet))

  await expect(heading(phone, `Join the vault in ${new URL(address).host}?`)).toBeVisible()
  await button(tablet, 'Done').click()
  await expect(row(tablet, 'Mine')).toHaveCount(0)
  await button(phone, 'Add my projects and sync').click()
  await expect(row(tablet, 'Mine')).toBeVisible()
  await button(phone, 'Done').click()
  await button(phone, 'Back').click()
  await expect(row(phone, 'Theirs')).toBeVisible()
})
