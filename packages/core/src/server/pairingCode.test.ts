import { nodeCrypto as crypto } from '@mortise/node/crypto'
import {
  randomPairingSecret,
  readPairingCode,
  readPairingQr,
  writePairingCode,
  writePairingQr,
} from './pairingCode'

const secret = Uint8Array.from({ length: 18 }, (_, at) => [0, 0x76, 0x11][at] ?? at * 13)
const code = writePairingCode(crypto, secret)
const failure = (name) => expect.objectContaining({ code: name })

test('a code is eight groups of four, and holds at least 128 random bits', () => {
  expect(code).toMatch(/^01V1(-[0-9A-Z]{4}){7}$/)
  expect(randomPairingSecret(crypto).length * 8).toBeGreaterThanOrEqual(128)
})

test.each([
  ['as shown', code],
  ['in lower case with spaces', ` ${code.toLowerCase().replaceAll('-', ' ')}\n`],
  ['with typographic dashes', code.replaceAll('-', '\u00a0–\u200b')],
  ['with look-alikes', code.replace('01V1', 'oluI')],
  ['in full-width characters', code.replace('01V1', '０１Ｖ１')],
])('reads a code typed %s', (_, typed) => {
  expect(readPairingCode(crypto, typed)).toEqual(secret)
})

test('notices a wrong or missing character anywhere', () => {
  for (const { 0: character, index } of code.matchAll(/\w/g)) {
    const typo = (typed) => () =>
      readPairingCode(crypto, code.slice(0, index) + typed + code.slice(index + 1))
    expect(typo(character === '7' ? '8' : '7')).toThrow(failure('mistypedCode'))
    expect(typo('')).toThrow(failure('wrongCodeLength'))
  }
})

test('a QR code carries the address, which must be secure too', () => {
  const pairing = { address: 'https://example.com/mortise', code }
  expect(readPairingQr(writePairingQr(pairing))).toEqual(pairing)
  const insecure = writePairingQr({ address: 'http://example.com', code })
  expect(() => readPairingQr(insecure)).toThrow(failure('insecureAddress'))
  expect(() => readPairingQr('https://example.com/menu')).toThrow(failure('notPairingQr'))
})
