import { readValue } from './value'

/** dotenv and Node's own parser; dotenv with dotenv-expand; python-dotenv; bash's `source`. */
export const ENV_READERS = ['node', 'expand', 'python', 'shell'] as const

export type EnvReader = (typeof ENV_READERS)[number]

export type ValueTrouble = 'carriageReturn' | 'expansion' | 'quoting' | 'finalBackslash'

/** Mortise reads every spelling back. `trouble` is why the reader it was written for won't. */
export type Spelling = { text: string; trouble?: ValueTrouble }

/** `doubleQuoteFollows` is whether any later line of the file holds one. */
export function spell(value: string, reader: EnvReader, doubleQuoteFollows: boolean): Spelling {
  if (/^[\w@%+=:,./-]*$/.test(value)) return { text: value }
  if (!/["$\\`\r]/.test(value)) return { text: `"${value}"` }
  switch (reader) {
    case 'node':
      return forNode(value)
    case 'expand':
      return forExpand(value)
    case 'python':
      return forPython(value, doubleQuoteFollows)
    case 'shell':
      return forShell(value)
  }
}

function forShell(value: string): Spelling {
  const text = inQuotes("'", value) ?? escaped(value, /["$`\\]/g)
  return value.includes('\r') ? { text, trouble: 'carriageReturn' } : { text }
}

/** Node's readers have no escape for a quote or a backslash, so the value must avoid its delimiter. */
function forNode(value: string): Spelling {
  const text =
    inQuotes("'", value) ??
    inDotenvDoubleQuotes(value, inQuotes('"', value)) ??
    inQuotes('`', value) ??
    bare(value)
  return text ? { text } : misread(value, value.includes('\r') ? 'carriageReturn' : 'quoting')
}

/** dotenv-expand sees values after their quotes are gone, so only `\$` protects a dollar sign. */
function forExpand(value: string): Spelling {
  const expands = /\\\$|\$[A-Za-z_]|\$\{[^{}]+\}/.test(value)
  // Its older copy inside Next.js takes these for names too. A price after a space counts as portable.
  const nextExpands = /(?:^|[^ ])\$\d|\$\{\w/.test(value)
  const hasQuote = value.includes('"')
  // With a quote inside, dotenv takes the rest of the line up to a #, then strips the outer pair.
  const double =
    hasQuote && /[#\n\u2028\u2029]/.test(value)
      ? null
      : inDotenvDoubleQuotes(value, escaped(value, /\$/g))
  const text =
    expands || (nextExpands && double)
      ? double
      : (inQuotes("'", value) ??
        (hasQuote ? null : double) ??
        inQuotes('`', value) ??
        bare(value) ??
        double)
  if (!text) return misread(value, expands ? 'expansion' : 'quoting')
  return nextExpands && !double ? { text, trouble: 'expansion' } : { text }
}

function forPython(value: string, doubleQuoteFollows: boolean): Spelling {
  const finalBackslash = value.endsWith('\\')
  // python-dotenv decodes \\ and \' even in single quotes.
  const single = finalBackslash || value.includes('\\\\') ? null : inQuotes("'", value)
  const quoted = single ?? escaped(value, /["\\]/g)
  // Version 1.2.2 and earlier take \\" for an escaped quote, and read on to the next one.
  const exact = finalBackslash && doubleQuoteFollows ? bare(value) : quoted
  const text = exact ?? quoted
  if (pythonExpands(value)) return { text, trouble: 'expansion' }
  return exact ? { text } : { text, trouble: 'finalBackslash' }
}

/** `${NAME}` or `${NAME:-default}`, which have no escape. One pattern for it would be quadratic. */
function pythonExpands(value: string): boolean {
  return value
    .slice(0, value.lastIndexOf('}') + 1)
    .split('${')
    .some((part, index) => index > 0 && /^[^}:]*(?:\}|:-)/.test(part))
}

/** Node stops at an escaped quote and would take the value's later lines for entries, so it gets one line. */
function misread(value: string, trouble: ValueTrouble): Spelling {
  const { text } = forShell(value)
  const spills = text.startsWith('"') && value.includes('"')
  return { text: spills ? text.replace(/\n/g, '\\n') : text, trouble }
}

function inQuotes(quote: string, value: string): string | null {
  return value.includes(quote) || value.includes('\r') ? null : quote + value + quote
}

/** dotenv decodes only \n and \r there, and Mortise decodes more: both must arrive at the value. */
function inDotenvDoubleQuotes(value: string, text: string | null): string | null {
  if (text === null || /\\[nr]/.test(value)) return null
  const read = readValue(text, 0, text.length)
  return typeof read !== 'string' && read.value === value ? text : null
}

function bare(value: string): string | null {
  return /^[\s"'`]|\s$|#|[^\t -~\u00A0-\u2027\u202A-\uFFFF]/.test(value) ? null : value
}

function escaped(value: string, special: RegExp): string {
  return `"${value.replace(special, '\\$&').replace(/\r/g, '\\r')}"`
}
