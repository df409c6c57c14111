import { countUnsentFiles } from '../db/chunks'
import { outboxSize } from '../db/outbox'
import { hasCode, MortiseError } from '../lib/errors'
import { eraseFromDevice, eraseFromStore } from '../setup/erase'
import type { EraseScope } from '../setup/types'
import type { SyncCause } from '../sync/status'
import { failedState } from './failure'
import type { Session } from './session'
import type { App } from './types'

/** The store goes first, so that while it can't be reached nothing has been erased. */
async function eraseStore({ platform, registry }: Session): Promise<void> {
  const { current, erasing } = registry.get()
  if (!erasing?.storePending) return
  if (current) await eraseFromStore(platform, current)
  registry.update({ erasing: { ...erasing, storePending: false } })
}

/** Finishes the erase that a kill interrupted. */
export async function resumeErase(session: Session): Promise<void> {
  session.leave({ phase: 'erasing' })
  try {
    await eraseStore(session)
  } catch (error) {
    // Such a refusal may never end, and nothing here is gone yet, so the vault opens again.
    const refusals: SyncCause[] = ['accountChanged', 'signedOut', 'revoked', 'rejected']
    if (refusals.some((cause) => hasCode<SyncCause>(error, cause)))
      return session.registry.update({ erasing: null })
    if (!(error instanceof MortiseError)) throw error
    throw new MortiseError<string>(error.code, `The erase hasn’t finished. ${error.message}`)
  }
  await eraseFromDevice(session.platform, session.registry)
}

export function createErase(session: Session): App['erase'] {
  const { platform, registry } = session

  async function erase(scope: EraseScope): Promise<void> {
    registry.update({ erasing: { scope, storePending: scope === 'everywhere' } })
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
      const db = session.opened()?.db
      const { current, joining, setAside } = registry.get()
      return {
        changes: db ? outboxSize(db) : 0,
        files: db ? countUnsentFiles(db) : 0,
        earlierVaults: joining.length + setAside.length + (current && !db ? 1 : 0),
      }
    },
    async run(scope) {
      const where = scope === 'device' ? 'from this device' : 'everywhere'
      if (registry.get().erasing || !(await session.gate.confirm(`Erase your vault ${where}`)))
        return false
      await erase(scope)
      return true
    },
  }
}
