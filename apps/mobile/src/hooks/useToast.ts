import { hasCode, MortiseError } from '@mortise/core/lib/errors'
import { ToastContext, type ShowToast } from '../components/overlays/ToastHost'
import { failureMessage } from '../lib/wording'
import { useApp } from './useApp'
import { useProvided } from './useProvided'

export function useToast(): ShowToast {
  return useProvided(ToastContext)
}

/** Tells the user why something failed. Their own Cancel needs no telling. */
export function useFailure(): (error: unknown) => void {
  const toast = useToast()
  const { reportError } = useApp().device
  return (error) => {
    if (!(error instanceof MortiseError)) reportError(error)
    if (!hasCode(error, 'cancelled')) toast({ tone: 'danger', message: failureMessage(error) })
  }
}
