import { corrupt, overLimit } from '../errors'
import { checkNesting, lineAt } from './tree'

const MARKUP =
  /<!--.*?(?:-->|$)|<!\[CDATA\[.*?(?:\]\]>|$)|<(\/?)([a-z]+)(?:\s+version=(?:"[\d.]*"|'[\d.]*'))?\s*(\/?)>|&(?:amp|lt|gt|quot|apos|#\d+|#x[\da-fA-F]+);|<[?!][^<>]*>|[<&]/gs

/**
 * The root element alone, checked to be well formed, because the XML parser logs the text around
 * any mistake that it meets. The start of a long file is closed after its last whole value.
 */
export function rootOfPlist(xml: string, whole: boolean): string {
  const open: string[] = []
  let start = -1
  let cut = { at: 0, depth: 0 }
  for (const { 0: token, 1: closes, 2: name, 3: empty, index } of xml.matchAll(MARKUP)) {
    if (token.length === 1 || (closes && open.at(-1) !== name)) {
      if (!whole && !xml.includes('>', index)) break
      throw corrupt(`Line ${lineAt(xml, index)} isn’t valid in a property list.`)
    }
    if (!name) continue
    if (start < 0) start = index
    if (closes) open.pop()
    else if (!empty) checkNesting(open.push(name) - 2)
    const end = index + token.length
    if (open.length === 0) return xml.slice(start, end)
    if ((closes || empty) && name !== 'key') cut = { at: end, depth: open.length }
  }
  if (whole || start < 0) throw corrupt()
  if (cut.depth === 0) throw overLimit('Its first value is too long to show.')
  const closers = open.slice(0, cut.depth).map((name) => `</${name}>`)
  return xml.slice(start, cut.at) + closers.reverse().join('')
}
