import type { SecretValues } from '@mortise/core/secrets/secrets'
import type { ProjectIds } from './projects'
import type { Sample } from './sample'

export async function addHistory({ vault, wait }: Sample, projects: ProjectIds): Promise<void> {
  const open = (projectId: string, name: string): ReturnType<typeof vault.secrets.open> =>
    vault.secrets.open(vault.secrets.list(projectId).find(({ values }) => values.name === name)!.id)

  async function change(
    projectId: string,
    name: string,
    values: Partial<SecretValues>,
  ): Promise<void> {
    await vault.secrets.save(open(projectId, name), values)
  }

  await change(projects.api, 'STRIPE_SECRET_KEY', { value: 'sk_sample_51Jw7Rd3Ks8Ve1Ma' })
  wait({ days: 14, minutes: 95 })
  await change(projects.storefront, 'PREVIEW_PASSWORD', { note: 'Shared with the design team.' })
  wait({ days: 15 })
  await vault.trash.delete([open(projects.api, 'LEGACY_API_TOKEN')])
  wait({ minutes: 20 })
  await change(projects.api, 'LOG_LEVEL', { value: 'warn' })
  wait({ minutes: 1200 })
  await change(projects.api, 'STRIPE_SECRET_KEY', { value: 'sk_sample_51Nc4Gy6Pz0Qh5Lu' })
}
