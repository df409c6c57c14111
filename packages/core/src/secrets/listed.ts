import type { Item } from '../log/item'
import type { VaultContext } from '../vault/context'

type Secret = Item<'secret'>

/** Keeps each project's list between reads, so that most edits cost one row and not the project. */
export function keepListed({
  log,
  onLock,
}: VaultContext): (projectId: string) => readonly Secret[] {
  const lists = new Map<string, { secrets: Map<string, Secret>; touched: Set<string> }>()
  onLock(() => lists.clear())
  onLock(
    log.subscribe(({ items }) => {
      for (const { entity, id, projectId } of items)
        if (entity === 'secret') lists.get(projectId)?.touched.add(id)
    }),
  )

  /** False when a change may affect the order, or which other secrets are duplicates. */
  function patch(secrets: Map<string, Secret>, touched: readonly string[]): boolean {
    if (!touched.every((id) => secrets.has(id))) return false
    return log.items.many('secret', touched).every((secret) => {
      const before = secrets.get(secret.id)!
      if (secret.duplicate || before.duplicate || before.unreadable) return false
      if (secret.deleted) secrets.delete(secret.id)
      else secrets.set(secret.id, secret)
      return true
    })
  }

  return (projectId) => {
    const kept = lists.get(projectId)
    const secrets =
      kept && patch(kept.secrets, Array.from(kept.touched))
        ? kept.secrets
        : new Map(log.items.list('secret', projectId).map((secret) => [secret.id, secret]))
    lists.set(projectId, { secrets, touched: new Set() })
    return Array.from(secrets.values())
  }
}
