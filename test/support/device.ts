import { createApp } from '@mortise/core/app/createApp'
import type { App, AppState } from '@mortise/core/app/types'
import type { Vault } from '@mortise/core/app/vault'
import type { Platform } from '@mortise/core/ports/platform'
import type { SyncStatus } from '@mortise/core/sync/status'
import { createManualClock, type StandInClock } from '@mortise/dev/standIns/clock'
import {
  newDeviceState,
  type Account,
  type DeviceState,
  type StandIns,
} from '@mortise/dev/standIns/device'
import { createTestPlatform } from './platform'
import { onPower, type Power } from './power'

/** A phone that runs the real app. What it has stored outlives a kill. */
export type TestDevice = Pick<StandIns, 'clipboard' | 'presence' | 'network' | 'scratch'> & {
  /** Its methods can be replaced or spied on at any time; whole ports, before a launch. */
  platform: Platform
  clock: StandInClock
  /** The stand-ins' state. Change it in place: `faults.cloud.quotaFull = true`. */
  faults: DeviceState
  readonly app: App
  readonly state: AppState
  readonly status: SyncStatus
  /** Throws unless it is unlocked. */
  readonly vault: Vault
  readonly dead: boolean
  /** Kills the app if it is running, starts it, and lets it get as far as it can. */
  launch(): Promise<void>
  /** Nothing is flushed or cleaned up. */
  kill(): void
  /** Dies at the write after this many, in this launch or, when none is running, in the next. */
  killAfterWrites(count: number): void
  /** Empties the disk, which fills up again at this launch's write after this many. */
  leaveRoomFor(writes: number): void
}

export type DeviceOptions = Partial<Platform> & { clock?: StandInClock }

/** Lets everything run that isn't waiting for a timer. The manual clock breathes in microtasks. */
export function settle(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve))
}

export function createDevice(account: Account, name: string, options: DeviceOptions): TestDevice {
  const faults = newDeviceState()
  const clock = options.clock ?? createManualClock()
  const standIns = account.standIns(faults, clock)
  const { clipboard, presence, network, scratch } = standIns
  const platform = { ...createTestPlatform(name, standIns, clock), ...options }
  let power: Power = { dead: true, writesLeft: 0 }
  let nextWrites = Infinity
  let app: App | null = null

  function launched(): App {
    if (!app) throw new Error(`${name} has not been launched`)
    return app
  }

  function kill(): void {
    power.dead = true
    app?.close()
  }

  return {
    platform,
    clock,
    faults,
    clipboard,
    presence,
    network,
    scratch,
    kill,
    get app() {
      return launched()
    },
    get state() {
      return launched().state.get()
    },
    get status() {
      return launched().sync.status.get()
    },
    get vault() {
      const state = launched().state.get()
      if (state.phase !== 'unlocked') throw new Error(`${name} is ${JSON.stringify(state)}`)
      return state.vault
    },
    get dead() {
      return power.dead
    },
    async launch() {
      kill()
      power = { dead: false, writesLeft: nextWrites }
      nextWrites = Infinity
      app = createApp(onPower(platform, power, faults.disk))
      await settle()
    },
    killAfterWrites(count) {
      if (power.dead) nextWrites = count
      else power.writesLeft = count
    },
    leaveRoomFor(writes) {
      faults.disk.full = false
      power.roomLeft = writes
    },
  }
}
