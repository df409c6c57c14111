import type { SecretListing } from '@mortise/core/secrets/listing'
import { useState } from 'react'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'
import { keepChoice, lastChoice } from '../environments/useEnvironments'

type Listing = SecretListing & { choose: (environment: string | null) => void }

/** A project's secrets in the environment that was last chosen. */
export function useListing(projectId: string): Listing {
  const vault = useVault()
  const [environment, setEnvironment] = useState(() => lastChoice(vault, projectId))
  const latest = useQuery(
    ({ secrets }) => secrets.listing({ projectId, environment }),
    [projectId, environment],
    { projectId, entities: ['project', 'secret'], revision: vault.secrets.revision },
  )
  // A large change is read from the start again. The list stays meanwhile, or it would lose its place.
  const [kept, keep] = useState(latest)
  const shown = kept.complete && !latest.complete ? kept : latest
  if (shown !== kept) keep(shown)

  return {
    ...shown,
    choose(next) {
      setEnvironment(next)
      keepChoice(vault, projectId, next)
    },
  }
}
