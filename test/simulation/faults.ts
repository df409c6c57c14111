import { isUnlocked, type Device } from './device'
import type { Run } from './run'

export type Fault = { name: string; weight: number; inject(device: Device): unknown }

const YEAR_MS = 365 * 24 * 60 * 60_000

/** The clocks breathe in microtasks, so this lands between any two steps of what is running. */
export async function lockSoon(run: Run, device: Device, name: string): Promise<void> {
  for (let ticks = run.random.between(0, 40); ticks > 0; ticks--) await Promise.resolve()
  if (!isUnlocked(device)) return
  device.app.lock()
  run.fault(name)
}

export function setOnline(device: Device, online: boolean): void {
  device.line.cut = !online
  device.network.setOnline(online)
}

/** Each is counted when it takes effect, which for some is later, or never. */
export function allFaults(run: Run): Fault[] {
  const { random, fault } = run
  const marks: (() => Promise<string>)[] = []
  return [
    {
      name: 'network changes',
      weight: 4,
      inject(device) {
        setOnline(device, device.line.cut)
        if (device.line.cut) fault('partition')
      },
    },
    {
      name: 'acknowledgements will be lost',
      weight: 2,
      inject: ({ line }) => (line.lostAcknowledgements = random.between(1, 3)),
    },
    {
      name: 'pushes will be forgotten',
      weight: 1,
      inject: ({ line }) => (line.forgottenPushes = random.between(1, 3)),
    },
    { name: 'store misbehaves', weight: 3, inject: ({ upset }) => upset && fault(upset(random)) },
    {
      name: 'date changes',
      weight: 2,
      inject({ clock }) {
        clock.shiftDate(random.pick([-1, 1]) * random.between(1, 12) * YEAR_MS)
        fault('clock wrong by years')
      },
    },
    {
      name: 'will be killed',
      weight: 3,
      inject: (device) => device.killAfterWrites(random.between(0, 25)),
    },
    {
      name: 'disk will fill up',
      weight: 2,
      inject: (device) => device.leaveRoomFor(random.between(0, 25)),
    },
    {
      name: 'locks',
      weight: 2,
      async inject(device) {
        if (!isUnlocked(device) || device.status.state !== 'syncing') return
        await run.wire.deliverOne()
        await lockSoon(run, device, 'locked mid-sync')
      },
    },
    {
      name: 'store hangs',
      weight: 0.5,
      async inject() {
        fault('store hung')
        await run.world.pass(70_000)
      },
    },
    {
      name: 'store is dumped or restored',
      weight: 4,
      async inject() {
        if (marks.length === 0 || random.chance(0.3)) marks.push(await run.store.mark())
        else {
          marks.length = random.between(1, marks.length)
          fault(await marks.at(-1)!())
        }
      },
    },
  ]
}
