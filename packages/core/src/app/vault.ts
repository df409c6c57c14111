import { createBackups, type Backups } from '../backup/backups'
import { createEnv, type Env } from '../env/env'
import { createEnvironments, type Environments } from '../environments/environments'
import { createAttachments, type Attachments } from '../files/attachments'
import { createFiles, type Files } from '../files/files'
import { createGenerator, type SecretGenerator } from '../generator/generator'
import { createAttention, type Attention } from '../history/attention'
import { createConflicts, type Conflicts } from '../history/conflicts'
import { createHistory, type History } from '../history/history'
import { createTrash, type Trash } from '../history/trash'
import type { LogChange } from '../log/log'
import { createProjects, type Projects } from '../projects/projects'
import { createSecrets, type Secrets } from '../secrets/secrets'
import { createSigningCheck, type SigningCheck } from '../signing/check'
import type { VaultContext } from '../vault/context'
import { createDrafts, type Drafts } from '../vault/drafts'

/** The facade of an unlocked vault, by subject. Reads answer at once; writes resolve when they are on disk. */
export type Vault = {
  projects: Projects
  secrets: Secrets
  env: Env
  environments: Environments
  generator: SecretGenerator
  files: Files
  attachments: Attachments
  signing: SigningCheck
  backups: Backups
  history: History
  conflicts: Conflicts
  attention: Attention
  trash: Trash
  drafts: Drafts
  subscribe(listener: (change: LogChange) => void): () => void
}

export function createVault(context: VaultContext): Vault {
  return {
    projects: createProjects(context),
    secrets: createSecrets(context),
    env: createEnv(context),
    environments: createEnvironments(context),
    generator: createGenerator(context),
    files: createFiles(context),
    attachments: createAttachments(context),
    signing: createSigningCheck(context),
    backups: createBackups(context),
    history: createHistory(context),
    conflicts: createConflicts(context),
    attention: createAttention(context),
    trash: createTrash(context),
    drafts: createDrafts(context),
    subscribe: context.log.subscribe,
  }
}
