import type { StoreOffer } from '@mortise/core/setup/types'
import type { ReactNode } from 'react'
import { Progress } from '../../components/Progress'
import { KeyOverdue } from './KeyOverdue'
import { KEYCHAIN_ADVICE, WAITING_FOR_KEY } from './wording'

type Props = { offer: StoreOffer; fraction: number | undefined; onCancel: () => void }

export function OfferProgress({ offer, ...progress }: Props): ReactNode {
  if (offer.waitingForKey && progress.fraction === undefined) {
    return (
      <>
        <Progress label={WAITING_FOR_KEY} detail={KEYCHAIN_ADVICE} {...progress} />
        <KeyOverdue />
      </>
    )
  }
  if (!offer.leaving) return <Progress label="Turning sync on" {...progress} />
  return (
    <Progress
      label={`Fetching everything from ${offer.leaving.from}`}
      detail="Keep Mortise open. The vault moves once this is done."
      {...progress}
    />
  )
}
