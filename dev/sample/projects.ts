import type { Sample } from './sample'

export const PROJECT_NAMES = {
  api: 'Harbour API',
  ios: 'Harbour iOS',
  storefront: 'Storefront',
  infrastructure: 'Infrastructure',
  homeLab: 'Home lab',
}

export type ProjectIds = Record<keyof typeof PROJECT_NAMES, string>

export async function addProjects({ vault, wait }: Sample): Promise<ProjectIds> {
  const ids: Record<string, string> = {}
  for (const [key, name] of Object.entries(PROJECT_NAMES)) {
    ids[key] = (await vault.projects.create({ name })).id
    wait({ minutes: 12 })
  }
  return ids as ProjectIds
}
