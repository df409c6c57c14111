import { allLinks, type Farewell } from '../setup/registry'
import { isSameStore, type StoreLink } from '../sync/places'
import { doubtStore } from '../sync/progress'
import type { Session } from './session'

/** Points the open vault at another store, or none, and uploads whatever that one lacks. */
export function relink(session: Session, link: StoreLink | null, farewells?: Farewell[]): void {
  const { registry } = session
  const vault = session.opened()!
  const current = registry.get().current!
  const formerLinks = allLinks(current).filter((former) => !link || !isSameStore(former, link))
  try {
    // First, so that after a kill the new store is never asked with the old one's token.
    doubtStore(vault.db)
    registry.update({
      current: { ...current, link, formerLinks, farewells: farewells ?? current.farewells },
    })
  } finally {
    vault.engine.setLink(registry.get().current!.link)
  }
}
