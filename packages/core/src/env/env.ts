import type { EnvReader } from '@mortise/formats/env/spell'
import { ENV_READER_LABELS } from '../entities/project'
import type { Scope } from '../environments/scope'
import type { JobOptions } from '../lib/job'
import { setFields } from '../log/edits'
import type { Receipt } from '../log/writer'
import type { OutsideFile } from '../ports/disk'
import type { VaultContext } from '../vault/context'
import { exportSecrets, type EnvExport, type ExportRequest, type TextFile } from './export'
import { chosenRows, importRows } from './import'
import { previewImport, type ImportPreview } from './preview'
import { readEnvFile } from './source'

/** Secrets in and out as files. */
export type Env = {
  /** A picked file's text, for `preview`. The file is released, whether it reads or not. */
  readFile(file: OutsideFile): Promise<string>
  preview(scope: Scope, text: string, job?: JobOptions): Promise<ImportPreview>
  /** How many secrets `import` would write. */
  countChosen(preview: ImportPreview, leftOut?: ReadonlySet<string>): number
  /** One commit. `leftOut` holds keys, and defaults to the preview's. */
  import(
    preview: ImportPreview,
    leftOut?: ReadonlySet<string>,
    job?: JobOptions,
  ): Promise<Receipt | null>
  export(request: ExportRequest, job?: JobOptions): Promise<EnvExport>
  setReader(projectId: string, reader: EnvReader): Promise<Receipt | null>
  /** False when the user dismissed the share sheet. */
  share(file: TextFile): Promise<boolean>
}

export function createEnv(context: VaultContext): Env {
  const { log, platform } = context
  return {
    readFile: readEnvFile,
    preview: (scope, text, job) => previewImport(context, scope, text, job),
    countChosen: (preview, leftOut) => chosenRows(preview, leftOut).length,
    import: (preview, leftOut, job) =>
      importRows(context, preview.scope, chosenRows(preview, leftOut), job),
    export: (request, job) => exportSecrets(context, request, job),

    async setReader(projectId, envReader) {
      const project = log.items.get('project', projectId)
      if (project.values.envReader === envReader) return null
      return log.commit(`Set the .env reader to “${ENV_READER_LABELS[envReader]}”`, [
        setFields(project, { envReader }),
      ])
    },

    async share({ name, mime, text }) {
      const file = await platform.scratch.create(name)
      try {
        await file.append(platform.crypto.encodeUtf8(text))
        return await platform.sharing.shareFile({ uri: file.uri, name, mime })
      } finally {
        await file.release()
      }
    },
  }
}
