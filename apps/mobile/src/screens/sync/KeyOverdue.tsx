import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useSlow } from '../../hooks/useSlow'

const USUAL_WAIT_MS = 30_000

/** Not at once, since most keys are only late and the last resort can't be undone. */
export function KeyOverdue(): ReactNode {
  if (!useSlow(true, USUAL_WAIT_MS)) return null
  return (
    <Notice
      title="If the key never arrives"
      message={
        'Unlock Mortise on a device that still has the vault, or restore a backup.\n\nWith neither, that vault can’t be opened again. To give it up for good and start afresh, delete Mortise’s data under iCloud storage in the Settings app.'
      }
    />
  )
}
