const PREFIX = 'copied:'

/**
 * In every page, so that Copy hands the selection to the app's timed clipboard. It posts a moment
 * later, since a web view may empty the clipboard as it finishes the event.
 */
export const COPY_SCRIPT = `addEventListener('copy', (event) => {
  event.preventDefault()
  const text = String(getSelection())
  if (text) setTimeout(() => ReactNativeWebView.postMessage('${PREFIX}' + text))
})`

/** SHA-256 in base64, by which a page's policy allows that script. */
export const COPY_SCRIPT_HASH = 'cpZmVfc9BcBkpN1iLOOc4lTh+Ozzhl2jfpk7PL/i6u0='

/** Null for any other message. */
export function copiedText(message: string): string | null {
  return message.startsWith(PREFIX) ? message.slice(PREFIX.length) : null
}
