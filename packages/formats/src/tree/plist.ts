import { latin1toString } from '@exodus/bytes/single-byte.js'
import { parse, parseBinary, parseOpenStep, type ParseOperations } from 'plist'
import type { FormatCrypto } from '../crypto'
import { corrupt, type FormatError, overLimit, parsing, unsupported } from '../errors'
import { LIMITS } from '../limits'
import { readText } from '../plainText'
import { readUpTo, readWhole, type ByteSource } from '../source'
import { grouped } from '../words'
import { rootOfPlist } from './plistXml'
import { checkNesting, type Branch, type Tree, type TreeDocument } from './tree'

/** A map keeps the file's order, where an object lists keys such as "404" first. */
const operations: Partial<ParseOperations> = {
  createDict: () => new Map(),
  set: (target, key, value) =>
    target instanceof Map ? target.set(key, value) : target.push(value),
}

/** XML, binary, or the OpenStep text of Xcode projects. */
export async function readPlist(source: ByteSource, crypto: FormatCrypto): Promise<TreeDocument> {
  if (latin1toString(await readUpTo(source, 0, 6)) === 'bplist') {
    const bytes = await readWhole(source, LIMITS.plistBytes, 'binary property lists')
    const value = parsing(
      () => parseBinary(bytes, { operations }),
      () => whyRefused(latin1toString(bytes)),
    )
    return { tree: parsing(() => toTree(value, crypto)), notice: null }
  }
  const { text, notice } = await readText(source)
  const isXml = text.trimStart().startsWith('<')
  const value = parsing(
    () =>
      isXml
        ? parse(rootOfPlist(text, !notice), { operations })
        : parseOpenStep(text, { operations }),
    () => whyRefused(text),
  )
  return { tree: parsing(() => toTree(value, crypto)), notice }
}

/** The parser turns this one key down, even though it would go into a map. */
function whyRefused(text: string): FormatError {
  return text.includes('__proto__')
    ? unsupported('It has a key named __proto__, which Mortise can’t show.')
    : corrupt()
}

/** A value that a binary list refers to many times is converted once, but counted each time. */
function toTree(root: unknown, crypto: FormatCrypto): Tree {
  const branches = new Map<object, { branch: Branch; size: number; height: number }>()
  const blobs = new Map<ArrayBufferLike, Record<number, string>>()
  let values = 0

  function base64(bytes: Uint8Array): string {
    const byOffset = blobs.get(bytes.buffer) ?? {}
    blobs.set(bytes.buffer, byOffset)
    if (!(bytes.byteOffset in byOffset)) count(bytes.length / 16)
    return (byOffset[bytes.byteOffset] ??= crypto.toBase64(bytes))
  }

  function count(more: number): void {
    values += more
    if (values > LIMITS.plistValues) {
      throw overLimit(`It expands to more than ${grouped(LIMITS.plistValues)} values.`)
    }
  }

  function branchOf(value: object, depth: number): Branch {
    const seen = branches.get(value)
    checkNesting(depth + (seen?.height ?? 1))
    if (seen) {
      count(seen.size)
      return seen.branch
    }
    const before = values
    let height = 1
    const children = value instanceof Map ? Array.from(value) : Object.entries(value)
    const entries = children.map(([key, child]): [string, Tree] => {
      const tree = convert(child, depth + 1)
      height = Math.max(height, 1 + (branches.get(child)?.height ?? 0))
      return [key, tree]
    })
    count(entries.length)
    const branch: Branch = { kind: Array.isArray(value) ? 'array' : 'object', entries }
    branches.set(value, { branch, size: values - before, height })
    return branch
  }

  function convert(value: unknown, depth: number): Tree {
    if (typeof value === 'string') return { kind: 'string', text: value }
    if (typeof value === 'boolean') return { kind: 'boolean', text: String(value) }
    if (typeof value !== 'object') return { kind: 'number', text: String(value) }
    if (value === null) return { kind: 'null', text: 'null' }
    if (value instanceof Uint8Array) return { kind: 'data', text: base64(value) }
    if (!(value instanceof Date)) return branchOf(value, depth)
    return { kind: 'date', text: value.toJSON()?.replace('.000Z', 'Z') ?? 'Invalid date' }
  }

  return convert(root, 0)
}
