import { overLimit } from './errors'
import { megabytes } from './limits'

/** Random access to a file. A read costs only the chunks it touches, and is never past the end. */
export type ByteSource = {
  size: number
  read(offset: number, length: number): Promise<Uint8Array>
}

/** Called between slices of long work, with progress from 0 to 1. It yields, and throws to cancel. */
export type Pause = (fraction: number) => Promise<void>

export function bytesSource(bytes: Uint8Array): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  }
}

/** Fewer than `length` bytes where the file ends first. */
export async function readUpTo(
  source: ByteSource,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const available = Math.min(length, source.size - offset)
  return available > 0 ? source.read(offset, available) : new Uint8Array(0)
}

/** `kind` is a plural for the refusal, such as "fonts". */
export async function readWhole(
  source: ByteSource,
  limit: number,
  kind: string,
): Promise<Uint8Array> {
  if (source.size > limit) throw overLimit(`Mortise opens ${kind} of up to ${megabytes(limit)}.`)
  return readUpTo(source, 0, source.size)
}

export function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}
