import type { Csv } from '../csv'
import { SHOWN } from '../limits'
import type { Cell, Column } from '../sqlite'
import type { TablePage } from '../sqlitePages'
import { countOf } from '../words'
import { escapeHtml, htmlPage, noticeHtml, type PageOptions } from './page'

const CSS = `
main{display:flex;flex-direction:column;max-height:calc(100vh - 32px)}
h1{margin:0 0 4px;font-size:1rem}
.card{overflow:auto}
table{min-width:100%;width:max-content;border-spacing:0;font-size:.875rem;font-variant-numeric:tabular-nums}
th,td{max-width:20rem;padding:12px;text-align:start;vertical-align:top;white-space:pre-wrap}
tbody tr>*{border-top:1px solid var(--hairline)}
thead tr>*{position:sticky;top:0;background:var(--sheet);font-weight:600}
tr>:first-child{width:1px;color:var(--secondary);font-weight:400;text-align:end;white-space:nowrap}
td{-webkit-user-select:all;user-select:all}
i,small{color:var(--secondary);font-weight:400}
small{display:block;font-size:.6875rem}
data{color:var(--accent)}`

/** A table with numbered rows under a fixed header. It needs no script. */
export function tableHtml(csv: Csv, options: PageOptions = {}): string {
  const widest = csv.rows.reduce((most, row) => Math.max(most, row.length), csv.columns.length)
  const width = Math.min(widest, SHOWN.tableColumns)
  const rows = csv.rows.slice(0, Math.floor(SHOWN.tableCells / (width + 1)))
  const cells = (row: string[]): string[] =>
    Array.from({ length: width }, (_, at) => escapeHtml(row[at] ?? ''))

  const cut = rows.length < csv.rows.length
  const size = `Showing ${part(rows.length, cut, 'row')} and ${part(width, width < widest, 'column')}.`
  const body = [
    ...csv.titles.map((title) => `<h1>${escapeHtml(title)}</h1>`),
    noticeHtml(size),
    noticeHtml(cut ? null : csv.notice),
    gridHtml(cells(csv.columns), rows.map(cells), 0),
  ]
  return htmlPage({ ...options, title: 'Table', css: CSS, body: body.join('') })
}

export function rowsHtml({ columns, rows, offset }: TablePage, options: PageOptions = {}): string {
  const cells = rows.map((row) => row.map(cellHtml))
  const body = gridHtml(columns.map(columnHtml), cells, offset)
  return htmlPage({ ...options, title: 'Rows', css: CSS, body })
}

function columnHtml({ name, type, primaryKey, required }: Column): string {
  const notes = [type, primaryKey ? 'primary key' : required && 'not null'].filter(Boolean)
  return `${escapeHtml(name)}<small>${escapeHtml(notes.join(', '))}</small>`
}

function cellHtml(cell: Cell): string {
  if (cell.kind === 'null') return '<i>NULL</i>'
  if (cell.kind === 'blob') return `<i>Blob of ${countOf(cell.bytes, 'byte')}</i>`
  const text = escapeHtml(cell.text) + (cell.cut ? '<i>…</i>' : '')
  return cell.kind === 'number' ? `<data>${text}</data>` : text
}

/** Takes markup, not text. */
function gridHtml(header: string[], rows: string[][], offset: number): string {
  const rowHtml = (first: string, cells: string[], tag: string): string =>
    `<tr><th>${first}</th>${cells.map((cell) => `<${tag}>${cell}</${tag}>`).join('')}</tr>`
  return [
    '<div class="card" tabindex="0" role="region" aria-label="Rows"><table>',
    `<thead>${rowHtml('#', header, 'th')}</thead><tbody>`,
    ...rows.map((row, index) => rowHtml(String(offset + index + 1), row, 'td')),
    '</tbody></table></div>',
  ].join('')
}

function part(count: number, cut: boolean, noun: string): string {
  return `${cut ? 'the first ' : ''}${countOf(count, noun)}`
}
