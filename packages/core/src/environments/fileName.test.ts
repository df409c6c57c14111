import { environmentOfFile } from './fileName'

test.each([
  ['.env.production', 'production'],
  ['.env.production.local', 'production'],
  ['.env.local', 'local'],
  ['.env-qa', 'qa'],
  ['shop.staging.env', 'staging'],
  ['env.production (1).txt', 'production'],
  ['.env 2.production', 'production'],
  ['.env', null],
  ['.env copy', null],
  ['.env.example', null],
  ['environment.txt', null],
])('%s suggests %s', (fileName, environment) => {
  expect(environmentOfFile(fileName)).toBe(environment)
})
