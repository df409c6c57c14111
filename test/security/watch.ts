import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import type { Crypto } from '@mortise/core/ports/crypto'
import type { Platform } from '@mortise/core/ports/platform'
import { createFileDatabases } from '@mortise/node/databases'
import { cheapCrypto } from '../backup/support'
import type { DeviceOptions, TestDevice } from '../support/device'
import type { World } from '../support/world'
import { bytesOf, MARKER, reveals } from './marker'

/** These exist to be handed plaintext, or are read from the disk. A new port is watched until it is named here. */
const UNTAPPED: (keyof Platform)[] = [
  'clipboard',
  'crypto',
  'databases',
  'images',
  'scratch',
  'sharing',
]

type Sealing = { key: Buffer; nonce: string; place: string; marked: boolean }

/** Keeps all that its devices ever store, send or report, also what they delete again. */
export type Watch = {
  launch(world: World, options?: DeviceOptions): Promise<TestDevice>
  record(place: string, value: unknown): void
  /** Adds the databases, their write-ahead logs and the scratch files, as they are now. */
  readDisks(): void
  placesThatReveal(secret: string | Uint8Array): string[]
  sealings: Sealing[]
  requested: string[]
  reported: unknown[]
  stop(): void
}

export function startWatch(): Watch {
  const files = new Map<string, Buffer[]>()
  const places = new Map<string, unknown[]>([['databases', [files]]])
  const folders = new Map<TestDevice, string>()
  const sealings: Sealing[] = []
  const requested: string[] = []
  const reported: unknown[] = []

  const record: Watch['record'] = (place, value) => {
    if (!places.has(place)) places.set(place, [])
    places.get(place)!.push(Buffer.concat(bytesOf(value)))
  }

  function tap(name: string, port: Record<string, unknown>): void {
    for (const [method, call] of Object.entries(port)) {
      if (typeof call !== 'function') continue
      port[method] = (...args: unknown[]) => {
        record(name, args)
        return call(...args)
      }
    }
  }

  const crypto: Crypto = {
    ...cheapCrypto,
    cipher(key) {
      const { seal, open } = cheapCrypto.cipher(key)
      return {
        open,
        seal(nonce, place, plain) {
          sealings.push({
            key: Buffer.from(key),
            nonce: crypto.toHex(nonce),
            place: crypto.decodeUtf8(place),
            marked: reveals(plain),
          })
          return seal(nonce, place, plain)
        },
      }
    },
  }

  const consoles = (['debug', 'error', 'info', 'log', 'warn'] as const).map((level) =>
    jest.spyOn(console, level).mockImplementation((...args) => record('console', args)),
  )

  return {
    record,
    sealings,
    requested,
    reported,
    async launch(world, options) {
      const folder = mkdtempSync(join(tmpdir(), 'mortise-'))
      const device = world.device(`${MARKER}’s phone`, {
        crypto,
        databases: createFileDatabases(folder),
        reportError: (error) => void reported.push(error),
        fetch(url, init) {
          requested.push(url)
          record('fetch', [url, init.headers, init.body])
          return fetch(url, init)
        },
        ...options,
      })
      for (const [name, port] of Object.entries(device.platform)) {
        if (port && !UNTAPPED.includes(name as keyof Platform))
          tap(name, port as Record<string, unknown>)
      }
      folders.set(device, folder)
      await device.launch()
      return device
    },
    readDisks() {
      for (const [{ scratch }, folder] of folders) {
        for (const name of readdirSync(folder)) {
          const path = join(folder, name)
          const bytes = readFileSync(path)
          const versions = files.get(path) ?? []
          // A log that has only grown stands for its earlier self, which keeps the search short.
          const last = versions.at(-1)
          if (last?.equals(bytes.subarray(0, last.length))) versions.pop()
          files.set(path, [...versions, bytes])
        }
        for (const uri of scratch.uris()) record('scratch', [uri, scratch.bytesAt(uri)])
      }
    },
    placesThatReveal: (secret) =>
      Array.from(places.keys())
        .filter((place) => reveals(places.get(place), secret))
        .sort(),
    stop() {
      for (const spy of consoles) spy.mockRestore()
      for (const [device, folder] of folders) {
        device.kill()
        rmSync(folder, { recursive: true })
      }
    },
  }
}
