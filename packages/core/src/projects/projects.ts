import { randomUuid } from '../crypto/ids'
import type { Entity, ItemRef } from '../entities/entities'
import type { JobOptions } from '../lib/job'
import { changeFields, createItem, setFields, type Base, type Baseline } from '../log/edits'
import { titleOf, type FullItem, type Item } from '../log/item'
import type { Receipt } from '../log/writer'
import { addScaled } from '../notes/images'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { addMembers, memberEdits, tagName } from './members'
import { sortByName } from './order'
import { suggestTags, tagsInUse, type TagUse } from './tags'

export type Project = Item<'project'>

export type ProjectSummary = Project & { counts: Partial<Record<Entity, number>> }

export type ProjectSort = 'name' | 'updated'

/** What the project editor holds. A repository is owner/name. */
export type ProjectDetails = { name: string; tags: string[]; repos: string[] }

export type Projects = {
  /** With `tags`, only the projects that have all of them. */
  list(sort?: ProjectSort, tags?: readonly string[]): ProjectSummary[]
  get(id: string): Project
  open(id: string): FullItem<'project'> & { base: Base }
  create(values: { name: string } & Partial<ProjectDetails>): Promise<Receipt & { id: string }>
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
  /** Stores a small copy and releases the file. `values.cover` is then an attachment's id. */
  setCover(id: string, file: OutsideFile, job?: JobOptions): Promise<Receipt | null>
  removeCover(id: string): Promise<Receipt | null>
}

const COVER_SIDE = 800

export function projectRef(id: string): ItemRef<'project'> {
  return { entity: 'project', id, projectId: id }
}

export function createProjects(context: VaultContext): Projects {
  const { log, platform } = context
  const get = (id: string): Project => log.items.get('project', id)
  const tags = (): TagUse[] => tagsInUse(log.items.list('project', null))

  const save: Projects['save'] = async (id, from, values) => {
    const ref = projectRef(id)
    const naming = changeFields(ref, from, { name: values.name })
    const tagging = memberEdits(ref, 'tags', from.values.tags ?? [], values.tags)
    const linking = memberEdits(ref, 'repos', from.values.repos ?? [], values.repos)
    const name = from.values.name ?? titleOf(get(id))
    const sets = [tagging.length && 'tags', linking.length && 'repositories']
      .filter(Boolean)
      .join(' and ')
    const summary = naming.fields[0]
      ? `Renamed ${name} to ${naming.fields[0].value}${sets && ` and changed its ${sets}`}`
      : `Changed the ${sets} of ${name}`
    return log.commit(summary, [naming, ...tagging, ...linking])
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

    async setCover(id, file, job) {
      const { receipt } = await addScaled(context, id, [{ file }], {
        ...job,
        maxSide: COVER_SIDE,
        alongside: {
          summary: `Changed the cover of ${titleOf(get(id))}`,
          edits: ([cover]) => [setFields(projectRef(id), { cover })],
        },
      })
      return receipt
    },

    async removeCover(id) {
      const project = get(id)
      if (project.values.cover === null) return null
      return log.commit(`Removed the cover of ${titleOf(project)}`, [
        setFields(projectRef(id), { cover: null }),
      ])
    },
  }
}
