import { simulate } from './simulate'
import { icloudStores } from './stores/icloud'
import { startServerStores } from './stores/server'

test('the iCloud adapter loses nothing in 40 seeds', async () => {
  const { failures, tally } = await simulate(icloudStores, { seed: 1001, runs: 40 })
  expect(failures).toEqual([])
  expect(Object.keys(tally.faults)).toEqual(
    expect.arrayContaining(['tokens expired', 'throttling', 'failed records', 'short pages']),
  )
}, 300_000)

const { DATABASE_URL } = process.env
const withDatabase = DATABASE_URL ? describe : describe.skip

withDatabase('on MySQL', () => {
  test('the server loses nothing in 10 seeds', async () => {
    const stores = await startServerStores(DATABASE_URL)
    const result = await simulate(stores, { seed: 2001, runs: 10 }).finally(stores.close)
    expect(result.failures).toEqual([])
    expect(result.tally.faults['store rolled back']).toBeGreaterThan(0)
  }, 300_000)
})
