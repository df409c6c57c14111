import { cancelled, MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions, partOf } from '../lib/job'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { hasKey, KEY_POLL_MS, shareKey } from '../setup/keys'
import { drainStore, planLeaving } from '../setup/moving'
import { ownLinks } from '../setup/registry'
import type { StoreOffer } from '../setup/types'
import { inWords } from '../sync/causes'
import { fetchNotice, noticeKey, openNotice, sealNotice } from '../sync/moveNotice'
import { isSameStore, placeOf, storeName, type StoreChoice, type StoreLink } from '../sync/places'
import { isSameVault, openStore, requireKnownFormat } from '../sync/stores'
import { relink } from './relink'
import { requireUnlocked, type Session } from './session'

export function requireUnchanged(choice: StoreChoice, same: boolean): void {
  if (same) return
  throw new MortiseError<'storeChanged'>(
    'storeChanged',
    `What is in ${storeName(choice)} has just changed, so nothing was synced. Have another look.`,
  )
}

/** Joining gives this device's projects to whoever has the other vault. */
export async function confirmJoin(session: Session, offer: StoreOffer): Promise<void> {
  if (offer.holds !== 'otherVault') return
  if (!(await session.confirm(`Add your projects to the vault in ${offer.storeName}`)))
    throw cancelled()
}

/** A device has one iCloud account at a time, so a change of account leaves nothing within reach. */
function isMove(from: StoreLink, to: StoreLink): boolean {
  return !isSameStore(from, to) && [from, to].some(({ choice }) => choice.kind === 'server')
}

/** What syncing the unlocked vault with this store would do. Nothing changes until it is accepted. */
export async function examineStore(
  session: Session,
  choice: StoreChoice,
  store: SyncStore = openStore(session.platform, choice),
): Promise<StoreOffer & { header: VaultHeader | null }> {
  const { platform, registry } = session
  requireUnlocked(session)
  const vault = session.opened()!
  const record = registry.get().current!
  const own = record.header
  // With sync turned off too, since the other devices are still there.
  const [from] = ownLinks(record)
  const { account, header } = await inWords(choice, store.status)
  if (header) requireKnownFormat(header)
  const link = { choice, account }
  const other = header && !isSameVault(header, own) ? header : null
  const [notice, leaving] = await Promise.all([
    header && !other ? inWords(choice, () => fetchNotice(platform.crypto, store, own)) : null,
    from && isMove(from, link) ? planLeaving(platform, { link: from, header: own }) : null,
  ])

  function destinationIn(sealed: string): string {
    const to = openNotice(requireUnlocked(session).key, own, sealed)
    return to ? storeName(to) : 'another store'
  }

  function abandonedFor(): string | null {
    if (notice) {
      const to = destinationIn(notice)
      const movingBack = leaving?.as === 'first' && storeName(leaving.link.choice) === to
      return movingBack ? null : to
    }
    if (!leaving?.notice) return null
    const to = destinationIn(leaving.notice)
    // A server can have several addresses, so finding this very vault there counts as following it.
    const following = header && (!other || storeName(choice) === to)
    return following ? null : to
  }

  function carryOn({ signal }: JobOptions): void {
    checkpoint({ signal }, 0)
    requireUnlocked(session)
    if (session.opened() !== vault || registry.get().erasing) throw cancelled()
  }

  async function awaitKey(wanted: VaultHeader, job: JobOptions): Promise<void> {
    while (!(await hasKey(platform, wanted))) {
      await new Promise<void>((resolve) => platform.clock.after(KEY_POLL_MS, resolve))
      carryOn(job)
    }
  }

  async function switchOver(job: JobOptions): Promise<void> {
    const now = await store.status()
    requireUnchanged(choice, now.account === account)
    requireUnchanged(choice, now.header ? isSameVault(now.header, header ?? own) : !header)
    carryOn(job)
    const { key } = requireUnlocked(session)
    const farewell = leaving && !leaving.notice ? sealNotice(key, own, placeOf(choice)) : undefined
    if (other) return session.adopt({ header: other, link, joined: true }, job, farewell)
    await shareKey(platform, own)
    if (!now.header) requireUnchanged(choice, isSameVault(await store.claim(own), own))
    if (notice !== null) await store.deleteRecords([noticeKey(own)])
    if (session.opened() !== vault) throw cancelled()
    relink(session, link, farewell)
  }

  async function accept(job: JobOptions): Promise<void> {
    if (other) await awaitKey(other, job)
    if (!leaving || leaving.as === 'cutOff') return switchOver(job)
    carryOn(job)
    // A download that ended after the switch would count its chunk as being in the new store.
    vault.engine.pause()
    try {
      const share = other ? 0.5 : 1
      await drainStore(requireUnlocked(session), leaving.link, partOf(job, 0, share))
      // Another device may have moved it meanwhile.
      const now = await planLeaving(platform, { link: leaving.link, header: own })
      requireUnchanged(leaving.link.choice, !now?.notice || now.notice === leaving.notice)
      await switchOver(partOf(job, share, 1))
    } catch (error) {
      const { current, erasing } = registry.get()
      if (session.opened() === vault && !erasing) vault.engine.setLink(current!.link)
      throw error
    }
  }

  return {
    header,
    storeName: storeName(choice),
    holds: other ? 'otherVault' : header ? 'thisVault' : 'nothing',
    leaving: leaving && { from: storeName(leaving.link.choice), as: leaving.as },
    abandonedFor: abandonedFor(),
    waitingForKey: other !== null && !(await hasKey(platform, other)),
    accept: (job = {}) => inWords(choice, () => accept(job)),
  }
}
