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

  // Two saves from one starting point, which is what two devices make while they are apart.
  const token = open(projects.homeLab, 'DYNAMIC_DNS_TOKEN')
  await vault.secrets.rotate(token, { value: 'sample-02ab-41f7-8c3e-5d90b7e1', expiresAt: null })
  wait({ minutes: 40 })
  await vault.secrets.rotate(token, { value: 'sample-e64d-4a19-b208-71c3f5aa', expiresAt: null })

  const retired = await vault.projects.create({ name: 'Launch page' })
  await vault.secrets.create(retired.id, { name: 'WAITLIST_API_KEY', value: 'sample-wait-93c1' })
  wait({ minutes: 180 })
  await vault.trash.delete([vault.projects.get(retired.id)])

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
