import { absorbVault } from '@mortise/core/absorb/absorb'
import { localSource } from '@mortise/core/absorb/source'
import { replaceCommit } from '@mortise/core/db/commits'
import { writeDraft } from '@mortise/core/db/drafts'
import {
  chunkPlace,
  openLocalChunk,
  sweepKilledImports,
  writeChunk,
} from '@mortise/core/files/chunks'
import { draftPlace } from '@mortise/core/vault/drafts'
import { createReplica } from '../support/replica'
import { sample } from './support'

async function withImage() {
  const replica = createReplica('Old', 1)
  const { id: project } = await replica.projects.create({ name: 'Harbour' })
  const picked = await replica.platform.scratch.create('logo.png')
  await picked.append(sample('really-a-png.pdf'))
  const { added } = await replica.files.add(project, [picked])
  return { replica, chunk: { entityId: added[0]!.id, index: 0 } }
}

it('re-seals drafts, and counts what would not open', async () => {
  const { replica, chunk } = await withImage()
  writeDraft(replica.db, 'good', replica.key.sealText(draftPlace('good'), '"half a thought"'))
  writeDraft(replica.db, 'bad', 'AAAA')
  await writeChunk(replica, { ...chunk, bytes: new Uint8Array(40) })
  const target = createReplica('New', 2)
  const { unopened } = await absorbVault(localSource(replica), target)
  expect(unopened).toEqual({ commits: 0, chunks: 1, drafts: 1 })
  expect(target.drafts.get('good')).toBe('half a thought')
})

it.each([
  ['damaged', (data: string) => data.slice(0, -8), { unreadable: 1 }],
  ['newer', () => '{"format":2}\n', { newer: 1 }],
])('keeps the chunks of a %s commit through an absorb and a sweep', async (_, alter, health) => {
  const { replica, chunk } = await withImage()
  const { id, data } = replica.commits().at(-1)!
  replaceCommit(replica.db, { id, data: alter(data) })
  replica.log.index.rebuild()
  await sweepKilledImports(replica)

  const target = createReplica('New', 2)
  await absorbVault(localSource(replica), target)
  await sweepKilledImports(target)
  expect(target.log.index.health()).toMatchObject(health)
  expect(await openLocalChunk(target, chunk)).not.toBeNull()
})

it('hands out no copy of contents that pass their tags but not their SHA-256', async () => {
  const { replica, chunk } = await withImage()
  const other = sample('really-a-png.pdf').fill(7, 30, 40)
  await writeChunk(replica, { ...chunk, bytes: replica.key.sealBytes(chunkPlace(chunk), other) })
  await expect(replica.files.share(chunk.entityId)).rejects.toMatchObject({ code: 'unreadable' })
})

it('heals a damaged commit without indexing the others again', async () => {
  const [phone, tablet] = [createReplica('Phone'), createReplica('Tablet')]
  await phone.projects.create({ name: 'Whole' })
  const { id } = await phone.projects.create({ name: 'Damaged' })
  const [whole, damaged] = phone.commits()
  await tablet.receive([whole, { id: damaged.id, data: damaged.data.slice(0, -8) }])

  const touched = new Set()
  tablet.subscribe(({ items }) => items.forEach((item) => touched.add(item.id)))
  expect((await absorbVault(localSource(phone), tablet)).healed).toBe(1)
  expect([tablet.projects.get(id).values.name, touched]).toEqual(['Damaged', new Set([id])])
})
