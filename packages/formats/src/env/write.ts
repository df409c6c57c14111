import { isEnvKey } from './read'
import { ENV_READERS, spell, type EnvReader, type ValueTrouble } from './spell'
import { isQuote, QUOTES, type Quote } from './value'

export type EnvEntry = readonly [key: string, value: string]

type LeftOut = 'notAKey' | 'notText' | 'notAShellName' | 'shellReserved'

/** An entry that isn't left out is written, and its reader misreads it. */
export type EnvTrouble = LeftOut | 'keyIgnored' | ValueTrouble

export type WrittenFile = {
  text: string
  /** How many entries the text holds. */
  count: number
  troubles: { key: string; trouble: EnvTrouble }[]
}

/** For each kind of quote in the lines below, whether the first one could pass for a value's end. */
type QuotesBelow = Partial<Record<Quote, boolean>>

/** Variables that bash keeps read-only, numeric or computed. */
const SHELL_RESERVED =
  /^(?:_|E?UID|PPID|GROUPS|S?RANDOM|SECONDS|LINENO|OPTIND|HISTCMD|FUNCNAME|DIRSTACK|PIPESTATUS|SHELLOPTS|EPOCH(?:SECONDS|REALTIME)|BASH(?:OPTS|PID|_(?:ARG[CV]|COMMAND|LINENO|SOURCE|SUBSHELL|VERSINFO)))$/

export function writeEnv(entries: readonly EnvEntry[], reader: EnvReader): WrittenFile {
  const lines: string[] = []
  const troubles: WrittenFile['troubles'] = []
  const below: QuotesBelow = {}
  // From the bottom up, since how a line is read can depend on the lines below it.
  for (const [key, value] of entries.slice().reverse()) {
    const leftOut = whyLeftOut(key, value, reader)
    if (leftOut) {
      troubles.push({ key, trouble: leftOut })
      continue
    }
    const spelling = spell(value, reader, '"' in below)
    const ignored = key === '__proto__' && (reader === 'node' || reader === 'expand')
    const trouble = ignored ? 'keyIgnored' : spelling.trouble
    if (trouble) troubles.push({ key, trouble })
    const text = spelling.text + fence(spelling.text, reader, below)
    noteQuotes(text, below)
    lines.push(`${key}=${text}\n`)
  }
  return { text: lines.reverse().join(''), count: lines.length, troubles: troubles.reverse() }
}

/** The file, if every reader gets the same one and reads it alike. Null when the reader matters. */
export function writeEnvForAll(entries: readonly EnvEntry[]): WrittenFile | null {
  const [first, ...others] = ENV_READERS
  const file = writeEnv(entries, first)
  const agree = others.every((reader) => {
    const { text, troubles } = writeEnv(entries, reader)
    return text === file.text && JSON.stringify(troubles) === JSON.stringify(file.troubles)
  })
  return agree ? file : null
}

export function writeEnvExample(names: readonly string[]): WrittenFile {
  const keys = names.filter(isEnvKey)
  return {
    text: keys.map((key) => `${key}=\n`).join(''),
    count: keys.length,
    troubles: names.filter((name) => !isEnvKey(name)).map((key) => ({ key, trouble: 'notAKey' })),
  }
}

/** Member by member, because an object would move keys that look like numbers to the front. */
export function writeEnvJson(entries: readonly EnvEntry[]): WrittenFile {
  const members = entries.map(
    ([key, value]) => `\n  ${JSON.stringify(key)}: ${JSON.stringify(value)}`,
  )
  return { text: `{${members.join(',')}\n}\n`, count: entries.length, troubles: [] }
}

function whyLeftOut(key: string, value: string, reader: EnvReader): LeftOut | null {
  if (!isEnvKey(key)) return 'notAKey'
  // No environment can hold a NUL, and UTF-8 can't hold half of a surrogate pair.
  if (value.includes('\0') || /[\uD800-\uDFFF]/u.test(value)) return 'notText'
  if (reader !== 'shell') return null
  // A shell would try the line as a command, and print the secret in its error.
  if (!/^[A-Za-z_]\w*$/.test(key)) return 'notAShellName'
  // Setting a read-only variable ends a subshell before the lines below are read.
  return SHELL_RESERVED.test(key) ? 'shellReserved' : null
}

/**
 * dotenv and python-dotenv take a closing quote after a backslash for an escaped one, and swallow the
 * lines below if a quote there could end the value instead. A comment that holds the quote stops them.
 */
function fence(text: string, reader: EnvReader, below: QuotesBelow): string {
  const quote = text[0]
  if (reader === 'shell' || !isQuote(quote) || !text.endsWith(`\\${quote}`)) return ''
  const swallows = reader === 'python' ? quote in below : below[quote]
  return swallows ? ` # the ${quote}\\${quote} is part of the value` : ''
}

function noteQuotes(text: string, below: QuotesBelow): void {
  for (const quote of QUOTES) {
    const at = text.indexOf(quote)
    if (at < 0) continue
    below[quote] = text[at - 1] === '\\' || /^\s*(?:[#\n\u2028\u2029]|$)/.test(text.slice(at + 1))
  }
}
