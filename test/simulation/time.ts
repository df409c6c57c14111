import { settle } from '../support/device'
import type { Run } from './run'

/** Lets time pass up to the next timer of any device. Gives how much that was. */
export async function passToNextTimer({ devices, world }: Run): Promise<number> {
  const waits = devices.map(({ clock }) => clock.untilNextTimer() ?? Infinity)
  const ms = Math.max(1, Math.min(60_000, ...waits))
  await world.pass(ms)
  return ms
}

/** The least that can get a waiting device further: one message, or else the next timer. */
export async function nudge(run: Run): Promise<void> {
  await ((await run.wire.deliverOne()) ? settle() : passToNextTimer(run))
}
