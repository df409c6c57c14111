import { useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { useVault } from '../../hooks/useVault'
import { nameOf } from '../../lib/titles'
import { SettleNotice } from './SettleNotice'

type Props = { secretId?: string; children: ReactNode }

/** Search, Expiring and Compare lead straight to an editor, which can't open an Unreadable secret. */
export function WhenReadable({ secretId, children }: Props): ReactNode {
  const { secrets } = useVault()
  // As it was on opening, so that a sync never takes an editor away from under the user.
  const [secret] = useState(() => (secretId ? secrets.get(secretId) : null))
  if (!secret?.unreadable) return children
  return (
    <EditorFrame title={nameOf(secret)} cancelLabel="Close">
      <SettleNotice
        secretId={secret.id}
        message="Go back to an earlier version before you change it."
      />
    </EditorFrame>
  )
}
