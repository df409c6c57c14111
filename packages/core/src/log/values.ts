import type { VaultKey } from '../crypto/vaultKey'
import { parseStored } from '../db/guarded'
import { wantRefetch } from '../db/held'
import type { ItemRow } from '../db/items'
import { versionFields } from '../db/versions'
import { fieldRule, memberText, setOf, TOMBSTONE } from '../entities/entities'
import { MortiseError } from '../lib/errors'
import type { MergedText } from '../notes/merge'
import type { Database } from '../ports/database'
import { valuePlace, type FieldChange } from './commit'
import { stampsOf, versionsIn, type Head, type Heads, type Version } from './heads'
import { mergeHeads } from './mergeHeads'
import { commitIdOf, commitStamp, type Stamp } from './stamp'

export type Target = { entity: string; id: string; projectId: string }

/** Stands for a value that failed its tag. */
export const UNREADABLE = Symbol('unreadable')

export function unreadable(): MortiseError {
  return new MortiseError(
    'unreadable',
    'This is unreadable: its stored bytes fail their check. Earlier versions are in History.',
  )
}

export function sameValue(a: unknown, b: unknown): boolean {
  if (a === UNREADABLE || b === UNREADABLE) return false
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b))
}

/** The merge rules: what a field's heads mean. */
export type Values = {
  headsOf(row: ItemRow): Heads
  flagsOf(row: ItemRow): string[]
  open(target: Target, field: string, head: Head): unknown
  shown(target: Target, field: string, heads: readonly Head[] | undefined): unknown
  /** The head that is shown, of a field that isn't merged and has at least one. */
  winner(target: Target, field: string, heads: readonly Head[]): Head
  /** What was shown when these versions were the heads. */
  shownAt(target: Target, field: string, stamps: readonly Stamp[]): unknown
  needsChoice(target: Target, field: string, heads: readonly Head[]): boolean
  /** The heads that an ordinary edit replaces. A differing losing head waits for the user's pick. */
  lookedAt(target: Target, field: string, heads: readonly Head[] | undefined): Stamp[]
  version(target: Target, field: string, stamp: Stamp): Version | undefined
}

export function createValues(db: Database, key: VaultKey): Values {
  const open: Values['open'] = (target, field, [stamp, sealed]) => {
    const json = key.openText(valuePlace(target, field), sealed)
    if (json !== null) return JSON.parse(json)
    wantRefetch(db, commitIdOf(stamp))
    return UNREADABLE
  }

  const version: Values['version'] = (target, field, stamp) => {
    const commit = commitStamp(stamp)
    const fields = parseStored<FieldChange[]>(
      db,
      versionFields(db, target.projectId, commit, target.id) ?? '[]',
    )
    return versionsIn(commit, fields).find((each) => each.field === field && each.stamp === stamp)
  }

  function merged(target: Target, field: string, heads: readonly Head[]): MergedText | null {
    const texts = new Map(heads.map((head) => [head[0], open(target, field, head)]))
    const readable = heads.filter(([stamp]) => texts.get(stamp) !== UNREADABLE)
    if (readable.at(-1) !== heads.at(-1)) return null
    return mergeHeads(
      {
        replaces: (stamp) => version(target, field, stamp)?.replaces ?? [],
        text(stamp) {
          const text = texts.get(stamp) ?? shownAt(target, field, [stamp])
          return text === UNREADABLE ? '' : (text as string)
        },
      },
      stampsOf(readable),
    )
  }

  const winner: Values['winner'] = (target, field, heads) => {
    if (setOf(field) === null) return heads.at(-1)!
    // An addition outlives a removal that didn't know of it.
    return heads.findLast((head) => memberText(open(target, field, head)) !== null) ?? heads.at(-1)!
  }

  const shown: Values['shown'] = (target, field, heads) => {
    if (heads?.length === 1) return open(target, field, heads[0]!)
    const rule = fieldRule(target.entity, field)
    if (!heads?.length) return rule?.required ? UNREADABLE : rule?.initial
    if (rule?.lines) return merged(target, field, heads)?.text ?? UNREADABLE
    return open(target, field, winner(target, field, heads))
  }

  const shownAt: Values['shownAt'] = (target, field, stamps) => {
    const heads: Head[] = []
    for (const stamp of stamps) {
      const found = version(target, field, stamp)
      if (!found) return UNREADABLE
      heads.push([stamp, found.sealed])
    }
    return shown(target, field, heads)
  }

  const lookedAt: Values['lookedAt'] = (target, field, heads) => {
    if (!heads || heads.length < 2 || !isChosen(target.entity, field)) return stampsOf(heads)
    const last = heads.at(-1)!
    const value = open(target, field, last)
    return stampsOf(
      heads.filter((head) => head === last || sameValue(open(target, field, head), value)),
    )
  }

  const needsChoice: Values['needsChoice'] = (target, field, heads) => {
    // Also with one head, since text can be saved with its conflict still in it.
    if (fieldRule(target.entity, field)?.lines)
      return merged(target, field, heads)?.conflicted ?? false
    return heads.length > 1 && lookedAt(target, field, heads).length < heads.length
  }

  const headsOf: Values['headsOf'] = (row) => parseStored(db, row.heads)
  const flagsOf: Values['flagsOf'] = (row) => (row.flags ? parseStored(db, row.flags) : [])

  return { headsOf, flagsOf, open, shown, winner, shownAt, needsChoice, lookedAt, version }
}

/** Whether differing versions of the field are the user's to choose between. */
export function isChosen(entity: string, field: string): boolean {
  const rule = fieldRule(entity, field)
  return (
    rule !== undefined &&
    !rule.lines &&
    !rule.hidden &&
    field !== TOMBSTONE &&
    setOf(field) === null
  )
}
