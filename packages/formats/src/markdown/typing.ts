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
