import { pullAll } from '../../server/clients'
import { indexedBy, isUnlocked, type Device } from '../device'
import type { Thing } from '../model/saves'
import type { Run } from '../run'

/** What sync has yet to do, in words. Null once the store and every device hold everything. */
export async function unfinishedSync(run: Run): Promise<string | null> {
  const saves = Array.from(run.saves.values())
  const versions = saves.flatMap((save) => save.versions)
  const removed = versions.filter(({ field }) => field === 'removed').map(({ thing }) => thing)
  const files = saves.flatMap(({ created }) => created).filter(({ bytes }) => bytes?.length)
  for (const device of run.devices) {
    const lag = lagOf(run, device, files)
    if (lag) return `${device.name} ${lag}`
  }

  const { store } = run.store.connect()
  const { ids } = await pullAll(store)
  const lost = saves.find(({ commitId }) => !ids.includes(commitId))
  if (lost) return `the store lacks the commit ${lost.commitId} by ${lost.deviceName}`
  for (const file of files) {
    const length = Math.ceil(file.bytes!.length / 2 ** 20)
    const keys = Array.from({ length }, (_, index) => ({ entityId: file.id, index }))
    const missing = (await store.missingRecords(keys)).length
    if (!removed.includes(file) && missing > 0) return `the store lacks the file ${file.id}`
    if (removed.includes(file) && missing < length)
      return `the store holds the removed file ${file.id}`
  }
  return null
}

function lagOf(run: Run, device: Device, files: readonly Thing[]): string | null {
  if (!isUnlocked(device)) return `is ${device.state.phase}`
  const lacking = run.saves.size - indexedBy(device).length
  if (lacking !== 0) return `lacks ${lacking} of ${run.saves.size} commits`
  const { state, label, pending, pendingFiles, notices } = device.status
  if (state !== 'idle' || pending + pendingFiles + notices.length > 0)
    return `says “${[label, ...notices.map(({ title }) => title)].join('. ')}”`
  const { joining, setAside } = device.record()
  if (joining.length + setAside.length > 0) return 'holds an earlier vault'
  const awaited = files.find(({ id }) => device.vault.files.arrival(id).state === 'arriving')
  return awaited ? `waits for the file ${awaited.id}` : null
}
