import { decodeText } from './text'

const text = 'A=café 日本🔑\n'

test.each([
  ['UTF-8', Buffer.from(text)],
  ['UTF-8 with a mark', Buffer.from(`\uFEFF${text}`)],
  ['little-endian UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
])('reads %s', (_name, bytes) => {
  expect(decodeText(Uint8Array.from(bytes))).toBe(text)
})

test.each([
  ['Latin-1', Buffer.from('A=café\n', 'latin1'), 'valid UTF-8'],
  ['UTF-16 without a mark', Buffer.from('A=1\n', 'utf16le'), 'without a byte order mark'],
  ['UTF-16 cut short', Buffer.from('\uFEFFA=1', 'utf16le').subarray(0, -1), 'valid UTF-16LE'],
  ['UTF-32', Buffer.from([0xff, 0xfe, 0, 0, 65, 0, 0, 0]), 'NUL bytes'],
])('refuses %s with the cause', (_name, bytes, cause) => {
  expect(() => decodeText(Uint8Array.from(bytes))).toThrow(cause)
})
