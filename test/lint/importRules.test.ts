import { spawnSync } from 'node:child_process'
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

const ROOT = join(__dirname, '../..')
const PLATFORMS = ['react', 'react-native', '@react-navigation/native', 'expo-sqlite']
const TOOLING = ['fs', 'node:fs/promises', '@mortise/dev/standIns/clock', '@mortise/node/crypto']
const NATIVE = ['expo', 'expo-camera', 'react-native-webview', '@mortise/mobile/src/native/lock']
const BELOW_SRC = [...TOOLING, ...NATIVE, '../native/lock', '../../modules/keychain', '../../index']
const FROM_APP = [
  '@mortise/core/db/items',
  '@mortise/core/log/edits',
  '@mortise/server/server',
  '../../../../packages/core/src/db/items',
  '../../../../dev/standIns/clock',
  'lucide-react-native',
]

const RULES = {
  'packages/formats/src': {
    refused: [...PLATFORMS, ...TOOLING, '@mortise/core/lib/job', '../../core/src/lib/job'],
    allowed: ['./limits', 'fflate'],
  },
  'packages/core/src/notes': {
    refused: [
      ...PLATFORMS,
      ...TOOLING,
      '../app/vault',
      '@mortise/core/app/vault',
      '@mortise/mobile/src/Root',
      '../../../node/src/crypto',
      '../../../../apps/mobile/index',
      '../../../../dev/standIns/clock',
      '../../../../test/support/world',
    ],
    allowed: ['../ports/clock', '@mortise/formats/limits', 'zod'],
  },
  'packages/core/src/ports': {
    refused: [...PLATFORMS, ...TOOLING, '../lib/job', '@mortise/core/lib/job'],
    allowed: ['./clock'],
  },
  'apps/mobile/src/screens': {
    refused: [...BELOW_SRC, ...FROM_APP, '@mortise/core/app/createApp'],
    allowed: ['../hooks/useVault', 'lucide-react-native/icons/key', '@react-navigation/native'],
  },
  'apps/mobile/src/components': {
    refused: [...BELOW_SRC, ...FROM_APP, '@mortise/core/app/createApp'],
    allowed: ['react-native'],
  },
  'apps/mobile/src/hooks': {
    refused: [...BELOW_SRC, ...FROM_APP, '../screens/notes/NotesTab'],
    allowed: ['@mortise/core/lib/errors'],
  },
  'apps/mobile/src/native': {
    refused: [...TOOLING, '../../../../dev/standIns/clock', 'lucide-react-native'],
    allowed: ['expo-camera', '../../modules/keychain', '@mortise/core/adapters/sqlite'],
  },
  'apps/mobile': {
    refused: [...TOOLING, '../../dev/standIns/clock'],
    allowed: ['./src/native/device', '@mortise/core/app/createApp'],
  },
  'apps/server/src': {
    refused: [
      '@mortise/core/log/edits',
      '@mortise/dev/standIns/clock',
      '../../../packages/core/src/log/edits',
      '../../mobile/src/lib/form',
    ],
    allowed: ['@mortise/core/wire/batches', 'node:http'],
  },
  'packages/node/src': {
    refused: ['@mortise/dev/standIns/clock', '../../../dev/standIns/clock'],
    allowed: ['@mortise/core/ports/clock', 'node:fs'],
  },
}

const cases = Object.entries(RULES)
const sandbox = mkdtempSync(join(tmpdir(), 'mortise-lint-'))
let diagnostics

// Each folder gets a file with one import to a line, under a copy of the real configuration.
beforeAll(() => {
  copyFileSync(join(ROOT, '.oxlintrc.json'), join(sandbox, '.oxlintrc.json'))
  for (const [folder, { refused, allowed }] of cases) {
    const lines = [...refused, ...allowed].map((name, at) => `import { a${at} } from '${name}'`)
    mkdirSync(join(sandbox, folder), { recursive: true })
    writeFileSync(join(sandbox, folder, 'index.ts'), lines.join('\n'))
  }
  const { stdout } = spawnSync(join(ROOT, 'node_modules/.bin/oxlint'), ['--format', 'json'], {
    cwd: sandbox,
    encoding: 'utf8',
  })
  diagnostics = JSON.parse(stdout).diagnostics
})

afterAll(() => rmSync(sandbox, { recursive: true }))

test.each(cases)('the linter limits what %s imports', (folder, { refused, allowed }) => {
  const lines = diagnostics
    .filter(({ filename, severity }) => filename === `${folder}/index.ts` && severity === 'error')
    .filter(({ code }) => /no-restricted-imports|no-nodejs-modules/.test(code))
    .map(({ labels }) => labels[0].span.line)
  expect([...refused, ...allowed].filter((_, at) => lines.includes(at + 1))).toEqual(refused)
})
