import { hasCode, MortiseError } from '../lib/errors'
import { createCell, type Cell, type Observable } from '../lib/observable'
import { onePer } from '../lib/onePer'
import { countOf } from '../lib/words'
import type { Database } from '../ports/database'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { addFiles, type AddedFiles } from './add'

type Running = {
  state: 'running'
  /** The file that is being read, which is number `position` (from 0) of `count`. */
  name: string
  position: number
  count: number
  fraction: number
  cancel(): void
}

type Failed = { state: 'failed'; failed: AddedFiles['failed']; dismiss(): void }

export type Import = { key: number; projectId: string } & (Running | Failed)

/** The imports that are running, and those with failures that the user has yet to dismiss. */
export type Imports = Observable<readonly Import[]> & {
  /** Never rejects: there may be no screen to tell by then, so failures wait in the list. */
  start(projectId: string, files: readonly OutsideFile[]): Promise<AddedFiles>
}

// By database and not by unlock, since an import carries on through a lock.
const listOf = onePer<Database, Cell<readonly Import[]>>(() => createCell<readonly Import[]>([]))
let started = 0

const LOCKED_FIRST = 'The vault locked while you were choosing. Choose again.'

export function createImports(context: VaultContext): Imports {
  const list = listOf(context.db)

  function failuresOf(error: unknown, files: readonly OutsideFile[]): AddedFiles['failed'] {
    if (hasCode(error, 'cancelled')) return []
    const name = files.length === 1 ? files[0]!.name : countOf(files.length, 'file')
    if (hasCode(error, 'locked')) return [{ name, code: error.code, message: LOCKED_FIRST }]
    if (error instanceof MortiseError) return [{ name, code: error.code, message: error.message }]
    context.platform.reportError(error)
    return [{ name, code: 'unexpected', message: 'Something went wrong. Try again.' }]
  }

  return {
    get: list.get,
    subscribe: list.subscribe,
    async start(projectId, files) {
      const key = ++started
      const others = (): Import[] => list.get().filter((other) => other.key !== key)
      const dismiss = (): void => list.set(others())
      const show = (state: Running | Failed): void =>
        list.set([...others(), { key, projectId, ...state }].sort((a, b) => a.key - b.key))

      const signal = { aborted: false }
      const cancel = (): void => void (signal.aborted = true)
      const running = { name: '', position: 0, count: files.length, fraction: 0, cancel }
      const update = (changes: Partial<Running>): void =>
        show({ state: 'running', ...Object.assign(running, changes) })

      const result = await addFiles(context, projectId, files, {
        signal,
        onFile: (name, position) => update({ name, position }),
        onProgress: (fraction) => update({ fraction }),
      }).catch((error: unknown) => ({ receipt: null, added: [], failed: failuresOf(error, files) }))

      if (result.failed.length > 0) show({ state: 'failed', failed: result.failed, dismiss })
      else dismiss()
      return result
    },
  }
}
