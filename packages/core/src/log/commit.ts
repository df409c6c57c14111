import { z } from 'zod'
import type { VaultKey } from '../crypto/vaultKey'
import type { SealedCommit } from '../ports/syncStore'
import { isPlausibleClock, stampOf, type Stamp } from './stamp'

export const FORMAT = 1

export type CommitHeader = {
  format: number
  keyId: string
  id: string
  parents: string[]
  device: string
  clock: string
  touches: string[]
}

/** `before` is the field's heads just before the save. It is left out when it equals `replaces`. */
export type FieldChange = [field: string, sealed: string, replaces: Stamp[], before?: Stamp[]]

export type ItemChange = {
  entity: string
  id: string
  projectId: string
  created?: true
  fields: FieldChange[]
}

export type CommitBody = { summary: string; deviceName: string; at: number; items: ItemChange[] }

export type Commit = { header: CommitHeader; body: CommitBody; stamp: Stamp }

export type Opened =
  | { state: 'open'; commit: Commit }
  | { state: 'newer'; format: number }
  | { state: 'otherKey' }
  /** `claims` is what the clear header says, which nothing vouches for. */
  | { state: 'damaged'; claims: { stamp: Stamp; touches: string[] } | null }

export function valuePlace(item: { entity: string; id: string }, field: string): string {
  return `${item.entity}|${item.id}|${field}`
}

function bodyPlace(id: string): string {
  return `commit|${id}|body`
}

/** The header line, then the sealed body, which starts with that line again. */
export function sealCommit(key: VaultKey, header: CommitHeader, body: CommitBody): SealedCommit {
  const line = `${JSON.stringify(header)}\n`
  return {
    id: header.id,
    data: line + key.sealText(bodyPlace(header.id), line + JSON.stringify(body)),
  }
}

export function openCommit(key: VaultKey, sealed: SealedCommit): Opened {
  const split = sealed.data.indexOf('\n') + 1
  const line = sealed.data.slice(0, split)
  const plain = key.openText(bodyPlace(sealed.id), sealed.data.slice(split))
  if (plain === null || split === 0 || plain.slice(0, split) !== line)
    return diagnose(key, sealed.id, line, plain)
  const header = JSON.parse(line) as CommitHeader
  if (header.format > FORMAT) return { state: 'newer', format: header.format }
  const body = JSON.parse(plain.slice(split)) as CommitBody
  return { state: 'open', commit: { header, body, stamp: stampOf(header) } }
}

const newerHeader = z.object({ format: z.int().gt(FORMAT) })
const claimedHeader = z.object({
  keyId: z.string(),
  device: z.string().regex(/^[0-9a-f]{16}$/),
  clock: z.string().refine(isPlausibleClock),
  touches: z.array(z.string()),
})

function diagnose(key: VaultKey, id: string, clearLine: string, plain: string | null): Opened {
  // When the body opened, the clear header was altered, and the body's copy says what it touched.
  const header = parseOrNull(plain === null ? clearLine : plain.slice(0, plain.indexOf('\n')))
  const newer = newerHeader.safeParse(header).data
  if (newer) return { state: 'newer', format: newer.format }
  const claimed = claimedHeader.safeParse(header).data
  if (!claimed) return { state: 'damaged', claims: null }
  if (claimed.keyId !== key.id) return { state: 'otherKey' }
  return {
    state: 'damaged',
    claims: { stamp: stampOf({ ...claimed, id }), touches: claimed.touches },
  }
}

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}
