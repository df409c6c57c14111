import { MortiseError } from '../lib/errors'
import { listDevices, revokeDevice } from '../server/devices'
import { offerPairing } from '../server/pairing'
import type { ServerLink } from '../server/request'
import { loadToken } from '../server/tokens'
import { withKeyBytes } from '../setup/keys'
import type { Launch } from './launch'
import { connectToServer } from './serverOffer'
import { requireUnlocked, type Session } from './session'
import type { App } from './types'

export function createServerControls(session: Session, launch: Launch): App['server'] {
  const { platform, registry, confirm } = session

  async function ownLink(): Promise<ServerLink> {
    requireUnlocked(session)
    const choice = registry.get().current?.link?.choice
    if (choice?.kind === 'server') return loadToken(platform.keyStore, choice)
    throw new MortiseError('invalid', 'This vault doesn’t sync through a server.')
  }

  return {
    connect: (access) => connectToServer(session, launch, access),
    devices: async () => listDevices(platform, await ownLink(), requireUnlocked(session).key),
    async offerCode() {
      const link = await ownLink()
      const { header } = registry.get().current!
      if (!(await confirm('Pair another device with your vault'))) return null
      return withKeyBytes(platform, header, (key) => offerPairing(platform, link, { header, key }))
    },
    async revoke(deviceId) {
      const link = await ownLink()
      if (!(await confirm('Revoke a device’s access'))) return false
      await revokeDevice(platform, link, deviceId)
      return true
    },
  }
}
