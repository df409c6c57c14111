import { cancelled, MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import type { VaultHeader } from '../ports/syncStore'
import type { OpenVault } from '../session/openVault'
import { hasKey, KEY_POLL_MS, shareKey } from '../setup/keys'
import type { StoreOffer } from '../setup/types'
import { inWords } from '../sync/causes'
import { doubtStore } from '../sync/progress'
import {
  ICLOUD,
  isSameVault,
  openStore,
  requireKnownFormat,
  storeName,
  type StoreChoice,
  type StoreLink,
} from '../sync/stores'
import type { Session } from './session'
import type { App } from './types'

function unlockedVault(session: Session): OpenVault {
  const vault = session.opened()
  if (vault && session.state.get().phase === 'unlocked') return vault
  throw new MortiseError('locked', 'The vault is locked.')
}

/** Points the current vault at another store, or none, and uploads whatever that one lacks. */
function relink({ registry }: Session, vault: OpenVault, link: StoreLink | null): void {
  const current = registry.get().current!
  try {
    // First, so that after a kill the new store is never asked with the old one's token.
    doubtStore(vault.db)
    registry.update({
      current: { ...current, link, formerLink: current.link ?? current.formerLink },
    })
  } finally {
    vault.engine.setLink(registry.get().current!.link)
  }
}

async function examine(session: Session, choice: StoreChoice): Promise<StoreOffer> {
  const { platform } = session
  const vault = unlockedVault(session)
  const own = session.registry.get().current!.header
  const name = storeName(choice)
  const store = openStore(platform, choice)
  const { account, header } = await inWords(name, store.status)
  if (header) requireKnownFormat(header)
  const other = header && !isSameVault(header, own) ? header : null

  function requireStill(same: boolean): void {
    if (same) return
    throw new MortiseError<'storeChanged'>(
      'storeChanged',
      `What is in ${name} has just changed, so nothing was synced. Have another look.`,
    )
  }

  async function awaitKey(wanted: VaultHeader, job: JobOptions): Promise<void> {
    while (!(await hasKey(platform, wanted))) {
      await new Promise<void>((resolve) => platform.clock.after(KEY_POLL_MS, resolve))
      carryOn(job)
    }
  }

  function carryOn(job: JobOptions): void {
    checkpoint(job, 0)
    if (unlockedVault(session) !== vault) throw cancelled()
  }

  async function accept(job: JobOptions): Promise<void> {
    if (other) await awaitKey(other, job)
    const now = await store.status()
    requireStill(now.account === account)
    requireStill(now.header ? isSameVault(now.header, header ?? own) : !header)
    carryOn(job)
    const link = { choice, account }
    if (other)
      return session.adopt({ header: other, link, joined: true }, { ...job, trusted: true })
    await shareKey(platform, own)
    if (!now.header) requireStill(isSameVault(await store.claim(own), own))
    if (session.opened() !== vault) throw cancelled()
    relink(session, vault, link)
  }

  return {
    holds: other ? 'otherVault' : header ? 'thisVault' : 'nothing',
    waitingForKey: other !== null && !(await hasKey(platform, other)),
    accept: (job = {}) => inWords(name, () => accept(job)),
  }
}

export function createSyncControls(session: Session): App['sync'] {
  return {
    status: session.status,
    now: async () => session.opened()?.engine.now(),
    examine: () => examine(session, session.registry.get().current?.link?.choice ?? ICLOUD),
    turnOff: async () => relink(session, unlockedVault(session), null),
  }
}
