import type { FieldChange } from './commit'
import { versionStamp, type Stamp } from './stamp'

export type Head = [stamp: Stamp, sealed: string]

/** For each field, the versions that no other replaces, in order. */
export type Heads = Record<string, Head[]>

export type Version = {
  field: string
  stamp: Stamp
  sealed: string
  replaces: Stamp[]
  before: Stamp[]
}

/** A field's repeats are next to each other. */
export function versionsIn(commit: Stamp, fields: readonly FieldChange[]): Version[] {
  let repeat = 0
  return fields.map(([field, sealed, replaces, before], index) => {
    repeat = index > 0 && fields[index - 1]![0] === field ? repeat + 1 : 0
    return {
      field,
      sealed,
      replaces,
      before: before ?? replaces,
      stamp: versionStamp(commit, repeat),
    }
  })
}

export function dropReplaced(heads: readonly Head[] | undefined, version: Version): Head[] {
  return heads ? heads.filter((head) => !version.replaces.includes(head[0])) : []
}

export function withVersion(heads: readonly Head[] | undefined, version: Version): Head[] {
  const next = dropReplaced(heads, version)
  next.push([version.stamp, version.sealed])
  return next.length > 1 ? next.sort((a, b) => (a[0] < b[0] ? -1 : 1)) : next
}

export function stampsOf(heads: readonly Head[] | undefined): Stamp[] {
  return heads ? heads.map((head) => head[0]) : []
}

export function sameStamps(a: readonly Stamp[], b: readonly Stamp[]): boolean {
  return a.length === b.length && a.every((stamp, index) => stamp === b[index])
}
