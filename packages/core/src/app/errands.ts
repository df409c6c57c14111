import { createCell, type Observable } from '../lib/observable'
import { nameThisDevice } from '../server/devices'
import { asStoreError } from '../server/store'
import { loadToken } from '../server/tokens'
import { deliverFarewell } from '../setup/moving'
import type { Holding } from '../setup/registry'
import { storeName } from '../sync/places'
import { createWorker } from '../sync/worker'
import type { Session } from './session'

export type Errands = { untold: Observable<string | null>; close(): void }

/**
 * What a change of store leaves to be done. It is retried until it works, across launches, and
 * stays out of the sync status: a store that the vault has left may never answer again.
 */
export function startErrands(session: Session): Errands {
  const { platform, registry } = session
  const untold = createCell<string | null>(null)
  const left = (): Holding[] => registry.get().current?.left ?? []
  const due = (): Holding[] => left().filter(({ farewell }) => farewell)

  async function deliver(holding: Holding): Promise<void> {
    const { farewell, ...told } = holding
    await deliverFarewell(platform, told, farewell!)
    if (!left().includes(holding)) return
    const updated = left().map((other) => (other === holding ? told : other))
    registry.update({ current: { ...registry.get().current!, left: updated } })
  }

  async function deliverAll(): Promise<void> {
    for (const result of await Promise.allSettled(due().map(deliver)))
      if (result.status === 'rejected') throw result.reason
  }

  async function introduce(): Promise<void> {
    const { current, namedAs } = registry.get()
    const choice = current?.link?.choice
    const key = session.context()?.key
    if (!key || choice?.kind !== 'server' || choice.deviceId === namedAs) return
    try {
      const link = await loadToken(platform.keyStore, choice)
      await nameThisDevice(platform, link, key, platform.device.name)
    } catch (error) {
      throw asStoreError(error)
    }
    if (session.opened()) registry.update({ namedAs: choice.deviceId })
  }

  const telling = createWorker(platform, deliverAll, () => {
    const [failed] = telling.cause() ? due() : []
    untold.set(failed ? storeName(failed.link.choice) : null)
  })
  const naming = createWorker(platform, introduce, () => {})

  function hurry(): void {
    if (session.opened()) for (const worker of [telling, naming]) void worker.hurry()
  }

  const subscriptions = [
    session.state.subscribe(hurry),
    registry.subscribe(hurry),
    platform.network.subscribe((online) => online && hurry()),
  ]

  return {
    untold,
    close() {
      for (const stop of [...subscriptions, telling.stop, naming.stop]) stop()
    },
  }
}
