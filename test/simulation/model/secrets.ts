import { set, type Intent, type Thing, type Value } from './saves'
import type { View } from './view'

export const SECRET_FIELDS = ['name', 'value', 'kind', 'note', 'expiresAt', 'environment']

export function secretsIn(view: View, project: Thing, environment: Value): Thing[] {
  return view
    .live('secret', project)
    .filter((secret) => view.shown(secret, 'environment') === environment)
}

export function holdersOf(view: View, project: Thing, environment: Value, name: Value): Thing[] {
  return secretsIn(view, project, environment).filter(
    (secret) => view.shown(secret, 'name') === name,
  )
}

export function isDuplicate(view: View, thing: Thing): boolean {
  if (thing.entity !== 'secret') return false
  const [environment, name] = [view.shown(thing, 'environment'), view.shown(thing, 'name')]
  return holdersOf(view, view.projectOf(thing), environment, name).length > 1
}

/** Those that the project lists, and any that a secret uses. */
export function environmentsOf(view: View, project: Thing): string[] {
  const used = view.live('secret', project).map((secret) => view.shown(secret, 'environment'))
  const names = new Set([...view.members(project, 'environments'), ...used])
  return Array.from(names)
    .filter((name) => typeof name === 'string')
    .sort()
}

/** Putting a secret into an environment lists it in the project. */
export function listing(view: View, project: Thing, environment: Value): Intent[] {
  const field = `environments:${environment}`
  return environment === null || view.shown(project, field) ? [] : set(project, { [field]: true })
}
