import { useEffect, useState, type ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useApp } from '../../hooks/useApp'

const USUAL_WAIT_MS = 30_000

/** Not at once, since most keys are only late and the last resort can't be undone. */
export function KeyOverdue(): ReactNode {
  const { clock } = useApp().device
  const [overdue, setOverdue] = useState(false)
  useEffect(() => clock.after(USUAL_WAIT_MS, () => setOverdue(true)), [clock])
  if (!overdue) return null
  return (
    <Notice
      title="If the key never arrives"
      message={
        'Unlock Mortise on a device that still has the vault, or restore a backup.\n\nWith neither, that vault can’t be opened again. To give it up for good and start afresh, delete Mortise’s data under iCloud storage in the Settings app.'
      }
    />
  )
}
