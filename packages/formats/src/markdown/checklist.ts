import { splitLine } from './lines'

/** `label` is what follows the box, so that a tap on a stale preview can't tick another item. */
export type Tick = { line: number; label: string; checked: boolean }

/** Follows an item that has moved. The text is unchanged when the item is gone or can't be told apart. */
export function tickItem(text: string, { line, label, checked }: Tick): string {
  const lines = text.split('\n')
  const matching = lines.flatMap((each, index) => {
    const parts = each.includes(label) && splitLine(each)
    return parts && parts.box && parts.content.trim() === label ? index : []
  })
  const at = matching.length === 1 ? matching[0] : matching.find((index) => index === line)
  if (at === undefined) return text
  lines[at] = lines[at]!.replace(/\[[ xX]\]/, checked ? '[x]' : '[ ]')
  return lines.join('\n')
}
