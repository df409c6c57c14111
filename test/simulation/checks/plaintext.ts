import { must } from '../violation'

/** Everything that a simulated user types or imports holds this, in either case. Base64 never does. */
export const MARK = 'clear_'

const MARKED = new RegExp(MARK, 'i')

export function mustBeSealed(what: string, data: string | Uint8Array): void {
  const forms =
    typeof data === 'string'
      ? [data, ...(data.match(/[\w+/]{16,}/g) ?? []).map(fromBase64)]
      : [Buffer.from(data).toString('latin1')]
  must(!forms.some((form) => MARKED.test(form)), `${what} holds plaintext`)
}

function fromBase64(text: string): string {
  return Buffer.from(text, 'base64').toString('latin1')
}
