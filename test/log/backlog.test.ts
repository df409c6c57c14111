import { receiveCommits } from '@mortise/core/db/commits'
import { createPair, edit, valueOf } from './pair'

async function withBacklog() {
  const { phone, tablet, projectId, ref } = await createPair()
  for (let index = 1; index <= 600; index++) await edit(phone, ref, { value: `v${index}` })
  receiveCommits(tablet.db, phone.commits())
  const catchUp = () => tablet.log.index.catchUp({ pullFinished: true })
  return { tablet, projectId, ref, catchUp }
}

test('two catch-ups and a save at the same time index each commit once', async () => {
  const { tablet, projectId, ref, catchUp } = await withBacklog()
  const both = Promise.all([catchUp(), catchUp()])
  await tablet.secrets.create(projectId, { name: 'MEANWHILE', value: '' })
  await both
  expect(valueOf(tablet, ref)).toBe('v600')
  const shown = tablet.db.all('SELECT * FROM items ORDER BY id')
  tablet.log.index.rebuild()
  expect(tablet.db.all('SELECT * FROM items ORDER BY id')).toEqual(shown)
})

test('commits that were decrypted before a lock stay in the backlog', async () => {
  const { tablet, catchUp } = await withBacklog()
  const running = catchUp()
  tablet.key.release()
  await expect(running).rejects.toMatchObject({ code: 'locked' })
  expect(tablet.log.index.health().unindexed).toBe(600)
})
