import { VENDOR_PATHS } from '../browser/vendor'
import { makeProfile } from './filesProfile'
import type { ProjectIds } from './projects'
import type { Sample } from './sample'

/** From `public/sample`. The keys there are throwaway, and both identities have this password. */
const PASSWORD = 'sample'

const FILES: Record<keyof ProjectIds, string[]> = {
  homeLab: ['vpn-password-is-sample.p12', 'router-backup.tar.gz', 'firmware-2.1.bin'],
  infrastructure: ['dns-records.csv', 'Recovery codes.pdf', 'Rotation runbook.docx'],
  storefront: [
    'hero-loop.webm',
    'order-chime.wav',
    `..${VENDOR_PATHS['pdfjs-dist']}/standard_fonts/LiberationSans-Bold.ttf`,
  ],
  ios: [
    'distribution.cer',
    'distribution.p12',
    'development.cer',
    'AuthKey_SAMPLE7K2Q.p8',
    'ExportOptions.plist',
    'Harbour-2.4.0.ipa',
    'AppIcon.png',
  ],
  api: ['fullchain.pem', 'service-account.json', 'staging.sqlite', 'nginx.conf'],
}

async function load(path: string): Promise<File> {
  const response = await fetch(`/sample/${path}`)
  if (!response.ok) throw new Error(`The sample file ${path} is missing.`)
  return new File([await response.arrayBuffer()], path.replace(/.*\//, ''))
}

async function profile(
  { inDays }: Sample,
  name: string,
  { certificate, daysLeft, devices }: { certificate: string; daysLeft: number; devices: number },
): Promise<File> {
  const certificates = [new Uint8Array(await (await load(certificate)).arrayBuffer())]
  const dates = { created: inDays(daysLeft - 365), expires: inDays(daysLeft) }
  return new File(
    [makeProfile({ name, certificates, devices, ...dates })],
    `${name}.mobileprovision`,
  )
}

export async function addFiles(sample: Sample, projects: ProjectIds): Promise<void> {
  const { files } = sample.vault

  async function add(projectId: string, loading: Promise<File>[]): Promise<void> {
    const picked = await Promise.all(loading.map((file) => file.then(sample.files.copyIn)))
    await files.add(projectId, picked)
    sample.wait({ minutes: 7 })
  }

  await add(projects.ios, [
    profile(sample, 'Harbour App Store', {
      certificate: 'distribution.cer',
      daysLeft: 12,
      devices: 0,
    }),
    profile(sample, 'Harbour Development', {
      certificate: 'development.cer',
      daysLeft: 210,
      devices: 24,
    }),
  ])
  for (const [project, paths] of Object.entries(FILES))
    await add(projects[project as keyof ProjectIds], paths.map(load))

  const identity = files.list(projects.ios).find(({ values }) => values.content.type === 'p12')!
  await files.view(identity.id, { password: PASSWORD, remember: true })
}
