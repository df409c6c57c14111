import { leftFor } from '../setup/registry'
import type { StoreLink } from '../sync/places'
import { doubtStore } from '../sync/progress'
import type { Session } from './session'

/** Points the open vault at another store, or none, and uploads whatever that one lacks. */
export function relink(session: Session, link: StoreLink | null, farewell?: string): void {
  const { registry } = session
  const vault = session.opened()!
  const current = registry.get().current!
  try {
    // First, so that after a kill the new store is never asked with the old one's token.
    doubtStore(vault.db)
    registry.update({ current: { ...current, link, left: leftFor(current, link, farewell) } })
  } finally {
    vault.engine.setLink(registry.get().current!.link)
  }
}
