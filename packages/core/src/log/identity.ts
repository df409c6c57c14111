import type { VaultKey } from '../crypto/vaultKey'
import { entityRule } from '../entities/entities'
import { UNREADABLE, type Target } from './values'

/** A keyed hash of what should be unique in the project. Null when there is none, or it can't be read. */
export function identityOf(
  key: VaultKey,
  { entity, projectId }: Omit<Target, 'id'>,
  valueOf: (field: string) => unknown,
): string | null {
  const values = entityRule(entity)?.identity?.map(valueOf)
  if (!values || values.includes(UNREADABLE)) return null
  return key.blind(JSON.stringify([entity, projectId, values]))
}
