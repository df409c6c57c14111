import { createBackups, type Backups } from '../backup/backups'
import { createEnv, type Env } from '../env/env'
import { createEnvironments, type Environments } from '../environments/environments'
import { createExpiry, type Expiry } from '../expiry/expiry'
import { keepReminders, type ExpiryReminders } from '../expiry/reminders'
import { createAttachments, type Attachments } from '../files/attachments'
import { createFiles, type Files } from '../files/files'
import { createGenerator, type SecretGenerator } from '../generator/generator'
import { createAttention, type Attention } from '../history/attention'
import { createConflicts, type Conflicts } from '../history/conflicts'
import { createHistory, type History } from '../history/history'
import { createTrash, type Trash } from '../history/trash'
import { createLinks, type Links } from '../links/links'
import type { LogChange } from '../log/log'
import { createNotes, type Notes } from '../notes/notes'
import { createProjects, type Projects } from '../projects/projects'
import { createSearch, type Search } from '../search/search'
import { createSecrets, type Secrets } from '../secrets/secrets'
import type { DeviceSettings } from '../settings/settings'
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
  notes: Notes
  links: Links
  search: Search
  expiry: Expiry
  reminders: ExpiryReminders
  history: History
  conflicts: Conflicts
  attention: Attention
  trash: Trash
  drafts: Drafts
  subscribe(listener: (change: LogChange) => void): () => void
}

export function createVault(context: VaultContext, settings: DeviceSettings): Vault {
  const attachments = createAttachments(context)
  const expiry = createExpiry(context)
  return {
    projects: createProjects(context),
    secrets: createSecrets(context),
    env: createEnv(context),
    environments: createEnvironments(context),
    generator: createGenerator(context),
    files: createFiles(context),
    attachments,
    signing: createSigningCheck(context),
    backups: createBackups(context),
    notes: createNotes(context, attachments),
    links: createLinks(context),
    search: createSearch(context),
    expiry,
    reminders: keepReminders(context, expiry, settings),
    history: createHistory(context),
    conflicts: createConflicts(context),
    attention: createAttention(context),
    trash: createTrash(context),
    drafts: createDrafts(context),
    subscribe: context.log.subscribe,
  }
}
