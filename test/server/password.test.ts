import { randomBytes } from 'node:crypto'
import { connectionOptions } from '@mortise/server/db/address'
import { describeServer } from './harness'

test.each([
  ['127.0.0.1:3306', true],
  ['localhost', true],
  ['[::1]', true],
  ['db.example.com', false],
  ['127.0.0.1.example.com', false],
])('asking %s for its unsigned public key is allowed: %s', (host, allowed) => {
  expect(connectionOptions(`mysql://a:b@${host}/c`).allowPublicKeyRetrieval).toBe(allowed)
})

describeServer('a user with a password', (site) => {
  test('can log in for the first time', async () => {
    const url = new URL(site.database.url)
    url.username = `mortise_${randomBytes(6).toString('hex')}`
    url.password = randomBytes(12).toString('hex')
    const { query } = site.database
    await query('create user ? identified by ?', [url.username, url.password])
    try {
      await query('grant all on ??.* to ?', [url.pathname.slice(1), url.username])
      const { address } = await site.start({ DATABASE_URL: url.href })
      expect((await fetch(`${address}/v1/health`)).status).toBe(200)
    } finally {
      await query('drop user ?', [url.username])
    }
  })
})
