import { createAttachments } from '@mortise/core/files/attachments'
import { createLinks } from '@mortise/core/links/links'
import { setDeleted } from '@mortise/core/log/edits'
import { createNotes } from '@mortise/core/notes/notes'
import { projectRef } from '@mortise/core/projects/projects'
import { createSearch } from '@mortise/core/search/search'
import { exchange } from '../support/replica'
import { photo, shopOnTwoDevices, wait } from './support'

const marked = ({ text, ranges }) =>
  ranges.reduceRight(
    (all, { start, end }) => `${all.slice(0, start)}‹${all.slice(start, end)}›${all.slice(end)}`,
    text,
  )

function found(search, query) {
  return search.find(query).groups.flatMap(({ hits }) =>
    hits.map((hit) => {
      const { title, tags, snippet } = hit.details()
      return [title, ...tags, snippet].filter(Boolean).map(marked).join(' | ')
    }),
  )
}

describe('in a filled vault', () => {
  let search, decrypted
  beforeAll(async () => {
    const { phone, projectId } = await shopOnTwoDevices()
    await phone.projects.create({ name: 'Site', tags: ['payments', 'web'] })
    await phone.projects.create({ name: 'Ledger', tags: ['payments'] })
    for (const name of ['STRIPE_SECRET_KEY', 'MONKEY', 'MONGODB_URL', 'githubToken'])
      await phone.secrets.create(projectId, { name, value: 'payments hunter2' })
    await phone.secrets.create(projectId, { name: 'QUEUE', value: '1', environment: 'production' })
    await createLinks(phone).create(projectId, {
      url: 'example.org',
      title: 'Straße Cafe\u0301 İzmir',
    })
    await phone.files.add(projectId, [{ ...photo(), name: '인증서 ガイド.jpg'.normalize('NFD') }])
    const notes = createNotes(phone, createAttachments(phone))
    await notes.create(projectId, {
      title: 'Long',
      text: `${'Größe filler. '.repeat(9000)}\nAsk for zanzibar`,
    })
    await notes.create(projectId, {
      title: '手順',
      text: `本番環境の鍵 🚀\n![Photo](attachment:${'dead-'.repeat(7)}0)`,
    })
    await notes.create(projectId, {
      title: 'Hosts',
      text: '| Dublin | first |\n| Virginia | second |\n\nWait for\nquiet.\n\n## Then\n- [ ] Run `make deploy` **now**, per [the guide](https://wiki.example)',
    })
    decrypted = jest.spyOn(phone.key, 'openText')
    search = createSearch(phone)
    await search.ready()
  })

  test.each([
    ['payments', ['Site | ‹payments›', 'Ledger | ‹payments›']],
    ['stripe key', ['‹STRIPE›_SECRET_‹KEY›']],
    ['key', ['STRIPE_SECRET_‹KEY›', 'MON‹KEY›']],
    ...['shop stripe', 'stripe shop'].map((query) => [query, ['‹STRIPE›_SECRET_KEY']]),
    ['ledger stripe', []],
    ...['stripeSecretKey', 'stripesecretkey'].map((query) => [query, ['‹STRIPE›_‹SECRET›_‹KEY›']]),
    ...['SECRETKE', 'shop secretke'].map((query) => [query, ['STRIPE_‹SECRET›_‹KE›Y']]),
    ['mongodbkey', []],
    ['queue prod', ['‹QUEUE› | ‹prod›uction']],
    ['example.org', [expect.stringContaining('| ‹example›.‹org›')]],
    ['db', ['MONGO‹DB›_URL']],
    ['token', ['github‹Token›']],
    ...['strpie', 'sripe', 'xtripe', 'tsripe', 'striipe', 'srti'].map((typo) => [
      typo,
      ['‹STRIPE›_SECRET_KEY'],
    ]),
    ['izmir CAFÉ strasse', ['‹Straße› ‹Cafe\u0301› ‹İzmir›']],
    ['증서 ガイ', ['인‹증서› ‹ガイ›ド.jpg'.normalize('NFD')]],
    ['環境の', ['手順 | 本番‹環境の›鍵 🚀 Photo']],
    ['鍵 🚀', ['手順 | 本番環境の‹鍵› ‹🚀› Photo']],
    ['dublin', ['Hosts | ‹Dublin› · first']],
    ['deploy', ['Hosts | Run make ‹deploy› now, per the guide']],
    ['wiki', [expect.stringContaining('https://‹wiki›.example')]],
    ['wait', ['Hosts | ‹Wait› for quiet.']],
    ['zanzibar', ['Long | Ask for ‹zanzibar›']],
    ...['hunter2', 'dead', 'stripe zanzibar', '', ' .*( '].map((query) => [query, []]),
  ])('%j finds %j', (query, expected) => {
    expect(found(search, query)).toEqual(expected)
  })

  test('no secret’s value was decrypted', () => {
    const fields = decrypted.mock.calls.map(([place]) => place.replace(/\|.*\|/, ' '))
    expect(fields).toContain('secret name')
    expect(fields).not.toContain('secret value')
  })

  test('the total counts past the limit', () => {
    expect(search.find('payments', 1)).toMatchObject({
      total: 2,
      groups: [{ projectName: 'Site' }],
    })
  })
})

test('follows edits, deletes, restores and syncs without reading the vault again', async () => {
  const { phone, tablet, projectId } = await shopOnTwoDevices()
  const search = createSearch(phone)
  await search.ready()
  const listed = jest.spyOn(phone.log.items, 'ids')
  const { id } = await tablet.secrets.create(projectId, { name: 'ALPHA', value: '1' })
  await exchange(phone, tablet)
  expect(found(search, 'alpha')).toEqual(['‹ALPHA›'])
  await phone.secrets.save(phone.secrets.open(id), { name: 'OMEGA' })
  expect(found(search, 'alpha')).toEqual([])
  for (const item of [phone.secrets.open(id), projectRef(projectId)]) {
    await phone.log.commit('Deleted', [setDeleted(item, true)])
    expect(found(search, 'omega')).toEqual([])
    await phone.log.commit('Restored', [setDeleted(item, false)])
    expect(found(search, 'omega')).toEqual(['‹OMEGA›'])
  }
  expect(listed).not.toHaveBeenCalled()
})

test('waits while a sync keeps arriving, builds once it is quiet, and is dropped on lock', async () => {
  const { phone, tablet, projectId } = await shopOnTwoDevices()
  const cleanUps = []
  const many = jest.fn(phone.log.items.many)
  const log = { ...phone.log, items: { ...phone.log.items, many } }
  const search = createSearch({ ...phone, log, onLock: (cleanUp) => cleanUps.push(cleanUp) })
  for (let page = 0; page < 5; page++) {
    for (let at = 0; at < 50; at++)
      await tablet.secrets.create(projectId, { name: `KEY_${page}_${at}`, value: '1' })
    await exchange(phone, tablet)
    await wait(phone, 400)
  }
  expect(many).not.toHaveBeenCalled()
  await wait(phone, 1000)
  expect(search.find('key')).toMatchObject({ total: 250, complete: true })
  cleanUps.forEach((cleanUp) => cleanUp())
  expect(search.find('key').total).toBe(0)
})

test('a search before the index is built says so, and starts building it', async () => {
  const { phone } = await shopOnTwoDevices()
  const search = createSearch(phone)
  expect(search.find('shop')).toMatchObject({ total: 0, complete: false })
  await new Promise(search.revision.subscribe)
  expect(search.find('shop')).toMatchObject({ total: 1, complete: true })
})
