import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout } from 'node:timers/promises'
import { createFileDatabases } from '@mortise/node/databases'
import { createFileDisk } from '@mortise/node/disk'
import { createFileScratch } from '@mortise/node/scratch'
import type { TestDevice } from '../support/device'
import { createWorld } from '../support/world'
import { MB, projectOf } from './support'

const MARK = 'quarterly-signing-plan'

let folder: string
let phone: TestDevice

/** Real files answer in their own time. */
async function eventually(check: () => void) {
  for (let tries = 1000; ; tries--) {
    try {
      return check()
    } catch (error) {
      if (tries === 0) throw error
      await setTimeout(10)
    }
  }
}

function filesWithPlaintext() {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' }).filter((name) => {
    const path = join(folder, name)
    return name.includes(MARK) || (statSync(path).isFile() && readFileSync(path).includes(MARK))
  })
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'mortise-'))
  phone = await createWorld().launch('Phone', {
    databases: createFileDatabases(join(folder, 'databases')),
    disk: createFileDisk(join(folder, 'disk')),
    scratch: createFileScratch(join(folder, 'scratch')),
  })
  await eventually(() => phone.vault)
})

afterEach(() => {
  phone.kill()
  rmSync(folder, { recursive: true })
})

it.each(['close', 'lock', 'kill and relaunch'] as const)(
  'leaves no plaintext on disk after a %s',
  async (ending) => {
    const picked = await phone.platform.scratch.create(`${MARK}.pdf`)
    await picked.append(Buffer.concat([Buffer.from('%PDF-1.7\n'), Buffer.alloc(2 * MB, MARK)]))
    const { added } = await phone.vault.files.add(await projectOf(phone), [picked])
    expect(filesWithPlaintext()).toEqual([])

    const view = await phone.vault.files.view(added[0]!.id)
    expect(filesWithPlaintext()).toHaveLength(1)
    await { close: view.close, lock: phone.app.lock, 'kill and relaunch': phone.launch }[ending]()
    await eventually(() => expect(filesWithPlaintext()).toEqual([]))
  },
)
