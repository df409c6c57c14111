import type { App } from '@mortise/core/app/types'
import { createEmitter, type Emitter } from '@mortise/core/lib/emitter'
import type { DeviceInfo } from '@mortise/core/ports/device'
import type { StandInClock } from '../standIns/clock'
import { createAccount, newAccountState, type Account, type StandIns } from '../standIns/device'
import { applyConditions, type Conditions } from './conditions'
import { MODELS, type DeviceId, type Size } from './models'
import type { Installation, SavedDevice } from './saved'

/** What a device's frame hands back once the app is running in it. */
type Process = { app: App; flushDatabases(): void; loadSample(): Promise<void> }

/** A device apart from its app. It lives in the page, so it outlasts a relaunch. */
export type SimulatedDevice = {
  id: DeviceId
  saved: SavedDevice
  /** Zero until the first launch. The page gives each launch a new frame. */
  launches: number
  process: Process | null
  openedUrls: string[]
  sentFileNames: string[]
  /** Shared in by other apps, and not yet taken. */
  sharedFiles: File[]
  /** QR codes held up to the camera. */
  codes: Emitter<string>
  info(): DeviceInfo
  installation(): Installation
  ports(): StandIns
  set(conditions: Conditions): void
  /** Kills the app first if it is running. */
  launch(): void
  background(): void
  foreground(): void
  resize(size: Size): void
  rotate(): void
  shareIn(files: File[]): void
}

type Surroundings = { account: Account; clock: StandInClock; onChange(): void }

export function createDevice(
  id: DeviceId,
  saved: SavedDevice,
  { account, clock, onChange }: Surroundings,
): SimulatedDevice {
  const system = (): DeviceInfo['system'] => (saved.conditions.android ? 'android' : 'ios')
  const outsideICloud = createAccount(newAccountState(), onChange)
  const ports = {
    ios: account.standIns(saved.installations.ios, clock),
    android: outsideICloud.standIns(saved.installations.android, clock),
  }

  function moveTo(place: 'active' | 'background'): void {
    const { presence } = device.ports()
    if (presence.current() === place) return
    if (system() === 'ios') presence.set('inactive')
    presence.set(place)
    onChange()
  }

  const device: SimulatedDevice = {
    id,
    saved,
    launches: 0,
    process: null,
    openedUrls: [],
    sentFileNames: [],
    sharedFiles: [],
    codes: createEmitter(),
    info: () => ({ name: MODELS[id].name, system: system() }),
    installation: () => saved.installations[system()],
    ports: () => ports[system()],
    set(conditions) {
      const systemBefore = system()
      const { offline = false } = Object.assign(saved.conditions, conditions)
      applyConditions(saved.conditions, device.installation())
      if (offline !== device.installation().cloud.offline)
        device.ports().network.setOnline(!offline)
      // iOS tells a running app of a change of account at once.
      if ('signedOut' in conditions) void device.process?.app.sync.now()
      if (system() !== systemBefore && device.launches > 0) device.launch()
      onChange()
    },
    launch() {
      device.process = null
      device.launches++
      onChange()
    },
    background: () => moveTo('background'),
    foreground: () => moveTo('active'),
    resize(size) {
      saved.size = size
      onChange()
    },
    rotate: () => device.resize({ width: saved.size.height, height: saved.size.width }),
    shareIn(files) {
      device.background()
      device.sharedFiles.push(...files)
      device.foreground()
    },
  }
  return device
}
