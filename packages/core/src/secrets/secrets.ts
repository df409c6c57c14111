import { randomUuid } from '../crypto/ids'
import type { FieldValues, ItemRef } from '../entities/entities'
import { changeFields, createItem, type Base, type Baseline } from '../log/edits'
import type { FullItem, Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'

export type SecretValues = FieldValues<'secret'>

export type Secrets = {
  /** Without their values, which stay sealed. */
  list(projectId: string): Item<'secret'>[]
  open(id: string): FullItem<'secret'> & { base: Base }
  create(
    projectId: string,
    values: Pick<SecretValues, 'name' | 'value'> & Partial<SecretValues>,
  ): Promise<Receipt & { id: string }>
  save(
    opened: ItemRef<'secret'> & Baseline<'secret'>,
    values: Partial<SecretValues>,
  ): Promise<Receipt | null>
}

export function createSecrets({ log, platform }: VaultContext): Secrets {
  return {
    list: (projectId) => log.items.list('secret', projectId),
    open: (id) => log.items.open('secret', id),
    async create(projectId, values) {
      const id = randomUuid(platform.crypto)
      const receipt = await log.commit(`Added ${values.name.trim()}`, [
        createItem({ entity: 'secret', id, projectId }, values),
      ])
      return { ...receipt!, id }
    },
    save: async (opened, values) =>
      log.commit(`Changed ${opened.values.name}`, [changeFields(opened, opened, values)]),
  }
}
