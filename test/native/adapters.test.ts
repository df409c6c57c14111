import openssl from 'node:crypto'
import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { createClipboard } from '@mortise/mobile/src/native/clipboard'
import { createDatabases } from '@mortise/mobile/src/native/databases'
import { createKeyStore } from '@mortise/mobile/src/native/keyStore'
import { createLock } from '@mortise/mobile/src/native/lock'
import { createQuickCrypto } from '@mortise/mobile/src/native/quickCrypto'
import { nodeCrypto } from '@mortise/node/crypto'
import { noise } from '../contracts/bytes'
import { clipboardContract } from '../contracts/clipboard'
import { cryptoContract } from '../contracts/crypto'
import { databasesContract } from '../contracts/databases'
import { temporaryFolders } from '../contracts/folders'
import { keyStoreContract, syncedKeyStoreContract } from '../contracts/keyStore'
import { lockContract } from '../contracts/lock'
import { createAuthenticationModules } from './authentication'
import { createSqliteModule } from './expoSqlite'
import { createKeychainModule } from './keychain'
import { createPasteboard } from './pasteboard'

const newFolder = temporaryFolders()

describe('crypto', () => {
  cryptoContract(
    createQuickCrypto({
      ...openssl,
      Buffer,
      // Where quick-crypto differs from Node: HKDF gives a Buffer, and base64 throws on a stray last digit.
      hkdfSync: (...parts) => Buffer.from(openssl.hkdfSync(...parts)),
      bufferToString: (buffer, encoding, start, end) =>
        Buffer.from(buffer).toString(encoding, start, end),
      stringToBuffer(text, encoding) {
        if (encoding === 'base64' && text.length % 4 === 1)
          throw new Error('Base64 decoding failed')
        return new Uint8Array(Buffer.from(text, encoding)).buffer
      },
    }),
  )
})

describe('databases', () => {
  databasesContract(() => createDatabases(createSqliteModule(newFolder())))

  test('removes the write-ahead log that a kill left', () => {
    const folder = newFolder()
    for (const suffix of ['', '-wal', '-shm'])
      writeFileSync(join(folder, `old.db${suffix}`), noise(512))
    createDatabases(createSqliteModule(folder)).remove('old')
    expect(readdirSync(folder)).toEqual([])
  })

  test('reports a damaged file and leaves it there', () => {
    const folder = newFolder()
    writeFileSync(join(folder, 'vault.db'), noise(4096))
    expect(() => createDatabases(createSqliteModule(folder)).open('vault')).toThrow(
      expect.objectContaining({ code: 'databaseDamaged' }),
    )
    expect(readdirSync(folder)).toEqual(['vault.db'])
  })
})

describe('clipboard', () => {
  clipboardContract(() => {
    const pasteboard = createPasteboard()
    return { ...pasteboard, clipboard: createClipboard(pasteboard, pasteboard) }
  })
})

describe('the iCloud Keychain', () => {
  syncedKeyStoreContract(() => {
    const synced = new Map()
    return [0, 1].map(() => createKeyStore(createKeychainModule(synced), 'ios', nodeCrypto))
  })
})

describe.each(['ios', 'android'])('on %s', (system) => {
  keyStoreContract(() => {
    const module = createKeychainModule(system === 'ios' ? new Map() : null)
    return {
      store: createKeyStore(module, system, nodeCrypto),
      lockDevice: () => (module.locked = true),
    }
  })
  lockContract((scene) => createLock(...createAuthenticationModules(scene, system), system))
})

describe('lock', () => {
  function lockWith({ system = 'ios', confirm, ...overrides }) {
    const [auth, passcode] = createAuthenticationModules(
      { enrolled: 'biometrics', answer: 'ok' },
      system,
    )
    return createLock({ ...auth, ...overrides }, confirm ? { confirm } : passcode, system)
  }

  test.each([
    ['unknown: -1004, Not interactive', 'failed'],
    ['not_available', 'unavailable'],
    ['system_cancel', 'dismissed'],
  ])('takes "%s" as %s', async (error, result) => {
    const lock = lockWith({ authenticateAsync: async () => ({ success: false, error }) })
    expect(await lock.authenticate('biometrics', 'Unlock')).toBe(result)
  })

  test.each(['ok', 'failed'])(
    '"Use Passcode" asks for it, and gives its answer: %s',
    async (answer) => {
      const authenticateAsync = async () => ({ success: false, error: 'user_fallback' })
      const lock = lockWith({ authenticateAsync, confirm: async () => answer })
      expect(await lock.authenticate('biometrics', 'Unlock')).toBe(answer)
    },
  )

  test('falls back to the system’s prompt where the passcode alone can’t be asked for', async () => {
    const authenticateAsync = jest.fn(async () => ({ success: true }))
    const lock = lockWith({ authenticateAsync, confirm: async () => 'unsupported' })
    expect(await lock.authenticate('passcode', 'Unlock')).toBe('ok')
    expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' })
  })

  test.each([
    ['ios', [2], 'Face ID'],
    ['ios', [1], 'Touch ID'],
    ['android', [2], 'face unlock'],
    ['android', [1], 'fingerprint'],
    ['android', [1, 2], 'biometrics'],
  ])('on %s calls %j "%s"', async (system, kinds, name) => {
    expect(
      await lockWith({
        system,
        supportedAuthenticationTypesAsync: async () => kinds,
      }).biometricsName(),
    ).toBe(name)
  })

  test('doesn’t accept Android’s weak biometrics', async () => {
    const lock = lockWith({ system: 'android', getEnrolledLevelAsync: async () => 2 })
    expect(await lock.authenticate('biometrics', 'Unlock')).toBe('unavailable')
  })
})
