import { COPY_SCRIPT, COPY_SCRIPT_HASH } from './copying'

export type PageOptions = {
  /** The system's text size, where 1 is the default. */
  textScale?: number
}

type Page = PageOptions & {
  title: string
  /** Markup in which every piece of a user's text has been through `escapeHtml`. */
  body: string
  /** Added to the shared styles, whose colours it can use as variables. */
  css?: string
  /** The only script that may run, beside the one for Copy. The nonce is fresh random hex or base64. */
  script?: { nonce: string; code: string }
}

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\0': '\u2400',
}
const SPECIAL = new RegExp(`[${Object.keys(ENTITIES).join('')}]`, 'g')

/** Safe between tags and inside a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(SPECIAL, (character) => ENTITIES[character] ?? '')
}

/** A line above the content, such as which part of a long file this is. */
export function noticeHtml(notice: string | null): string {
  return notice ? `<p class="notice" role="note">${escapeHtml(notice)}</p>` : ''
}

const POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'"

const STYLES = `
:root{color-scheme:dark;--canvas:#0b0d10;--panel:#121417;--sheet:#1c1c1e;--hairline:#2a2f36;
--text:#e6edf3;--secondary:#9aa4af;--accent:#9aa8ff;--accent-fill:#4f5fe0;--danger:#ff6b66;
--warning:#ffd166;--success:#22c55e;--mono:ui-monospace,Menlo,"Roboto Mono","DejaVu Sans Mono",monospace;
-webkit-text-size-adjust:100%;-webkit-tap-highlight-color:transparent}
*{box-sizing:border-box}
body{margin:0;padding:16px;background:var(--canvas);color:var(--text);overflow-wrap:anywhere;
font:1rem/1.45 -apple-system,system-ui,Roboto,sans-serif}
:focus-visible{outline:2px solid var(--accent);outline-offset:-2px}
.card{background:var(--panel);border-radius:10px}
.notice{margin:0 0 12px;color:var(--secondary);font-size:.8125rem}`

/**
 * The shell of everything shown in the web view. Its policy stops every request but a navigation,
 * so a body must hold no `href`: a link is a button that posts a message.
 */
export function htmlPage({ title, body, css = '', script, textScale = 1 }: Page): string {
  const nonce = escapeHtml(script?.nonce ?? '')
  const policy = `${POLICY}; script-src 'sha256-${COPY_SCRIPT_HASH}'${script ? ` 'nonce-${nonce}'` : ''}`
  return [
    '<!doctype html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    '<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">',
    `<title>${escapeHtml(title)}</title>`,
    `<style>html{font-size:${16 * textScale}px}${STYLES}${css}</style>`,
    `</head><body><main>${body}</main><script>${COPY_SCRIPT}</script>`,
    script ? `<script nonce="${nonce}">${script.code}</script>` : '',
    '</body></html>',
  ].join('')
}
