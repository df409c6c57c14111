import { drawCover, type Scene } from './projectCovers'
import type { Sample } from './sample'

export const PROJECT_NAMES = {
  api: 'Harbour API',
  ios: 'Harbour iOS',
  storefront: 'Storefront',
  infrastructure: 'Infrastructure',
  homeLab: 'Home lab',
}

export type ProjectIds = Record<keyof typeof PROJECT_NAMES, string>

const DETAILS: Record<keyof ProjectIds, { tags: string[]; repos?: string[]; scene?: Scene }> = {
  api: { tags: ['harbour', 'backend'], repos: ['harbour-sample/api'], scene: 'lighthouse' },
  ios: {
    tags: ['harbour', 'mobile'],
    repos: ['harbour-sample/ios', 'harbour-sample/certificates'],
    scene: 'sailing',
  },
  storefront: { tags: ['client', 'web'], repos: ['harbour-sample/storefront'], scene: 'awning' },
  infrastructure: { tags: ['backend', 'ops'], repos: ['harbour-sample/terraform'] },
  homeLab: { tags: ['personal'] },
}

export async function addProjects({
  vault: { projects },
  files,
  wait,
}: Sample): Promise<ProjectIds> {
  const ids: Record<string, string> = {}
  for (const [key, name] of Object.entries(PROJECT_NAMES)) {
    const { scene, ...details } = DETAILS[key as keyof ProjectIds]
    const { id } = await projects.create({ name, ...details })
    ids[key] = id
    if (scene) {
      const picture = await projects.scaleCover(await files.copyIn(await drawCover(scene)))
      await projects.save(id, projects.open(id), { picture })
    }
    wait({ minutes: 12 })
  }
  return ids as ProjectIds
}
