import { LosslessNumber, parse } from 'lossless-json'
import { corrupt } from '../errors'
import { readText } from '../plainText'
import type { ByteSource } from '../source'
import { strictJson } from './jsonText'
import { lineAt, type Branch, type Tree, type TreeDocument } from './tree'

const STRING = /"[^"\\]*(?:\\.[^"\\]*)*"?/g

export async function readJson(source: ByteSource): Promise<TreeDocument> {
  const { text, notice } = await readText(source)
  const { outline, strings } = takeOutStrings(strictJson(text, !notice))
  try {
    return { tree: toTree(parse(outline), strings), notice }
  } catch (error) {
    // The parser's message quotes the file, and is the only place that holds the position.
    const position = Number(/position (\d+)$/.exec(String(error))?.[1] ?? outline.length)
    throw corrupt(`Line ${lineAt(outline, position)} isn’t valid JSON.`)
  }
}

/**
 * Leaves each string's number in its place, so that keys keep their order and a repeated one keeps
 * each value. It also spares the parser, which builds a string a character at a time.
 */
function takeOutStrings(json: string): { outline: string; strings: string[] } {
  const strings: string[] = []
  let sound = true
  const outline = json.replace(STRING, (written) => {
    try {
      if (sound) return `"${strings.push(JSON.parse(written)) - 1}"`
    } catch {
      // The parser stops here too, unless it finds an earlier mistake.
      sound = false
    }
    return written
  })
  return { outline, strings }
}

function toTree(value: unknown, strings: readonly string[]): Tree {
  if (typeof value === 'string') return { kind: 'string', text: strings[Number(value)]! }
  if (value instanceof LosslessNumber) return { kind: 'number', text: value.value }
  if (typeof value !== 'object') return { kind: 'boolean', text: String(value) }
  if (value === null) return { kind: 'null', text: 'null' }

  const isArray = Array.isArray(value)
  const entries: Branch['entries'] = Object.entries(value).map(([key, child]) => [
    isArray ? key : strings[Number(key)]!,
    toTree(child, strings),
  ])
  return { kind: isArray ? 'array' : 'object', entries }
}
