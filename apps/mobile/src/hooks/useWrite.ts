import type { Vault } from '@mortise/core/app/vault'
import type { Receipt } from '@mortise/core/log/writer'
import { useAction } from './useAction'
import { useFailure, useToast } from './useToast'
import { useVault } from './useVault'

/** Shows the Undo banner. `useWrite` does this itself; after a `useJob`, pass it the receipt. */
export function useUndoBanner(): (receipt: Receipt | null) => void {
  const vault = useVault()
  const toast = useToast()
  const showFailure = useFailure()

  async function undo({ commitId }: Receipt): Promise<void> {
    if (await vault.history.undo(commitId)) toast({ message: 'Undone' })
    else toast({ tone: 'accent', message: 'A later change has already replaced this one.' })
  }

  return (receipt) => {
    if (!receipt) return
    toast({
      message: receipt.summary,
      action: { label: 'Undo', onPress: () => void undo(receipt).catch(showFailure) },
    })
  }
}

type Writer = {
  write<Result extends Receipt | null>(
    task: (vault: Vault) => Promise<Result>,
    onDone?: (result: Result) => void,
  ): void
  busy: boolean
}

/** `useAction` for an edit of the vault, followed by its Undo banner. */
export function useWrite(): Writer {
  const vault = useVault()
  const offerUndo = useUndoBanner()
  const { run, busy } = useAction()
  return {
    busy,
    write: (task, onDone) =>
      run(
        () => task(vault),
        (result) => {
          offerUndo(result)
          onDone?.(result)
        },
      ),
  }
}
