import { z } from 'zod'
import type { Platform } from '../ports/platform'
import { PROTOCOL, PROTOCOL_HEADER, refusalCode } from '../wire/protocol'
import { readAddress } from './address'
import { ServerError, type ServerCode } from './errors'

export type ServerPorts = Pick<Platform, 'clock' | 'crypto' | 'fetch'>

/** What a device needs to reach its vault. It holds a token, so it belongs in the keychain. */
export type ServerLink = { address: string; deviceId: string; token: string }

export type Call = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE'
  path: string
  json?: unknown
  bytes?: Uint8Array
  /** How long the server may hold the request before it answers. */
  holdMs?: number
  signal?: AbortSignal
}

export type Answer = {
  empty: boolean
  bytes: Uint8Array
  as<T>(schema: z.ZodType<T>): T
}

const PATIENCE_MS = 20_000
/** 160 kbit/s: a slow link still finishes, and a dead one is given up. */
const SLOWEST_BYTES_PER_MS = 20
/** Allowed for when a proxy has dropped an answer's length. */
const ASSUMED_BYTES = 8 * 1024 * 1024

const refusal = z.object({ error: refusalCode })

/** Every failure is a `ServerError`. */
export async function request(
  ports: ServerPorts,
  server: { address: string; token?: string },
  call: Call,
): Promise<Answer> {
  const url = `${readAddress(server.address)}/v${PROTOCOL}${call.path}`
  const { response, bytes } = await exchange(ports, url, server.token, call)

  function as<T>(schema: z.ZodType<T>): T {
    try {
      return schema.parse(JSON.parse(ports.crypto.decodeUtf8(bytes)))
    } catch {
      throw new ServerError('notMortise')
    }
  }

  if (!response.ok) throw new ServerError(as(refusal).error, retryAfterMs(response))
  return { empty: response.status === 204, bytes, as }
}

async function exchange(
  { clock, fetch }: ServerPorts,
  url: string,
  token: string | undefined,
  call: Call,
): Promise<{ response: Response; bytes: Uint8Array }> {
  const body = call.json === undefined ? call.bytes : JSON.stringify(call.json)
  const headers: Record<string, string> = {}
  if (token) headers.authorization = `Bearer ${token}`
  if (body) headers['content-type'] = call.bytes ? 'application/octet-stream' : 'application/json'

  const controller = new AbortController()
  const abort = (): void => controller.abort()
  const allow = (bytes: number, extraMs: number = 0): (() => void) =>
    clock.after(PATIENCE_MS + extraMs + Math.ceil(bytes / SLOWEST_BYTES_PER_MS), abort)

  if (call.signal?.aborted) abort()
  call.signal?.addEventListener('abort', abort)
  let cancelDeadline = allow(body?.length ?? 0, call.holdMs)
  try {
    const response = await fetch(url, {
      method: call.method,
      headers,
      body: body as BodyInit | undefined,
      // A followed redirect would carry a token, or a body that holds one, to another host.
      redirect: 'manual',
      credentials: 'omit',
      signal: controller.signal,
    })
    if (response.headers.get(PROTOCOL_HEADER) !== PROTOCOL) {
      abort()
      throw new ServerError(diagnoseStranger(response), retryAfterMs(response))
    }
    cancelDeadline()
    cancelDeadline = allow(Number(response.headers.get('content-length')) || ASSUMED_BYTES)
    return { response, bytes: new Uint8Array(await response.arrayBuffer()) }
  } catch (error) {
    throw error instanceof ServerError ? error : new ServerError('unreachable')
  } finally {
    cancelDeadline()
    call.signal?.removeEventListener('abort', abort)
  }
}

function diagnoseStranger({ headers, status, type }: Response): ServerCode {
  if (headers.has(PROTOCOL_HEADER)) return 'otherProtocol'
  if (type === 'opaqueredirect' || (status >= 300 && status < 400)) return 'redirected'
  if (status === 413) return 'tooLarge'
  if (status === 429) return 'rateLimited'
  return status >= 500 ? 'upstreamDown' : 'notMortise'
}

function retryAfterMs(response: Response): number | null {
  const seconds = Number(response.headers.get('retry-after'))
  return seconds > 0 ? Math.min(seconds, 3600) * 1000 : null
}
