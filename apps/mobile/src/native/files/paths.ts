import type { DeviceInfo } from '@mortise/core/ports/device'

export const toUri = (path: string): string =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`

/** Java writes `file:/path`, and everyone else `file:///path`. */
export const toPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/+/, '/'))

/** On iOS react-native-pdf decodes an address twice, and a percent sign in the name then crashes it. */
export const toPdfUri = (uri: string, system: DeviceInfo['system']): string =>
  system === 'ios' ? uri.replaceAll('%25', '%2525') : uri

const MAX_NAME_BYTES = 255

/** Keeps as much as it can, since a share sheet hands this name on. */
export function safeFileName(name: string): string {
  const safe = name.replace(/[/\\:\p{Cc}\p{Cs}]/gu, '_')
  if (/^\.*$/.test(safe)) return 'file'
  const extension = /(\.\w{1,20}){0,2}$/.exec(safe)![0]
  const stem = Array.from(safe.slice(0, safe.length - extension.length)).slice(0, MAX_NAME_BYTES)
  // iOS stores names decomposed, which can make them longer.
  const bytes = (): number => new TextEncoder().encode(stem.join('').normalize('NFD')).length
  while (bytes() + extension.length > MAX_NAME_BYTES) stem.pop()
  return stem.join('') + extension
}
