import { startDecoy } from '../security/decoy'
import { MARKER, reveals } from '../security/marker'
import { press, version } from './historySteps'
import { secretAction } from './secretSteps'
import { madeFile, openFilesTab, pickFiles } from './support/files'
import { expect, test } from './support/fixtures'
import { addProject, button, field, lockNow, projectAction, row } from './support/steps'

const PROJECT = `Project ${MARKER}`
const SECRET = `KEY_${MARKER.toUpperCase()}`
const VALUE = `value${MARKER}`

let decoy
test.beforeEach(async () => (decoy = await startDecoy()))
test.afterEach(() => decoy.stop())

const tab = (device, name) => device.getByRole('tab', { name })
const webView = (device) => device.frameLocator('iframe').getByRole('main')
const shown = (device, text) => device.getByText(text).filter({ visible: true }).first()

/** The markup, hidden parts and labels included, and what is typed, in a frame and all below it. */
async function contentsOf(frame) {
  const own = await frame.evaluate(() => [
    location.href,
    document.documentElement.outerHTML,
    document.documentElement.textContent,
    Array.from(document.querySelectorAll('input, textarea'), (input) => input.value),
  ])
  return [own, await Promise.all(frame.childFrames().map(contentsOf))]
}

const holdsMarker = async (device) =>
  reveals([await contentsOf(device.frame()), await device.scratchFiles()])

/** Locks once `content` shows, and unlocks again. */
async function expectLockToClear(device, content) {
  await expect(content).toBeVisible()
  expect(await holdsMarker(device)).toBe(true)
  await lockNow(device)
  await expect(button(device, 'Unlock')).toBeVisible()
  expect(await holdsMarker(device)).toBe(false)
  expect(await device.locator('iframe, img, canvas, video, audio').count()).toBe(0)
  await button(device, 'Unlock').click()
}

async function addContent(device, text) {
  const projectId = await addProject(device, PROJECT, { [SECRET]: VALUE })
  await device.withVault(
    async ({ notes, links }, { projectId, text, url, marker }) => {
      await notes.create(projectId, { title: `Note ${marker}`, text })
      await links.create(projectId, { title: `Link ${marker}`, url })
      await links.create(projectId, { url: `${url}/untitled` })
    },
    { projectId, text, url: `${decoy.address}/${MARKER}`, marker: MARKER },
  )
}

test('a lock leaves nothing of a list, editor, sheet or toast in the page', async ({ phone }) => {
  await addContent(phone, MARKER)
  await expectLockToClear(phone, row(phone, PROJECT))
  await button(phone, 'Search').click()
  await phone.getByRole('searchbox').fill(MARKER)
  await expectLockToClear(phone, shown(phone, SECRET))
  await expect(phone.getByRole('searchbox')).toHaveValue(MARKER)
  await button(phone, 'Back').click()

  await row(phone, PROJECT).click()
  await row(phone, SECRET).click()
  await expectLockToClear(phone, shown(phone, VALUE))
  await button(phone, `Copy ${SECRET}`).click()
  await expectLockToClear(phone, shown(phone, `Copied ${SECRET}`))
  await button(phone, `More for ${SECRET}`).click()
  await expectLockToClear(phone, phone.getByRole('dialog'))
  await projectAction(phone, 'Delete')
  await expectLockToClear(phone, button(phone, 'Delete project'))

  await secretAction(phone, SECRET, 'Edit')
  await field(phone, 'Note').fill(MARKER)
  await expectLockToClear(phone, field(phone, 'Note'))
  await button(phone, 'Save').click()
  await expectLockToClear(phone, button(phone, 'Undo'))

  await projectAction(phone, 'History')
  await row(phone, `Added ${SECRET}`).click()
  await press(version(phone, 'Value after'), 'Show')
  await expectLockToClear(phone, shown(phone, VALUE))
  await button(phone, 'Back').click()
  await button(phone, 'Back').click()
  await projectAction(phone, 'Copy as .env')
  await expectLockToClear(phone, shown(phone, `${SECRET}=${VALUE}`))
})

test('a lock leaves nothing of a sidebar, web view or viewer in the page', async ({ tablet }) => {
  await addContent(tablet, MARKER)
  await openFilesTab(tablet, PROJECT)
  await pickFiles(tablet, [
    madeFile(`${MARKER}.png`, await tablet.screenshot()),
    madeFile('table.csv', `name,value\n${MARKER},1\n`),
  ])
  await row(tablet, `${MARKER}.png`).click()
  await expectLockToClear(tablet, tablet.getByRole('img', { name: `${MARKER}.png` }))
  await button(tablet, 'Back').click()
  await row(tablet, 'table.csv').click()
  await expectLockToClear(tablet, webView(tablet).getByText(MARKER))
  await button(tablet, 'Back').click()

  await tab(tablet, 'Links').click()
  await expectLockToClear(tablet, row(tablet, `Link ${MARKER}`))
  await tab(tablet, 'Notes').click()
  await row(tablet, `Note ${MARKER}`).click()
  await expectLockToClear(tablet, webView(tablet).getByText(MARKER))
  await field(tablet, 'Text').fill(`Typed ${MARKER}`)
  await expectLockToClear(tablet, field(tablet, 'Text'))
})

test('no address in a note, link or file is contacted', async ({ phone, problems }) => {
  const { address } = decoy
  const markup = `<img src='${address}/a'><link rel=preconnect href='${address}'><script src='${address}/b'></script>`
  await addContent(phone, `![Chart](${address}/chart.png)\n\n${address}/bare\n\n${markup}`)
  const files = {
    'page.html': `<!doctype html>${markup}`,
    'table.csv': `name,markup\nOne,${markup}\n`,
    'data.json': JSON.stringify({ $schema: address, markup }),
    'list.plist': `<?xml version="1.0"?><!DOCTYPE plist SYSTEM "${address}/c"><plist><array><string>${address}</string></array></plist>`,
  }
  await openFilesTab(phone, PROJECT)
  await pickFiles(
    phone,
    Object.entries(files).map(([name, text]) => madeFile(name, text)),
  )
  for (const name of Object.keys(files)) {
    await row(phone, name).click()
    await expect(webView(phone)).toContainText(address)
    await button(phone, 'Back').click()
  }
  await tab(phone, 'Links').click()
  await expect(row(phone, `Link ${MARKER}`)).toBeVisible()
  await tab(phone, 'Notes').click()
  await row(phone, `Note ${MARKER}`).click()
  await expect(webView(phone)).toContainText(`${address}/bare`)
  expect([problems.take(), decoy.connections(), await phone.openedUrls()]).toEqual([[], 0, []])

  const loadImage = (element, src) =>
    new Promise((onerror) => element.append(Object.assign(new Image(), { src, onerror })))
  await test.step('a page’s policy would stop markup that got through', async () => {
    await webView(phone).evaluate(loadImage, address)
    await expect.poll(() => problems.take().join()).toContain('Content Security Policy')
    expect(decoy.connections()).toBe(0)
  })
  await test.step('a request from the app would have been noticed', async () => {
    await phone.locator('body').evaluate(loadImage, address)
    await expect.poll(problems.take).toContain(`Request to ${address}/`)
    expect(decoy.connections()).toBeGreaterThan(0)
  })
})
