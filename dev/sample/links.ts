import type { ProjectIds } from './projects'
import type { Sample } from './sample'

const LINKS: [project: keyof ProjectIds, url: string, title?: string][] = [
  ['api', 'git@github.com:harbour-sample/api.git'],
  ['api', 'https://github.com/harbour-sample/api/actions', 'Deploy pipeline'],
  ['api', 'https://dashboard.stripe.com/apikeys', 'Stripe dashboard'],
  ['api', 'https://status.harbour.example', 'Status page'],
  ['ios', 'https://apps.apple.com/gb/app/harbour-tides/id0000000000'],
  ['ios', 'github.com/harbour-sample/ios'],
  ['ios', 'https://appstoreconnect.apple.com/apps', 'App Store Connect'],
  ['ios', 'https://errors.harbour.example/ios', 'Crash reports'],
  ['storefront', 'https://preview.shop.example', 'Preview site'],
  ['infrastructure', 'https://metrics.harbour.example/d/overview', 'Metrics'],
  ['infrastructure', 'ssh://deploy@bastion.harbour.example', 'Bastion host'],
  ['homeLab', 'nas.local:5000', 'NAS'],
]

export async function addLinks({ vault, wait }: Sample, projects: ProjectIds): Promise<void> {
  for (const [project, url, title] of LINKS) {
    await vault.links.create(projects[project], { url, title })
    wait({ minutes: 2 })
  }
}
