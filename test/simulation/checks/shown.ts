import type { Vault } from '@mortise/core/app/vault'
import type { TrashCursor } from '@mortise/core/history/trash'
import type { Item } from '@mortise/core/log/item'
import type { Kind } from '../model/saves'
import { byId, expectedScreens, FIELDS, type Entry, type Screens } from '../model/screens'
import { count } from '../tally'
import type { Turn } from '../turn'
import { mustEqual } from '../violation'

type Row = Item<Kind, object>

/** Everything that the facade shows must be what the model works out from the commits seen. */
export function checkShown({ device, vault, view, tally }: Turn): Screens {
  const expected = expectedScreens(view)
  mustEqual(`What ${device.name} shows`, screensOf(vault), expected)
  count(tally.checked, 'whole vaults against the model')
  return expected
}

function screensOf(vault: Vault): Screens {
  const projects = vault.projects.list().map((project) => {
    const { id, values, counts } = project
    const lists: Row[][] = [vault.secrets, vault.notes, vault.links, vault.files].map((tab) =>
      tab.list(id),
    )
    return {
      ...entryOf(vault, project),
      tags: values.tags,
      repos: values.repos,
      environments: vault.environments
        .list(id)
        .map(({ name }) => name)
        .sort(),
      counts: [counts.secret, counts.note, counts.link, counts.file].map((each) => each ?? 0),
      items: byId(lists.flat().map((row) => entryOf(vault, row))),
    }
  })
  return {
    projects: byId(projects),
    deleted: deletedIn(vault),
    attention: vault.attention
      .list()
      .map(({ id, concern }) => `${concern} ${id}`)
      .sort(),
  }
}

/** A list's row comes from a cache and an editor's values don't, so the row is preferred. */
function entryOf(vault: Vault, row: Row): Entry {
  const hasLazyField = row.entity === 'secret' || row.entity === 'note'
  const opened = hasLazyField ? vault[`${row.entity}s`].open(row.id).values : {}
  const values: Record<string, unknown> = { ...opened, ...row.values }
  const conflicts = row.conflicts.length > 0 ? vault.conflicts.of(row) : []
  return {
    id: row.id,
    values: Object.fromEntries(FIELDS[row.entity].map((field) => [field, values[field]])),
    updatedAt: row.updatedAt,
    duplicate: row.duplicate,
    flagged: [...row.conflicts].sort(),
    offers: Object.fromEntries(
      conflicts.map((conflict) => [
        conflict.field,
        conflict.rivals.map((rival) => vault.conflicts.text(conflict, rival)),
      ]),
    ),
  }
}

function deletedIn(vault: Vault, cursor?: TrashCursor): Screens['deleted'] {
  const { items, next } = vault.trash.list(cursor)
  const page = items.map(({ id, title, deletedAt, editedAfterDelete }) => [
    id,
    { title, deletedAt, editedAfterDelete },
  ])
  return { ...Object.fromEntries(page), ...(next && deletedIn(vault, next)) }
}
