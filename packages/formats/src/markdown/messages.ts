import { recogniseLink } from '../links/recognise'
import type { Tick } from './checklist'
import type { Keep } from './conflicts'

export type PreviewMessage =
  | ({ type: 'tick' } & Tick)
  | { type: 'settle'; id: string; keep: Keep }
  | { type: 'copy'; text: string }
  | { type: 'link'; url: string }
  /** Keep it out of state, and hand it to the next render as `scrollY`. */
  | { type: 'scroll'; y: number }
  /** Also after the system has restarted the view, which undoes the ticks made in it. */
  | { type: 'loaded' }

/** The preview's only script. Images can move the page until it has loaded, so it scrolls twice. */
export function previewScript(scrollY: number): string {
  return `
const post = (message) => ReactNativeWebView.postMessage(JSON.stringify(message))
const restore = () => scrollTo(0, ${Number(scrollY)})
restore()
addEventListener('load', () => {
  restore()
  post({ type: 'loaded' })
  addEventListener('scroll', () => post({ type: 'scroll', y: Math.max(0, Math.round(scrollY)) }))
})
addEventListener('change', ({ target: { dataset, checked } }) =>
  post({ type: 'tick', line: Number(dataset.line), label: dataset.label, checked }))
addEventListener('click', ({ target }) => {
  const control = target.closest('[data-type]')
  if (!control) return
  const text = control.closest('.code')?.querySelector('code').textContent
  post({ ...control.dataset, text })
})
addEventListener('keydown', ({ key, target }) => {
  if (key === 'Enter' && target.matches('a')) target.click()
})`
}

/** Null for anything that the preview's script would not have sent. */
export function readPreviewMessage(json: string): PreviewMessage | null {
  const { type, line, label, checked, id, keep, text, url, y } = fieldsOf(json)
  switch (type) {
    case 'tick':
      return isCount(line) && typeof label === 'string' && typeof checked === 'boolean'
        ? { type, line, label, checked }
        : null
    case 'settle':
      return typeof id === 'string' && (keep === 'this' || keep === 'that' || keep === 'both')
        ? { type, id, keep }
        : null
    case 'copy':
      return typeof text === 'string' ? { type, text } : null
    case 'link':
      return typeof url === 'string' && recogniseLink(url).href === url ? { type, url } : null
    case 'scroll':
      return isCount(y) ? { type, y } : null
    case 'loaded':
      return { type }
    default:
      return null
  }
}

function isCount(value: unknown): value is number {
  return Number.isSafeInteger(value) && (value as number) >= 0
}

function fieldsOf(json: string): Record<string, unknown> {
  try {
    return Object(JSON.parse(json))
  } catch {
    return {}
  }
}
