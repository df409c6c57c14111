import { createHash } from 'node:crypto'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { entityRule, setOf } from '@mortise/core/entities/entities'
import { describeServer } from '../server/harness'
import { createWorld } from '../support/world'
import { APP_TOUR } from './appTour'
import { startDecoy } from './decoy'
import { MARKER, reveals } from './marker'
import { EXPIRY, P12_PASSWORD, PDF, UNMARKED_FIELDS, VAULT_TOUR } from './vaultTour'
import { startWatch } from './watch'

let decoy, watch, sockets
const countSocket = () => sockets++

beforeEach(async () => {
  decoy = await startDecoy()
  watch = startWatch()
  sockets = 0
  subscribe('net.client.socket', countSocket)
})

afterEach(() => {
  unsubscribe('net.client.socket', countSocket)
  watch.stop()
  decoy.stop()
})

async function walk(steps, facade, tour) {
  expect(Object.keys(steps).sort()).toEqual(Object.keys(facade).sort())
  for (const step of Object.values(steps)) {
    await step(facade, tour)
    await tour.world.settle()
    watch.readDisks()
  }
}

async function fillVault(options) {
  const world = createWorld()
  const phone = await watch.launch(world, options)
  const { id: projectId } = await phone.vault.projects.create({ name: MARKER })
  const tour = { world, phone, projectId, watch, decoy: decoy.address }
  await walk(VAULT_TOUR, phone.vault, tour)
  return tour
}

async function takeWholeTour(server = null) {
  const tour = await fillVault()
  await walk(APP_TOUR, tour.phone.app, { ...tour, server })
  expect(watch.reported).toEqual([])
  return tour
}

function leaks() {
  const keys = new Map(watch.sealings.map(({ key }) => [key.toString('hex'), key]))
  const digest = createHash('sha256').update(PDF).digest()
  return [
    ...Object.entries({ MARKER, EXPIRY, P12_PASSWORD, digest }).flatMap(([name, secret]) =>
      watch.placesThatReveal(secret).map((place) => `${name} in ${place}`),
    ),
    ...Array.from(keys.values())
      .flatMap((key) => watch.placesThatReveal(key))
      .filter((place) => place !== 'keyStore')
      .map((place) => `A key in ${place}`),
  ]
}

test('after every feature is used, no content or key was stored, sent or logged', async () => {
  const { projectId } = await takeWholeTour()
  expect(leaks()).toEqual([])
  expect(watch.placesThatReveal(projectId)).toEqual(['change events', 'cloud', 'databases'])
  expect(watch.placesThatReveal('Expiring soon')).toEqual(['reminders'])
  expect(watch.placesThatReveal('clipboardClearSec')).toEqual(['preferences'])
  expect(watch.placesThatReveal(watch.sealings[0].key)).toEqual(['keyStore'])
})

describeServer('through a server', (site) => {
  test('no content or key reaches its requests, tables or log, and nothing else is contacted', async () => {
    const { projectId } = await takeWholeTour(site.address)
    watch.record('server tables', await site.database.dump())
    watch.record('server log', site.logged)
    expect(leaks()).toEqual([])
    expect(watch.placesThatReveal(projectId)).toContain('server tables')
    expect(watch.placesThatReveal('/enrol/pair')).toEqual(['fetch', 'server log'])
    expect(watch.requested.filter((url) => !url.startsWith(`${site.address}/`))).toEqual([])
    expect(decoy.connections()).toBe(0)
  })
})

test('with a cipher that hides nothing, the marker is found wherever sealed bytes go', async () => {
  const { crypto } = (await watch.launch(createWorld())).platform
  const cipher = () => ({
    seal: (nonce, _place, plain) => Buffer.concat([nonce, plain, Buffer.alloc(16)]),
    open: (_place, sealed) => Buffer.from(sealed.subarray(12, -16)),
  })
  await fillVault({ crypto: { ...crypto, cipher } })
  expect(watch.placesThatReveal(MARKER)).toEqual(['backup', 'cloud', 'databases', 'disk'])
})

test('the tour puts the marker in every declared field that can hold it', async () => {
  await fillVault()
  const marked = watch.sealings
    .filter((sealing) => sealing.marked)
    .map(({ place }) => place.split('|'))
    .map(([entity, , field]) => `${entity}.${setOf(field) ?? field}`)
  const declared = Object.entries(UNMARKED_FIELDS).flatMap(([entity, unmarked]) => {
    const { fields, sets } = entityRule(entity)
    const names = Object.keys({ ...fields, ...sets }).filter((name) => !unmarked.includes(name))
    return names.map((name) => `${entity}.${name}`)
  })
  expect(declared).toContain('secret.value')
  expect(declared.filter((name) => !marked.includes(name))).toEqual([])
})

test('a store sees only ids, clocks and the graph, and not which fields changed', async () => {
  const { world } = await fillVault()
  const id = expect.stringMatching(/^[\da-f-]+$/)
  const clear = { format: 1, keyId: id, id, device: id, clock: id }
  const headers = world.cloud.raw().commits.map(({ data }) => JSON.parse(data.split('\n')[0]))
  expect(headers.length).toBeGreaterThan(20)
  for (const header of headers)
    expect(header).toEqual({ ...clear, parents: expect.arrayOf(id), touches: expect.arrayOf(id) })
  expect(watch.placesThatReveal('expiresAt')).toEqual(['databases'])
})

test('every sealing has a 256-bit key, a nonce of its own and a place', async () => {
  await takeWholeTour()
  for (const { key, nonce, place } of watch.sealings) {
    expect([key.length * 8, nonce.length * 4]).toEqual([256, 96])
    expect(place).toMatch(/^\w+\|[^|]+\|[^|]+$/)
  }
  expect(new Set(watch.sealings.map(({ nonce }) => nonce)).size).toBe(watch.sealings.length)
  expect(watch.sealings.length).toBeGreaterThan(100)
})

test('a vault that syncs through iCloud opens no connection', async () => {
  await takeWholeTour()
  expect([watch.requested.length, sockets, decoy.connections()]).toEqual([0, 0, 0])
  await (await watch.launch(createWorld())).platform.fetch(decoy.address, {})
  expect([watch.requested.length, sockets, decoy.connections()]).toEqual([1, 1, 1])
})

test('a lock drops the key, the search index and decrypted files', async () => {
  const { phone, projectId } = await fillVault()
  const { vault } = phone
  const { files, attachments, search, expiry, history, drafts } = vault
  const { cover } = vault.projects.open(projectId).values
  const pdf = files.list(projectId).find(({ values }) => values.content.type === 'pdf')
  const source = files.source(pdf.id)
  const reads = {
    projects: () => vault.projects.list(),
    tags: () => vault.projects.tags(),
    secrets: () => vault.secrets.listing({ projectId, environment: null }),
    notes: () => vault.notes.list(projectId),
    file: () => source.read(0, 100),
    cover: () => attachments.dataUri(cover),
    search: () => search.find(MARKER).groups,
    expiry: () => expiry.list(),
    history: () => history.ofProject(projectId),
    draft: () => drafts.get(`note:${projectId}`),
  }
  async function revealing() {
    const answers = await Promise.allSettled(Object.values(reads).map(async (read) => read()))
    return Object.keys(reads).filter((_name, index) => reveals(answers[index]))
  }
  expect(await revealing()).toEqual(Object.keys(reads))
  phone.app.lock()
  expect(await revealing()).toEqual([])
})
