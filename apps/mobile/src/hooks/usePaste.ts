import { useAction } from './useAction'
import { useApp } from './useApp'
import { useToast } from './useToast'

/** For a Paste button. It takes the clipboard exactly, where a text field may change line endings. */
export function usePaste(onText: (text: string) => void): () => void {
  const { clipboard } = useApp()
  const { run } = useAction()
  const toast = useToast()
  return () =>
    run(clipboard.paste, (text) => {
      if (text === '') toast({ tone: 'accent', message: 'There is no text on the clipboard.' })
      else onText(text)
    })
}
