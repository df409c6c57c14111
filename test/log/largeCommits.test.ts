import { exchange } from '../support/replica'
import { createPair } from './pair'

async function withImports() {
  const pair = await createPair()
  const { env } = pair.phone
  const scope = { projectId: pair.projectId, environment: null }
  const textOf = (value) =>
    Array.from({ length: 600 }, (_, index) => `KEY_${index}=${value}\n`).join('')
  const first = await env.import(await env.preview(scope, textOf('one')))
  await env.import(await env.preview(scope, textOf('two')))
  await exchange(pair.phone, pair.tablet)
  return { ...pair, scope, textOf, first }
}

test('History says the same of an import with its caption as without', async () => {
  const { phone, tablet, projectId } = await withImports()
  const { id } = phone.secrets.list(projectId).at(-1)
  const rows = (device) => [device.history.ofProject(projectId), device.history.ofItem(id)]
  expect(rows(phone).map(({ entries }) => entries.slice(0, 2))).toMatchObject([
    [
      { action: 'changed', paths: [0, 1, 2].map((n) => `KEY_${n} › Value`), moreItems: 597 },
      { action: 'created', paths: ['KEY_0', 'KEY_1', 'KEY_2'], summary: 'Imported 600 secrets' },
    ],
    [
      { action: 'changed', paths: ['KEY_599 › Value'], moreItems: 0 },
      { action: 'created', paths: ['KEY_599'], deviceName: 'Phone' },
    ],
  ])
  phone.db.run(`UPDATE commits SET data = '' WHERE length(data) > 10000`)
  tablet.db.run(`UPDATE captions SET sealed = 'damaged'`)
  expect(rows(tablet)).toEqual(rows(phone))
})

test('a restore that takes many slices starts again when the project changes under it', async () => {
  const { phone, projectId, scope, textOf, first } = await withImports()
  let added
  await phone.history.restoreProject(projectId, first.commitId, {
    onProgress(fraction) {
      if (fraction > 0.5) added ??= phone.secrets.create(projectId, { name: 'LATE', value: '' })
    },
  })
  expect(await added).toBeDefined()
  const { file } = await phone.env.export({ ...scope, format: 'env' })
  expect(file.text).toBe(`API_KEY=first\n${textOf('one')}`)
})
