import type { Profile } from '@mortise/formats/signing/profile'
import type { ProfileCheck } from './check'

export type Verdict = 'ready' | 'profileExpired' | 'identityExpired' | 'certificateOnly' | 'missing'

/** Whether what the vault holds can sign with this profile today, or else the first thing in the way. */
export function verdictOf(profile: Profile, check: ProfileCheck, now: number): Verdict {
  if (profile.expiresAt < now) return 'profileExpired'
  if (check.holding !== 'withPrivateKey') return check.holding
  const current = new Set(
    profile.certificates.filter(({ notAfter }) => notAfter >= now).map(({ sha256 }) => sha256),
  )
  const canSign = check.certificates.some(
    ({ holding, sha256 }) => holding === 'withPrivateKey' && current.has(sha256),
  )
  return canSign ? 'ready' : 'identityExpired'
}
