import { cancelled } from '../lib/errors'
import type { JobOptions } from '../lib/job'
import type { SyncStore } from '../ports/syncStore'
import { gainAccess, type ServerAccess } from '../server/access'
import { signOut } from '../server/devices'
import { createServerStore } from '../server/store'
import { choiceOf, dropTokens, saveToken } from '../server/tokens'
import { allVaults, serversOf } from '../setup/registry'
import type { ServerOffer } from '../setup/types'
import { inWords } from '../sync/causes'
import { storeName, type StoreChoice } from '../sync/places'
import { isSameVault } from '../sync/stores'
import type { Launch } from './launch'
import { requireUnlocked, type Session } from './session'
import { examineStore, requireUnchanged } from './storeOffer'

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
  const { platform, registry, gate } = session
  const open = session.opened() !== null
  if (open) requireUnlocked(session)
  const own = registry.get().current?.header
  const { link, vault: paired } = await gainAccess(platform, access, own?.vaultId ?? null)
  const choice = choiceOf(link)
  const store = createServerStore(platform, link)
  let accepting: Promise<void> | null = null
  let saved = false
  let closed = false

  async function close(): Promise<void> {
    await Promise.allSettled([accepting])
    if (closed) return
    closed = true
    paired?.key.fill(0)
    if (!saved) return signOut(platform, link)
    await dropTokens(platform, { except: serversOf(registry.get().current) })
    const keyId = paired?.header.keyId
    if (keyId && !allVaults(registry.get()).some(({ header }) => header.keyId === keyId))
      await platform.keyStore.forget(keyId, 'device')
  }

  async function examine(): ReturnType<typeof examineStore> {
    const offer = await (open
      ? examineStore(session, choice, store)
      : examineWithoutVault(session, launch, choice, store))
    // Only a pairing code vouches for another vault, so a server can't slip in one of its choosing.
    const expected = paired?.header ?? own
    requireUnchanged(choice, !offer.header || (!!expected && isSameVault(offer.header, expected)))
    return offer
  }

  const offer = await examine().catch(async (error: unknown) => {
    await close()
    throw error
  })
  const adds = offer.holds === 'otherVault'

  async function accept(job?: JobOptions): Promise<void> {
    if (closed || (adds && !(await gate.confirm(`Add your projects to ${offer.storeName}`))))
      throw cancelled()
    await saveToken(platform.keyStore, link)
    saved = true
    if (paired) await platform.keyStore.create(paired.header.keyId, paired.key)
    await offer.accept(job)
  }

  const carriesOn =
    offer.holds === 'thisVault' &&
    offer.abandonedFor === null &&
    (offer.leaving === null || offer.leaving.as === 'following')
  return {
    ...offer,
    waitingForKey: false,
    needsConsent: open ? !carriesOn : adds,
    accept: (job) => (accepting = accept(job)).then(close),
    decline: close,
  }
}
