import { formatByExtension } from './names'
import { KNOWN, type Format } from './types'

/** Files that may quote a certificate or key without being one. */
const QUOTES_PEM = /(^|\.)env(\.|$)|\.(md|ya?ml|toml|conf|ovpn|tf|sh|py|rb|go|[jt]s|swift|kt)$/i

/** `complete` is false when `text` is only the start of the file. */
export function textualFormat(
  text: string,
  complete: boolean,
  name: string,
  extension: string,
): Format {
  const named = formatByExtension(extension)
  const start = text.trimStart()
  const root = start.startsWith('<') ? rootElement(start) : undefined
  if (root === 'plist') return 'plist'
  if (root === 'svg') return 'svg'
  if (isJson(start, complete)) return 'json'
  if (named === 'csv' || named === 'tsv') {
    if (!start.startsWith('-----BEGIN ')) return named
  }
  if (start.startsWith('-----BEGIN ') || !(root || QUOTES_PEM.test(name))) {
    if (/-----BEGIN ((TRUSTED |X509 )?CERTIFICATE|PKCS7)-----/.test(text)) return 'cert'
    if (/-----BEGIN ([A-Z]+ )?PRIVATE KEY( BLOCK)?-----/.test(text)) return 'p8'
    if (/-----BEGIN [A-Z0-9 ]+-----/.test(text)) return 'text'
  }
  if (!named) return 'text'
  // Text of these types that no rule above claimed is damaged, and its reader says where.
  return ['json', 'plist', 'cert', 'p8'].includes(KNOWN[named].type) ? named : 'text'
}

function rootElement(xml: string): string | undefined {
  return /<([A-Za-z][\w:.-]*)/.exec(xml.replace(/<!--.*?(-->|$)/gs, ''))?.[1]
}

function isJson(text: string, complete: boolean): boolean {
  if (!/^[[{]/.test(text)) return false
  if (complete) return parses(text)
  // A first line that is a whole value, with more after it, is a log of JSON lines.
  const opens = /^(\[\s*){0,8}(\{\s*"[^"\n]*"\s*:|\[\s*("[^"\n]*"|[-\d.]+)\s*,)/
  return opens.test(text) && !parses(text.split('\n', 1)[0] ?? '')
}

function parses(json: string): boolean {
  try {
    JSON.parse(json)
    return true
  } catch {
    return false
  }
}
