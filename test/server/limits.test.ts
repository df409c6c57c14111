import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import { request } from 'node:http'
import { MAX_PUSH_BYTES, MAX_RECORD_BYTES } from '@mortise/core/wire/store'
import { firstDevice, newCommit, pairedDevice, pullAll } from './clients'
import { describeServer } from './harness'

const chunk = (index, size) => ({ entityId: 'file', index, bytes: randomBytes(size) })
const bearer = ({ token }) => ({ authorization: `Bearer ${token}` })

describeServer('limits', (site) => {
  test.each([
    ['POST', '/commits', MAX_PUSH_BYTES + 1],
    ['PUT', '/records/file/0', MAX_RECORD_BYTES + 1],
    ['POST', '/enrol/pair', 200_000],
  ])('%s %s refuses %d bytes before they are sent', async (method, path, size) => {
    const { link } = await firstDevice(site.address)
    const headers = { ...bearer(link), 'content-length': size }
    const sending = request(`${site.address}/v1${path}`, { method, headers })
    sending.flushHeaders()
    const [response] = await once(sending, 'response')
    sending.destroy()
    expect(response.statusCode).toBe(413)
  })

  test.each([
    [MAX_RECORD_BYTES, 204],
    [MAX_RECORD_BYTES + 1, 413],
  ])('%d bytes with no declared length give %d', async (size, status) => {
    const { link } = await firstDevice(site.address)
    const headers = { ...bearer(link), 'transfer-encoding': 'chunked' }
    const sending = request(`${site.address}/v1/records/file/0`, { method: 'PUT', headers })
    const [response] = await once(sending.end(randomBytes(size)), 'response')
    sending.destroy()
    expect(response.statusCode).toBe(status)
  })

  test.each([
    ['{"commits":', 'isn’t JSON'],
    ['[]', 'expected object'],
    ['{"commits":[{"id":"a b","data":"x"}]}', 'commits.0.id'],
    ['{"commits":[{"id":"a","data":"x"},{"id":"b","data":"é"}]}', 'commits.1.data'],
  ])('the push %s is refused whole, with the cause', async (body, cause) => {
    const { link, store } = await firstDevice(site.address)
    const init = { method: 'POST', headers: bearer(link), body }
    const response = await fetch(`${site.address}/v1/commits`, init)
    expect(response.status).toBe(400)
    expect((await response.json()).detail).toContain(cause)
    expect((await pullAll(store)).ids).toEqual([])
  })

  test('a vault full of files still takes edits and repeats, and deleting makes room', async () => {
    const { store } = await firstDevice((await site.start({ QUOTA_MB: '1' })).address)
    const [large, extra, edit] = [chunk(0, 990_000), chunk(1, 20_000), newCommit(20_000)]
    await store.push([], [large])
    await expect(store.push([], [extra])).rejects.toMatchObject({ failure: 'quota' })
    await expect(store.push([newCommit(80_000)], [])).rejects.toMatchObject({ failure: 'quota' })
    await store.push([edit], [large])
    expect((await pullAll(store)).ids).toEqual([edit.id])

    await store.deleteRecords([large])
    await store.push([], [extra])
    expect(await store.missingRecords([extra])).toEqual([])
  })

  test('a device over its rate is told how long to wait, and others carry on', async () => {
    const { address } = await site.start({ REQUESTS_PER_MINUTE: '2' })
    const eager = await firstDevice(address)
    const calm = await pairedDevice(eager, address)
    const refusal = await eager.store.status().catch((error) => error)
    expect(refusal.failure).toBe('busy')
    expect(refusal.retryAfterMs).toBeGreaterThanOrEqual(1000)
    expect((await calm.store.status()).header).toEqual(eager.header)
  })

  test.each([
    ['bad tokens', '/vault', { headers: bearer({ token: 'wrong' }) }, 401],
    ['pairing guesses', '/enrol/pair', { method: 'POST', body: '{"secret":"wrong"}' }, 403],
    ['set-up guesses', '/enrol/create', { method: 'POST', body: '{"secret":"wrong"}' }, 403],
  ])('%s are slowed, without locking real devices out', async (_, path, init, status) => {
    const { link } = await firstDevice(site.address)
    const { address } = await site.start({ ATTEMPTS_PER_MINUTE: '2' })
    const answers = []
    for (let tries = 0; tries < 3; tries++) answers.push(await fetch(`${address}/v1${path}`, init))
    expect(answers.map((answer) => answer.status)).toEqual([status, status, 429])
    expect(Number(answers[2].headers.get('retry-after'))).toBeGreaterThan(0)
    expect((await fetch(`${address}/v1/vault`, { headers: bearer(link) })).status).toBe(200)
  })

  test.each([
    ['0', [401, 429, 429]],
    ['1', [401, 429, 401]],
  ])('with %s trusted proxies, a client can’t choose its address', async (proxies, expected) => {
    const { address } = await site.start({ ATTEMPTS_PER_MINUTE: '1', TRUSTED_PROXIES: proxies })
    const statuses = []
    for (const chain of ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']) {
      const headers = { 'x-forwarded-for': chain }
      statuses.push((await fetch(`${address}/v1/vault`, { headers })).status)
    }
    expect(statuses).toEqual(expected)
  })

  test('only the allowed origin may call from a browser', async () => {
    const preview = 'http://localhost:8081'
    const { address } = await site.start({ ALLOWED_ORIGIN: `${preview}/` })
    async function allowed(server, origin) {
      const { headers } = await fetch(`${server}/v1/vault`, { headers: { origin } })
      return headers.get('access-control-allow-origin')
    }
    expect(await allowed(address, preview)).toBe(preview)
    expect(await allowed(address, 'https://example.com')).toBeNull()
    expect(await allowed(site.address, preview)).toBeNull()
  })
})
