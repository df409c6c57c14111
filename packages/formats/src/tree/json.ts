import { LosslessNumber, parse } from 'lossless-json'
import { corrupt } from '../errors'
import { readText } from '../plainText'
import type { ByteSource } from '../source'
import { strictJson } from './jsonText'
import { lineAt, type Branch, type Tree, type TreeDocument } from './tree'

const STRING = /"([^"\\]*(?:\\.[^"\\]*)*"?)/g

class Repeated {
  constructor(readonly values: unknown[]) {}
}

export async function readJson(source: ByteSource): Promise<TreeDocument> {
  const { text, notice } = await readText(source)
  // An object lists keys such as "404" first, so every string gets a prefix that `toTree` drops.
  const strict = strictJson(text, !notice).replace(STRING, '"_$1')
  try {
    return { tree: toTree(parse(strict, null, { onDuplicateKey })), notice }
  } catch (error) {
    // The parser's message quotes the file, and is the only place that holds the position.
    const position = Number(/position (\d+)$/.exec(String(error))?.[1] ?? strict.length)
    throw corrupt(`Line ${lineAt(strict, position)} isn’t valid JSON.`)
  }
}

/** Programs disagree on which value of a repeated key wins, so each is shown. */
function onDuplicateKey({
  oldValue,
  newValue,
}: {
  oldValue: unknown
  newValue: unknown
}): Repeated {
  const repeated = oldValue instanceof Repeated ? oldValue : new Repeated([oldValue])
  repeated.values.push(newValue)
  return repeated
}

function toTree(value: unknown): Tree {
  if (typeof value === 'string') return { kind: 'string', text: value.slice(1) }
  if (value instanceof LosslessNumber) return { kind: 'number', text: value.value }
  if (typeof value !== 'object') return { kind: 'boolean', text: String(value) }
  if (value === null) return { kind: 'null', text: 'null' }
  const entries: Branch['entries'] = []
  for (const [name, child] of Object.entries(value)) {
    const key = Array.isArray(value) ? name : name.slice(1)
    if (child instanceof Repeated) for (const one of child.values) entries.push([key, toTree(one)])
    else entries.push([key, toTree(child)])
  }
  return { kind: Array.isArray(value) ? 'array' : 'object', entries }
}
