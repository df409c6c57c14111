import type { Context, MiddlewareHandler } from 'hono'
import { bodyLimit } from 'hono/body-limit'
import type { z } from 'zod'
import { Refusal } from '../refusal'

export function bodyUpTo(maxSize: number): MiddlewareHandler {
  return bodyLimit({
    maxSize,
    onError() {
      throw new Refusal('tooLarge', { detail: `The limit here is ${maxSize} bytes.` })
    },
  })
}

/** For all but commits and chunks. A full list of record keys fits. */
export const smallBody = bodyUpTo(128 * 1024)

export function check<T>(schema: z.ZodType<T>, value: unknown): T {
  const { data, error } = schema.safeParse(value)
  if (!error) return data
  const { path, message } = error.issues[0]!
  throw new Refusal('invalid', { detail: path.length ? `${path.join('.')}: ${message}` : message })
}

export async function readJson<T>(c: Context, schema: z.ZodType<T>): Promise<T> {
  const body: unknown = await c.req.json().catch(() => {
    throw new Refusal('invalid', { detail: 'The body isn’t JSON.' })
  })
  return check(schema, body)
}
