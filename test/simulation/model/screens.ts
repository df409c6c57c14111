import { hasMarkers } from './lines'
import { inWords, type Kind, type Thing } from './saves'
import { environmentsOf, isDuplicate, SECRET_FIELDS } from './secrets'
import type { View } from './view'

/** The first is the one that names the item. */
export const FIELDS: Record<Kind, string[]> = {
  project: ['name'],
  secret: SECRET_FIELDS,
  note: ['title', 'text'],
  link: ['title', 'url'],
  file: ['name', 'removed'],
}

export type Entry = {
  id: string
  values: Record<string, unknown>
  updatedAt: number
  duplicate: boolean
  flagged: string[]
  offers: Record<string, (string | null)[]>
}

export type Screens = {
  projects: Record<string, Entry>
  deleted: Record<string, { title: unknown; deletedAt: number; editedAfterDelete: boolean }>
  /** A concern, a space and an id. */
  attention: string[]
}

/** How a list is sorted is the screens' business. */
export function byId(entries: Entry[]): Record<string, Entry> {
  return Object.fromEntries(entries.map((entry) => [entry.id, entry]))
}

export function expectedScreens(view: View): Screens {
  const projects = view.live('project').map((project) => {
    const lists = (['secret', 'note', 'link', 'file'] as const).map((entity) =>
      view.live(entity, project).map((thing) => entryOf(view, thing)),
    )
    return {
      ...entryOf(view, project),
      tags: view.members(project, 'tags'),
      repos: view.members(project, 'repos'),
      environments: environmentsOf(view, project),
      counts: lists.map((list) => list.length),
      items: byId(lists.flat()),
    }
  })
  const deleted = view.deleted().map((thing) => [
    thing.id,
    {
      title: view.shown(thing, FIELDS[thing.entity][0]!),
      deletedAt: view.heads(thing, 'deleted').at(-1)!.save.at,
      editedAfterDelete: view.editedAfterDelete(thing),
    },
  ])
  return {
    projects: byId(projects),
    deleted: Object.fromEntries(deleted),
    attention: view.things
      .flatMap((thing) => concernsOf(view, thing).map((concern) => `${concern} ${thing.id}`))
      .sort(),
  }
}

function entryOf(view: View, thing: Thing): Entry {
  const offers = view
    .contested(thing)
    .map((field) => [field, view.offers(thing, field).map((value) => inWords(field, value))])
  return {
    id: thing.id,
    values: view.values(thing, FIELDS[thing.entity]),
    updatedAt: view.savesOf(thing).at(-1)!.at,
    duplicate: isDuplicate(view, thing),
    flagged: flaggedFields(view, thing),
    offers: Object.fromEntries(offers),
  }
}

function flaggedFields(view: View, thing: Thing): string[] {
  const marked = hasMarkers(String(view.shown(thing, 'text') ?? ''))
  return [...view.contested(thing), ...(marked ? ['text'] : [])].sort()
}

function concernsOf(view: View, thing: Thing): string[] {
  if (thing.entity !== 'project' && view.isDeleted(view.projectOf(thing))) return []
  if (view.isDeleted(thing)) return view.editedAfterDelete(thing) ? ['editedAfterDelete'] : []
  return [
    ...(flaggedFields(view, thing).length > 0 ? ['conflict'] : []),
    ...(isDuplicate(view, thing) ? ['duplicate'] : []),
  ]
}
