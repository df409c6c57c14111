/** A text field lays out all that it holds at each keystroke. */
export const TYPED_AT_MOST = 50_000

/** A text field may turn a carriage return into a line feed, so it is given this sign for one. */
const RETURN_SIGN = '␍'

/** Null when a text field couldn't give the value back exactly, or quickly. */
export function toTyped(value: string): string | null {
  if (value.length > TYPED_AT_MOST) return null
  if (value.includes('\r') && value.includes(RETURN_SIGN)) return null
  return value.replaceAll('\r', RETURN_SIGN)
}

export function fromTyped(typed: string, before: string): string {
  return before.includes('\r') ? typed.replaceAll(RETURN_SIGN, '\r') : typed
}
