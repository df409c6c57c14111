import type { Vault } from '@mortise/core/app/vault'
import type { ImportPreview } from '@mortise/core/env/preview'
import type { JobOptions } from '@mortise/core/lib/job'
import { useNavigation } from '@react-navigation/native'
import { useCallback, type ComponentProps } from 'react'
import type { EditorControls } from '../../components/EditorFrame'
import type { Progress } from '../../components/Progress'
import { useDraft } from '../../hooks/useDraft'
import { useJob } from '../../hooks/useJob'
import { useLeave } from '../../hooks/useLeave'
import { useSlowQuery } from '../../hooks/useSlowQuery'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'
import { chosenEnvironment } from '../environments/useEnvironments'

export type ImportForm = {
  text: string
  /** The file or clipboard that the text came from whole. Null while it is in the box. */
  origin: string | null
  environment: string | null
  /** The user's own ticks, over the preview's. */
  choices: [key: string, included: boolean][]
}

type Import = {
  form: ImportForm
  set(changes: Partial<ImportForm>): void
  preview?: ImportPreview
  failure?: string
  leftOut: ReadonlySet<string>
  choose(keys: readonly string[], included: boolean): void
  /** How many secrets would be written. */
  count: number
  importing: boolean
  progress: ComponentProps<typeof Progress> | null
  frame: EditorControls
}

export function useEnvImport(projectId: string): Import {
  const { env } = useVault()
  const navigation = useNavigation()
  const job = useJob()
  const offerUndo = useUndoBanner()
  const { leaving, leave } = useLeave()
  const draft = useDraft<ImportForm>({
    name: `import:${projectId}`,
    start: (vault) => ({
      text: '',
      origin: null,
      environment: chosenEnvironment(vault, projectId),
      choices: [],
    }),
    isDirty: ({ text }) => text !== '',
  })
  const { text, environment, choices } = draft.state
  const read = useCallback(
    (vault: Vault, options: JobOptions) =>
      vault.env.preview({ projectId, environment }, text, options),
    [projectId, environment, text],
  )
  const { data: preview, failure, pending, fraction } = useSlowQuery(read, projectId)

  const leftOut = new Set(preview?.leftOut)
  for (const [key, included] of choices) {
    if (included) leftOut.delete(key)
    else leftOut.add(key)
  }
  const count = preview ? env.countChosen(preview, leftOut) : 0
  const importing = job.progress !== null || leaving
  const reading = fraction === undefined ? null : { label: 'Reading', fraction }

  function set(changes: Partial<ImportForm>): void {
    if (!importing) draft.update((form) => ({ ...form, ...changes }))
  }

  function onSave(): void {
    if (!preview) return
    job.start(
      (options) => env.import(preview, leftOut, options),
      (receipt) => {
        draft.forget()
        offerUndo(receipt)
        leave(navigation.goBack)
      },
    )
  }

  return {
    form: draft.state,
    set,
    preview,
    failure,
    leftOut,
    choose(keys, included) {
      const next = new Map(choices)
      for (const key of keys) next.set(key, included)
      set({ choices: Array.from(next) })
    },
    count,
    importing,
    progress: importing ? { label: 'Importing', ...job.progress } : reading,
    frame: {
      onSave,
      saveDisabled: pending || importing || count === 0,
      dirty: draft.dirty && !leaving,
      onDiscard() {
        job.progress?.onCancel()
        draft.forget()
      },
    },
  }
}
