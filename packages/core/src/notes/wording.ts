import { plainLines } from '@mortise/formats/markdown/plain'

const TITLE_LENGTH = 80
const EXCERPT_LENGTH = 160

export function shorten(text: string, length: number = TITLE_LENGTH): string {
  const characters = Array.from(text)
  return characters.length > length
    ? `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`
    : text
}

export function titleFrom(text: string): string {
  return shorten(plainLines(text.replaceAll('\r', '\n'), 1)[0] ?? 'Untitled note')
}

/** The first line that doesn't repeat the title. */
export function excerptOf({ title, text }: { title: string; text: string }): string {
  return shorten(plainLines(text, 2).find((line) => shorten(line) !== title) ?? '', EXCERPT_LENGTH)
}

export function editSummary(
  written: readonly { field: string }[],
  oldTitle: string,
  title: string,
): string {
  const renamed = written.length === 1 && written[0]!.field === 'title'
  return renamed ? `Renamed ${oldTitle} to ${title}` : `Edited ${title}`
}
