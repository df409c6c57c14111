import fc from 'fast-check'
import { exchange } from '../support/replica'
import { createShop, spoil } from './shop'

const shown = (device, projectId) =>
  device.secrets.rows({ projectId, environment: null }).map(({ secret }) => secret)

const step = fc.record({
  on: fc.constantFrom('phone', 'tablet'),
  act: fc.constantFrom('add', 'edit', 'rename', 'delete', 'restore', 'sync'),
  name: fc.constantFrom('A', 'B', 'C', 'D'),
  pick: fc.nat(5),
  look: fc.boolean(),
})

test('the kept list always equals a fresh one, through edits on two devices', () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 40 }), async (steps) => {
      const shop = await createShop('A=1\nB=2')
      const { phone, tablet, projectId } = shop
      for (const [index, { on, act, name, pick, look }] of steps.entries()) {
        const { secrets, trash } = shop[on]
        const all = secrets.list(projectId)
        const one = all[pick % all.length]
        const [deleted] = trash.list().items
        const free = all.every(({ values }) => values.name !== name)
        if (act === 'add' && free) await secrets.create(projectId, { name, value: '' })
        if (act === 'edit' && one) await secrets.save(secrets.open(one.id), { note: `${index}` })
        if (act === 'rename' && one && free) await secrets.save(secrets.open(one.id), { name })
        if (act === 'delete' && one) await trash.delete([one])
        if (act === 'restore' && deleted) await trash.restore(deleted)
        if (act === 'sync') await exchange(phone, tablet)
        if (!look) continue
        expect(shown(phone, projectId)).toEqual(phone.secrets.list(projectId))
      }
    }),
    { seed: 1, numRuns: 25 },
  ))

test('an unreadable value reveals nothing, and the others still do', async () => {
  const shop = await createShop('A=1\nB=2')
  const { secrets, idOf } = shop.phone
  await spoil(shop, 'A')
  expect(secrets.tryReveal(idOf('A'))).toBeNull()
  expect(secrets.tryReveal(idOf('B')).value).toBe('2')
})
