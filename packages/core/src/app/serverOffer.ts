import { cancelled } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import type { SyncStore } from '../ports/syncStore'
import { gainAccess, type ServerAccess } from '../server/access'
import { signOut } from '../server/devices'
import { ServerError } from '../server/errors'
import { createServerStore } from '../server/store'
import { choiceOf, dropTokens, saveToken } from '../server/tokens'
import { allVaults, serversOf } from '../setup/registry'
import type { ServerOffer } from '../setup/types'
import { inWords } from '../sync/causes'
import { storeName, type StoreChoice } from '../sync/places'
import { isSameVault } from '../sync/stores'
import type { Launch } from './launch'
import { requireUnlocked, type Session } from './session'
import { confirmJoin, examineStore, requireUnchanged } from './storeOffer'

/** `examineStore` for a device that has no vault, or one that it lacks the key for. */
async function examineWithoutVault(
  session: Session,
  launch: Launch,
  choice: StoreChoice,
  store: SyncStore,
): ReturnType<typeof examineStore> {
  const own = session.registry.get().current?.header
  const { header } = await inWords(choice, store.status)
  const adds = own && !(header && isSameVault(header, own))
  return {
    header,
    storeName: storeName(choice),
    holds: adds ? 'otherVault' : header ? 'thisVault' : 'nothing',
    leaving: null,
    abandonedFor: null,
    waitingForKey: false,
    async accept(job = {}) {
      const found = await inWords(choice, () => launch.findVault(choice, job))
      requireUnchanged(choice, header ? isSameVault(found.header, header) : !found.joined)
      await launch.enter(found)
    },
  }
}

/** Enrols this device. Its token, and a paired key, stay in memory until the offer is accepted. */
export async function connectToServer(
  session: Session,
  launch: Launch,
  access: ServerAccess,
): Promise<ServerOffer> {
  const { platform, registry } = session
  const open = session.opened() !== null
  if (open) requireUnlocked(session)
  const { link, header, key } = await gainAccess(platform, access)
  const choice = choiceOf(link)
  const store = createServerStore(platform, link)
  let accepting: Promise<void> | null = null
  let saved = false
  let closed = false

  async function close(): Promise<void> {
    await Promise.allSettled([accepting])
    if (closed) return
    closed = true
    key?.fill(0)
    if (saved) await dropTokens(platform, { except: serversOf(registry.get().current) })
    else await signOut(platform, link)
    if (header && !allVaults(registry.get()).some((vault) => vault.header.keyId === header.keyId))
      await platform.keyStore.forget(header.keyId, 'device')
  }

  async function examine(): ReturnType<typeof examineStore> {
    const offer = await (open
      ? examineStore(session, choice, store)
      : examineWithoutVault(session, launch, choice, store))
    // A server can't slip in a vault of its own choosing.
    requireUnchanged(choice, !offer.header || (!!header && isSameVault(offer.header, header)))
    if (access.by === 'setupToken' && offer.abandonedFor === offer.storeName)
      throw new ServerError('alreadyThere')
    return offer
  }

  const offer = await examine().catch(async (error: unknown) => {
    await close()
    throw error
  })

  async function accept(job?: JobOptions): Promise<void> {
    if (closed) throw cancelled()
    await confirmJoin(session, offer)
    await saveToken(platform.keyStore, link)
    saved = true
    if (header && key) await platform.keyStore.create(header.keyId, key)
    await offer.accept(job)
  }

  const carriesOn =
    offer.holds === 'thisVault' &&
    offer.abandonedFor === null &&
    (offer.leaving === null || offer.leaving.as === 'following')
  return {
    ...offer,
    waitingForKey: false,
    needsConsent: open ? !carriesOn : offer.holds === 'otherVault',
    accept: (job) => (accepting = accept(job)).then(close),
    decline: close,
  }
}
