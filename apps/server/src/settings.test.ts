import { readSettings } from './settings'

const required = { DATABASE_URL: 'mysql://app:hunter2@db/mortise', SETUP_TOKEN: 'x'.repeat(20) }

test('listens on loopback and trusts no proxy unless told to', () => {
  expect(readSettings({ ...required, PORT: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8787,
    TRUSTED_PROXIES: 0,
  })
})

test.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'hunter2'],
  ['DATABASE_URL', 'postgres://app:hunter2@db/mortise'],
  ['DATABASE_URL', 'mysql://app:hunter2@db'],
  ['DATABASE_URL', 'mysql://app:hunter2%sure@db/mortise'],
  ['SETUP_TOKEN', undefined],
  ['SETUP_TOKEN', 'hunter2'],
  ['PORT', '70000'],
  ['QUOTA_MB', '5GB'],
])('names %s when it is %j, without repeating the value', (name, value) => {
  const read = () => readSettings({ ...required, [name]: value })
  expect(read).toThrow(`${name} must be`)
  expect(read).not.toThrow('hunter2')
})
