import type { ItemRef } from '../entities/entities'
import type { Observable } from '../lib/observable'
import { titleOf, type Item } from '../log/item'
import { sortByName } from '../projects/order'
import { followLog } from '../search/follow'
import type { VaultContext } from '../vault/context'
import { dayNumber, localTime, stateOf, statusOf, type Deadline, type ExpiryStatus } from './status'

type Perishable = Item<'secret'> | Item<'file'>

type Dated = {
  item: ItemRef<'secret' | 'file'>
  title: string
  /** In words: Secret, Certificate, Identity or Profile. */
  kind: string
  environment: string | null
  deadline: Deadline
}

/** `at` is a time on the day of expiry, to format as a date. */
export type Expiring = Dated & ExpiryStatus & { projectName: string; at: number }

export type ExpiryBadge = { expired: number; soon: number }

export type Expiry = {
  /** Across live projects, the earliest first. `complete` is false while items are still being read. */
  list(): { items: Expiring[]; complete: boolean }
  /** For the first screen, so it starts no work: it is empty until the background has got there. */
  badges(): ExpiryBadge & { byProject: Map<string, ExpiryBadge> }
  /** For a row's badge. Null when the item has no date. */
  of(item: Perishable): ExpiryStatus | null
  /** For reminders. Null until all are known. */
  deadlines(): Deadline[] | null
  /** Read again when this changes. */
  revision: Observable<number>
  /** Resolves when every item has been read. */
  ready(): Promise<void>
}

const FILE_KINDS: Record<string, string> = { p12: 'Identity', profile: 'Profile' }

export function createExpiry(context: VaultContext): Expiry {
  const { log, platform } = context
  const dated = new Map<string, Dated>()
  const projectNames = new Map<string, string>()

  const follower = followLog(context, {
    slices: { project: 50, file: 100, secret: 100 },
    update(entity, ids) {
      const items = log.items.many(entity, ids) as (Perishable | Item<'project'>)[]
      for (const id of ids) (entity === 'project' ? projectNames : dated).delete(id)
      for (const item of items) {
        if (item.deleted) continue
        if (item.entity === 'project') projectNames.set(item.id, titleOf(item))
        else if (deadlineOf(item) !== null) dated.set(item.id, describe(item))
      }
    },
  })
  context.onLock(() => {
    dated.clear()
    projectNames.clear()
  })

  const live = (): Dated[] =>
    Array.from(dated.values()).filter(({ item }) => projectNames.has(item.projectId))

  return {
    revision: follower.revision,
    ready: follower.catchUp,

    list() {
      const complete = follower.topUp()
      if (!complete) follower.catchUp().catch(platform.reportError)
      const now = platform.clock.now()
      const items = sortByName(live(), ({ title }) => title).map(
        ({ item, title, kind, environment, deadline }) => {
          const { state, daysLeft, label } = statusOf(deadline, now)
          const at =
            typeof deadline === 'string' ? localTime(dayNumber(deadline) + 1, 0) - 1 : deadline
          const projectName = projectNames.get(item.projectId)!
          return {
            item,
            title,
            kind,
            environment,
            deadline,
            state,
            daysLeft,
            label,
            at,
            projectName,
          }
        },
      )
      return { items: items.sort((a, b) => a.at - b.at), complete }
    },

    badges() {
      follower.topUp()
      const now = platform.clock.now()
      const today = dayNumber(now)
      const all = { expired: 0, soon: 0, byProject: new Map<string, ExpiryBadge>() }
      for (const { item, deadline } of live()) {
        const state = stateOf(deadline, dayNumber(deadline) - today, now)
        if (state === 'later') continue
        const badge = all.byProject.get(item.projectId) ?? { expired: 0, soon: 0 }
        all.byProject.set(item.projectId, badge)
        badge[state]++
        all[state]++
      }
      return all
    },

    of(item) {
      const deadline = deadlineOf(item)
      return deadline === null ? null : statusOf(deadline, platform.clock.now())
    },

    deadlines: () => (follower.topUp() ? live().map(({ deadline }) => deadline) : null),
  }
}

function deadlineOf(item: Perishable): Deadline | null {
  return item.entity === 'secret' ? item.values.expiresAt : (item.values.signing?.expiresAt ?? null)
}

function describe(item: Perishable): Dated {
  const { entity, id, projectId } = item
  const isSecret = item.entity === 'secret'
  return {
    item: { entity, id, projectId },
    title: titleOf(item),
    kind: isSecret ? 'Secret' : (FILE_KINDS[item.values.content.type] ?? 'Certificate'),
    environment: isSecret ? item.values.environment : null,
    deadline: deadlineOf(item)!,
  }
}
