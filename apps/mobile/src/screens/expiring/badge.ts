import type { ExpiryBadge } from '@mortise/core/expiry/expiry'

/** The more urgent of the two counts. */
export function badgeLook({ expired, soon }: ExpiryBadge): {
  label: string
  tone: 'danger' | 'warning'
} {
  return expired > 0
    ? { label: `${expired} expired`, tone: 'danger' }
    : { label: `${soon} expiring`, tone: 'warning' }
}

/** "1 expired, 2 within 30 days", or nothing. */
export function badgeSummary({ expired, soon }: ExpiryBadge): string {
  return [expired && `${expired} expired`, soon && `${soon} within 30 days`]
    .filter(Boolean)
    .join(', ')
}
