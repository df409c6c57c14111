import { checkpoint, type JobOptions } from '../lib/job'
import { createVaultFinder } from '../setup/firstRun'
import { createKeyAndHeader, hasKey } from '../setup/keys'
import { ICLOUD } from '../sync/stores'
import { createAttempts, type Step } from './attempts'
import { resumeErase } from './erase'
import type { Session } from './session'
import type { App, AppState } from './types'

export type Launch = App['setup'] & { close(): void }

/** While waiting for a key, the store is asked again only once in this many looks at the keychain. */
const LOOKS_PER_STORE_CHECK = 15

/** Gets from launch to an open vault, and keeps trying while something is in the way. */
export function startLaunch(session: Session, ready: Promise<unknown>): Launch {
  const { platform, registry, state } = session
  const { keyStore } = platform
  const findVault = createVaultFinder(platform)
  let awaited = { keyId: '', looksLeft: 0 }

  function show(job: JobOptions, next: AppState): void {
    checkpoint(job, 1)
    if (JSON.stringify(next) !== JSON.stringify(state.get())) session.leave(next)
  }

  const firstRun: Step = async (job) => {
    const onlyLook = state.get().phase === 'waitingForKey' && awaited.looksLeft-- > 0
    if (onlyLook && !(await keyStore.exists(awaited.keyId))) return
    const vault = await findVault(ICLOUD, job)
    if (await hasKey(platform, vault.header))
      return session.adopt(vault, { ...job, trusted: !vault.joined })
    show(job, { phase: 'waitingForKey', vaultIn: 'store' })
    awaited = { keyId: vault.header.keyId, looksLeft: LOOKS_PER_STORE_CHECK }
  }

  const start: Step = async (job) => {
    await ready
    checkpoint(job, 0)
    if (registry.get().erasing) await resumeErase(session)
    const { current, erased } = registry.get()
    if (erased) show(job, { phase: 'erased' })
    else if (!current) await firstRun(job)
    else if (await keyStore.exists(current.header.keyId)) await session.resume(job)
    else show(job, { phase: 'waitingForKey', vaultIn: 'device' })
  }

  const attempts = createAttempts(session, start)
  void attempts.run(start)

  async function ask(step: Step): Promise<void> {
    if (session.opened() || state.get().phase === 'erasing') return
    await attempts.run(step)
  }

  return {
    retry: () =>
      ask(async (job) => {
        if (registry.get().erased) registry.update({ erased: false })
        awaited.looksLeft = 0
        await start(job)
      }),
    startLocalOnly: () =>
      ask(async (job) => {
        if (registry.get().erasing) return start(job)
        const header = await createKeyAndHeader(platform)
        // An earlier vault is added once its key is back, so with one here it takes unlocking.
        const trusted = registry.get().current === null
        await session.adopt({ header, link: null, joined: false }, { ...job, trusted })
      }),
    rebuild: () =>
      ask(async (job) => {
        const { current, erasing } = registry.get()
        if (!current || erasing) return start(job)
        registry.update({ current: { ...current, damaged: true } })
        const { header, link, formerLink } = current
        await session.adopt({ header, link, formerLink, joined: true }, { ...job, trusted: false })
      }),
    close: attempts.close,
  }
}
