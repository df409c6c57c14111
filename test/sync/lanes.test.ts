import { addChunks, countUnsentFiles } from '@mortise/core/db/chunks'
import { createCell } from '@mortise/core/lib/observable'
import { StoreError } from '@mortise/core/ports/syncStore'
import { headerFor } from '@mortise/core/setup/header'
import { createEngine } from '@mortise/core/sync/engine'
import { ICLOUD } from '@mortise/core/sync/places'
import { addFile, noise } from '../files/support'
import { createReplica } from '../support/replica'
import { createPair, createWorld } from '../support/world'

async function engineWith(step) {
  const world = createWorld()
  const { platform, faults } = world.device('Phone')
  const replica = createReplica('Phone')
  const header = await platform.cloud.claim(headerFor(replica.vaultId, replica.key))
  const status = createCell(null)
  const engine = createEngine({ platform, db: replica.db, header, joined: false, status })
  engine.attach(replica.log)
  engine.addLane({ step })
  engine.setLink({ choice: ICLOUD, account: faults.cloud.account })
  await world.settle()
  return { world, replica, engine, status, faults }
}

test('a transfer that is stuck holds up no edit', async () => {
  const { world, replica, status } = await engineWith(() => new Promise(() => {}))
  await replica.projects.create({ name: 'A' })
  await world.settle()
  expect(world.cloud.raw().commits).toHaveLength(1)
  expect(status.get()).toMatchObject({ state: 'syncing', pending: 0 })
})

test('a lane’s failure shows in the status and backs off, while edits go on', async () => {
  const step = jest.fn().mockRejectedValueOnce(new StoreError('quota')).mockResolvedValue(false)
  const { world, replica, status } = await engineWith(step)
  await replica.projects.create({ name: 'A' })
  await world.settle()
  expect(status.get()).toMatchObject({ pending: 0, problem: { cause: 'quota' } })
  expect(step).toHaveBeenCalledTimes(1)
  await world.pass(2000)
  expect(status.get().state).toBe('idle')
})

test('lanes get no store that isn’t this vault’s', async () => {
  const step = jest.fn().mockResolvedValue(false)
  const { world, engine, faults } = await engineWith(step)
  expect(engine.store()).not.toBeNull()
  step.mockClear()
  faults.cloud.account = 'someone-else'
  engine.request()
  await world.pass(600_000)
  expect([engine.store(), step.mock.calls]).toEqual([null, []])
})

describe('the last record pushed', () => {
  const record = { entityId: 'file', index: 0, bytes: new Uint8Array(40) }
  const pushOnce = () => jest.fn().mockImplementationOnce((store) => store.push([], [record]))

  test('exposes a rollback that the token survives', async () => {
    const { world, replica } = await engineWith(pushOnce())
    addChunks(replica.db, [record], 'synced')
    world.cloud.rollBack({ ...world.cloud.snapshot(), records: new Map() })
    await world.settle()
    expect(countUnsentFiles(replica.db)).toBe(1)
  })

  test('does not vouch for one that was lost before it was pushed', async () => {
    const { world, replica, engine } = await engineWith(pushOnce())
    addChunks(replica.db, [record], 'synced')
    const step = jest
      .fn()
      .mockImplementationOnce((store) => store.push([], [{ ...record, index: 1 }]))
    engine.addLane({ step })
    await engine.now()
    await world.settle()
    await world.cloud.connect().deleteRecords([record])
    await world.settle()
    expect(countUnsentFiles(replica.db)).toBe(1)
  })

  test('is no longer asked for once the token covers a later commit', async () => {
    const { world, replica, engine } = await engineWith(pushOnce())
    await replica.projects.create({ name: 'A' })
    await world.settle()
    const asked = jest.spyOn(engine.store(), 'missingRecords')
    await engine.now()
    const moveNotice = { entityId: 'vault', index: 0 }
    expect(asked.mock.calls.flat(2)).toEqual([moveNotice])
  })
})

test('a device isn’t up to date while a file’s contents are only on another', async () => {
  const { world, phone, tablet } = await createPair()
  const { push } = phone.platform.cloud
  phone.platform.cloud.push = (commits, records) =>
    records.length > 0 ? new Promise(() => {}) : push(commits, records)
  await addFile(phone, 'build.bin', noise(100))
  await world.pass(10_000)
  expect(tablet.status).toMatchObject({ label: 'Waiting for 1 file', awaitedFiles: 1 })
  phone.platform.cloud.push = push
  await phone.launch()
  await world.pass(60_000)
  expect(tablet.status.label).toBe('Up to date')
})
