import type { Vault } from '@mortise/core/app/vault'
import { matchName } from '@mortise/core/environments/scope'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'

export function useEnvironmentNames(projectId: string): string[] {
  return useQuery((vault) => vault.secrets.environmentsSoFar(projectId), [projectId], {
    projectId,
    entities: ['project', 'secret'],
    revision: useVault().secrets.revision,
  })
}

/** The environment that the Secrets tab shows, or null for all. It is sealed on the device, so a lock keeps it. */
export function lastChoice({ drafts }: Vault, projectId: string): string | null {
  return drafts.get<{ environment: string | null }>(`environment:${projectId}`)?.environment ?? null
}

export function keepChoice({ drafts }: Vault, projectId: string, environment: string | null): void {
  drafts.put(`environment:${projectId}`, { environment })
}

/** Where a new secret, an import and an export start. */
export function chosenEnvironment(vault: Vault, projectId: string): string | null {
  const name = lastChoice(vault, projectId)
  return name && vault.secrets.environmentNames(projectId).includes(name) ? name : null
}

/** A route can't hold a name, which is the user's text, so it holds the environment's place in the list. */
export function environmentAt(vault: Vault, projectId: string, position: number): string | null {
  return vault.secrets.environmentNames(projectId)[position] ?? null
}

/** The usual environments that a project with these doesn't have. */
export function usualBeyond(names: readonly string[]): string[] {
  return ['development', 'staging', 'production'].filter((usual) => !matchName(names, usual))
}
