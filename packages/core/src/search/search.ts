import type { ItemRef } from '../entities/entities'
import type { Observable } from '../lib/observable'
import type { VaultContext } from '../vault/context'
import { readEntries, type Entry, type Searchable } from './entries'
import { foldTracked } from './fold'
import { followLog } from './follow'
import { highlight, snippetOf, type Highlighted, type Snippet } from './highlight'
import { createTextIndex } from './textIndex'
import { findWidely } from './widen'

export type HitDetails = {
  title: Highlighted
  /** Those of a project's tags that matched. */
  tags: Highlighted[]
  /** Where a note's text, a link's address or a secret's environment matched. */
  snippet: Snippet | null
  /** Tells secrets of the same name apart. */
  environment: string | null
}

/** A row calls `details` when it is drawn, so a keystroke pays only for what is on screen. */
export type Hit = { item: ItemRef<Searchable>; details(): HitDetails }

export type HitGroup = { projectId: string; projectName: string; hits: Hit[] }

export type SearchResults = {
  /** In the order of their best hits. A project that matched is a hit in its own group. */
  groups: HitGroup[]
  /** Beyond the limit too. */
  total: number
  /** False while items are still being indexed. */
  complete: boolean
}

export type Search = {
  find(query: string, limit?: number): SearchResults
  /** Find again when this changes. */
  revision: Observable<number>
  /** Resolves when everything is indexed. */
  ready(): Promise<void>
}

export function createSearch(context: VaultContext): Search {
  let index = createTextIndex<Entry>()
  const projectNames = new Map<string, string>()
  const isShown = (entry: Entry): boolean => projectNames.has(entry.item.projectId)

  const follower = followLog<Searchable>(context, {
    slices: { project: 50, secret: 100, link: 100, file: 100, note: 5 },
    update(entity, ids) {
      const live = new Map(
        readEntries(context.log.items, entity, ids).map((entry) => [entry.item.id, entry]),
      )
      for (const id of ids) {
        const entry = live.get(id) ?? null
        index.set(id, entry)
        if (!entry) projectNames.delete(id)
        else if (entity === 'project') projectNames.set(id, entry.title)
      }
    },
  })
  context.onLock(() => {
    index = createTextIndex()
    projectNames.clear()
  })

  return {
    revision: follower.revision,
    ready: follower.catchUp,
    find(query, limit = 50) {
      const complete = follower.topUp()
      if (!complete) follower.catchUp().catch(context.platform.reportError)
      const { best, total, terms } = findWidely(index, query, limit, isShown)
      const groups = new Map<string, HitGroup>()
      for (const entry of best) {
        const { projectId } = entry.item
        let group = groups.get(projectId)
        if (!group)
          groups.set(
            projectId,
            (group = { projectId, projectName: projectNames.get(projectId)!, hits: [] }),
          )
        group.hits.push({ item: entry.item, details: () => detailsOf(entry, terms) })
      }
      return { groups: Array.from(groups.values()), total, complete }
    },
  }
}

function detailsOf(entry: Entry, terms: readonly string[]): HitDetails {
  const { title, tags, text, environment } = entry
  return {
    title: highlight(title, terms),
    tags: tags.map((tag) => highlight(tag, terms)).filter(({ ranges }) => ranges.length > 0),
    snippet: text ? snippetOf(text, (entry.folded ??= foldTracked(text)), terms) : null,
    environment,
  }
}
