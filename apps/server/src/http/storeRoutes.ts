import { identifier } from '@mortise/core/wire/protocol'
import {
  MAX_PUSH_BYTES,
  MAX_RECORD_BYTES,
  pushRequest,
  recordKey,
  recordKeys,
  vaultHeader,
  type Key,
} from '@mortise/core/wire/store'
import { Hono } from 'hono'
import { findCommit, pullCommits, pushCommits } from '../db/commits'
import { deleteRecords, findRecord, missingRecords, putRecord } from '../db/records'
import { claimVault, eraseVault, headerOf } from '../db/vaults'
import { bodyUpTo, check, readJson, smallBody } from './input'
import type { Services, SignedIn } from './services'

export function storeRoutes({ db, settings, changes, sweeper }: Services): Hono<SignedIn> {
  const quotaBytes = settings.QUOTA_MB * 1024 * 1024

  return new Hono<SignedIn>()
    .get('/vault', (c) => {
      const { vault } = c.var.caller
      return c.json({ account: vault.id, header: headerOf(vault) })
    })
    .put('/vault', smallBody, async (c) =>
      c.json(await claimVault(db, c.var.caller, await readJson(c, vaultHeader))),
    )
    .delete('/vault', async (c) => {
      await eraseVault(db, c.var.caller)
      sweeper.wake()
      return c.body(null, 204)
    })
    .get('/changes', async (c) => {
      const { vault } = c.var.caller
      const upToDate = c.req.query('seen') === vault.mark
      return c.json({ mark: upToDate ? await changes.next(vault, c.req.raw.signal) : vault.mark })
    })
    .post('/commits', bodyUpTo(MAX_PUSH_BYTES), async (c) => {
      const { commits } = await readJson(c, pushRequest)
      await pushCommits(db, c.var.caller, commits, quotaBytes)
      return c.body(null, 204)
    })
    .get('/commits', async (c) =>
      c.json(await pullCommits(db, c.var.caller.vault, c.req.query('since'))),
    )
    .get('/commits/:id', async (c) => {
      const commit = await findCommit(db, c.var.caller.vault, check(identifier, c.req.param('id')))
      return commit ? c.json(commit) : c.body(null, 204)
    })
    .put('/records/:entityId/:index', bodyUpTo(MAX_RECORD_BYTES), async (c) => {
      const record = { ...keyOf(c.req.param()), bytes: Buffer.from(await c.req.arrayBuffer()) }
      await putRecord(db, c.var.caller, record, quotaBytes)
      return c.body(null, 204)
    })
    .get('/records/:entityId/:index', async (c) => {
      const bytes = await findRecord(db, c.var.caller.vault, keyOf(c.req.param()))
      if (!bytes) return c.body(null, 204)
      return c.body(new Uint8Array(bytes), 200, { 'content-type': 'application/octet-stream' })
    })
    .post('/records/missing', smallBody, async (c) => {
      const { keys } = await readJson(c, recordKeys)
      return c.json({ keys: await missingRecords(db, c.var.caller.vault, keys) })
    })
    .post('/records/delete', smallBody, async (c) => {
      const { keys } = await readJson(c, recordKeys)
      await deleteRecords(db, c.var.caller, keys)
      return c.body(null, 204)
    })
}

function keyOf({ entityId, index }: { entityId: string; index: string }): Key {
  return check(recordKey, { entityId, index: Number(index) })
}
