import type { DocumentPreview } from '../office/document'
import { escapeHtml, htmlPage, noticeHtml, type PageOptions } from './page'

const CSS = `
main{max-width:688px;margin:auto}
img{display:block;max-width:100%;margin:0 auto 24px;border-radius:10px}
h2{margin:0 16px 8px;color:var(--secondary);font-size:.8125rem;font-weight:500}
.card{margin-bottom:24px;padding:16px;white-space:pre-wrap;tab-size:16}`

const PICTURE_ONLY = 'Showing the picture that its app saved of the first page.'
const TEXT_ONLY = 'Showing its text, without the layout.'

export function documentHtml(
  { image, sections, notice }: DocumentPreview,
  options: PageOptions = {},
): string {
  const body = [
    noticeHtml(notice ?? (sections.length > 0 ? TEXT_ONLY : PICTURE_ONLY)),
    image ? `<img alt="First page" src="${escapeHtml(image)}">` : '',
    ...sections.flatMap(({ title, text }) => [
      title ? `<h2>${escapeHtml(title)}</h2>` : '',
      `<div class="card" dir="auto">${escapeHtml(text)}</div>`,
    ]),
  ]
  return htmlPage({ ...options, title: 'Document', css: CSS, body: body.join('') })
}
