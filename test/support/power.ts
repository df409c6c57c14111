import { diskFull, MortiseError } from '@mortise/core/lib/errors'
import type { Database } from '@mortise/core/ports/database'
import type { Platform } from '@mortise/core/ports/platform'

/** One launch of an app, which can be killed between any two writes. */
export type Power = {
  dead: boolean
  /** The launch dies instead of making the write after this many. */
  writesLeft: number
  /** The disk is full for the write after this many, and stays so. */
  roomLeft?: number
}

const WRITES = new Set([
  'write',
  'remove',
  'set',
  'create',
  'forget',
  'setDeviceItem',
  'claim',
  'push',
  'deleteRecords',
  'erase',
])

/**
 * The platform as one launch sees it. Once that is dead no call has any effect: those that are
 * awaited never answer, and the database throws. A full disk fails the database's writes too.
 */
export function onPower(platform: Platform, power: Power, disk: { full: boolean }): Platform {
  function survives(isWrite: boolean): boolean {
    if (isWrite && power.writesLeft-- <= 0) power.dead = true
    if (isWrite && power.roomLeft !== undefined && power.roomLeft-- === 0) disk.full = true
    return !power.dead
  }

  function wired<Port extends object>(port: Port): Port {
    const methods = port as Record<string, (...args: unknown[]) => unknown>
    const wire =
      (name: string) =>
      (...args: unknown[]) =>
        name === 'watch' || survives(WRITES.has(name))
          ? methods[name]!(...args)
          : new Promise(() => {})
    return Object.fromEntries(Object.keys(port).map((name) => [name, wire(name)])) as Port
  }

  function need(isWrite: boolean): void {
    if (!survives(isWrite)) throw new MortiseError<'killed'>('killed', 'The app was killed.')
  }

  function wiredDatabase(db: Database): Database {
    function before(sql: string, rows: number = 1): Database {
      const isWrite = rows > 0 && !/^\s*(SELECT|PRAGMA|EXPLAIN)/.test(sql)
      need(isWrite)
      if (isWrite && disk.full) throw diskFull()
      return db
    }
    return {
      exec: (sql) => before(sql).exec(sql),
      run: (sql, params) => before(sql).run(sql, params),
      runEach: (sql, rows) => before(sql, rows.length).runEach(sql, rows),
      all: (sql, params) => before(sql).all(sql, params),
      transaction: (work) => before('BEGIN', 0).transaction(work),
      close: () => db.close(),
    }
  }

  const { databases } = platform
  return {
    ...platform,
    disk: wired(platform.disk),
    keyStore: wired(platform.keyStore),
    preferences: wired(platform.preferences),
    cloud: platform.cloud && wired(platform.cloud),
    fetch: (url, init) => (power.dead ? new Promise(() => {}) : platform.fetch(url, init)),
    scratch: {
      create: (name) => platform.scratch.create(name),
      sweep: async (keep) => (power.dead ? undefined : platform.scratch.sweep(keep)),
    },
    databases: {
      openImage: databases.openImage,
      open(name) {
        need(false)
        return wiredDatabase(databases.open(name))
      },
      remove(name) {
        need(true)
        databases.remove(name)
      },
    },
    reportError: (error) => (power.dead ? undefined : platform.reportError(error)),
  }
}
