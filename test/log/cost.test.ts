import { setFields } from '@mortise/core/log/edits'
import { createReplica } from '../support/replica'
import { watchStatements } from '../support/statements'
import { edit } from './pair'

async function costs(commits) {
  const vault = createReplica('Phone')
  const { id: projectId } = await vault.projects.create({ name: 'Shop' })
  const refs = []
  for (let index = 0; index < 5; index++) {
    const { id } = await vault.secrets.create(projectId, { name: `KEY_${index}`, value: '' })
    refs.push({ entity: 'secret', id, projectId })
  }
  for (let index = 6; index < commits; index++) {
    await vault.log.commit('Edit', [setFields(refs[index % 5], { value: `v${index}` })])
  }
  const [ref] = refs
  const old = vault.history.ofItem(ref.id).entries.at(-1)
  const work = {
    save: () => edit(vault, ref, { value: 'saved' }),
    add: () => vault.secrets.create(projectId, { name: 'NEW', value: 'x' }),
    projectHistory: () => vault.history.ofProject(projectId),
    itemHistory: () => vault.history.ofItem(ref.id),
    restore: () => vault.history.restoreField(vault.history.diff(old.commitId).items[0].fields[0]),
  }
  const reports = {}
  for (const name in work) reports[name] = await watchStatements(vault.db, work[name])
  return reports
}

test('saving, History and restoring run the same statements at 500 and 50,000 commits, with no scan', async () => {
  const small = await costs(500)
  expect(await costs(50_000)).toEqual(small)
  for (const { statements, scans } of Object.values(small)) {
    expect(statements).toBeGreaterThan(0)
    expect(scans).toEqual([])
  }
}, 300_000)

test('a scan is noticed', async () => {
  const { db } = createReplica('Phone')
  const report = await watchStatements(db, () =>
    db.all('SELECT * FROM commits WHERE data = ?', ['x']),
  )
  expect(report.scans).toHaveLength(1)
})
