import { turnSyncOn } from './actions/joining'
import { unfinishedSync } from './checks/converged'
import { checkFiles } from './checks/files'
import { checkHistory } from './checks/history'
import { checkShown } from './checks/shown'
import { checkStored } from './checks/stored'
import { isUnlocked } from './device'
import { setOnline } from './faults'
import type { Run } from './run'
import { act, revive, turnOn } from './steps'
import { count } from './tally'
import { passToNextTimer } from './time'
import { must } from './violation'

const PATIENCE_MS = 60 * 60_000

/** Ends the faults and opens every app. From there, sync has to finish without being asked. */
export async function converge(run: Run): Promise<void> {
  for (const device of run.devices) {
    device.killAfterWrites(Infinity)
    device.leaveRoomFor(Infinity)
    if (device.line.cut) setOnline(device, true)
  }
  for (let waited = 0; ; waited += await passToNextTimer(run)) {
    for (const device of run.devices) {
      if (!isUnlocked(device)) await revive(run, device)
      if (isUnlocked(device) && device.status.store === null) await act(run, device, turnSyncOn)
    }
    run.trace('Waiting for sync')
    await run.wire.deliver(5000)
    const unfinished = await unfinishedSync(run)
    if (!unfinished) return
    must(waited < PATIENCE_MS, `An hour after the last fault, ${unfinished}`)
  }
}

export async function audit(run: Run): Promise<void> {
  // Once indexes equal rebuilt ones, History is the same on all of them.
  const witness = run.random.pick(run.devices)
  for (const device of run.devices) {
    device.line.cut = true
    const turn = turnOn(run, device, 'final checks')
    const { attention } = checkShown(turn)
    if (device === witness) {
      checkHistory(turn)
      for (const each of attention) count(run.tally.conflicts, `left: ${each.split(' ')[0]}`)
    }
    await checkFiles(turn)
    await checkStored(turn)
  }
}
