import type { ServerAccess } from '@mortise/core/server/access'
import { createServerStore } from '@mortise/core/server/store'
import { loadToken } from '@mortise/core/server/tokens'
import type { ServerOffer } from '@mortise/core/setup/types'
import { cheapCrypto } from '../backup/support'
import type { DeviceOptions, TestDevice } from '../support/device'
import { createWorld, projectNames, type World } from '../support/world'
import { ports, setupToken, type Client } from './clients'
import { until } from './harness'

const running: TestDevice[] = []

/** An app keeps a request open to its server for as long as it runs. */
export function killAfterEach(): void {
  afterEach(() => {
    for (const device of running.splice(0)) device.kill()
  })
}

export async function online(
  world: World,
  name: string,
  options?: DeviceOptions,
): Promise<TestDevice> {
  const device = await world.launch(name, { fetch, crypto: cheapCrypto, ...options })
  running.push(device)
  return device
}

/** It shares no keychain, so a key can reach it only by pairing. */
export function android(name: string): Promise<TestDevice> {
  return online(createWorld(), name, { cloud: null, device: { name, system: 'android' } })
}

export function offerToSetUp(device: TestDevice, address: string): Promise<ServerOffer> {
  return device.app.server.connect({ by: 'setupToken', address, secret: setupToken })
}

export async function codeFrom(device: TestDevice): Promise<ServerAccess> {
  const { address, code } = (await device.app.server.offerCode())!
  return { by: 'pairingCode', address, secret: code }
}

export async function setUp(device: TestDevice, address: string): Promise<TestDevice> {
  await (await offerToSetUp(device, address)).accept()
  return untilSynced(device)
}

export async function pair(device: TestDevice, connected: TestDevice): Promise<TestDevice> {
  await (await device.app.server.connect(await codeFrom(connected))).accept()
  return untilSynced(device)
}

export async function untilSynced(device: TestDevice): Promise<TestDevice> {
  await until(() => device.state.phase === 'unlocked' && device.status.label === 'Up to date')
  return device
}

export function untilProjects(device: TestDevice, ...names: string[]): Promise<void> {
  return until(() => projectNames(device).join() === names.join())
}

/** The device's own access, to look at the server from outside the app. */
export async function accessOf(device: TestDevice): Promise<Client> {
  const { keyStore } = device.platform
  const { address } = device.status.store as { address: string }
  const { id } = (await device.app.server.devices()).find((listed) => listed.isThisDevice)!
  const link = await loadToken(keyStore, { kind: 'server', address, deviceId: id })
  const store = createServerStore(ports, link)
  const header = (await store.status()).header!
  return { link, store, header, key: (await keyStore.get(header.keyId))! }
}
