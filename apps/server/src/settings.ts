import { z } from 'zod'

const DATABASE_HINT =
  'must be the address of a MySQL database, mysql://user:password@host/name, with the password percent-encoded'
const TOKEN_HINT = 'must be a secret of 20 to 200 characters. Make one with: openssl rand -hex 16'

function wholeNumber(least: number, most: number, fallback: number): z.ZodType<number> {
  const error = `must be a whole number from ${least} to ${most}`
  return z.coerce.number(error).int(error).min(least, error).max(most, error).default(fallback)
}

function isDecodable(url: string): boolean {
  try {
    decodeURIComponent(url)
    return true
  } catch {
    return false
  }
}

const databaseSettings = z.object({
  DATABASE_URL: z
    .url({ protocol: /^mysql$/, error: DATABASE_HINT, abort: true })
    .refine((url) => new URL(url).pathname.length > 1 && isDecodable(url), DATABASE_HINT),
})

const serverSettings = databaseSettings.extend({
  SETUP_TOKEN: z.string(TOKEN_HINT).trim().min(20, TOKEN_HINT).max(200, TOKEN_HINT),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535, 8787),
  TRUSTED_PROXIES: wholeNumber(0, 10, 0),
  QUOTA_MB: wholeNumber(1, 1e9, 10_240),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9, 3000),
  ATTEMPTS_PER_MINUTE: wholeNumber(1, 1e9, 20),
  ALLOWED_ORIGIN: z.url('must be an origin, such as http://localhost:8081').optional(),
})

export type Settings = z.infer<typeof serverSettings>

type Environment = Record<string, string | undefined>

export function readSettings(environment: Environment): Settings {
  return read(serverSettings, environment)
}

export function readDatabaseUrl(environment: Environment): string {
  return read(databaseSettings, environment).DATABASE_URL
}

function read<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = Object.entries(environment).filter(([, value]) => value !== '')
  const { data, error } = schema.safeParse(Object.fromEntries(given))
  if (!error) return data
  throw new Error(error.issues.map((issue) => `${issue.path.join()} ${issue.message}`).join('\n'))
}
