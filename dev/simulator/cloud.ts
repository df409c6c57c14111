import { FORMAT } from '@mortise/core/log/commit'
import type { Cloud, RawRecords } from '../standIns/cloud'
import type { CloudFaults } from '../standIns/cloudConnection'

export type CloudControls = {
  raw(): RawRecords
  isFull(): boolean
  setFull(full: boolean): void
  /** Only a device that hasn't fetched the commit yet will notice. */
  corruptLatestCommit(): void
  addNewerCommit(): Promise<void>
}

export function createCloudControls(
  cloud: Cloud,
  connections: CloudFaults[],
  onChange: () => void,
): CloudControls {
  return {
    raw: () => cloud.raw(),
    isFull: () => connections.some((faults) => faults.quotaFull),
    setFull(full) {
      for (const faults of connections) faults.quotaFull = full
      onChange()
    },
    corruptLatestCommit() {
      const latest = cloud.raw().commits.at(-1)
      if (!latest) throw new Error('The cloud holds no commit yet.')
      cloud.corrupt(latest.id)
    },
    addNewerCommit() {
      const id = crypto.randomUUID()
      const header = JSON.stringify({ format: FORMAT + 1, id })
      const body = btoa(String.fromCharCode(...crypto.getRandomValues(new Uint8Array(96))))
      return cloud.connect().push([{ id, data: `${header}\n${body}` }], [])
    },
  }
}
