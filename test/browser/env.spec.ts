import { createHash } from 'node:crypto'
import { parse } from 'dotenv'
import { checkbox, commitsOf, openNewProject, radio, text, valuesOf } from './secretSteps'
import { expect, test } from './support/fixtures'
import { button, field, heading, lockNow, projectAction, row } from './support/steps'

const noise = (seed) => createHash('sha384').update(String(seed)).digest('base64')

function realisticEnv() {
  const pem = [
    '-----BEGIN PRIVATE KEY-----',
    ...Array.from({ length: 25 }, (_, line) => noise(line)),
    '-----END PRIVATE KEY-----',
  ]
  const services =
    'AUTH BILLING CACHE CDN CHAT EVENTS FLAGS GEO IMAGES LOGS MAIL METRICS ORDERS PUSH QUEUE SEARCH SMS STOCK TAX VIDEO'
  return [
    '# Harbour API',
    'export NODE_ENV=production',
    'PORT=8080 # behind the proxy',
    'EMPTY=',
    'PADDED="  two spaces  "',
    'GREETING="Grüße, it\'s 東京 🔑"',
    `QUOTED='say "hello"'`,
    `ADMIN_HASH='$2b$12$abc/DEF.ghi$'`,
    'COLOUR="#4f5fe0"',
    String.raw`WINDOWS_PATH='C:\new\table'`,
    `SERVICE_ACCOUNT='${JSON.stringify({ type: 'service_account', private_key: pem.join('\n') })}'`,
    `ESCAPED_KEY="${pem.join('\\n')}"`,
    '# Signs sessions',
    `PRIVATE_KEY="${pem.join('\n')}"`,
    ...services
      .split(' ')
      .flatMap((name) => [
        '',
        `# ${name}`,
        `${name}_URL=https://user:p%40ss@${name.toLowerCase()}.example/v1?a=1&b=2`,
        `${name}_KEY=${noise(name)}==`,
        `${name}_PASSWORD='p$${noise(name).slice(0, 8)} #\${HOME}'`,
        `${name}_OPTIONS={"retries":3,"name":"${name}"}`,
        `${name}_TIMEOUT = 30`,
        `${name}_ENABLED=true`,
      ]),
  ].join('\n')
}

const chooseFile = (device, name, buffer) =>
  device.chooseFiles(button(device, 'Choose a file'), { name, mimeType: 'text/plain', buffer })

test('acceptance check 3: three secrets are copied as .env, and cleared after 15 seconds', async ({
  phone,
  preview,
}) => {
  await button(phone, 'Settings').click()
  await row(phone, 'Clear clipboard').click()
  await radio(phone, '15 seconds').click()
  await button(phone, 'Back').click()
  await openNewProject(phone, { API_KEY: 'abc', GREETING: 'hello there', COLOUR: '#fff' })
  await projectAction(phone, 'Copy as .env')
  await expect(text(phone, 'GREETING="hello there"')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Copy').click()
  await expect(text(phone, 'Clears from the clipboard in 15 seconds')).toBeVisible()
  expect(await phone.clipboard()).toBe('API_KEY=abc\nGREETING="hello there"\nCOLOUR="#fff"\n')
  await preview.advanceClock(15_000)
  await expect.poll(phone.clipboard).toBe('')
})

test('acceptance check 4: a paste previews A and B, and lists one skipped line', async ({
  phone,
}) => {
  const projectId = await openNewProject(phone)
  const before = await commitsOf(phone, projectId)
  await button(phone, 'Paste a .env').click()
  await field(phone, 'Contents').fill('export A=1\nB="x y"\n#c\nbad line')
  await lockNow(phone)
  await button(phone, 'Unlock').click()

  await expect(checkbox(phone, /New$/)).toHaveText([/^A/, /^B/])
  await expect(phone.getByText(/^Line \d/)).toHaveText(['Line 4: It isn’t of the form KEY=value.'])
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, 'Import').click()
  await expect(row(phone, 'B')).toBeVisible()
  expect(await valuesOf(phone, projectId)).toEqual({ A: '1', B: 'x y' })
  expect(await commitsOf(phone, projectId)).toEqual(['Imported 2 secrets', ...before])
})

test('a 200-line .env pasted on the phone is copied out on the tablet with every value intact', async ({
  phone,
  tablet,
}) => {
  const pasted = realisticEnv()
  expect(pasted.split('\n')).toHaveLength(200)
  await openNewProject(phone)
  await phone.setClipboard(pasted)
  await button(phone, 'Paste a .env').click()
  await button(phone, 'Paste').click()
  await button(phone, 'Import').click()

  await expect(row(tablet, 'Harbour')).toContainText('132 secrets')
  await row(tablet, 'Harbour').click()
  await projectAction(tablet, 'Copy as .env')
  await expect(heading(tablet, 'What will read this file?')).toBeVisible()
  await expect(button(tablet, 'Copy')).toBeHidden()
  await row(tablet, 'Python').click()
  await button(tablet, 'Dismiss').click()
  await row(tablet, 'Read by').click()
  await radio(tablet, /^Node dotenv/).click()
  await expect(row(tablet, 'Read by')).toContainText('Node')
  await button(tablet, 'Copy').click()
  await expect(text(tablet, 'Copied 132 secrets')).toBeVisible()
  expect(Object.entries(parse(await tablet.clipboard()))).toEqual(Object.entries(parse(pasted)))
})

test('a UTF-16 file is compared with the project, and a row can be left out', async ({ phone }) => {
  const projectId = await openNewProject(phone, {
    SAME: '1',
    CHANGED: 'old',
    KEPT: 'mine',
    'not a key': 'x',
  })
  await projectAction(phone, 'Import .env')
  await chooseFile(phone, '.env', Buffer.from('CITY=Zürich', 'latin1'))
  await expect(phone.getByRole('alert')).toContainText('UTF-8')

  const file = '\uFEFFSAME=1\r\nCHANGED=new\r\nKEPT=theirs\r\nCITY=Zürich\r\nTWICE=1\r\nTWICE=2\r\n'
  await chooseFile(phone, '.env', Buffer.from(file, 'utf16le'))
  await expect(checkbox(phone, /hidden/)).toHaveText([
    /Same$/,
    /Changed$/,
    /Changed$/,
    /New$/,
    /Conflict$/,
  ])
  await checkbox(phone, /^KEPT/).click()
  await button(phone, 'Show values').click()
  await expect(text(phone, 'Zürich')).toBeVisible()
  await button(phone, 'Import').click()
  await expect(text(phone, 'Imported 3 secrets')).toBeVisible()
  expect(await valuesOf(phone, projectId)).toMatchObject({
    CHANGED: 'new',
    KEPT: 'mine',
    CITY: 'Zürich',
    TWICE: '2',
  })

  await projectAction(phone, 'Copy as .env')
  await expect(phone.getByText('“not a key” is left out')).toBeVisible()
  expect(await phone.clipboard()).toBe('')
})

test('three files become three environments, and production is shared once its gap is filled', async ({
  phone,
}) => {
  await openNewProject(phone, { APP: 'harbour', LOG: 'debug' })
  for (const [environment, contents] of Object.entries({
    development: 'DB=pg-local\nMAIL_KEY=mail-123',
    staging: 'DB=pg-staging\nMAIL_KEY=mail-123',
    production: 'DB=pg-live\nLOG=warn',
  })) {
    await projectAction(phone, 'Import .env')
    await chooseFile(phone, `.env.${environment}`, Buffer.from(contents))
    await button(phone, 'Import').click()
    await expect(text(phone, `Imported 2 secrets into ${environment}`)).toBeVisible()
    await button(phone, 'Dismiss').click()
  }
  await checkbox(phone, 'production').click()
  await lockNow(phone)
  await button(phone, 'Unlock').click()
  await expect(row(phone, 'LOG')).toContainText('Overrides shared')

  await button(phone, 'Compare environments').click()
  await expect(button(phone, /: Missing$/)).toHaveAccessibleName('MAIL_KEY in production: Missing')
  await expect(phone.locator('body')).not.toContainText(/pg-|mail-123/)
  expect(await phone.accessibilityViolations()).toEqual([])
  await button(phone, /^Fill from development/).click()
  await expect(text(phone, '4 keys · no gaps')).toBeVisible()
  await button(phone, 'Dismiss').click()
  await button(phone, 'Back').click()

  await projectAction(phone, 'Copy as .env')
  async function shared(format, name) {
    await radio(phone, format).click()
    await button(phone, 'Share').click()
    const file = await phone.download(row(phone, `Share ${name}`))
    expect(file.name).toBe(name)
    return file.buffer.toString()
  }
  const production = { APP: 'harbour', DB: 'pg-live', LOG: 'warn', MAIL_KEY: 'mail-123' }
  expect(parse(await shared('.env', '.env.production'))).toEqual(production)
  expect(JSON.parse(await shared('JSON', 'Harbour.production.json'))).toEqual(production)
  expect(await shared('.env.example', '.env.example')).toBe('APP=\nDB=\nLOG=\nMAIL_KEY=\n')
})

test('an environment is added, renamed, given a value of its own and deleted', async ({
  phone,
}) => {
  const projectId = await openNewProject(phone)
  await projectAction(phone, 'Environments')
  await button(phone, 'New environment').click()
  await field(phone, 'Name').fill('Shared')
  await button(phone, 'Save').click()
  await expect(phone.getByRole('alert')).toContainText('Choose another name')
  await button(phone, 'staging').click()
  await button(phone, 'Save').click()

  await button(phone, 'Rename staging').click()
  await field(phone, 'Name').fill('qa')
  await button(phone, 'Save').click()
  await expect(button(phone, 'Rename qa')).toBeVisible()
  expect(await phone.accessibilityViolations()).toEqual([])

  await phone.withVault(
    ({ secrets }, id) =>
      secrets.create(id, { name: 'DB', value: 'pg-live', environment: 'production' }),
    projectId,
  )
  await row(phone, 'Compare environments').click()
  await button(phone, 'DB in qa: Missing').click()
  await row(phone, 'Enter a value of its own').click()
  await field(phone, 'Value').fill('pg-qa')
  await button(phone, 'Save').click()
  await expect(button(phone, 'DB in qa: Different, Value A')).toBeVisible()
  await button(phone, 'Back').click()
  await button(phone, 'Delete qa').click()
  await button(phone, 'Delete environment').click()
  await expect(text(phone, 'Deleted the environment qa and its 1 secret')).toBeVisible()
})

test('a name that is held twice has to be settled before an export', async ({ phone }) => {
  await phone.withVault(
    async ({ secrets, trash }, projectId) => {
      const [first] = secrets.list(projectId)
      await trash.delete([first])
      await secrets.create(projectId, { name: 'KEY', value: '2' })
      await trash.restore(first)
    },
    await openNewProject(phone, { KEY: '1' }),
  )
  await projectAction(phone, 'Copy as .env')
  await expect(phone.getByText('More than one secret is named KEY.')).toBeVisible()
  await expect(button(phone, 'Copy')).toBeHidden()
  await button(phone, 'Settle').click()
  await expect(heading(phone, 'Copy as .env')).toBeHidden()
  await button(phone, 'Back').click()
  await expect(row(phone, 'KEY')).toHaveText([/Same name twice/, /Same name twice/])
})
