import { randomUuid } from '../crypto/ids'
import type { FieldValues, ItemRef } from '../entities/entities'
import { secret } from '../entities/secret'
import { environmentNames, listEnvironment, resolveScope, type Scope } from '../environments/scope'
import { MortiseError } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import { changeFields, createItem, type Base, type Baseline } from '../log/edits'
import { titleOf, type FullItem, type Item } from '../log/item'
import type { Receipt } from '../log/writer'
import type { VaultContext } from '../vault/context'
import { nameHint, rotationError, valueFacts, type NameHint, type ValueFacts } from './hints'
import { createListings, type Listings } from './listing'
import { saveSummary } from './summary'
import { transferSecrets, type Transfer, type TransferResult } from './transfer'

export type SecretValues = FieldValues<'secret'>

type Opened = ItemRef<'secret'> & Baseline<'secret'>

type Revealed = ValueFacts & { value: string }

/** `errors` are what would refuse the save, by field. The rest is advice. */
export type SecretReview = ValueFacts & {
  errors: Partial<Record<keyof SecretValues, string>>
  nameHint: NameHint | null
}

export type Secrets = Listings & {
  /** Without their values, which stay sealed. */
  list(projectId: string): Item<'secret'>[]
  /** The environments that a secret of the project can be in. */
  environmentNames(projectId: string): string[]
  get(id: string): Item<'secret'>
  /** Null when it is unreadable, which a list can't know of a value that it hasn't opened. */
  reveal(id: string): Revealed | null
  open(id: string): FullItem<'secret'> & { base: Base }
  /** All that an editor shows beside its fields. `id` is that of the secret being edited. */
  review(at: { projectId: string; id?: string }, values: Partial<SecretValues>): SecretReview
  create(
    projectId: string,
    values: Pick<SecretValues, 'name' | 'value'> & Partial<SecretValues>,
  ): Promise<Receipt & { id: string }>
  save(opened: Opened, values: Partial<SecretValues>): Promise<Receipt | null>
  rotate(opened: Opened, next: Pick<SecretValues, 'value' | 'expiresAt'>): Promise<Receipt | null>
  transfer(transfer: Transfer, job?: JobOptions): Promise<TransferResult>
}

export function createSecrets(context: VaultContext): Secrets {
  const { log, platform } = context

  /** A secret that already shares its name, as two devices can make it, may still be edited. */
  function clash({ projectId, environment }: Scope, name: string, id?: string): string | null {
    const holders = log.items.named('secret', projectId, { environment, name })
    if (holders.length === 0 || holders.some((holder) => holder === id)) return null
    return `${name} already exists in ${environment ?? 'this project'}.`
  }

  function refuseClash(scope: Scope, name: string, id?: string): void {
    const message = clash(scope, name, id)
    if (message) throw new MortiseError<'nameTaken'>('nameTaken', message)
  }

  return {
    ...createListings(context),

    list: (projectId) => log.items.list('secret', projectId),

    environmentNames: (projectId) =>
      environmentNames(log, projectId, log.items.list('secret', projectId)),

    get: (id) => log.items.get('secret', id),

    reveal(id) {
      const [item] = log.items.manyFull('secret', [id])
      if (!item || item.unreadable) return null
      return { value: item.values.value, ...valueFacts(item.values.value) }
    },

    open: (id) => log.items.open('secret', id),

    review({ projectId, id }, values) {
      const { name = '', value = '', environment = null } = values
      const errors: SecretReview['errors'] = {}
      for (const field of Object.keys(secret.fields) as (keyof SecretValues)[]) {
        if (values[field] === undefined) continue
        const { error } = secret.fields[field].schema.safeParse(values[field])
        if (error) errors[field] = error.issues[0]!.message
      }
      if (!errors.name && !errors.environment) {
        const taken = clash(resolveScope(log, { projectId, environment }), name.trim(), id)
        if (taken) errors.name = taken
      }
      return { errors, nameHint: nameHint(name), ...valueFacts(value) }
    },

    async create(projectId, values) {
      const id = randomUuid(platform.crypto)
      const name = values.name.trim()
      const scope = resolveScope(log, { projectId, environment: values.environment ?? null })
      const edit = createItem(
        { entity: 'secret', id, projectId },
        { ...values, environment: scope.environment },
      )
      refuseClash(scope, name)
      const receipt = await log.commit(`Added ${name}`, [edit, ...listEnvironment(log, scope)])
      return { ...receipt!, id }
    },

    async save(opened, values) {
      const { id, projectId } = opened
      const current = log.items.get('secret', id)
      const edit = changeFields(opened, opened, values)
      const renamed = edit.fields.find(({ field }) => field === 'name')
      const moved = edit.fields.find(({ field }) => field === 'environment')
      const scope = moved
        ? resolveScope(log, { projectId, environment: moved.value as string | null })
        : { projectId, environment: current.values.environment }
      if (moved) moved.value = scope.environment
      if (renamed || moved) refuseClash(scope, String(renamed?.value ?? current.values.name), id)
      return log.commit(
        saveSummary(titleOf(current), edit.fields),
        moved ? [edit, ...listEnvironment(log, scope)] : [edit],
      )
    },

    async rotate(opened, { value, expiresAt }) {
      const error = rotationError(opened.values.value, value)
      if (error) throw new MortiseError('invalid', error)
      return log.commit(`Rotated ${titleOf(log.items.get('secret', opened.id))}`, [
        changeFields(opened, opened, { value, expiresAt }),
      ])
    },

    transfer: (transfer, job) => transferSecrets(context, transfer, job),
  }
}
