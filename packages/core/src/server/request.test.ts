import { createManualClock } from '@mortise/dev/standIns/clock'
import { nodeCrypto } from '@mortise/node/crypto'
import { createServerVault } from './enrol'
import { createServerStore } from './store'

const link = { address: 'https://vault.example.com', deviceId: 'device', token: 'token' }
const commit = { id: 'id', data: 'data' }
const settle = () => new Promise((resolve) => setImmediate(resolve))

function portsAnswering(answer) {
  return { clock: createManualClock(), crypto: nodeCrypto, fetch: jest.fn(answer) }
}

const page = (status, headers) => async () => new Response('<html>…</html>', { status, headers })
const silence = (_, { signal }) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', reject))

test.each([
  ['another site', page(200), 'notMortise', 'rejected'],
  ['a missing page', page(404), 'notMortise', 'rejected'],
  ['a proxy’s login', page(401), 'notMortise', 'rejected'],
  ['a redirect', page(307, { location: 'https://example.org' }), 'redirected', 'rejected'],
  ['a proxy with nothing behind it', page(502), 'upstreamDown', 'offline'],
  ['a proxy’s size limit', page(413), 'tooLarge', 'rejected'],
  ['a proxy’s rate limit', page(429), 'rateLimited', 'busy'],
  ['a much newer server', page(200, { 'mortise-protocol': '2' }), 'otherProtocol', 'rejected'],
  ['no network', () => Promise.reject(new TypeError('failed')), 'unreachable', 'offline'],
])('%s is named, is sent no set-up token and acknowledges nothing', async (...row) => {
  const [, answer, code, failure] = row
  const ports = portsAnswering(answer)
  await expect(
    createServerVault(ports, { address: link.address, setupToken: 'operator-secret' }),
  ).rejects.toMatchObject({ name: 'MortiseError', code })
  await expect(createServerStore(ports, link).push([commit], [])).rejects.toMatchObject({ failure })
  expect(JSON.stringify(ports.fetch.mock.calls)).not.toContain('operator-secret')
  expect(ports.fetch.mock.calls.map(([, init]) => init.redirect)).toEqual(['manual', 'manual'])
})

test('nothing is sent over plain HTTP, even to a saved address', async () => {
  const ports = portsAnswering(page(200))
  const address = 'http://vault.example.com'
  await expect(createServerVault(ports, { address, setupToken: 'secret' })).rejects.toMatchObject({
    code: 'insecureAddress',
  })
  await expect(createServerStore(ports, { ...link, address }).status()).rejects.toMatchObject({
    failure: 'rejected',
  })
  expect(ports.fetch).not.toHaveBeenCalled()
})

test('an answer that can’t be read is a store failure', async () => {
  const ports = portsAnswering(page(200, { 'mortise-protocol': '1' }))
  await expect(createServerStore(ports, link).pull(null)).rejects.toMatchObject({
    failure: 'rejected',
  })
})

test('a silent server is given up on, later when there is more to send', async () => {
  const ports = portsAnswering(silence)
  const store = createServerStore(ports, link)
  const small = store.push([commit], [])
  const large = store.push([], [{ entityId: 'file', index: 0, bytes: new Uint8Array(1_000_000) }])
  ports.clock.advance(30_000)
  await expect(small).rejects.toMatchObject({ failure: 'offline' })
  expect(ports.fetch.mock.calls[1][1].signal.aborted).toBe(false)
  ports.clock.advance(60_000)
  await expect(large).rejects.toMatchObject({ failure: 'offline' })
})

test('watching backs off while the server is down, and leaves no timer once stopped', async () => {
  const ports = portsAnswering(page(502))
  const onChange = jest.fn()
  const stop = createServerStore(ports, link).watch(onChange)
  const pauses = []
  while (pauses.length < 8) {
    await settle()
    pauses.push(ports.clock.untilNextTimer() / 1000)
    ports.clock.advance(ports.clock.untilNextTimer())
  }
  stop()
  await settle()
  expect(pauses).toEqual([1, 2, 4, 8, 16, 32, 60, 60])
  expect(onChange).toHaveBeenCalledTimes(1)
  expect(ports.clock.untilNextTimer()).toBeNull()
})
