import { countUnsentFiles } from '../db/chunks'
import { countSpoiled } from '../db/mismatches'
import { outboxSize } from '../db/outbox'
import { hasCode, MortiseError } from '../lib/errors'
import { eraseFromDevice, eraseFromStores } from '../setup/erase'
import { shareKey } from '../setup/keys'
import { holdingsOf } from '../setup/registry'
import type { EraseScope } from '../setup/types'
import { placeOf } from '../sync/places'
import type { SyncCause } from '../sync/status'
import { failedState } from './failure'
import type { Session } from './session'
import type { App } from './types'

/** The store goes first, so that while it can't be reached nothing has been erased. */
async function eraseStore({ platform, registry }: Session): Promise<void> {
  const { current, erasing } = registry.get()
  if (!erasing?.storePending) return
  const unreached = await eraseFromStores(platform, holdingsOf(current))
  const leftBehind = {
    title: 'An older copy may remain',
    message: `This vault used to sync through ${unreached.join(' and ')}, which couldn’t be reached. The encrypted copy there wasn’t erased.`,
  }
  registry.update({
    erasing: { ...erasing, storePending: false },
    shortfall: unreached.length > 0 ? leftBehind : null,
  })
}

/** Finishes the erase that a kill interrupted. */
export async function resumeErase(session: Session): Promise<void> {
  session.leave({ phase: 'erasing' })
  try {
    await eraseStore(session)
  } catch (error) {
    if (!(error instanceof MortiseError)) throw error
    const { code, message } = error
    const refusals: SyncCause[] = ['accountChanged', 'signedOut', 'revoked', 'rejected', 'moved']
    // iCloud comes back, but a server that doesn't answer may have been shut down for good.
    const [latest] = holdingsOf(session.registry.get().current)
    if (latest?.link.choice.kind === 'server') refusals.push('offline')
    if (!refusals.some((cause) => hasCode<SyncCause>(error, cause)))
      throw new MortiseError<string>(code, `The erase hasn’t finished. ${message}`)
    // Such a refusal may never end, and nothing here is gone yet, so the vault opens again.
    const shortfall = {
      title: 'The vault wasn’t erased',
      message: `It was interrupted and then called off, so everything is still here. ${message}`,
    }
    return session.registry.update({ erasing: null, shortfall })
  }
  await eraseFromDevice(session.platform, session.registry)
}

export function createErase(session: Session): App['erase'] {
  const { platform, registry } = session

  /** This device's copy may be the last one of a key that a store's vault still needs. */
  async function leaveKeyBehind(): Promise<void> {
    const [latest] = holdingsOf(registry.get().current)
    if (latest && session.status.get().state !== 'stopped') await shareKey(platform, latest.header)
  }

  async function erase(scope: EraseScope): Promise<void> {
    if (scope === 'device') await leaveKeyBehind()
    registry.update({
      erasing: { scope, storePending: scope === 'everywhere' },
      shortfall: null,
    })
    session.opened()?.engine.pause()
    try {
      await eraseStore(session)
    } catch (error) {
      session.opened()?.engine.setLink(registry.get().current!.link)
      registry.update({ erasing: null })
      throw error
    }
    session.leave({ phase: 'erasing' })
    try {
      await eraseFromDevice(platform, registry)
      session.leave({ phase: 'erased' })
    } catch (error) {
      session.leave(failedState(platform, error))
      throw error
    }
  }

  return {
    onlyHere() {
      const { db, engine } = session.opened() ?? {}
      const { current, joining, setAside } = registry.get()
      return {
        changes: db ? outboxSize(db) + countSpoiled(db) : 0,
        files: db ? countUnsentFiles(db) : 0,
        earlierVaults: joining.length + setAside.length + (current && !db ? 1 : 0),
        unconfirmed: !engine?.store(),
      }
    },
    stores: () => holdingsOf(registry.get().current).map(({ link }) => placeOf(link.choice)),
    async run(scope) {
      const where = scope === 'device' ? 'from this device' : 'everywhere'
      if (registry.get().erasing || !(await session.confirm(`Erase your vault ${where}`)))
        return false
      await erase(scope)
      return true
    },
  }
}
