import { randomDeviceId } from '@mortise/core/crypto/ids'
import { setFields } from '@mortise/core/log/edits'
import { openLog } from '@mortise/core/log/log'
import fc from 'fast-check'
import { exchange } from '../support/replica'
import { watchStatements } from '../support/statements'
import { createPair } from './pair'

function secondLog({ db, key, platform: { clock, crypto } }) {
  return openLog({ db, key, clock, crypto, device: { id: randomDeviceId(crypto), name: 'Phone' } })
}

const step = fc.record({
  action: fc.constantFrom('add', 'add', 'rename', 'delete', 'bringBack', 'sync'),
  onPhone: fc.boolean(),
  name: fc.constantFrom('A', 'B', 'C', 'D', 'E'),
  pick: fc.nat(),
  look: fc.boolean(),
})

test('a list that is kept up to date equals one read afresh', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 30 }), async (steps) => {
      const { phone, tablet, projectId, ref } = await createPair()
      const known = { Phone: [ref], Tablet: [ref] }
      for (const { action, onPhone, name, pick, look } of steps) {
        const [device, refs] = onPhone ? [phone, known.Phone] : [tablet, known.Tablet]
        const target = refs[pick % refs.length]
        const taken = device.log.items.named('secret', projectId, { environment: null, name })
        if (action === 'sync') {
          await exchange(phone, tablet)
          known.Phone = [...new Set([...known.Phone, ...known.Tablet])]
          known.Tablet = [...known.Phone]
        } else if (action === 'rename') await device.log.commit('', [setFields(target, { name })])
        else if (action !== 'add')
          await device.log.commit('', [{ target, fields: [], deleted: action === 'delete' }])
        else if (taken.length === 0)
          refs.push({
            ...ref,
            id: (await device.secrets.create(projectId, { name, value: '' })).id,
          })
        if (!look) continue
        const afresh = secondLog({ ...device, db: { ...device.db } })
        expect(device.secrets.list(projectId)).toEqual(afresh.items.list('secret', projectId))
      }
    }),
    { numRuns: 40, seed: 1 },
  )
})

test('listing again reads nothing when nothing changed', async () => {
  const { phone, projectId } = await createPair()
  phone.secrets.list(projectId)
  const { statements } = await watchStatements(phone.db, () => phone.secrets.list(projectId))
  expect(statements).toBe(0)
})

test('a list shows what another log wrote to the same database', async () => {
  const { phone, projectId, ref } = await createPair()
  const other = secondLog(phone)
  for (const name of ['ONCE', 'TWICE']) {
    phone.secrets.list(projectId)
    await other.commit('Renamed', [setFields(ref, { name })])
    if (name === 'TWICE') other.items.list('secret', projectId)
    expect(phone.secrets.list(projectId)[0].values.name).toBe(name)
  }
})

test('a list that is read in slices takes in what changes meanwhile', async () => {
  const { phone, projectId, ref } = await createPair()
  const text = Array.from({ length: 450 }, (_, index) => `KEY_${index}=1`).join('\n')
  await phone.env.import(await phone.env.preview({ projectId, environment: null }, text))
  const listing = phone.log.items.listInSlices('secret', projectId, {})
  void phone.log.commit('Renamed', [setFields(ref, { name: 'FIRST' })])
  void phone.secrets.create(projectId, { name: 'LAST', value: '' })
  const names = (await listing).map(({ values }) => values.name)
  expect(names).toEqual(['FIRST', ...text.match(/KEY_\d+/g), 'LAST'])
})

test('a list that was read in part forgets a twin that was renamed further on', async () => {
  const { phone, tablet, projectId } = await createPair()
  await phone.secrets.create(projectId, { name: 'TWIN', value: '1' })
  for (let n = 0; n < 100; n++) await phone.secrets.create(projectId, { name: `K${n}`, value: '' })
  const { id } = await tablet.secrets.create(projectId, { name: 'TWIN', value: '2' })
  await exchange(phone, tablet)
  const { items } = secondLog(phone)
  const cancelled = items.listInSlices('secret', projectId, { signal: { aborted: true } })
  await expect(cancelled).rejects.toMatchObject({ code: 'cancelled' })
  await phone.secrets.save(phone.secrets.open(id), { name: 'SETTLED' })
  expect(items.list('secret', projectId).filter((item) => item.duplicate)).toEqual([])
})
