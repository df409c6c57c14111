import type { ReactNode } from 'react'
import { LoadingState } from '../../components/states'
import { useApp, useObserved } from '../../hooks/useApp'
import { Erased } from './Erased'
import { Failed } from './Failed'
import { Starting } from './Starting'
import { WaitingForKey } from './WaitingForKey'
import { Welcome } from './Welcome'

/** Everything that can stand between launch and the lock. */
export function FirstRunScreen(): ReactNode {
  const state = useObserved(useApp().state)
  switch (state.phase) {
    case 'noStore':
      return <Welcome canRetry={state.cause !== 'noCloud'} reason={state.message} />
    case 'waitingForKey':
      return <WaitingForKey vaultIn={state.vaultIn} />
    case 'erasing':
      return <LoadingState label="Erasing the vault" />
    case 'erased':
      return <Erased />
    case 'failed':
      return <Failed cause={state.cause} message={state.message} />
    default:
      return <Starting />
  }
}
