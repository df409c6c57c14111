import type { Font, Word } from '../font'
import { escapeHtml, htmlPage, type PageOptions } from './page'

const CSS = `
main{max-width:688px;margin:auto}
.card{padding:0 16px;overflow:hidden}
p{margin:0;padding:16px 0;font-size:1.5rem;line-height:1.3}
p:first-child{font-size:2.25rem}
p+p{border-top:1px solid var(--hairline)}
svg{height:1.3em;max-width:100%;margin-right:.28em;overflow:visible;vertical-align:top;fill:currentColor}`

export function specimenHtml({ specimen }: Font, options: PageOptions = {}): string {
  const lines =
    'lines' in specimen
      ? specimen.lines.map((words) => words.map(wordSvg).join(''))
      : specimen.text.map(escapeHtml)
  const face =
    'woff2' in specimen
      ? `@font-face{font-family:specimen;src:url(data:font/woff2;base64,${specimen.woff2})}p{font-family:specimen}`
      : ''
  const body = `<div class="card">${lines.map((line) => `<p>${line}</p>`).join('')}</div>`
  return htmlPage({ ...options, title: 'Specimen', css: CSS + face, body })
}

/** A drawing for each word, so that lines wrap as text does. */
function wordSvg({ text, path, width }: Word): string {
  const box = `viewBox="0 -1000 ${width} 1300" width="${width / 1000}em"`
  return `<svg role="img" aria-label="${escapeHtml(text)}" ${box}><path d="${path}"/></svg>`
}
