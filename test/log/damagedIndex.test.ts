import { createMemoryDatabases } from '@mortise/node/databases'
import { addProjects, createWorld, projectNames } from '../support/world'

test('an index row that is no longer JSON leads to a rebuild', async () => {
  const world = createWorld()
  const databases = createMemoryDatabases()
  const open = jest.spyOn(databases, 'open')
  const phone = await world.launch('Phone', { databases })
  await addProjects(phone, 'Shop')
  const [name] = open.mock.calls.find(([each]) => each.startsWith('vault'))
  databases.open(name).run(`UPDATE items SET heads = replace(heads, '[[', 'Z[')`)

  await phone.launch()
  expect(() => projectNames(phone)).toThrow(expect.objectContaining({ code: 'databaseDamaged' }))
  await world.settle()
  expect(phone.state).toMatchObject({ phase: 'failed', cause: 'databaseDamaged' })
  await phone.app.setup.rebuild()
  await world.settle()
  expect(projectNames(phone)).toEqual(['Shop'])
})
