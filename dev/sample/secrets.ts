import type { SecretValues } from '@mortise/core/secrets/secrets'
import { addEnvironments } from './environments'
import type { ProjectIds } from './projects'
import type { Sample } from './sample'

type Row = [
  name: string,
  kind: SecretValues['kind'],
  value: string,
  more?: { note?: string; expiresInDays?: number },
]

const PRIVATE_KEY = `-----BEGIN PRIVATE KEY-----
VGhpcyBpcyBub3QgYSByZWFsIGtleS4gSXQgb25seSBsb29rcyBsaWtlIG9uZSwg
c28gdGhhdCB0aGUgc2FtcGxlIGhhcyBhIG11bHRpLWxpbmUgdmFsdWUu
-----END PRIVATE KEY-----`

const SERVICE_ACCOUNT = JSON.stringify(
  { type: 'service_account', project_id: 'harbour-sample', client_email: 'deploy@harbour.example' },
  null,
  2,
)

const SECRETS: Record<keyof ProjectIds, Row[]> = {
  homeLab: [
    ['ROUTER_ADMIN_PASSWORD', 'password', 'sample-O0l1-Tide#Walnut'],
    ['NAS_BACKUP_PASSPHRASE', 'password', 'sample lantern gravel otter quince'],
    ['DYNAMIC_DNS_TOKEN', 'token', 'sample-7c1e-4b0a-9d52-e3f8a6b41c07'],
  ],
  infrastructure: [
    ['AWS_ACCESS_KEY_ID', 'apiKey', 'AKIA-SAMPLE-4QX7T2MB'],
    [
      'AWS_SECRET_ACCESS_KEY',
      'apiKey',
      'sample/9fKq2LmZ+v7RtB1xWc0YhN5uEoP3dGs8J',
      { note: 'The deploy user. It can write to the releases bucket only.' },
    ],
    ['CLOUDFLARE_API_TOKEN', 'token', 'sample_Zr4Vn8Qw-Lk2Hy6Tb0Xc', { expiresInDays: -3 }],
    ['GCP_SERVICE_ACCOUNT', 'other', SERVICE_ACCOUNT],
    ['GITHUB_TOKEN', 'token', 'ghp_sample_8Jd2Kq0Wm5Xv1Rb7', { expiresInDays: 24 }],
  ],
  storefront: [
    ['NEXT_PUBLIC_API_URL', 'other', 'https://api.harbour.example/v2'],
    ['AUTH_SECRET', 'token', 'sample-Yp3sV9kQ1mZx7Lr0Tn4Bw6Hc'],
    ['ALGOLIA_ADMIN_KEY', 'apiKey', 'sample5e0b7a19c4d82f63'],
    ['PREVIEW_PASSWORD', 'password', 'sample spring#launch'],
  ],
  ios: [
    ['APP_STORE_KEY_ID', 'apiKey', 'SAMPLE7K2Q'],
    ['APP_STORE_ISSUER_ID', 'other', '00000000-5a3e-4c1d-8b7f-000000000000'],
    [
      'MATCH_PASSWORD',
      'password',
      'sample-Kelp!Anchor-42',
      { note: 'Opens the certificates repository.' },
    ],
    ['SENTRY_DSN', 'other', 'https://sample4f9c@errors.harbour.example/12'],
  ],
  api: [
    ['DATABASE_URL', 'password', 'postgres://harbour:sample-pw@db.harbour.example:5432/harbour'],
    ['REDIS_URL', 'password', 'rediss://:sample-pw@cache.harbour.example:6380'],
    [
      'STRIPE_SECRET_KEY',
      'apiKey',
      'sk_sample_51Hq0Lm2Xv9Tb4Nc',
      { note: 'Rotate every quarter.', expiresInDays: 80 },
    ],
    ['STRIPE_WEBHOOK_SECRET', 'token', 'whsec_sample_3Fz8Pq1Yk6Wd'],
    ['JWT_PRIVATE_KEY', 'other', PRIVATE_KEY],
    ['SMTP_PASSWORD', 'password', 'sample-m4il-R3lay!', { expiresInDays: 5 }],
    ['LEGACY_API_TOKEN', 'token', 'sample-legacy-0b91d7'],
    ['LOG_LEVEL', 'other', 'info'],
  ],
}

function sampleJwt({ inDays }: Sample): string {
  const noon = (days: number): number => Date.parse(`${inDays(days)}T12:00`) / 1000
  const claims = {
    iss: 'https://auth.harbour.example',
    sub: 'deploy-bot',
    aud: 'harbour-api',
    scope: 'releases:write',
    iat: noon(-60),
    exp: noon(45),
  }
  return [{ alg: 'HS256', typ: 'JWT' }, claims, 'not a signature']
    .map((part) =>
      btoa(JSON.stringify(part)).replaceAll('=', '').replaceAll('+', '-').replaceAll('/', '_'),
    )
    .join('.')
}

export async function addSecrets(sample: Sample, projects: ProjectIds): Promise<void> {
  const { vault, wait, inDays } = sample
  for (const [project, rows] of Object.entries(SECRETS)) {
    for (const [name, kind, value, { note = '', expiresInDays } = {}] of rows) {
      const expiresAt = expiresInDays === undefined ? null : inDays(expiresInDays)
      const projectId = projects[project as keyof ProjectIds]
      await vault.secrets.create(projectId, { name, kind, value, note, expiresAt })
      wait({ minutes: 3 })
    }
    wait({ days: 6 })
  }
  await vault.secrets.create(projects.api, {
    name: 'SERVICE_TOKEN',
    kind: 'token',
    value: sampleJwt(sample),
  })
  await addEnvironments(sample, projects)
}
