import { audit, converge } from './ending'
import { createRun } from './run'
import { begin, live } from './scenario'
import type { StoreKind } from './stores/store'
import { newTally, type Tally } from './tally'
import { Violation } from './violation'

type Options = { seed: number; runs: number; trace?(line: string, seed: number): void }

export type Failure = { seed: number; step: string; message: string }

export type Result = { tally: Tally; failures: Failure[] }

const MOST_FAILURES = 10

/** Runs the seeds from `seed` on. Each depends on its own number alone. */
export async function simulate(stores: StoreKind, options: Options): Promise<Result> {
  const tally = newTally()
  const failures: Failure[] = []
  const end = options.seed + options.runs
  for (let { seed } = options; seed < end && failures.length < MOST_FAILURES; seed++) {
    let step = ''
    const trace = (line: string): void => {
      if (!line.startsWith(' ')) step = line
      options.trace?.(line, seed)
    }
    trace(`Seed ${seed}`)
    const run = createRun({ seed, tally, trace, store: await stores.create() })
    try {
      for (const phase of [begin, live, converge, audit]) {
        await phase(run)
        if (run.unexplained.length > 0) throw run.unexplained[0]
      }
    } catch (error) {
      // What an app reported is the cause of whatever went wrong after it.
      const [reported] = run.unexplained
      const message = reported ? `An app reported: ${describe(reported)}` : describe(error)
      failures.push({ seed, step, message })
    }
    for (const device of run.devices) device.kill()
    await run.world.settle()
    for (const device of run.devices) device.discard()
  }
  return { tally, failures }
}

function describe(error: unknown): string {
  return error instanceof Violation ? error.message : ((error as Error).stack ?? String(error))
}
