import type { PlainText } from '../plainText'
import { escapeHtml, htmlPage, noticeHtml, type PageOptions } from './page'

const CSS = '.card{padding:16px;font:.875rem/1.45 var(--mono);white-space:pre-wrap;tab-size:4}'

/** The web view lays out a megabyte of text where a native text view stalls. */
export function textHtml({ text, notice }: PlainText, options: PageOptions = {}): string {
  const body = `${noticeHtml(notice)}<div class="card">${escapeHtml(text)}</div>`
  return htmlPage({ ...options, title: 'Text', css: CSS, body })
}
