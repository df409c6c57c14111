import type { OpenedBackup } from '../backup/open'
import { checkpoint, type JobOptions } from '../lib/job'
import { createVaultFinder, type FindVault } from '../setup/firstRun'
import { createKeyAndHeader, hasKey } from '../setup/keys'
import type { Adoption } from '../setup/registry'
import { ICLOUD } from '../sync/places'
import { isSameVault } from '../sync/stores'
import { createAttempts, type Step } from './attempts'
import { resumeErase } from './erase'
import type { Session } from './session'
import type { App, AppState } from './types'

export type Launch = {
  setup: App['setup']
  findVault: FindVault
  /** Opens a vault that was found on a server, unless one has opened meanwhile. */
  enter(vault: Adoption): Promise<void>
  /** On a device with no vault to add a backup to, keeps its key and gives the vault to open. */
  homeFor(backup: OpenedBackup): Promise<Adoption | null>
  openForRestore(): Promise<void>
  close(): void
}

/** While waiting for a key, the store is asked again only once in this many looks at the keychain. */
const LOOKS_PER_STORE_CHECK = 15

/** Gets from launch to an open vault, and keeps trying while something is in the way. */
export function startLaunch(session: Session, ready: Promise<unknown>): Launch {
  const { platform, registry, state, adopt } = session
  const { keyStore } = platform
  const findVault = createVaultFinder(platform)
  let awaited: Adoption | null = null
  let looksLeft = 0

  function show(job: JobOptions, next: AppState): void {
    checkpoint(job, 1)
    if (JSON.stringify(next) !== JSON.stringify(state.get())) session.leave(next)
  }

  const firstRun: Step = async (job) => {
    const onlyLook = state.get().phase === 'waitingForKey' && looksLeft-- > 0
    if (onlyLook && awaited && !(await keyStore.exists(awaited.header.keyId))) return
    const vault = await findVault(ICLOUD, job)
    if (await hasKey(platform, vault.header)) return adopt(vault, job)
    show(job, { phase: 'waitingForKey', vaultIn: 'store' })
    awaited = vault
    looksLeft = LOOKS_PER_STORE_CHECK
  }

  const start: Step = async (job) => {
    await ready
    checkpoint(job, 0)
    if (registry.get().erasing) await resumeErase(session)
    const { current, erased, restoring } = registry.get()
    const home = restoring?.home
    if (current && (await keyStore.exists(current.header.keyId))) await session.resume(job)
    else if (home && !(current && isSameVault(current.header, home.header))) await adopt(home, job)
    else if (current) show(job, { phase: 'waitingForKey', vaultIn: 'device' })
    else if (erased) show(job, { phase: 'erased' })
    else await firstRun(job)
  }

  const attempts = createAttempts(session, start)
  void attempts.run(start)

  /** An erase that is unfinished comes before whatever the user asks for. */
  async function ask(step: Step): Promise<void> {
    if (session.opened() || state.get().phase === 'erasing') return
    await attempts.run(async (job) => (registry.get().erasing ? start(job) : step(job)))
  }

  const retry: Step = async (job) => {
    if (registry.get().erased) registry.update({ erased: false })
    looksLeft = 0
    await start(job)
  }

  const startLocalOnly: Step = async (job) =>
    adopt({ header: await createKeyAndHeader(platform), link: null, joined: false }, job)

  const rebuild: Step = async (job) => {
    const { current } = registry.get()
    if (!current) return start(job)
    registry.update({ current: { ...current, damaged: true } })
    await adopt({ header: current.header, link: current.link, joined: true }, job)
  }

  function isDamaged(): boolean {
    const now = state.get()
    return now.phase === 'failed' && now.cause === 'databaseDamaged'
  }

  return {
    setup: {
      retry: () => ask(retry),
      startLocalOnly: () => ask(startLocalOnly),
      rebuild: () => ask(rebuild),
      syncs: () => Boolean(registry.get().current?.link),
    },
    findVault,
    enter: (vault) => ask((job) => adopt(vault, job)),
    async homeFor({ header, keyBytes }) {
      if (session.opened() || isDamaged()) return null
      await keyStore.create(header.keyId, keyBytes)
      const waited = state.get().phase === 'waitingForKey' ? awaited : null
      return waited && isSameVault(waited.header, header)
        ? waited
        : { header, link: null, joined: false }
    },
    openForRestore: () => ask(isDamaged() ? rebuild : start),
    close: attempts.close,
  }
}
