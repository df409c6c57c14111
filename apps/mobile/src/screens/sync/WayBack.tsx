import { storeName } from '@mortise/core/sync/places'
import { hasLostAccess, type SyncStatus } from '@mortise/core/sync/status'
import type { ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Buttons } from '../../components/Buttons'
import { Notice } from '../../components/Notice'
import { useOpenConnect } from '../server/useOpenConnect'

type Props = {
  status: SyncStatus
  /** Given when this device can reach the store that the vault has moved to without pairing. */
  onFollow?: () => void
}

/** The main action for a device that was revoked, or left behind by a move. */
export function WayBack({ status, onFollow }: Props): ReactNode {
  const openConnect = useOpenConnect()
  const { movedTo } = status
  if (hasLostAccess(status)) {
    return (
      <Buttons>
        <Button label="Pair this device again" onPress={openConnect} />
        <Button
          kind="plain"
          label="Sign in with a token"
          onPress={() => openConnect('signInToken')}
        />
      </Buttons>
    )
  }
  if (!movedTo) return null
  if (onFollow || movedTo.kind === 'server')
    return <Button label={`Follow it to ${storeName(movedTo)}`} onPress={onFollow ?? openConnect} />
  return (
    <Notice
      title="This device can’t follow it there"
      message="To sync with this device too, move the vault back to a server on the other one."
    />
  )
}
