import { createStore, get, promisifyRequest, set } from 'idb-keyval'
import { newSaved, type Saved } from '../simulator/saved'
import { createSimulator, type Simulator } from '../simulator/simulator'

const KEY = 'saved'
const SAVE_AFTER_MS = 250

const withStore = createStore('mortise-preview', 'simulator')
let resetting = false

async function save({ devices, saved }: Simulator): Promise<void> {
  if (resetting) return
  for (const device of Object.values(devices)) device.process?.flushDatabases()
  await withStore('readwrite', (store) => {
    store.put(saved, KEY)
    // A page that is closing doesn't live to see the automatic commit.
    store.transaction.commit()
    return promisifyRequest(store.transaction)
  })
}

/** The simulator as it was left, saved again after every change. */
export async function resumeSimulator(): Promise<Simulator> {
  const simulator = createSimulator((await get<Saved>(KEY, withStore)) ?? newSaved())
  let pending: number | undefined
  simulator.revision.subscribe(() => {
    window.clearTimeout(pending)
    pending = window.setTimeout(() => save(simulator), SAVE_AFTER_MS)
  })
  window.addEventListener('beforeunload', () => void save(simulator))
  return simulator
}

/** A delayed keychain stays delayed, since it shows only on a first run. */
export async function resetPreview({ devices }: Simulator): Promise<void> {
  resetting = true
  const fresh = createSimulator(newSaved())
  for (const { id, saved } of Object.values(devices))
    fresh.devices[id].set({ keychainDelayed: saved.conditions.keychainDelayed })
  await set(KEY, fresh.saved, withStore)
  location.reload()
}
