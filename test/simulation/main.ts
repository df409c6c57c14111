import { parseArgs } from 'node:util'
import { readDatabaseUrl } from '@mortise/server/settings'
import { simulate } from './simulate'
import { icloudStores } from './stores/icloud'
import { memoryStores } from './stores/memory'
import { startServerStores } from './stores/server'
import type { StoreKind } from './stores/store'
import { formatTally } from './tally'

const USAGE =
  'Usage: npm run -s simulate -- [--seed N] [--runs M] [--store memory|icloud|server] [--trace]'

async function openStores(name: string): Promise<StoreKind> {
  if (name === 'memory') return memoryStores
  if (name === 'icloud') return icloudStores
  if (name === 'server') return startServerStores(readDatabaseUrl(process.env))
  throw new Error('--store must be memory, icloud or server')
}

function wholeNumber(name: string, text: string, least: number): number {
  if (/^\d{1,15}$/.test(text) && Number(text) >= least) return Number(text)
  throw new Error(`--${name} must be a whole number, ${least} or more`)
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      runs: { type: 'string', default: '100' },
      store: { type: 'string', default: 'memory' },
      trace: { type: 'boolean', default: false },
    },
  })
  const [seed, runs] = [wholeNumber('seed', values.seed, 0), wholeNumber('runs', values.runs, 1)]
  const stores = await openStores(values.store)

  function fail(failed: number, why: string): void {
    const replay = `npm run -s simulate -- --seed ${failed} --runs 1 --store ${values.store} --trace`
    console.error(`Seed ${failed} failed ${why}\nReplay it: ${replay}\n`)
    process.exitCode = 1
  }

  let running = seed
  process.on('uncaughtExceptionMonitor', () => fail(running, 'with an error that nothing caught'))
  function trace(line: string, of: number): void {
    running = of
    if (values.trace) console.log(line)
  }

  const { tally, failures } = await simulate(stores, { seed, runs, trace }).finally(stores.close)
  for (const failure of failures) fail(failure.seed, `at “${failure.step}”\n${failure.message}`)
  if (failures.length > 0) return
  console.log(formatTally(tally))
  console.log(`No violation in seeds ${seed} to ${seed + runs - 1} on the ${values.store} store`)
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`)
  process.exitCode = 2
})
