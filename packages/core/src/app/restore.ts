import type { BackupCode } from '../backup/errors'
import { discardKeptBackup } from '../backup/kept'
import { acceptBackup, type OpenedBackup } from '../backup/open'
import { addBackup, takeInBackup, type RestoreState } from '../backup/restore'
import { hasCode, MortiseError } from '../lib/errors'
import { checkpoint, type JobOptions } from '../lib/job'
import { createCell } from '../lib/observable'
import type { OutsideFile } from '../ports/disk'
import type { Launch } from './launch'
import type { Session } from './session'
import type { App } from './types'

export function createRestore(session: Session, launch: Launch): App['restore'] {
  const { platform, registry } = session
  const state = createCell<RestoreState>({ step: 'idle' })
  let chosen: OutsideFile | null = null
  /** Checked, and waiting for a vault to be unlocked. */
  let checked: OpenedBackup | null = null
  let running: { aborted: boolean } | null = null

  function begin(step: Extract<RestoreState, { fraction: number }>): JobOptions {
    const signal = (running = { aborted: false })
    let shown = 0
    state.set(step)
    return {
      signal,
      onProgress(done) {
        // Whole percents, so that a backup of any size is drawn at most a hundred times.
        const fraction = Math.floor(done * 100) / 100
        if (fraction > shown) state.set({ ...step, fraction: (shown = fraction) })
      },
    }
  }

  async function setChosen(file: OutsideFile | null): Promise<void> {
    const before = chosen
    chosen = file
    if (file) state.set({ step: 'chosen', name: file.name, size: file.size })
    if (before !== file) await before?.release()
  }

  async function forget(): Promise<void> {
    checked?.close()
    checked = null
    // The copy goes first, since a full disk may have no room for the record's change until then.
    await discardKeptBackup(platform)
    if (registry.get().restoring) registry.update({ restoring: null })
  }

  async function check(file: OutsideFile, passphrase: string): Promise<void> {
    const job = begin({ step: 'checking', name: file.name, size: file.size, fraction: 0 })
    try {
      checked = await takeInBackup(platform, file, passphrase, job)
      checkpoint(job, 1)
      registry.update({ restoring: { size: file.size, home: await launch.homeFor(checked) } })
    } catch (error) {
      await forget().finally(() => setChosen(file))
      throw error
    } finally {
      running = null
    }
  }

  async function add(): Promise<void> {
    const [vault, context] = [session.opened(), session.context()]
    const { restoring } = registry.get()
    if (running || !context || !restoring) return
    const job = begin({ step: 'adding', fraction: 0 })
    const opened = checked
    checked = null
    try {
      const restored = await addBackup(context, { size: restoring.size, opened }, job)
      registry.update({ restoring: null })
      await forget().catch(platform.reportError)
      state.set({ step: 'done', ...restored })
    } catch (error) {
      if (job.signal?.aborted) await forget().finally(() => state.set({ step: 'idle' }))
      else state.set(stalledBy(error))
    } finally {
      running = null
    }
    // A join has closed that vault meanwhile, so the rest belongs in the new one.
    if (session.opened() !== vault) await add()
  }

  function stalledBy(error: unknown): RestoreState {
    const canResume = !hasCode<BackupCode>(error, 'restoreLost')
    if (error instanceof MortiseError) return { step: 'stalled', message: error.message, canResume }
    platform.reportError(error)
    return { step: 'stalled', message: 'Something unexpected interrupted it.', canResume }
  }

  async function cancel(): Promise<void> {
    if (running) return void (running.aborted = true)
    await Promise.all([forget(), setChosen(null)])
    state.set({ step: 'idle' })
  }

  async function onUnlock(): Promise<void> {
    if (registry.get().restoring) return add()
    if (state.get().step !== 'idle') return
    // A kill while a backup was being checked leaves its copy behind.
    await forget().catch((error: unknown) => {
      if (!hasCode(error, 'keychain')) throw error
    })
  }

  session.state.subscribe(({ phase }) => {
    if (phase === 'unlocked') onUnlock().catch(platform.reportError)
    if (phase === 'erasing' && state.get().step !== 'idle') cancel().catch(platform.reportError)
  })

  return {
    state,
    cancel,
    resume: add,
    async choose(picked) {
      if (running || registry.get().restoring) {
        await picked.release()
        throw new MortiseError('invalid', 'Another backup is still being restored.')
      }
      await setChosen(await acceptBackup(platform, picked))
    },
    async start(passphrase) {
      if (!chosen || running) return
      await check(chosen, passphrase)
      state.set({ step: 'adding', fraction: 0 })
      await setChosen(null).catch(platform.reportError)
      await (session.opened() ? add() : launch.openForRestore())
    },
  }
}
