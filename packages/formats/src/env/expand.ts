import { readEnv } from './read'
import { spell } from './spell'
import { isQuote, withoutEscapes } from './value'

/** It is read in one go, and references to references can double a file at every line. */
const MAX_LENGTH = 256 * 1024
const IN_DOUBLE_QUOTES = /\\.|\$\{(\w+)(?::-([^{}]*))?\}|\$(\w+)/gs
const BARE = /\\\$|\$\{(\w+)(?::-([^{}]*))?\}|\$(\w+)/g

/**
 * The file as Next.js, Laravel or Compose would see it, and the keys whose values that changes: `$KEY`
 * and `${KEY}` take the value of a key above, `${KEY:-default}` its default, and `\$` is a dollar sign.
 * Single quotes expand nothing, and an unknown name stays, since it may be part of a password.
 */
export function expandEnv(source: string): { text: string; keys: string[] } {
  const unchanged = { text: source, keys: [] }
  if (source.length > MAX_LENGTH || !source.includes('$') || source.includes('\0')) return unchanged
  const original = source.replace(/\r\n?/g, '\n')
  const known = new Map<string, string>()
  const keys = new Set<string>()
  let text = ''
  let copiedTo = 0
  let room = MAX_LENGTH

  function fill(match: string, braced?: string, fallback?: string, plain?: string): string {
    const name = braced ?? plain
    if (name === undefined) return withoutEscapes(match)
    const value = known.get(name)
    const filled = value || (fallback ?? value ?? match)
    room -= filled.length
    return room < 0 ? '' : filled
  }

  readEnv(original, ({ key, value, from, to }) => {
    const written = original.slice(from, to).trimStart()
    const expanded = written.startsWith('"')
      ? written.slice(1).replace(IN_DOUBLE_QUOTES, fill)
      : isQuote(written[0])
        ? value
        : value.replace(BARE, fill)
    known.set(key, expanded)
    if (expanded === value) return
    keys.add(key)
    text += original.slice(copiedTo, from) + spell(expanded, 'shell', false).text
    copiedTo = isQuote(written[0]) ? to + 1 : to
  })
  if (room < 0 || keys.size === 0) return unchanged
  return { text: text + original.slice(copiedTo), keys: Array.from(keys) }
}
