export const QUOTES = ['"', "'", '`'] as const

export type Quote = (typeof QUOTES)[number]

/** `end` is inside the last line that the value takes. */
export type ReadValue = { value: string; end: number } | 'unclosedQuote' | 'textAfterQuote'

const BLANKS = /[ \t\u00A0]*/y
const COMMENT = /[ \t\u00A0]#/
const ESCAPE = /\\([nr"\\$`])/g

export function isQuote(character: string | undefined): character is Quote {
  return QUOTES.includes(character as Quote)
}

/** Reads the value that follows the `=` before `from`, on the line that ends at `lineEnd`. */
export function readValue(text: string, from: number, lineEnd: number): ReadValue {
  const start = skipBlanks(text, from)
  const quote = text[start]
  if (!isQuote(quote)) {
    const comment = text.slice(from, lineEnd).search(COMMENT)
    let end = comment < 0 ? lineEnd : from + comment
    // A pattern anchored at the end would be quadratic in a long run of blanks.
    while (end > start && ' \t\u00A0'.includes(text[end - 1]!)) end--
    return { value: text.slice(start, end), end: lineEnd }
  }

  let close = nextQuote(text, quote, start)
  if (close < lineEnd) {
    while (close < lineEnd && !endsValue(text, close)) close = nextQuote(text, quote, close)
    if (close >= lineEnd) return 'textAfterQuote'
  } else if (close === text.length || !endsValue(text, close)) return 'unclosedQuote'

  const body = text.slice(start + 1, close)
  return { value: quote === '"' ? withoutEscapes(body) : body, end: close }
}

/** What the text stands for inside double quotes. */
export function withoutEscapes(text: string): string {
  return text.replace(ESCAPE, unescaped)
}

function unescaped(_escape: string, character: string): string {
  return character === 'n' ? '\n' : character === 'r' ? '\r' : character
}

function skipBlanks(text: string, from: number): number {
  BLANKS.lastIndex = from
  BLANKS.test(text)
  return BLANKS.lastIndex
}

/** The text's length when there is no unescaped one. */
function nextQuote(text: string, quote: Quote, after: number): number {
  let at = text.indexOf(quote, after + 1)
  while (at >= 0 && quote === '"' && isEscaped(text, at)) at = text.indexOf(quote, at + 1)
  return at < 0 ? text.length : at
}

function isEscaped(text: string, at: number): boolean {
  let first = at
  while (text[first - 1] === '\\') first--
  return (at - first) % 2 === 1
}

function endsValue(text: string, quoteAt: number): boolean {
  const next = skipBlanks(text, quoteAt + 1)
  return next === text.length || text[next] === '\n' || (text[next] === '#' && next > quoteAt + 1)
}
