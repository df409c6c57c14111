import { isLoopback } from '../wire/loopback'
import { ServerError } from './errors'

/** Gives a typed address its one spelling. HTTPS is assumed, and required except on loopback. */
export function readAddress(typed: string): string {
  const text = typed.trim()
  const hasScheme = text.includes('://')
  const url = parse(hasScheme ? text : `https://${text}`)
  if (url.username || url.password || url.search || url.hash) throw new ServerError('badAddress')
  if (url.protocol !== 'https:' && url.protocol !== 'http:') throw new ServerError('badAddress')

  const loopback = isLoopback(url)
  if (url.protocol === 'http:' && !loopback) throw new ServerError('insecureAddress')
  const protocol = loopback && !hasScheme ? 'http:' : url.protocol
  return `${protocol}//${url.host}${url.pathname.replace(/\/+$/, '')}`
}

function parse(text: string): URL {
  // A scheme with a slash missing would otherwise be read as a host called "https".
  if (/\s|:\/\/https?[:/]/i.test(text)) throw new ServerError('badAddress')
  try {
    return new URL(text)
  } catch {
    throw new ServerError('badAddress')
  }
}
