import { recogniseLink } from '@mortise/formats/links/recognise'
import { withoutImageIds } from '@mortise/formats/markdown/attachments'
import type { ItemRef } from '../entities/entities'
import { titleOf, type Item } from '../log/item'
import type { Items } from '../log/items'
import type { Folded } from './fold'
import type { Indexed } from './textIndex'

export type Searchable = 'project' | 'secret' | 'link' | 'file' | 'note'

export type Entry = Indexed & {
  item: ItemRef<Searchable>
  title: string
  tags: readonly string[]
  environment: string | null
  /** Kept once a snippet has needed it. */
  folded: Folded | null
}

const NO_TAGS: readonly string[] = []
const LONG_TITLE = 63

/** All that search knows of an item. Only notes are read in full, so no secret's value is decrypted. */
export function readEntries(items: Items, entity: Searchable, ids: readonly string[]): Entry[] {
  switch (entity) {
    case 'project':
      return items.many(entity, ids).flatMap((item) => entryOf(item, { tags: item.values.tags }))
    case 'secret':
      return items.many(entity, ids).flatMap((item) =>
        entryOf(item, {
          environment: item.values.environment,
          text: item.values.environment ?? '',
        }),
      )
    case 'note':
      return items
        .manyFull(entity, ids)
        .flatMap((item) => entryOf(item, { text: withoutImageIds(item.values.text) }))
    case 'link':
      return items.many(entity, ids).flatMap((item) => {
        const { label, href } = recogniseLink(item.values.url)
        return entryOf(item, href && label !== item.values.title ? { text: label } : {})
      })
    default:
      return items.many(entity, ids).flatMap((item) => entryOf(item, {}))
  }
}

function entryOf(
  item: Item<Searchable, object>,
  { text = '', tags = NO_TAGS, environment = null }: Partial<Entry>,
): Entry[] {
  if (item.deleted) return []
  const { entity, id, projectId } = item
  const title = titleOf(item)
  // Projects first, then short titles, of which a match is a larger part.
  const rank = (entity === 'project' ? LONG_TITLE + 1 : 0) + Math.max(0, LONG_TITLE - title.length)
  const name = [title, ...tags].join(' ')
  return [
    { item: { entity, id, projectId }, title, name, text, tags, environment, rank, folded: null },
  ]
}
