import type { ExpiryStatus } from '@mortise/core/expiry/status'
import Clock from 'lucide-react-native/icons/clock'
import type { ReactNode } from 'react'
import { Pill } from './Pill'

const TONES = { expired: 'danger', soon: 'warning', later: 'secondary' } as const

/** Takes `vault.expiry.of(item)`. */
export function ExpiryPill({ status }: { status: ExpiryStatus | null }): ReactNode {
  return status && <Pill icon={Clock} label={status.label} tone={TONES[status.state]} />
}
