import { createEnv, type Env } from '@mortise/core/env/env'
import type { EnvExport, ExportRequest } from '@mortise/core/env/export'
import type { ImportPreview } from '@mortise/core/env/preview'
import { createEnvironments, type Environments } from '@mortise/core/environments/environments'
import { openCommit, sealCommit } from '@mortise/core/log/commit'
import type { Receipt } from '@mortise/core/log/writer'
import { createReplica, exchange, type Replica } from '../support/replica'

/** A device with shorthands for one project. */
type Device = Replica & {
  env: Env
  environments: Environments
  preview(text: string, environment?: string): Promise<ImportPreview>
  paste(text: string, environment?: string): Promise<Receipt | null>
  exported(request?: Partial<ExportRequest>): Promise<EnvExport>
  text(request?: Partial<ExportRequest>): Promise<string>
  idOf(name: string, environment?: string): string
  set(name: string, value: string, environment?: string): Promise<Receipt | null>
}

type Shop = { phone: Device; tablet: Device; projectId: string }

export async function createShop(text: string = ''): Promise<Shop> {
  const first = createReplica('Phone')
  const { id: projectId } = await first.projects.create({ name: 'Shop' })
  const phone = withShorthands(first, projectId)
  const tablet = withShorthands(createReplica('Tablet'), projectId)
  await phone.paste(text)
  await exchange(phone, tablet)
  return { phone, tablet, projectId }
}

/** The phone receives an edit whose value fails its tag. */
export async function spoil(
  { phone, tablet }: Shop,
  name: string,
  environment?: string,
): Promise<void> {
  await tablet.set(name, 'lost', environment)
  const opened = openCommit(tablet.key, tablet.commits().at(-1)!)
  if (!('commit' in opened)) throw new Error('The commit did not open.')
  const { header, body } = opened.commit
  body.items[0]!.fields[0]![1] = 'A'.repeat(48)
  await phone.receive([sealCommit(tablet.key, header, body)])
}

export function manyLines(count: number): string {
  return Array.from({ length: count }, (_, index) => `KEY_${index}=${index}\n`).join('')
}

function withShorthands(replica: Replica, projectId: string): Device {
  const env = createEnv(replica)
  const device: Device = {
    ...replica,
    env,
    environments: createEnvironments(replica),
    preview: (text, environment) =>
      env.preview({ projectId, environment: environment ?? null }, text),
    paste: async (text, environment) => env.import(await device.preview(text, environment)),
    exported: (request) => env.export({ projectId, environment: null, format: 'env', ...request }),
    async text(request) {
      const result = await device.exported(request)
      return result.status === 'ready' ? result.file.text : result.status
    },
    idOf: (name, environment) =>
      replica.log.items.named('secret', projectId, { name, environment: environment ?? null })[0]!,
    set: (name, value, environment) =>
      replica.secrets.save(replica.secrets.open(device.idOf(name, environment)), { value }),
  }
  return device
}
