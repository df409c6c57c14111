import { randomUuid } from '../crypto/ids'
import type { Entity, ItemRef } from '../entities/entities'
import { changeFields, createItem, type Base, type Baseline } from '../log/edits'
import type { FullItem, Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'

export type Project = Item<'project'>

export type ProjectSummary = Project & { counts: Partial<Record<Entity, number>> }

export type ProjectSort = 'name' | 'updated'

export type Projects = {
  list(sort?: ProjectSort): ProjectSummary[]
  get(id: string): Project
  open(id: string): FullItem<'project'> & { base: Base }
  create(values: { name: string }): Promise<Receipt & { id: string }>
  rename(id: string, from: Baseline<'project'>, name: string): Promise<Receipt | null>
}

export function projectRef(id: string): ItemRef<'project'> {
  return { entity: 'project', id, projectId: id }
}

export function createProjects({ log, platform }: VaultContext): Projects {
  return {
    list(sort = 'name') {
      const counts = log.items.counts()
      return log.items
        .list('project', null)
        .map((project) => ({ ...project, counts: counts.get(project.id) ?? {} }))
        .sort((a, b) =>
          sort === 'name' ? a.values.name.localeCompare(b.values.name) : b.updatedAt - a.updatedAt,
        )
    },
    get: (id) => log.items.get('project', id),
    open: (id) => log.items.open('project', id),
    async create(values) {
      const id = randomUuid(platform.crypto)
      const receipt = await log.commit(`Created ${values.name.trim()}`, [
        createItem(projectRef(id), values),
      ])
      return { ...receipt!, id }
    },
    rename: async (id, from, name) =>
      log.commit(`Renamed ${from.values.name} to ${name.trim()}`, [
        changeFields(projectRef(id), from, { name }),
      ]),
  }
}
