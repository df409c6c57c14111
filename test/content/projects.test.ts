import { createLinks } from '@mortise/core/links/links'
import { exchange } from '../support/replica'
import { photo, shopOnTwoDevices } from './support'

const names = (projects) => projects.map(({ values }) => values.name)

test('names sort as people count, blind to case and accents', async () => {
  const { phone } = await shopOnTwoDevices()
  for (const name of ['app 10', 'Zebra', 'Éclair', 'App 2']) await phone.projects.create({ name })
  expect(names(phone.projects.list())).toEqual(['App 2', 'app 10', 'Éclair', 'Shop', 'Zebra'])
})

test('one save is one commit, and keeps a tag that arrived while the editor was open', async () => {
  const { phone, tablet, projectId } = await shopOnTwoDevices()
  const opened = phone.projects.open(projectId)
  await tablet.projects.save(projectId, opened, { tags: ['IOS', 'client'] })
  await exchange(phone, tablet)
  const details = { name: 'Store', tags: [' #iOS '], repos: ['git@github.com:o/r.git', 'O/R'] }
  const { summary } = await phone.projects.save(projectId, opened, details)
  expect(summary).toBe('Renamed Shop to Store and changed its tags and repositories')
  expect(phone.commits()).toHaveLength(3)
  const saved = phone.projects.open(projectId)
  expect(saved.values).toMatchObject({ name: 'Store', tags: ['client', 'ios'], repos: ['o/r'] })
  expect(await phone.projects.save(projectId, saved, { tags: ['iOS', 'client'] })).toBeNull()
  await phone.projects.save(projectId, saved, { tags: ['ios'] })
  expect(phone.projects.get(projectId).values).toMatchObject({ tags: ['ios'], repos: ['o/r'] })
  await expect(
    phone.projects.save(projectId, saved, { repos: ['nonsense'] }),
  ).rejects.toMatchObject({ code: 'invalid' })
})

test('tags filter and are suggested', async () => {
  const { projects } = (await shopOnTwoDevices()).phone
  await projects.create({ name: 'A', tags: ['web', 'backend'] })
  await projects.create({ name: 'B', tags: ['Web'] })
  expect(names(projects.list('name', ['WEB']))).toEqual(['A', 'B'])
  expect(names(projects.list('name', ['web', 'backend']))).toEqual(['A'])
  expect(projects.suggestTags('', [])).toEqual(['web', 'backend'])
  expect(projects.suggestTags('B', [])).toEqual(['backend', 'web'])
  expect(projects.suggestTags('', ['web'])).toEqual(['backend'])
  expect(projects.addMembers('tags', ['web'], 'Web, API,').members).toEqual(['web', 'api'])
  expect(projects.addMembers('tags', [], 'x'.repeat(41)).error).toMatch('40')
})

test('a picked cover stores nothing until it is saved, in one commit with the rest', async () => {
  const { phone, projectId } = await shopOnTwoDevices()
  const { projects } = phone
  const [picked, scaled] = [photo(), photo()]
  phone.platform.images.toJpeg = async () => scaled
  const picture = await projects.scaleCover(picked)
  expect(picked.release).toHaveBeenCalled()
  expect(scaled.release).toHaveBeenCalled()
  expect(phone.commits()).toHaveLength(1)

  const details = { picture, tags: ['web'], repos: ['o/r'] }
  const { summary } = await projects.save(projectId, projects.open(projectId), details)
  expect(summary).toBe('Changed the tags, repositories and cover of Shop')
  expect(phone.commits()).toHaveLength(2)
  const { cover } = projects.get(projectId).values
  expect(phone.log.items.get('attachment', cover).values.content.size).toBe(scaled.size)

  expect(await projects.save(projectId, projects.open(projectId), { cover })).toBeNull()
  await projects.save(projectId, projects.open(projectId), { cover: null })
  expect(projects.get(projectId).values).toMatchObject({ cover: null, tags: ['web'] })
})

test('what is still typed in the editor counts, and each field has its own error', async () => {
  const { projects } = (await shopOnTwoDevices()).phone
  const details = { name: 'Shop', tags: ['web'], repos: [], cover: null, picture: null }
  expect(projects.review(details, { tags: 'API', repos: 'github.com/o/r' })).toEqual({
    details: { ...details, tags: ['web', 'api'], repos: ['o/r'] },
    errors: {},
  })
  const { errors } = projects.review({ ...details, name: ' ' }, { tags: '', repos: 'nonsense' })
  expect(errors).toEqual({
    name: 'Give the project a name.',
    repos: expect.stringContaining('owner/name'),
  })
})

test('a link’s title follows its address until the user writes one, and only the web opens', async () => {
  const { phone, projectId } = await shopOnTwoDevices()
  const links = createLinks(phone)
  const { id } = await links.create(projectId, { url: 'example.org' })
  await links.save(links.open(id), { url: 'git@github.com:o/r.git' })
  expect(links.list(projectId)).toMatchObject([{ kind: 'repo', values: { title: 'o/r' } }])
  await links.save(links.open(id), { title: 'Source' })
  await links.save(links.open(id), { url: 'github.com/o/next' })
  expect(links.open(id).values.title).toBe('Source')

  phone.platform.sharing.openUrl = jest.fn()
  await links.visit('git@github.com:o/r.git')
  await expect(links.visit('tel:123')).rejects.toMatchObject({ code: 'invalid' })
  expect(phone.platform.sharing.openUrl.mock.calls).toEqual([['https://github.com/o/r']])
})

test('removing a tag leaves it if another device added it again after the editor opened', async () => {
  const { phone, tablet, projectId } = await shopOnTwoDevices()
  const retag = (tags) => tablet.projects.save(projectId, tablet.projects.open(projectId), { tags })
  await retag(['web'])
  await exchange(phone, tablet)
  const opened = phone.projects.open(projectId)
  await retag([])
  await retag(['web'])
  await exchange(phone, tablet)
  await phone.projects.save(projectId, opened, { tags: [] })
  expect(phone.projects.get(projectId).values.tags).toEqual(['web'])
})
