import { latin1toString } from '@exodus/bytes/single-byte.js'

export const BLOCK = 512

/** Octal text, or GNU's big-endian binary when the top bit is set. NaN when it is neither. */
export function tarNumber(block: Uint8Array, offset: number, length: number): number {
  const field = block.subarray(offset, offset + length)
  if (field[0] === 0x80) return field.subarray(1).reduce((value, byte) => value * 256 + byte, 0)
  const digits = latin1toString(field).replaceAll('\0', ' ').trim()
  return /^[0-7]*$/.test(digits) ? parseInt(`0${digits}`, 8) : NaN
}

/** The oldest archives have no magic word, so the checksum is what marks a header. */
export function isTarHeader(block: Uint8Array): boolean {
  if (block.length < BLOCK) return false
  // The checksum's own eight bytes count as spaces.
  let sum = 8 * 0x20
  for (let at = 0; at < 148; at++) sum += block[at]!
  for (let at = 156; at < BLOCK; at++) sum += block[at]!
  return sum === tarNumber(block, 148, 8)
}
