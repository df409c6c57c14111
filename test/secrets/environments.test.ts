import { exchange } from '../support/replica'
import { createShop } from './shop'

test('three files become three environments, and a gap is found and filled', async () => {
  const { phone, projectId } = await createShop('APP=v-shop')
  for (const [fileName, text] of [
    ['.env.production', 'DB=v-live'],
    ['.env.development', 'DB=v-test\nMAIL=v-mail'],
    ['.env.staging', 'DB=v-test\nMAIL=v-mail'],
  ])
    await phone.paste(text, phone.environments.suggest(projectId, fileName))

  const comparison = await phone.environments.compare(projectId)
  expect(comparison).toMatchObject({
    environments: ['development', 'staging', 'production'],
    gaps: 1,
  })
  expect(
    comparison.rows.map(({ name, state, cells }) => [
      name,
      state,
      cells.map((cell) => cell.variant),
    ]),
  ).toEqual([
    ['MAIL', 'missing', ['A', 'A', null]],
    ['DB', 'different', ['A', 'A', 'B']],
    ['APP', 'same', ['A', 'A', 'A']],
  ])
  expect(JSON.stringify(comparison)).not.toContain('v-')

  const [{ secretId }] = comparison.rows[0].sources
  await phone.environments.fill(secretId, 'production')
  await expect(phone.environments.fill(secretId, 'production')).rejects.toThrow('already there')
  expect(await phone.text({ environment: 'production' })).toBe(
    'APP=v-shop\nDB=v-live\nMAIL=v-mail\n',
  )
})

test('an import overrides a shared secret only where the value differs', async () => {
  const { phone, projectId } = await createShop('A=1\nB=1')
  await phone.paste('A=1\nB=2', 'production')
  expect(await phone.text()).toBe('A=1\nB=1\n')
  expect(await phone.text({ environment: 'production' })).toBe('A=1\nB=2\n')
  const rows = (environment) =>
    phone.secrets
      .listing({ projectId, environment })
      .rows.map(({ secret: { values }, override }) => [values.name, values.environment, override])
  expect(rows('production')).toEqual([
    ['B', 'production', 'Overrides shared'],
    ['A', null, null],
  ])
  expect(rows(null)).toEqual([
    ['A', null, null],
    ['B', null, 'Overridden in production'],
    ['B', 'production', 'Overrides shared'],
  ])
})

test('a secret added during a rename keeps its environment listed', async () => {
  const { phone, tablet, projectId } = await createShop()
  await phone.paste('A=1', 'prod')
  await exchange(phone, tablet)
  await phone.environments.rename(projectId, 'prod', 'production')
  await tablet.paste('B=2', 'prod')
  await exchange(phone, tablet)
  expect(phone.environments.list(projectId)).toEqual([
    { name: 'prod', secrets: 1 },
    { name: 'production', secrets: 1 },
  ])
})

test('removing one deletes its own secrets, and one Undo brings all back', async () => {
  const { phone, projectId } = await createShop('A=1')
  await phone.paste('B=2', 'qa')
  const { summary, commitId } = await phone.environments.remove(projectId, 'qa')
  expect(summary).toBe('Deleted the environment qa and its 1 secret')
  expect(phone.environments.list(projectId)).toEqual([])
  expect(phone.secrets.list(projectId)).toHaveLength(1)
  await phone.history.undo(commitId)
  expect(await phone.text({ environment: 'qa' })).toBe('A=1\nB=2\n')
})

test('names differ by more than case', async () => {
  const { phone, projectId } = await createShop()
  await phone.environments.add(projectId, ' qa ')
  await expect(phone.environments.add(projectId, 'QA')).rejects.toThrow('already has')
  await expect(phone.environments.add(projectId, 'shared')).rejects.toThrow('another name')
  await phone.paste('A=1', 'Qa')
  await phone.environments.rename(projectId, 'qa', 'QA')
  expect(phone.environments.list(projectId)).toEqual([{ name: 'QA', secrets: 1 }])
})
