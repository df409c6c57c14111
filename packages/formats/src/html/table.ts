import type { Csv } from '../csv'
import { grouped, SHOWN } from '../limits'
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
td{-webkit-user-select:all;user-select:all}`

/** A table with numbered rows under a fixed header. It needs no script. */
export function tableHtml(csv: Csv, options: PageOptions = {}): string {
  const widest = csv.rows.reduce((most, row) => Math.max(most, row.length), csv.columns.length)
  const width = Math.min(widest, SHOWN.tableColumns)
  const rows = csv.rows.slice(0, Math.floor(SHOWN.tableCells / (width + 1)))

  function rowHtml(first: string, row: string[], tag: string): string {
    let html = `<tr><th>${first}</th>`
    for (let at = 0; at < width; at++) html += `<${tag}>${escapeHtml(row[at] ?? '')}</${tag}>`
    return `${html}</tr>`
  }

  const cut = rows.length < csv.rows.length
  const size = `Showing ${part(rows.length, cut, 'row')} and ${part(width, width < widest, 'column')}.`
  const body = [
    ...csv.titles.map((title) => `<h1>${escapeHtml(title)}</h1>`),
    noticeHtml(size),
    noticeHtml(cut ? null : csv.notice),
    '<div class="card" tabindex="0" role="region" aria-label="Rows"><table>',
    `<thead>${rowHtml('#', csv.columns, 'th')}</thead><tbody>`,
    ...rows.map((row, index) => rowHtml(String(index + 1), row, 'td')),
    '</tbody></table></div>',
  ]
  return htmlPage({ ...options, title: 'Table', css: CSS, body: body.join('') })
}

function part(count: number, cut: boolean, noun: string): string {
  return `${cut ? 'the first ' : ''}${grouped(count)} ${noun}${count === 1 ? '' : 's'}`
}
