/** `scheme` and `host` are in lower case. `scheme` is empty when none was typed. */
export type Address = {
  scheme: string
  user: string | null
  host: string
  port: string
  path: string
}

const PARTS = /^(?:([a-z][a-z\d+.-]*):\/\/)?([^/?#]*)([^?#]*)/i
const HOST = /^([\w.\u00c0-\u1fff\u3040-\ud7ff-]+|\[[\da-f:.]+\])(?::(\d{1,5}))?$/i
/** Controls and invisible marks, which make an address look like another. */
const HIDDEN = /[^ -~\u00a0-\uffff]|[\u200b\u200e\u200f\u2028-\u202e\u2066-\u2069]/

/** React Native's `URL` is incomplete. Null for anything whose host two parsers might disagree on. */
export function splitAddress(text: string): Address | null {
  // A pattern run over megabytes can overflow the engine's stack.
  if (text.length > 100_000) return null
  if (HIDDEN.test(text)) return null
  const [, scheme = '', authority = '', path = ''] = PARTS.exec(text)!
  const at = authority.lastIndexOf('@')
  const [, host, port = ''] = HOST.exec(authority.slice(at + 1)) ?? []
  if (!host || authority.includes('\\')) return null
  const user = at < 0 ? null : authority.slice(0, at)
  return { scheme: scheme.toLowerCase(), user, host: host.toLowerCase(), port, path }
}
