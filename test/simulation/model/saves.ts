/** The model's whole memory: what each save meant, and what its device had seen. It imports nothing from core. */
export type Save = {
  commitId: string
  /** The commit's place in the order, as its device chose it. */
  order: string
  at: number
  deviceName: string
  seen: ReadonlySet<Save>
  created: Thing[]
  versions: Version[]
}

export type Kind = 'project' | 'secret' | 'note' | 'link' | 'file'

/** A new one has no ids until the app has given it some. */
export type Thing = { entity: Kind; id: string; projectId: string; bytes?: Uint8Array }

export type Value = string | boolean | null

/** `before` is the field's heads just before the save. A set's member is a field: `tags:web`. */
export type Version = Intent & { replaces: Version[]; before: Version[]; save: Save }

/** A value that an action should save. Without `replaces`, it replaces what its device shows. */
export type Intent = {
  thing: Thing
  field: string
  value: Value
  replaces?: Version[]
  /** A delete that brings back an earlier one, and so knows only what that one did. */
  reinstates?: Save
}

export const isMember = (field: string): boolean => field.includes(':')

/** Whether differing versions are the user's to choose between. */
export const isChoice = (field: string): boolean =>
  !isMember(field) && field !== 'deleted' && field !== 'text'

export function initialValue(field: string): Value {
  if (isMember(field) || field === 'deleted' || field === 'removed') return false
  return { kind: 'other', note: '' }[field] ?? null
}

export function set(thing: Thing, values: Record<string, Value>): Intent[] {
  return Object.entries(values).map(([field, value]) => ({ thing, field, value }))
}

export function create(thing: Omit<Thing, 'id'>, values: Record<string, Value>): Intent[] {
  return set({ ...thing, id: '' }, values).filter(
    ({ field, value }) => value !== initialValue(field),
  )
}

/** A value as History and conflicts put it. */
export function inWords(field: string, value: Value): string {
  if (isMember(field)) return value ? field.slice(field.indexOf(':') + 1) : ''
  if (field === 'removed') return value ? 'Removed permanently' : 'Stored'
  if (field === 'kind') return String(value).replace(/^./, (first) => first.toUpperCase())
  return String(value ?? (field === 'environment' ? 'Shared' : ''))
}
