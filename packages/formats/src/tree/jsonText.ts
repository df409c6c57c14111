import { checkNesting } from './tree'

const TOKENS = /"[^"\\]*(?:\\.[^"\\]*)*"?|\/\/[^\r\n]*|\/\*.*?(?:\*\/|$)|[[\]{},]|[^\s"/[\]{},]+/gs

/**
 * Blanks the comments and trailing commas that settings files have, keeping every line. The
 * start of a long file is closed after its last whole value.
 */
export function strictJson(text: string, whole: boolean): string {
  const closers: string[] = []
  const blanks: [start: number, length: number][] = []
  let cut = 0
  let comma = -1
  let opened = false
  for (const { 0: token, index } of text.matchAll(TOKENS)) {
    if (token[0] === '/') {
      blanks.push([index, token.length])
      continue
    }
    if (token === ',') cut = index
    else if (token === '{' || token === '[') {
      checkNesting(closers.push(token === '{' ? '}' : ']'))
      cut = index + 1
    } else if (token === '}' || token === ']') {
      if (comma >= 0) blanks.push([comma, 1])
      closers.pop()
      cut = index + 1
    }
    comma = token === ',' && !opened ? index : -1
    opened = token === '{' || token === '['
  }

  let strict = ''
  for (const [start, length] of blanks.sort((a, b) => a[0] - b[0])) {
    strict +=
      text.slice(strict.length, start) + text.slice(start, start + length).replace(/[^\r\n]/g, ' ')
  }
  strict += text.slice(strict.length)
  return whole ? strict : strict.slice(0, cut) + closers.reverse().join('')
}
