import { environmentName } from '../entities/secret'

const NOT_AN_ENVIRONMENT = /^(?:env|txt|example|sample|template|dist|defaults?|bak|backup|old)$/i

/** "production" for `.env.production`, `production.env` or a download's `env.production (1).txt`. */
export function environmentOfFile(fileName: string): string | null {
  const parts = fileName.replace(/ \(\d+\)| copy\b| \d+\b/g, '').split('.')
  const env = parts.findIndex((part) => /^env(?:$|[-_])/i.test(part))
  if (env < 0) return null
  const candidates = [parts[env]!.slice('env-'.length), ...parts.slice(env + 1), parts[env - 1]]
  const name = candidates.find((part) => part && !NOT_AN_ENVIRONMENT.test(part))
  return environmentName.safeParse(name).data ?? null
}
