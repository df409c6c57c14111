import { randomUuid } from '../crypto/ids'
import type { Entity, ItemRef } from '../entities/entities'
import { addAttachments } from '../files/attachments'
import { changeSummary } from '../lib/words'
import { changeFields, createItem, type Base, type Baseline, type Edit } from '../log/edits'
import { titleOf, type FullItem, type Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { coverImage, scaleCover } from './cover'
import { type ProjectDetails, reviewDetails } from './details'
import { addMembers, memberEdits, tagName } from './members'
import { sortByName } from './order'
import { suggestTags, tagsInUse, type TagUse } from './tags'

export type Project = Item<'project'>

export type ProjectSummary = Project & { counts: Partial<Record<Entity, number>> }

export type ProjectSort = 'name' | 'updated'

export type Projects = {
  /** With `tags`, only the projects that have all of them. */
  list(sort?: ProjectSort, tags?: readonly string[]): ProjectSummary[]
  count(): number
  get(id: string): Project
  open(id: string): FullItem<'project'> & { base: Base }
  create(values: {
    name: string
    tags?: string[]
    repos?: string[]
  }): Promise<Receipt & { id: string }>
  rename(id: string, from: Baseline<'project'>, name: string): Promise<Receipt | null>
  save(
    id: string,
    from: { values: Partial<ProjectDetails>; base: Base },
    values: Partial<ProjectDetails>,
  ): Promise<Receipt | null>
  /** By name, for the filter. */
  tags(): TagUse[]
  suggestTags(typed: string, chosen: readonly string[]): string[]
  addMembers: typeof addMembers
  review: typeof reviewDetails
  /** A small copy to show in the editor and to save as `picture`. The file is released either way. */
  scaleCover(file: OutsideFile): Promise<string>
}

export function projectRef(id: string): ItemRef<'project'> {
  return { entity: 'project', id, projectId: id }
}

export function createProjects(context: VaultContext): Projects {
  const { log, platform } = context
  const get = (id: string): Project => log.items.get('project', id)
  const tags = (): TagUse[] => tagsInUse(log.items.list('project', null))

  const save: Projects['save'] = async (id, from, { name, cover, picture, ...sets }) => {
    const ref = projectRef(id)
    const naming = changeFields(ref, from, { name })
    const tagging = memberEdits(ref, 'tags', from.values.tags ?? [], sets.tags, from.base)
    const linking = memberEdits(ref, 'repos', from.values.repos ?? [], sets.repos, from.base)
    const parts = [
      tagging.length > 0 && 'tags',
      linking.length > 0 && 'repositories',
      (Boolean(picture) || changeFields(ref, from, { cover }).fields.length > 0) && 'cover',
    ].filter((part) => part !== false)
    const oldName = from.values.name ?? titleOf(get(id))
    const summary = changeSummary(oldName, naming.fields[0]?.value, parts)
    const edits = ([added]: string[]): Edit[] => [
      changeFields(ref, from, { name, cover: added ?? cover }),
      ...tagging,
      ...linking,
    ]
    if (!picture) return log.commit(summary, edits([]))
    const image = coverImage(platform, picture)
    return (await addAttachments(context, id, [image], { alongside: { summary, edits } })).receipt
  }

  return {
    list(sort = 'name', wanted = []) {
      const counts = log.items.counts()
      const names = wanted.map((tag) => tagName(tag) ?? tag)
      const projects = log.items
        .list('project', null)
        .filter(({ values }) => names.every((tag) => values.tags.includes(tag)))
        .map((project) => ({ ...project, counts: counts.get(project.id) ?? {} }))
      return sort === 'name'
        ? sortByName(projects, titleOf)
        : projects.sort((a, b) => b.updatedAt - a.updatedAt)
    },
    count: () => log.items.ids('project').length,
    get,
    open: (id) => log.items.open('project', id),

    async create(values) {
      const ref = projectRef(randomUuid(platform.crypto))
      const receipt = await log.commit(`Created ${values.name.trim()}`, [
        createItem(ref, { name: values.name }),
        ...memberEdits(ref, 'tags', [], values.tags),
        ...memberEdits(ref, 'repos', [], values.repos),
      ])
      return { ...receipt!, id: ref.id }
    },
    save,
    rename: (id, from, name) => save(id, from, { name }),

    tags,
    suggestTags: (typed, chosen) => suggestTags(tags(), typed, chosen),
    addMembers,
    review: reviewDetails,
    scaleCover: (file) => scaleCover(platform, file),
  }
}
