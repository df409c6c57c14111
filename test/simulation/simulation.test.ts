import { allActions } from './actions/all'
import { simulate } from './simulate'
import { memoryStores } from './stores/memory'

test.each([1, 101, 201])(
  '100 seeds from %i on take every action, meet every fault and lose nothing',
  async (seed) => {
    const { failures, tally } = await simulate(memoryStores, { seed, runs: 100 })
    expect(failures).toEqual([])
    const names = allActions().flatMap((subject) => subject.map(({ name }) => name))
    expect(names.filter((name) => !tally.actions[name])).toEqual([])
    const faults = [
      'partition',
      'lost acknowledgement',
      'forgotten push',
      'repeated pages',
      'reordered pages',
      'clock wrong by years',
      'save cut short: killed',
      'save cut short: diskFull',
      'locked mid-sync',
      'store rolled back',
    ]
    expect(faults.filter((name) => !tally.faults[name])).toEqual([])
  },
  300_000,
)

test('a seed does the same alone as after others', async () => {
  async function traceOfLast(seed, runs) {
    const lines = []
    const trace = (line, of) => of === seed + runs - 1 && lines.push(line)
    await simulate(memoryStores, { seed, runs, trace })
    return lines
  }
  const alone = await traceOfLast(7, 1)
  expect(alone.length).toBeGreaterThan(50)
  expect(await traceOfLast(5, 3)).toEqual(alone)
})
