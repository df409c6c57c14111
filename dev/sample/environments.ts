import type { ProjectIds } from './projects'
import type { Sample } from './sample'

/** Production lacks the webhook secret, so that Compare has a gap to show. */
const FILES = {
  development: `
    NEXT_PUBLIC_API_URL=http://localhost:4000/v2
    POSTGRES_URL=postgres://shop:sample-pw@localhost:5432/shop
    CHECKOUT_SECRET_KEY=ck_sample_test_7Hb2Qm9Xd4
    CHECKOUT_WEBHOOK_SECRET=whsec_sample_Lr5Tn0Vc8Jy
    MAIL_FROM="Harbour <orders@harbour.example>"`,
  staging: `
    POSTGRES_URL=postgres://shop:sample-pw@staging-db.harbour.example:5432/shop
    CHECKOUT_SECRET_KEY=ck_sample_test_7Hb2Qm9Xd4
    CHECKOUT_WEBHOOK_SECRET=whsec_sample_Lr5Tn0Vc8Jy
    MAIL_FROM="Harbour <orders@harbour.example>"`,
  production: `
    POSTGRES_URL=postgres://shop:sample-pw@db.harbour.example:5432/shop
    CHECKOUT_SECRET_KEY=ck_sample_live_1Wz6Ks3Pf0
    MAIL_FROM="Harbour <orders@harbour.example>"`,
}

export async function addEnvironments(
  { vault, wait }: Sample,
  projects: ProjectIds,
): Promise<void> {
  for (const [environment, text] of Object.entries(FILES)) {
    await vault.env.import(
      await vault.env.preview({ projectId: projects.storefront, environment }, text),
    )
    wait({ minutes: 4 })
  }
}
