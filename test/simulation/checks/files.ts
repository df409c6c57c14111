import { count } from '../tally'
import type { Turn } from '../turn'
import { must } from '../violation'

/** For a device that is offline, so that the bytes can only be its own. */
export async function checkFiles({ device, vault, view, tally }: Turn): Promise<void> {
  for (const file of view.things) {
    if (!file.bytes) continue
    const what = `The file ${file.id} on ${device.name}`
    if (view.shown(file, 'removed')) {
      const paths = Array.from(device.faults.disk.files.keys())
      must(!paths.some((path) => path.includes(file.id)), `${what} was removed, and is on the disk`)
      count(tally.checked, 'removed files gone')
    } else {
      const bytes = await vault.files.source(file.id).read(0, Infinity)
      must(Buffer.compare(bytes, file.bytes) === 0, `${what} has other bytes than were added`)
      count(tally.checked, 'files read whole')
    }
  }
}
