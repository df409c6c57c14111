import { refuseNuls, TextError } from '../text'
import { readValue } from './value'

export const SKIP_REASONS = {
  noEquals: 'It isn’t of the form KEY=value.',
  colon: 'It has a colon where KEY=value has an equals sign.',
  noKey: 'There is no key before the equals sign.',
  badKey: 'A key can hold only A–Z, a–z, digits, underscores, dots and hyphens.',
  unclosedQuote: 'Its opening quote is never closed.',
  textAfterQuote: 'There is text after the closing quote.',
}

type SkipReason = keyof typeof SKIP_REASONS

/** Lines count from 1. `start` is enough to recognise the line, and stops where a value would begin. */
export type SkippedLine = { line: number; reason: SkipReason; start: string }

/** `from` is just after the equals sign and `to` inside the value's last line, once line endings are LF. */
type Entry = { key: string; value: string; from: number; to: number }

type OnEntry = (entry: Entry) => void

export type EnvContents = {
  /** In the order of each key's first line, with the value of its last. */
  entries: Map<string, string>
  skipped: SkippedLine[]
  duplicateKeys: Set<string>
}

const MAX_SIZE = 5 * 1024 * 1024
/** Far above any key. A pattern run over megabytes of one character can overflow the engine's stack. */
const MAX_HEAD = 100_000
const LINES_PER_STEP = 1000
const INVISIBLE = /[\uFEFF\u200B-\u200D\u2060]/g
const NOT_BLANK = /[^ \t\u00A0]/
const KEY = /^[ \t\u00A0]*(?:export[ \t\u00A0]+)?([\w.-]+)[ \t\u00A0]*$/
const KEY_AND_COLON = /^[ \t\u00A0]*[\w.-]+:(?!\/\/)/

export function isEnvKey(name: string): boolean {
  return KEY.exec(name)?.[1] === name
}

/** Lets a caller refuse a file before it reads any of it. */
export function checkEnvSize(size: number): void {
  if (size > MAX_SIZE)
    throw new TextError('tooLarge', 'This is over 5 MB, which is too large for a .env file.')
}

/** Throws `TextError`. */
export function readEnv(source: string, onEntry?: OnEntry): EnvContents {
  const steps = readEnvInSteps(source, onEntry)
  for (;;) {
    const step = steps.next()
    if (step.done) return step.value
  }
}

/** Yields the fraction read so far, so that the caller can let other work run. */
export function* readEnvInSteps(source: string, onEntry?: OnEntry): Generator<number, EnvContents> {
  checkEnvSize(source.length)
  refuseNuls(source)
  const text = source.replace(/\r\n?/g, '\n')
  const contents: EnvContents = { entries: new Map(), skipped: [], duplicateKeys: new Set() }
  let readTo = -1
  for (let start = 0, line = 1; start < text.length; line++) {
    if (line % LINES_PER_STEP === 0) yield start / text.length
    const lineBreak = text.indexOf('\n', start)
    const end = lineBreak < 0 ? text.length : lineBreak
    const found = start > readTo && end > start ? readLine(text, start, end) : null
    if (typeof found === 'string') {
      const shown = /^[^=:]{0,40}[=:]?/.exec(text.slice(start, end).trim())![0]
      contents.skipped.push({ line, reason: found, start: shown })
    } else if (found) {
      if (contents.entries.has(found.key)) contents.duplicateKeys.add(found.key)
      contents.entries.set(found.key, found.value)
      onEntry?.(found)
      readTo = found.to
    }
    start = end + 1
  }
  return contents
}

function readLine(text: string, start: number, end: number): Entry | SkipReason | null {
  const line = text.slice(start, end)
  const equals = line.indexOf('=')
  const head = (equals < 0 ? line : line.slice(0, equals)).replace(INVISIBLE, '')
  const first = NOT_BLANK.exec(head)?.[0]
  if (first === '#') return null
  if (first === undefined) return equals < 0 ? null : 'noKey'
  const malformed = equals < 0 ? 'noEquals' : 'badKey'
  if (head.length > MAX_HEAD) return malformed
  const key = equals < 0 ? undefined : KEY.exec(head)?.[1]
  if (key !== undefined) {
    const from = start + equals + 1
    const read = readValue(text, from, end)
    return typeof read === 'string' ? read : { key, value: read.value, from, to: read.end }
  }
  return KEY_AND_COLON.test(head) ? 'colon' : malformed
}
