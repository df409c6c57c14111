import { hasCode } from '../lib/errors'
import { alsoStopping, checkpoint, type JobOptions, partOf } from '../lib/job'
import type { Edit } from '../log/edits'
import type { FullItem } from '../log/item'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'

const SLICE = 100

export async function inSlices<From, To>(
  { platform }: VaultContext,
  all: readonly From[],
  job: JobOptions,
  work: (slice: From[]) => To[],
): Promise<To[]> {
  const done: To[] = []
  for (let start = 0; start < all.length; start += SLICE) {
    if (start > 0) await platform.clock.breathe()
    checkpoint(job, start / all.length)
    done.push(...work(all.slice(start, start + SLICE)))
  }
  return done
}

/** The secrets with their values, in the order given. */
export function openAll(
  context: VaultContext,
  secrets: readonly { id: string }[],
  job: JobOptions,
): Promise<FullItem<'secret'>[]> {
  const ids = secrets.map(({ id }) => id)
  return inSlices(context, ids, job, (slice) => context.log.items.manyFull('secret', slice))
}

/**
 * Plans and commits in slices, and starts again if one of the projects changes meanwhile. Otherwise
 * a move could delete a value that synced in after its copy was made.
 */
export async function commitFresh<Plan extends { summary: string; edits: Edit[] }>(
  { log }: VaultContext,
  projectIds: readonly string[],
  job: JobOptions,
  makePlan: (job: JobOptions) => Promise<Plan>,
): Promise<{ plan: Plan; receipt: Receipt | null }> {
  for (;;) {
    let stale = false
    const stopWatching = log.subscribe(({ items }) => {
      stale ||= items.some(({ projectId }) => projectIds.includes(projectId))
    })
    const attempt = alsoStopping(job, () => stale)
    try {
      const plan = await makePlan(partOf(attempt, 0, 0.3))
      checkpoint(attempt, 0.3)
      return { plan, receipt: await log.commit(plan.summary, plan.edits, partOf(attempt, 0.3, 1)) }
    } catch (error) {
      if (!stale || !hasCode(error, 'cancelled')) throw error
    } finally {
      stopWatching()
    }
  }
}
