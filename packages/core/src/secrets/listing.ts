import { environmentNames, ownedBy, type Scope } from '../environments/scope'
import { hasCode } from '../lib/errors'
import { createCell, type Observable } from '../lib/observable'
import type { Item } from '../log/item'
import type { VaultContext } from '../vault/context'
import { secretRows, type SecretRow } from './rows'

export type SecretListing = {
  /** Until it is complete, only the first rows: those that no later secret can push down. */
  rows: SecretRow[]
  environments: string[]
  /** Null when the one asked for turns out to be gone. */
  environment: string | null
  complete: boolean
}

export type Listings = {
  /** The secrets in effect in an environment or, without one, all. A long list is finished in slices. */
  listing(scope: Scope): SecretListing
  /** The listing's `environments`. Only one that the project doesn't list can come late. */
  environmentsSoFar(projectId: string): string[]
  /** Ask again when this changes. */
  revision: Observable<number>
}

export function createListings({ log, platform, onLock }: VaultContext): Listings {
  const revision = createCell(0)
  const reading = new Set<string>()
  const signal = { aborted: false }
  onLock(() => {
    signal.aborted = true
  })

  async function readRest(projectId: string): Promise<void> {
    if (reading.has(projectId)) return
    reading.add(projectId)
    try {
      await platform.clock.breathe()
      if (!signal.aborted) await log.items.listInSlices('secret', projectId, { signal })
    } finally {
      reading.delete(projectId)
      // After a failure too, so that the screen meets it instead of waiting.
      if (!signal.aborted) revision.set(revision.get() + 1)
    }
  }

  function report(error: unknown): void {
    if (!hasCode(error, 'cancelled')) platform.reportError(error)
  }

  function start(projectId: string): { items: Item<'secret'>[]; complete: boolean } {
    const list = log.items.listStart('secret', projectId)
    if (!list.complete) readRest(projectId).catch(report)
    return list
  }

  return {
    revision,
    environmentsSoFar: (projectId) => environmentNames(log, projectId, start(projectId).items),
    listing({ projectId, environment: wanted }) {
      const { items, complete } = start(projectId)
      const environments = environmentNames(log, projectId, items)
      const environment = complete ? (environments.find((name) => name === wanted) ?? null) : wanted
      const settled = complete ? items : ownedBy(items, environment)
      const rows = secretRows(settled, environments, environment)
      return { rows, environments, environment, complete }
    },
  }
}
