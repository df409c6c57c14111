import { readAddress } from './address'

test.each([
  ['vault.example.com', 'https://vault.example.com'],
  [' HTTPS://Vault.Example.com:443/\n', 'https://vault.example.com'],
  ['example.com:8443/mortise//', 'https://example.com:8443/mortise'],
  ['localhost:8787', 'http://localhost:8787'],
  ['https://localhost', 'https://localhost'],
  ['http://127.0.0.1:8787', 'http://127.0.0.1:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
])('reads %j', (typed, address) => {
  expect(readAddress(typed)).toBe(address)
  expect(readAddress(address)).toBe(address)
})

test.each([
  ['http://vault.example.com', 'insecureAddress'],
  ['http://192.0.2.1', 'insecureAddress'],
  ['http://localhost.example.com', 'insecureAddress'],
  ['http://127.0.0.1.example.com', 'insecureAddress'],
  ['http://localhost@example.com', 'badAddress'],
  ['https://example.com?token=1', 'badAddress'],
  ['https:/example.com', 'badAddress'],
  ['https//example.com', 'badAddress'],
  ['ftp://example.com', 'badAddress'],
  ['my server', 'badAddress'],
  ['', 'badAddress'],
])('refuses %j', (typed, code) => {
  expect(() => readAddress(typed)).toThrow(expect.objectContaining({ code }))
})
