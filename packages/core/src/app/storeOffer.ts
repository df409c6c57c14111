import { partOf } from '../files/progress'
import { cancelled, MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import type { SyncStore, VaultHeader } from '../ports/syncStore'
import { hasKey, KEY_POLL_MS, shareKey } from '../setup/keys'
import { drainStore, planDeparture } from '../setup/moving'
import type { Farewell } from '../setup/registry'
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
  const { header: own, link: from } = registry.get().current!
  const { account, header } = await inWords(choice, store.status)
  if (header) requireKnownFormat(header)
  const link = { choice, account }
  const other = header && !isSameVault(header, own) ? header : null
  const [notice, departure] = await Promise.all([
    header && !other ? inWords(choice, () => fetchNotice(platform.crypto, store, own)) : null,
    from && isMove(from, link) ? planDeparture(platform, from, own) : null,
  ])
  const leaving = departure && from && { from: storeName(from.choice), as: departure }

  function abandonedFor(): string | null {
    if (notice === null) return null
    const to = openNotice(requireUnlocked(session).key, own, notice)
    const name = to ? storeName(to) : 'another store'
    return leaving?.as === 'first' && leaving.from === name ? null : name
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

  function farewells(): Farewell[] {
    const { farewells: earlier = [] } = registry.get().current!
    const due = earlier.filter((farewell) => !isSameStore(farewell.link, link))
    if (!from || !departure || departure === 'following') return due
    const sealed = sealNotice(requireUnlocked(session).key, own, placeOf(choice))
    return [...due, { link: from, header: own, notice: sealed }]
  }

  async function switchOver(job: JobOptions): Promise<void> {
    const now = await store.status()
    requireUnchanged(choice, now.account === account)
    requireUnchanged(choice, now.header ? isSameVault(now.header, header ?? own) : !header)
    carryOn(job)
    const due = farewells()
    if (other) {
      const adoption = { header: other, link, joined: true, farewells: due }
      return session.adopt(adoption, { ...job, trusted: true })
    }
    await shareKey(platform, own)
    if (!now.header) requireUnchanged(choice, isSameVault(await store.claim(own), own))
    if (notice !== null) await store.deleteRecords([noticeKey(own)])
    if (session.opened() !== vault) throw cancelled()
    relink(session, link, due)
  }

  async function accept(job: JobOptions): Promise<void> {
    if (other) await awaitKey(other, job)
    if (!from || !departure || departure === 'cutOff') return switchOver(job)
    carryOn(job)
    // A download that ended after the switch would count its chunk as being in the new store.
    vault.engine.pause()
    try {
      const share = other ? 0.5 : 1
      await drainStore(requireUnlocked(session), from, partOf(job, 0, share))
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
    leaving,
    abandonedFor: abandonedFor(),
    waitingForKey: other !== null && !(await hasKey(platform, other)),
    accept: (job = {}) => inWords(choice, () => accept(job)),
  }
}
