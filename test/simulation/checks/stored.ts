import { openLog } from '@mortise/core/log/log'
import type { Database } from '@mortise/core/ports/database'
import { loadKey } from '@mortise/core/setup/keys'
import { count } from '../tally'
import type { Turn } from '../turn'
import { mustEqual } from '../violation'
import { mustBeSealed } from './plaintext'

/** Stops the app, and looks at what it has left on the device. */
export async function checkStored({ device, tally }: Turn): Promise<void> {
  device.kill()
  for (const bytes of [...device.images(), ...device.faults.disk.files.values()])
    mustBeSealed(`The storage of ${device.name}`, bytes)

  const db = device.database()
  const live = indexOf(db)
  const key = (await loadKey(device.platform, device.record().current!.header))!
  openLog({ ...device.platform, db, key, device: { id: '', name: '' } }).index.rebuild()
  mustEqual(`The live index of ${device.name}, against a rebuilt one`, live, indexOf(db))
  count(tally.checked, 'indexes rebuilt')
}

function indexOf(db: Database): object {
  const [frontier] = db.all<{ value: string }>("SELECT value FROM meta WHERE name = 'frontier'")
  const { tips = [], gaps = [] } = JSON.parse(frontier?.value ?? '{}') as Record<string, string[]>
  return {
    tips: tips.sort(),
    gaps: gaps.sort(),
    items: db
      .all<{ heads: string }>('SELECT * FROM items ORDER BY id')
      .map((row) => ({ ...row, heads: JSON.parse(row.heads) as unknown })),
    versions: db.all('SELECT * FROM versions'),
    tallies: db.all('SELECT * FROM tallies'),
    held: db.all('SELECT * FROM held'),
  }
}
