import { recogniseLink, type LinkTarget } from '@mortise/formats/links/recognise'
import { randomUuid } from '../crypto/ids'
import type { FieldValues, ItemRef } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import { changeFields, createItem, type Base } from '../log/edits'
import { titleOf, type FullItem, type Item } from '../log/item'
import type { Receipt } from '../log/writer'
import { editSummary, shorten } from '../notes/wording'
import { sortByName } from '../projects/order'
import type { VaultContext } from '../vault/context'

export type LinkValues = FieldValues<'link'>

export type LinkRow = Item<'link'> & LinkTarget & { title: string }

export type Links = {
  /** Repositories, then App Store links, then the rest, each by title. */
  list(projectId: string): LinkRow[]
  get(id: string): LinkRow
  open(id: string): FullItem<'link'> & { base: Base }
  /** For an editor: what the address is, the title that an empty one becomes, and advice. */
  review(url: string): LinkTarget & { defaultTitle: string; hint: string | null }
  create(
    projectId: string,
    values: { url: string; title?: string },
  ): Promise<Receipt & { id: string }>
  /** A title that came from the address follows it. */
  save(
    opened: ItemRef<'link'> & { values: LinkValues; base: Base },
    values: Partial<LinkValues>,
  ): Promise<Receipt | null>
  /** The one way out to a browser, for links, repositories and notes. Refuses all but http and https. */
  visit(address: string): Promise<void>
}

const KINDS = ['repo', 'appStore', 'web'] as const

const WONT_OPEN = 'Only http and https addresses open. This one can be copied.'

export function createLinks({ log, platform }: VaultContext): Links {
  return {
    list(projectId) {
      const links = sortByName(log.items.list('link', projectId), titleOf).map(toRow)
      return KINDS.flatMap((kind) => links.filter((link) => link.kind === kind))
    },

    get: (id) => toRow(log.items.get('link', id)),
    open: (id) => log.items.open('link', id),

    review(url) {
      const target = recogniseLink(url)
      const hint = url.trim() && !target.href ? WONT_OPEN : null
      return { ...target, defaultTitle: defaultTitle(url), hint }
    },

    async create(projectId, { url, title = '' }) {
      log.items.get('project', projectId)
      const id = randomUuid(platform.crypto)
      const values = { url, title: title.trim() || defaultTitle(url) }
      const receipt = await log.commit(`Added ${values.title}`, [
        createItem({ entity: 'link', id, projectId }, values),
      ])
      return { ...receipt!, id }
    },

    async save(opened, { url = opened.values.url, title = opened.values.title }) {
      const own = title.trim() !== defaultTitle(opened.values.url) && title.trim()
      const values = { url, title: own || defaultTitle(url) }
      const edit = changeFields(opened, opened, values)
      return log.commit(editSummary(edit.fields, opened.values.title, values.title), [edit])
    },

    async visit(address) {
      const { href } = recogniseLink(address)
      if (!href) throw new MortiseError('invalid', WONT_OPEN)
      await platform.sharing.openUrl(href)
    },
  }
}

function toRow(link: Item<'link'>): LinkRow {
  return { ...link, ...recogniseLink(link.values.url), title: titleOf(link) }
}

function defaultTitle(url: string): string {
  return shorten(recogniseLink(url).label)
}
