import type { IdCursor } from '../db/items'
import type { Entity } from '../entities/entities'
import { createCell, type Observable } from '../lib/observable'
import type { VaultContext } from '../vault/context'

/** Keeps something that is worked out from items, and held in memory, in step with the log. */
export type Follower = {
  /** Goes up after work in the background, never during a read. */
  revision: Observable<number>
  /** Takes in a few waiting changes at once, and says whether that was all of them. */
  topUp(): boolean
  /** For when the user is waiting: takes in everything now, in slices, even during a sync. */
  catchUp(): Promise<void>
}

type View<E extends Entity> = {
  /** How many items of each entity make a slice, in the order in which to take them in. */
  slices: Record<E, number>
  /** These items are new, changed or deleted. */
  update(entity: E, ids: string[]): void
}

/** Long enough for the first screen to be drawn, and to bridge the pages of a sync. */
const QUIET_MS = 750
const REPORT_EVERY_MS = 250

/** A change only leaves its id here. The work waits until the log is quiet or its result is needed. */
export function followLog<E extends Entity>(
  context: VaultContext,
  { slices, update }: View<E>,
): Follower {
  const { log, platform } = context
  const { clock } = platform
  const entities = Object.keys(slices) as E[]
  const waiting = new Map<string, Set<string>>()
  /** How far the first pass over each entity has got. Null once it is through. */
  const reached = new Map<E, IdCursor | null>()
  const revision = createCell(0)
  const report = (): void => revision.set(revision.get() + 1)
  let running: Promise<void> | null = null
  let cancelWait: (() => void) | null = null
  let urgent = false
  let locked = false

  const backlog = (entity: E): number =>
    reached.get(entity) === null ? waiting.get(entity)!.size : Infinity
  const isBehind = (entity: E): boolean => backlog(entity) > 0

  function takeSlice(entity: E): void {
    const ids = waiting.get(entity) ?? new Set<string>()
    waiting.set(entity, ids)
    const after = reached.get(entity)
    if (after !== null && ids.size === 0) {
      const page = log.items.idPage(entity, slices[entity], after)
      for (const id of page.ids) ids.add(id)
      reached.set(entity, page.next)
    }
    const slice: string[] = []
    for (const id of ids) if (slice.push(id) === slices[entity]) break
    if (slice.length > 0) update(entity, slice)
    for (const id of slice) ids.delete(id)
  }

  async function work(): Promise<void> {
    let reportedAt = clock.uptime()
    try {
      for (;;) {
        await clock.breathe()
        if (locked || (cancelWait && !urgent)) return
        const entity = entities.find(isBehind)
        if (!entity) break
        takeSlice(entity)
        if (!urgent || clock.uptime() - reportedAt < REPORT_EVERY_MS) continue
        reportedAt = clock.uptime()
        report()
      }
    } finally {
      running = null
      urgent = false
    }
    report()
  }

  function waitForQuiet(): void {
    cancelWait?.()
    cancelWait = clock.after(QUIET_MS, () => {
      cancelWait = null
      if (!running) (running = work()).catch(platform.reportError)
    })
  }

  const unsubscribe = log.subscribe(({ items }) => {
    for (const { entity, id } of items) waiting.get(entity)?.add(id)
    waitForQuiet()
  })
  context.onLock(() => {
    locked = true
    unsubscribe()
    cancelWait?.()
  })
  waitForQuiet()

  return {
    revision,
    topUp() {
      const isFew = (entity: E): boolean => backlog(entity) <= slices[entity]
      if (locked || !entities.every(isFew)) return false
      entities.filter(isBehind).forEach(takeSlice)
      return true
    },
    catchUp() {
      urgent = true
      return (running ??= work())
    },
  }
}
