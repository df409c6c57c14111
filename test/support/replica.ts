import { createVault, type Vault } from '@mortise/core/app/vault'
import { randomDeviceId } from '@mortise/core/crypto/ids'
import { createVaultKey } from '@mortise/core/crypto/vaultKey'
import { commitsAfter, receiveCommits } from '@mortise/core/db/commits'
import { openVaultDatabase } from '@mortise/core/db/vaultDatabase'
import { openLog } from '@mortise/core/log/log'
import type { SealedCommit } from '@mortise/core/ports/syncStore'
import { createSettings } from '@mortise/core/settings/settings'
import type { VaultContext } from '@mortise/core/vault/context'
import { createManualClock } from '@mortise/dev/standIns/clock'
import { createAccount, newAccountState, newDeviceState } from '@mortise/dev/standIns/device'
import { nodeCrypto } from '@mortise/node/crypto'
import { createTestPlatform } from './platform'

/** An unlocked vault without sync, so that a test decides exactly which commits reach it and when. */
export type Replica = Vault &
  VaultContext & {
    commits(): SealedCommit[]
    receive(commits: readonly SealedCommit[], options?: { pullFinished: boolean }): Promise<void>
  }

let time = Date.UTC(2030, 0, 1)

export function createReplica(name: string, keyByte: number = 1): Replica {
  const clock = { ...createManualClock(), now: () => (time += 1000) }
  const standIns = createAccount(newAccountState()).standIns(newDeviceState(), clock)
  const platform = createTestPlatform(name, standIns, clock)
  const db = openVaultDatabase(platform.databases, 'vault')
  const key = createVaultKey(nodeCrypto, `key-${keyByte}`, new Uint8Array(32).fill(keyByte))
  const log = openLog({
    db,
    key,
    clock,
    crypto: nodeCrypto,
    device: { id: randomDeviceId(nodeCrypto), name },
  })
  const context: VaultContext = {
    platform,
    vaultId: 'vault',
    db,
    key,
    log,
    sync: { store: () => null, request() {}, addLane() {} },
    confirm: async () => true,
    earlierVaults: () => 0,
    logFor: () => log,
    onLock() {},
  }
  return {
    ...context,
    ...createVault(context, createSettings(platform)),
    commits: () => commitsAfter(db, 0, -1),
    async receive(commits, options = { pullFinished: true }) {
      receiveCommits(db, commits)
      await log.index.catchUp(options)
    },
  }
}

export async function exchange(...replicas: Replica[]): Promise<void> {
  const all = replicas.flatMap((replica) => replica.commits())
  for (const replica of replicas) await replica.receive(all)
}
