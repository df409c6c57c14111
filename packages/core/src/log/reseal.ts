import type { VaultKey } from '../crypto/vaultKey'
import type { SealedCommit } from '../ports/syncStore'
import { openCommit, sealCommit, valuePlace, type Commit, type FieldChange } from './commit'
import { storedFieldName } from './writer'

/** `whole` is false when a value wouldn't open and was carried over as it is. */
export type Resealed = { sealed: SealedCommit; commit: Commit; whole: boolean }

/** The same commit, with its id and clock, under another key. Null when its body won't open. */
export function resealCommit(from: VaultKey, to: VaultKey, stored: SealedCommit): Resealed | null {
  const opened = openCommit(from, stored)
  if (opened.state !== 'open') return null
  const { commit } = opened
  if (from.id === to.id) return { sealed: stored, commit, whole: true }
  let whole = true
  const items = commit.body.items.map((item) => ({
    ...item,
    fields: item.fields.map((change): FieldChange => {
      const [field, sealed, ...links] = change
      const json = from.openText(valuePlace(item, field), sealed)
      whole &&= json !== null
      if (json === null) return change
      const name = storedFieldName(to, item, field, JSON.parse(json))
      return [name, to.sealText(valuePlace(item, name), json), ...links]
    }),
  }))
  return {
    sealed: sealCommit(to, { ...commit.header, keyId: to.id }, { ...commit.body, items }),
    commit,
    whole,
  }
}
