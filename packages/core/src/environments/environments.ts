import { environmentName } from '../entities/secret'
import { MortiseError } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import { countOf } from '../lib/words'
import { setDeleted, setFields, setMember, type Edit } from '../log/edits'
import type { Item } from '../log/item'
import type { Receipt } from '../log/writer'
import { projectRef } from '../projects/projects'
import { transferSecrets } from '../secrets/transfer'
import { openAll } from '../vault/bulk'
import type { VaultContext } from '../vault/context'
import { compareSecrets, type Comparison } from './compare'
import { environmentOfFile } from './fileName'
import { checkedName, environmentNames, matchName, ownedBy } from './scope'

export type Environments = {
  /** From development to production. `secrets` counts an environment's own. */
  list(projectId: string): { name: string; secrets: number }[]
  /** The environment that a file's name suggests, which the project need not have yet. */
  suggest(projectId: string, fileName: string): string | null
  /** What would refuse the name, for a new environment or for renaming `from`. */
  nameError(projectId: string, name: string, from: string | null): string | undefined
  add(projectId: string, name: string): Promise<Receipt | null>
  rename(projectId: string, from: string, to: string): Promise<Receipt | null>
  /** Its own secrets go to Recently Deleted. */
  remove(projectId: string, name: string): Promise<Receipt | null>
  compare(projectId: string, job?: JobOptions): Promise<Comparison>
  /** Copies a secret into an environment that lacks its name. */
  fill(secretId: string, environment: string): Promise<Receipt>
}

export function createEnvironments(context: VaultContext): Environments {
  const { log } = context

  const secretsOf = (projectId: string, name: string): Item<'secret'>[] =>
    ownedBy(log.items.list('secret', projectId), name)

  const listed = (projectId: string, text: string, present: boolean): Edit =>
    setMember(projectRef(projectId), 'environments', { text, present })

  function nameError(projectId: string, typed: string, from: string | null): string | undefined {
    const { data: name, error } = environmentName.safeParse(typed)
    if (error) return error.issues[0]!.message
    const others = environmentNames(log, projectId).filter((known) => known !== from)
    const taken = matchName(others, name)
    return taken && `This project already has “${taken}”.`
  }

  function freeName(projectId: string, typed: string, from: string | null = null): string {
    const name = checkedName(typed)
    const message = nameError(projectId, name, from)
    if (message) throw new MortiseError<'nameTaken'>('nameTaken', message)
    return name
  }

  return {
    list(projectId) {
      const secrets = log.items.list('secret', projectId)
      return environmentNames(log, projectId, secrets).map((name) => ({
        name,
        secrets: ownedBy(secrets, name).length,
      }))
    },

    suggest(projectId, fileName) {
      const name = environmentOfFile(fileName)
      return name && (matchName(environmentNames(log, projectId), name) ?? name)
    },

    nameError,

    async add(projectId, typed) {
      const name = freeName(projectId, typed)
      return log.commit(`Added the environment ${name}`, [listed(projectId, name, true)])
    },

    async rename(projectId, from, typed) {
      const environment = freeName(projectId, typed, from)
      if (environment === from) return null
      return log.commit(`Renamed the environment ${from} to ${environment}`, [
        listed(projectId, from, false),
        listed(projectId, environment, true),
        ...secretsOf(projectId, from).map((secret) => setFields(secret, { environment })),
      ])
    },

    async remove(projectId, name) {
      const secrets = secretsOf(projectId, name)
      const contents = secrets.length > 0 ? ` and its ${countOf(secrets.length, 'secret')}` : ''
      return log.commit(`Deleted the environment ${name}${contents}`, [
        listed(projectId, name, false),
        ...secrets.map((secret) => setDeleted(secret, true)),
      ])
    },

    async compare(projectId, job = {}) {
      const listed = await log.items.listInSlices('secret', projectId, job)
      const secrets = await openAll(context, listed, job)
      return compareSecrets(environmentNames(log, projectId), secrets)
    },

    async fill(secretId, environment) {
      const { projectId } = log.items.get('secret', secretId)
      const { receipt, skipped } = await transferSecrets(context, {
        mode: 'copy',
        projectId,
        ids: [secretId],
        to: { projectId, environment },
      })
      if (receipt) return receipt
      throw new MortiseError('invalid', skipped[0]?.message ?? 'That secret has been deleted.')
    },
  }
}
