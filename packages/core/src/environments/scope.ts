import { environmentName } from '../entities/secret'
import { MortiseError } from '../lib/errors'
import { setMember, type Edit } from '../log/edits'
import type { Item } from '../log/item'
import type { Log } from '../log/log'

/** Where a secret lives. A null environment is shared. */
export type Scope = { projectId: string; environment: string | null }

type Secret = Item<'secret'>

/** Those the project lists and any that a secret uses, so a secret added during a rename is never lost. */
export function environmentNames(
  log: Log,
  projectId: string,
  secrets: readonly Secret[] = log.items.list('secret', projectId),
): string[] {
  const names = new Set(log.items.get('project', projectId).values.environments)
  for (const { values } of secrets) if (values.environment !== null) names.add(values.environment)
  return Array.from(names).sort((a, b) => stageOf(a) - stageOf(b) || a.localeCompare(b))
}

/** The order in which a release travels. */
function stageOf(name: string): number {
  return /^(?:local|dev)/i.test(name) ? 0 : /^prod/i.test(name) ? 3 : /^stag/i.test(name) ? 2 : 1
}

export function checkedName(typed: string): string {
  const result = environmentName.safeParse(typed)
  if (!result.success) throw new MortiseError('invalid', result.error.issues[0]!.message)
  return result.data
}

export function matchName(names: readonly string[], name: string): string | undefined {
  if (names.includes(name)) return name
  return names.find((known) => known.toLowerCase() === name.toLowerCase())
}

/** Checks a typed environment, and spells it as the project does if it has it. */
export function resolveScope(log: Log, { projectId, environment }: Scope): Scope {
  if (environment === null) return { projectId, environment }
  const name = checkedName(environment)
  if (isListed(log, projectId, name)) return { projectId, environment: name }
  return { projectId, environment: matchName(environmentNames(log, projectId), name) ?? name }
}

/** Adds the environment to its project, so that it outlasts its secrets. */
export function listEnvironment(log: Log, { projectId, environment }: Scope): Edit[] {
  if (environment === null || isListed(log, projectId, environment)) return []
  const project = log.items.get('project', projectId)
  return [setMember(project, 'environments', { text: environment, present: true })]
}

function isListed(log: Log, projectId: string, name: string): boolean {
  return log.items.get('project', projectId).values.environments.includes(name)
}

export function ownedBy<S extends Secret>(secrets: readonly S[], environment: string | null): S[] {
  return secrets.filter(({ values }) => values.environment === environment)
}

/** An environment's own secrets, and the shared ones that it doesn't override. */
export function inEffect<S extends Secret>(secrets: readonly S[], environment: string | null): S[] {
  const own = new Set(ownedBy(secrets, environment).map(({ values }) => values.name))
  return secrets.filter(
    ({ values }) =>
      values.environment === environment || (values.environment === null && !own.has(values.name)),
  )
}

/** Leaves out secrets whose name can't be read. */
export function byName<S extends Secret>(secrets: readonly S[]): Map<string, S[]> {
  const holders = new Map<string, S[]>()
  for (const secret of secrets) {
    const { name } = secret.values
    if (name !== '') holders.set(name, [...(holders.get(name) ?? []), secret])
  }
  return holders
}
