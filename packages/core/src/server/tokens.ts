import { hasCode } from '../lib/errors'
import type { KeyStore } from '../ports/keyStore'
import type { Platform } from '../ports/platform'
import type { ServerChoice } from '../sync/places'
import { signOut } from './devices'
import { ServerError } from './errors'
import type { ServerLink } from './request'

/** One device-only item for all of them, since a keychain can't be asked which items it has. */
const ITEM = 'serverTokens'

async function readAll(keyStore: KeyStore): Promise<ServerLink[]> {
  return JSON.parse((await keyStore.getDeviceItem(ITEM)) ?? '[]') as ServerLink[]
}

function isFor(choice: ServerChoice, link: ServerLink): boolean {
  return link.address === choice.address && link.deviceId === choice.deviceId
}

export function choiceOf({ address, deviceId }: ServerLink): ServerChoice {
  return { kind: 'server', address, deviceId }
}

export async function saveToken(keyStore: KeyStore, link: ServerLink): Promise<void> {
  const others = (await readAll(keyStore)).filter((other) => !isFor(choiceOf(link), other))
  await keyStore.setDeviceItem(ITEM, JSON.stringify([...others, link]))
}

export async function loadToken(keyStore: KeyStore, choice: ServerChoice): Promise<ServerLink> {
  const links = await readAll(keyStore).catch((error: unknown) => {
    throw hasCode(error, 'keychain') ? new ServerError('tokenUnreadable') : error
  })
  const link = links.find((saved) => isFor(choice, saved))
  if (!link) throw new ServerError('signedOut')
  return link
}

/** Their servers are told too, without waiting, so that they stop listing this device. */
export async function dropTokens(
  platform: Platform,
  { except }: { except: readonly ServerChoice[] },
): Promise<void> {
  const links = await readAll(platform.keyStore)
  const kept = links.filter((link) => except.some((choice) => isFor(choice, link)))
  if (kept.length === links.length) return
  await platform.keyStore.setDeviceItem(ITEM, kept.length > 0 ? JSON.stringify(kept) : null)
  for (const link of links)
    if (!kept.includes(link)) signOut(platform, link).catch(platform.reportError)
}
