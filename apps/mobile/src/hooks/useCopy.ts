import { duration } from '../lib/wording'
import { useAction } from './useAction'
import { useApp } from './useApp'
import { useToast } from './useToast'

/** `what` is shown ("Copied STRIPE_KEY"). Pass `text` as a function when reading it can fail. */
type Copy = (
  what: string,
  text: string | (() => string),
  options?: { forOtherDevices?: boolean },
) => void

/** Copies to the timed clipboard, and says when it will be cleared. */
export function useCopy(): Copy {
  const { clipboard } = useApp()
  const { run } = useAction()
  const toast = useToast()
  return (what, text, options) =>
    run(
      () => clipboard.copy(typeof text === 'string' ? text : text(), options),
      (seconds) =>
        toast({
          message: `Copied ${what}`,
          detail:
            seconds === null ? undefined : `Clears from the clipboard in ${duration(seconds)}`,
        }),
    )
}
