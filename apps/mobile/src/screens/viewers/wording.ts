import { shortDate, timeOfDay } from '../../lib/wording'

export function moment(at: number): string {
  return `${shortDate(at)} at ${timeOfDay(at)}`
}

/** "18:CA:03", as OpenSSL and keytool print it and as developer consoles ask for it. */
export function inPairs(hex: string): string {
  return hex.toUpperCase().replace(/..(?=.)/g, '$&:')
}
