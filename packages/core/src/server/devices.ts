import type { VaultKey } from '../crypto/vaultKey'
import { deviceList } from '../wire/access'
import { ifPossible } from './errors'
import { request, type ServerLink, type ServerPorts } from './request'

export type ServerDevice = {
  id: string
  /** Null for a device that hasn't named itself under this vault's key. */
  name: string | null
  isThisDevice: boolean
  addedAt: number
  lastSeenAt: number
}

const NAME_LENGTH = 100

function namePlace(deviceId: string): string {
  return `device|${deviceId}|name`
}

/** A step of its own after enrolling, because a device that pairs has no key until then. */
export async function nameThisDevice(
  ports: ServerPorts,
  link: ServerLink,
  key: VaultKey,
  name: string,
): Promise<void> {
  const shortened = Array.from(name).slice(0, NAME_LENGTH).join('')
  const json = { sealedName: key.sealText(namePlace(link.deviceId), shortened) }
  await request(ports, link, { method: 'PUT', path: '/device-name', json })
}

/** The devices that have access, oldest first. */
export async function listDevices(
  ports: ServerPorts,
  link: ServerLink,
  key: VaultKey,
): Promise<ServerDevice[]> {
  const answer = await request(ports, link, { method: 'GET', path: '/devices' })
  return answer.as(deviceList).devices.map(({ sealedName, ...device }) => ({
    ...device,
    name: sealedName === null ? null : key.openText(namePlace(device.id), sealedName),
    isThisDevice: device.id === link.deviceId,
  }))
}

/** The device keeps what it already has. */
export async function revokeDevice(
  ports: ServerPorts,
  link: ServerLink,
  deviceId: string,
): Promise<void> {
  await request(ports, link, { method: 'DELETE', path: `/devices/${encodeURIComponent(deviceId)}` })
}

/** For a token that is being thrown away, which is harmless to leave behind if the server is down. */
export function signOut(ports: ServerPorts, link: ServerLink): Promise<void> {
  return ifPossible(revokeDevice(ports, link, link.deviceId))
}
