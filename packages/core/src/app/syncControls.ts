import { ownLinks } from '../setup/registry'
import { ICLOUD } from '../sync/places'
import type { Errands } from './errands'
import { relink } from './relink'
import { requireUnlocked, type Session } from './session'
import { confirmJoin, examineStore } from './storeOffer'
import type { App } from './types'

export function createSyncControls(session: Session, errands: Errands): App['sync'] {
  const { platform, registry } = session
  return {
    status: session.status,
    untold: errands.untold,
    now: async () => session.opened()?.engine.now(),
    otherStores() {
      const { current } = registry.get()
      const own = current?.link?.choice
      const cloud = platform.cloud && own?.kind !== 'cloud' ? [ICLOUD] : []
      const known = current ? ownLinks(current).map(({ choice }) => choice) : []
      return [...cloud, ...known.filter((choice) => choice.kind === 'server' && choice !== own)]
    },
    async examine(choice = registry.get().current?.link?.choice ?? ICLOUD) {
      const offer = await examineStore(session, choice)
      return {
        ...offer,
        accept: (job) => confirmJoin(session, offer).then(() => offer.accept(job)),
      }
    },
    async turnOff() {
      requireUnlocked(session)
      relink(session, null)
    },
  }
}
