import { lineEnd, lineStart, openFence, splitLine } from './lines'
import type { Editing } from './toolbar'

/**
 * Takes the field as it was before a change, and its text after. When that was Return in a list,
 * checklist or quote, gives the field with the next item begun, or with an empty item ended.
 * Null means that the change stands as typed.
 */
export function continueOnReturn({ text, selection }: Editing, typed: string): Editing | null {
  const { start, end } = selection
  const after = text.slice(end)
  if (typed[start] !== '\n' || typed !== `${text.slice(0, start)}\n${after}`) return null

  const above = text.slice(0, lineStart(text, start))
  const line = text.slice(above.length, start)
  const { lead, bullet, box, content } = splitLine(line)
  if (!bullet && !lead.includes('>')) return null
  if (/^(?:>{7} |[-* ]{5,}$)/.test(line.trim()) || openFence(above.split('\n')) !== null)
    return null

  const withCaret = (head: string): Editing => ({
    text: head + after,
    selection: { start: head.length, end: head.length },
  })
  if ((content + text.slice(end, lineEnd(text, end))).trim()) {
    const next = bullet.replace(/\d+/, (number) => String(Number(number) + 1))
    return withCaret(`${above}${line}\n${lead}${next}${box && '[ ] '}`)
  }
  // Without a blank line between, Markdown would join what is typed next to the last item.
  const quotes = lead.split('>').length - (bullet ? 1 : 2)
  const outer = '> '.repeat(quotes)
  return withCaret(above === '' ? outer : `${above}${outer.trimEnd()}\n${outer}`)
}

const AS_TYPED: Record<string, string> = {
  '“': '"',
  '”': '"',
  '„': '"',
  '‘': "'",
  '’': "'",
  '‚': "'",
}

/**
 * Like `continueOnReturn`, for the curled quote or the long dash that iOS makes of a keystroke. In
 * a code block those would break a command. Pasted text is left as it is.
 */
export function straightenInCode({ text, selection }: Editing, typed: string): Editing | null {
  const after = text.slice(selection.end)
  const character = typed[typed.length - after.length - 1] ?? ''
  const joinsHyphens = character === '—' && text[selection.start - 1] === '-'
  const meant = joinsHyphens ? '--' : AS_TYPED[character]
  const before = text.slice(0, selection.start - (joinsHyphens ? 1 : 0))
  if (!meant || typed !== before + character + after) return null
  if (openFence(before.split('\n')) === null) return null
  const caret = before.length + meant.length
  return { text: before + meant + after, selection: { start: caret, end: caret } }
}
