import { attachmentMarkdown, type Attached } from './attachments'
import { HEADING, lineEnd, lineStart, openFence, splitLine } from './lines'

/** A text field's state. No action throws selected text away. */
export type Editing = { text: string; selection: { start: number; end: number } }

type Span = Editing['selection']

const TABLE_HEADING = 'Name'

/** Steps through three sizes of heading, then back to plain text. */
export function cycleHeading(editing: Editing): Editing {
  return changeLines(editing, ([first]) => {
    const level = HEADING.exec(splitLine(first!).content)?.[0].trim().length ?? 0
    const marks = level < 3 ? `${'#'.repeat(level + 1)} ` : ''
    return (line) => {
      const { lead, content } = splitLine(line)
      return lead.trimStart() + marks + content.replace(HEADING, '')
    }
  })
}

export function toggleChecklist(editing: Editing): Editing {
  return changeLines(editing, (lines) => {
    const remove = lines.every((line) => splitLine(line).box)
    return (line) => {
      const { lead, bullet, box, content } = splitLine(line)
      if (remove) return lead + content
      return lead + (bullet || '- ') + (box || '[ ] ') + content.replace(HEADING, '')
    }
  })
}

export function toggleQuote(editing: Editing): Editing {
  return changeLines(
    editing,
    (lines) =>
      lines.every((line) => line.startsWith('>'))
        ? (line) => line.replace(/^> ?/, '')
        : (line) => `> ${line}`,
    { blankToo: true },
  )
}

/** Fences the selected lines, or takes away the fences that are right around them. */
export function toggleCodeBlock(editing: Editing): Editing {
  const { text, selection } = editing
  const { start, end } = selectedLines(editing)
  const code = text.slice(start, end)
  const above = lineStart(text, Math.max(0, start - 1))
  const below = lineEnd(text, end + 1)
  const insideAt = (position: number): boolean =>
    openFence(text.slice(0, position).split('\n')) !== null
  const moved = (by: number): Span => ({
    start: Math.min(selection.start, end) + by,
    end: Math.min(selection.end, end) + by,
  })

  if (insideAt(start)) {
    if (insideAt(above) || insideAt(below) || !insideAt(end)) return editing
    return {
      text: text.slice(0, above) + code + text.slice(below),
      selection: moved(above - start),
    }
  }
  const longest = (code.match(/`+/g) ?? []).reduce((most, run) => Math.max(most, run.length), 2)
  const fence = '`'.repeat(longest + 1)
  return {
    text: `${text.slice(0, start)}${fence}\n${code}\n${fence}${text.slice(end) || '\n'}`,
    selection: moved(fence.length + 1),
  }
}

/** Selected lines become its rows, split at tabs or commas. Otherwise it is empty, with its first heading selected. */
export function insertTable(editing: Editing): Editing {
  const { text, selection } = editing
  const lines = selectedLines(editing)
  const selected = selection.start === selection.end ? '' : text.slice(lines.start, lines.end)
  if (selected.trim()) {
    const separator = selected.includes('\t') ? '\t' : ','
    const rows = selected.split('\n').filter((line) => line.trim())
    return placeBlock(text, lines, tableMarkdown(rows.map((row) => row.split(separator))))
  }
  const table = tableMarkdown([[TABLE_HEADING, 'Value'], []])
  const placed = placeBlock(text, { start: lines.end, end: lines.end }, table)
  const start = placed.text.indexOf(TABLE_HEADING, lines.end)
  return { text: placed.text, selection: { start, end: start + TABLE_HEADING.length } }
}

/** No line is split: they go below the one that the selection ends in, or above it from its very start. */
export function insertAttachments(editing: Editing, images: readonly Attached[]): Editing {
  if (images.length === 0) return editing
  const { start, end } = selectedLines(editing)
  const at = Math.max(editing.selection.start, editing.selection.end) === start ? start : end
  return placeBlock(
    editing.text,
    { start: at, end: at },
    images.map(attachmentMarkdown).join('\n\n'),
  )
}

function tableMarkdown([heading = [], ...rows]: string[][]): string {
  const length = rows.reduce((most, row) => Math.max(most, row.length), heading.length)
  return [heading, Array.from({ length }, () => '---'), ...rows]
    .map((row) => Array.from({ length }, (_, at) => (row[at] ?? '').trim().replaceAll('|', '\\|')))
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n')
}

/** Puts a block in place of a span that ends a line, between blank lines, with the caret below it. */
function placeBlock(text: string, { start, end }: Span, block: string): Editing {
  const before = text.slice(0, start)
  const gap = before === '' || before.endsWith('\n\n') ? '' : before.endsWith('\n') ? '\n' : '\n\n'
  const head = `${before}${gap}${block}\n\n`
  return {
    text: head + text.slice(end).replace(/^\n{1,2}/, ''),
    selection: { start: head.length, end: head.length },
  }
}

/** Android reports a selection that was dragged backwards with its ends swapped. */
function selectedLines({ text, selection }: Editing): Span {
  const start = Math.min(selection.start, selection.end)
  const end = Math.max(selection.start, selection.end)
  const last = end > start && text[end - 1] === '\n' ? end - 1 : end
  return { start: lineStart(text, start), end: lineEnd(text, last) }
}

function changeLines(
  editing: Editing,
  choose: (lines: string[]) => (line: string) => string,
  { blankToo = false } = {},
): Editing {
  const { text, selection } = editing
  const { start, end } = selectedLines(editing)
  const lines = text.slice(start, end).split('\n')
  const written = lines.filter((line) => line.trim())
  const change = choose(written.length > 0 ? written : lines)
  const changed = lines
    .map((line) => (blankToo || written.length === 0 || line.trim() ? change(line) : line))
    .join('\n')
  const newEnd = start + changed.length
  const typedAfterCaret = Math.min(
    end - selection.end,
    splitLine(changed).content.replace(HEADING, '').length,
  )
  const caret = newEnd - typedAfterCaret
  return {
    text: text.slice(0, start) + changed + text.slice(end),
    selection:
      selection.start === selection.end ? { start: caret, end: caret } : { start, end: newEnd },
  }
}
