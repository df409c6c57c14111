import { StoreError, type SyncStore } from '@mortise/core/ports/syncStore'
import { settle } from '../support/device'
import { mustBeSealed } from './checks/plaintext'
import type { Random } from './random'

/** What goes wrong between one device and any store. A count is used up by the calls it spoils. */
export type LineFaults = {
  cut: boolean
  /** Writes that the store carries out, and whose answer is lost. */
  lostAcknowledgements: number
  /** Pushes of commits that are acknowledged, and not kept. */
  forgottenPushes: number
}

/**
 * Holds every request and every answer until the run delivers it. The seed so decides how devices
 * interleave, even on a store that does real I/O.
 */
export type Wire = {
  connect(store: SyncStore, faults: LineFaults): SyncStore
  /** Delivers one message, and leaves what it sets off running. False when there was none. */
  deliverOne(): Promise<boolean>
  deliver(messages: number): Promise<void>
  /** The ids of the commits that have reached the store at some time. */
  everPushed: ReadonlySet<string>
}

export function createWire(random: Random, onFault: (name: string) => void): Wire {
  /** A device's requests reach the store in order. Answers have no line, and overtake each other. */
  const inFlight: { line?: LineFaults; arrive(): unknown }[] = []
  const everPushed = new Set<string>()

  async function deliverOne(): Promise<boolean> {
    const chosen = random.pick(inFlight)
    if (!chosen) return false
    const at = inFlight.findIndex((each) =>
      each.line ? each.line === chosen.line : each === chosen,
    )
    await inFlight.splice(at, 1)[0]!.arrive()
    return true
  }

  function connect(store: SyncStore, line: LineFaults): SyncStore {
    function send<Result>(call: () => Promise<Result>): Promise<Result> {
      if (line.cut) return Promise.reject(new StoreError('offline'))
      return new Promise((resolve, reject) => {
        async function arrive(): Promise<void> {
          const answer = await call().then(
            (result) => () => resolve(result),
            (error: unknown) => () => reject(error),
          )
          inFlight.push({ arrive: () => (line.cut ? reject(new StoreError('offline')) : answer()) })
        }
        inFlight.push({ line, arrive })
      })
    }

    const write = <Result>(call: () => Promise<Result>): Promise<Result> =>
      send(async () => {
        const result = await call()
        if (line.lostAcknowledgements === 0) return result
        line.lostAcknowledgements--
        onFault('lost acknowledgement')
        throw new StoreError('offline')
      })

    return {
      status: () => send(store.status),
      claim: (header) => write(() => store.claim(header)),
      push(commits, records) {
        for (const { data } of commits) mustBeSealed('A pushed commit', data)
        for (const { bytes } of records) mustBeSealed('A pushed chunk', bytes)
        return write(async () => {
          if (line.forgottenPushes > 0 && records.length === 0) {
            line.forgottenPushes--
            return onFault('forgotten push')
          }
          for (const { id } of commits) everPushed.add(id)
          await store.push(commits, records)
        })
      },
      pull: (token) => send(() => store.pull(token)),
      fetchCommit: (id) => send(() => store.fetchCommit(id)),
      fetchRecord: (key) => send(() => store.fetchRecord(key)),
      missingRecords: (keys) => send(() => store.missingRecords(keys)),
      deleteRecords: (keys) => write(() => store.deleteRecords(keys)),
      erase: () => write(store.erase),
      watch: (onChange) => store.watch(() => line.cut || onChange()),
    }
  }

  return {
    connect,
    everPushed,
    deliverOne,
    async deliver(messages) {
      await settle()
      for (let left = messages; left > 0 && (await deliverOne()); left--) await settle()
    },
  }
}
