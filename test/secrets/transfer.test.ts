import { exchange } from '../support/replica'
import { createShop, manyLines } from './shop'

async function everythingToBlog({ phone, projectId }, mode) {
  const { id } = await phone.projects.create({ name: 'Blog' })
  const ids = phone.secrets.list(projectId).map((secret) => secret.id)
  return { mode, projectId, ids, to: { projectId: id, environment: null } }
}

test('a move between projects carries every field, in one commit with one Undo', async () => {
  const shop = await createShop('A=1\nB=2')
  const { phone } = shop
  const details = { note: 'Live', kind: 'token', expiresAt: '2031-01-01' }
  await phone.secrets.save(phone.secrets.open(phone.idOf('A')), details)
  const move = await everythingToBlog(shop, 'move')
  const { receipt } = await phone.secrets.transfer(move)
  expect(receipt.summary).toBe('Moved 2 secrets to Blog')
  expect([await phone.text(), await phone.text(move.to)]).toEqual(['', 'A=1\nB=2\n'])
  expect(phone.secrets.list(move.to.projectId)[0].values).toMatchObject(details)
  await phone.history.undo(receipt.commitId)
  expect([await phone.text(), await phone.text(move.to)]).toEqual(['A=1\nB=2\n', ''])
})

test('a name clash or an unsettled value stays where it is, and is named', async () => {
  const shop = await createShop('CLASH=1\nRIVAL=0\nFINE=1')
  const { phone, tablet } = shop
  await phone.set('RIVAL', '1')
  await tablet.set('RIVAL', '2')
  await exchange(phone, tablet)
  const move = await everythingToBlog(shop, 'move')
  await phone.secrets.create(move.to.projectId, { name: 'CLASH', value: 'theirs' })
  expect((await phone.secrets.transfer(move)).skipped).toMatchObject([
    { name: 'CLASH', reason: 'nameTaken' },
    { name: 'RIVAL', reason: 'conflict' },
  ])
  expect(await phone.text()).toBe('CLASH=1\nRIVAL=2\n')
  expect(await phone.text(move.to)).toBe('CLASH=theirs\nFINE=1\n')
})

test('two selected secrets of one name are not merged', async () => {
  const shop = await createShop('A=1')
  await shop.phone.paste('A=2', 'production')
  expect(await shop.phone.secrets.transfer(await everythingToBlog(shop, 'copy'))).toMatchObject({
    receipt: null,
    skipped: [{ reason: 'selectedTwice' }, { reason: 'selectedTwice' }],
  })
})

test('a move between environments keeps the item, and so its history', async () => {
  const { phone, projectId } = await createShop('A=1')
  const ids = [phone.idOf('A')]
  await phone.secrets.transfer({
    mode: 'move',
    projectId,
    ids,
    to: { projectId, environment: 'qa' },
  })
  expect([phone.idOf('A', 'qa')]).toEqual(ids)
})

test('a value that syncs in during a long move is the one that moves', async () => {
  const shop = await createShop(manyLines(200))
  const { phone, tablet } = shop
  const move = await everythingToBlog(shop, 'move')
  await tablet.set('KEY_0', 'rotated')
  jest.spyOn(phone.platform.clock, 'breathe').mockImplementationOnce(() => exchange(phone, tablet))
  await phone.secrets.transfer(move)
  expect(await phone.text(move.to)).toBe(manyLines(200).replace('=0', '=rotated'))
})
