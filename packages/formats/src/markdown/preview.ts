import { htmlPage, noticeHtml, type PageOptions } from '../html/page'
import { findConflicts } from './conflicts'
import { openFence } from './lines'
import { previewScript } from './messages'
import { passageHtml, type NoteImages } from './render'
import { NOTE_CSS } from './styles'

/** `scrollY` is that of the last `scroll` message. */
export type PreviewOptions = PageOptions & { scrollY?: number }

/** `unfinished` holds the lines that reopen a code block or a table that a conflict cuts through. */
type Rendered = { html: string; unfinished: string[] }

const TABLE_RULE = /^(?=.*\|)(?=.*-)[\s|:-]+$/

/** A whole page for the web view. Import this on first use: it brings in the Markdown parser. */
export function previewHtml(
  text: string,
  { images, nonce, scrollY = 0, ...page }: PreviewOptions & { images: NoteImages; nonce: string },
): string {
  const lines = text.replace(/^\ufeff|\r/g, '').split('\n')
  const conflicts = new Map(findConflicts(text).map((conflict) => [conflict.start, conflict]))

  function passage(from: number, to: number, unfinished: string[]): Rendered {
    if (from === to) return { html: '', unfinished }
    const reopening = openFence(unfinished) !== null || lines[from]!.includes('|') ? unfinished : []
    const own = [...reopening, ...lines.slice(from, to)]
    const html = passageHtml({ lines: own, firstLine: from - reopening.length, images })
    return { html, unfinished: unfinishedBlock(own) }
  }

  function span(from: number, to: number, unfinished: string[]): Rendered {
    let html = ''
    for (let line = from; line < to; line++) {
      const conflict = conflicts.get(line)
      if (!conflict) continue
      const above = passage(from, line, unfinished)
      const first = span(line + 1, conflict.middle, above.unfinished)
      const second = span(conflict.middle + 1, conflict.end, above.unfinished)
      html += above.html + conflictHtml(conflict.id, first.html, second.html)
      unfinished = second.unfinished
      line = conflict.end
      from = line + 1
    }
    const rest = passage(from, to, unfinished)
    return { ...rest, html: html + rest.html }
  }

  const body = span(0, lines.length, []).html || noticeHtml('This note is empty.')
  const script = { nonce, code: previewScript(scrollY) }
  return htmlPage({ ...page, title: 'Note', css: NOTE_CSS, body, script })
}

function unfinishedBlock(lines: string[]): string[] {
  const fence = openFence(lines)
  if (fence !== null) return [fence]
  const rows = lines.slice(lines.findLastIndex((line) => !line.includes('|')) + 1)
  return TABLE_RULE.test(rows[1] ?? '') ? rows.slice(0, 2) : []
}

function conflictHtml(id: string, first: string, second: string): string {
  const version = (name: string, html: string): string =>
    `<div class="version"><small>${name} version</small>${html || noticeHtml('Nothing here.')}</div>`
  const buttons = ['this', 'that', 'both'].map(
    (keep) =>
      `<button data-type="settle" data-id="${id}" data-keep="${keep}">Keep ${keep}</button>`,
  )
  return (
    '<div class="conflict" role="group" aria-label="Conflict"><strong>Changed on two devices</strong>' +
    `${version('This', first)}${version('That', second)}<div class="choices">${buttons.join('')}</div></div>`
  )
}
