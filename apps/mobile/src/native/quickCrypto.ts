import {
  createOpensslCrypto,
  type BufferClass,
  type OpensslModule,
} from '@mortise/core/adapters/opensslCrypto'
import type { Crypto } from '@mortise/core/ports/crypto'

type Encoding = 'base64' | 'hex' | 'utf8'

export type QuickCryptoModule = OpensslModule & {
  Buffer: BufferClass
  bufferToString(buffer: ArrayBuffer, encoding: Encoding, start: number, end: number): string
  stringToBuffer(text: string, encoding: Encoding): ArrayBuffer
}

/** quick-crypto's Buffer converts text byte by byte in JavaScript, so text goes through its C++ converters. */
export function createQuickCrypto(quick: QuickCryptoModule): Crypto {
  const toText = ({ buffer, byteOffset, length }: Uint8Array, encoding: Encoding): string =>
    quick.bufferToString(buffer as ArrayBuffer, encoding, byteOffset, byteOffset + length)
  const toBytes = (text: string, encoding: Encoding): Uint8Array =>
    new Uint8Array(quick.stringToBuffer(text, encoding))

  return {
    ...createOpensslCrypto(quick, quick.Buffer),
    toBase64: (bytes) => toText(bytes, 'base64'),
    fromBase64(text) {
      try {
        return toBytes(text, 'base64')
      } catch {
        return new Uint8Array()
      }
    },
    toHex: (bytes) => toText(bytes, 'hex'),
    encodeUtf8: (text) => toBytes(text, 'utf8'),
    decodeUtf8: (bytes) => toText(bytes, 'utf8'),
  }
}
