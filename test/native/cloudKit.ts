import { createEmitter } from '@mortise/core/lib/emitter'
import type {
  CloudItems,
  CloudKitModule,
  CloudReply,
  NewCloudRecord,
} from '@mortise/mobile/modules/cloud-kit'
import { createZone, failure, type Zone } from './cloudKitZone'

const MAX_REQUEST_BYTES = 2_000_000
const RECORD_NAME = /^(?!_)[ -~]{1,255}$/

/** Set in place. A count is used up by the requests or items that it spoils. */
export type CloudKitFaults = {
  offline: boolean
  quotaFull: boolean
  accountUnavailable: boolean
  dropPushes: boolean
  /** Requests refused with a delay to wait. */
  throttled: number
  /** Writes that are applied, but whose answer never comes. */
  lostAcknowledgements: number
  /** Items that fail inside a request that succeeds. */
  failedItems: number
  /** The server may lower this at any time. */
  maxItems: number
  pageSize: number
}

export type CloudKitDevice = {
  module: CloudKitModule
  faults: CloudKitFaults
  /** The name of each call that reached the server. */
  requests: string[]
  /** Null signs out. */
  signIn(user: string | null): void
}

export type CloudKit = {
  connect(user?: string): CloudKitDevice
  records(user?: string): NewCloudRecord[]
  expireTokens(user?: string): void
  /** As deleting the app's data under iCloud in Settings does. */
  purge(user?: string): void
}

type Account = { zones: Map<string, Zone>; purged: Set<string>; subscriptions: Set<Zone> }

/** The Swift module and the service behind it, written from CloudKit's documented limits and errors. */
export function createCloudKit(): CloudKit {
  const accounts = new Map<string, Account>()
  const pushes = createEmitter<{ account: Account; from: CloudKitModule }>()
  let epochs = 0

  function accountOf(user = 'owner'): Account {
    const account = accounts.get(user) ?? {
      zones: new Map(),
      purged: new Set(),
      subscriptions: new Set(),
    }
    accounts.set(user, account)
    return account
  }

  function connect(user: string | null = 'owner'): CloudKitDevice {
    const faults: CloudKitFaults = {
      offline: false,
      quotaFull: false,
      accountUnavailable: false,
      dropPushes: false,
      throttled: 0,
      lostAcknowledgements: 0,
      failedItems: 0,
      maxItems: 400,
      pageSize: 200,
    }
    const events = { onPush: createEmitter(), onAccountChange: createEmitter() }
    const requests: string[] = []
    const spend = (fault: 'throttled' | 'lostAcknowledgements' | 'failedItems'): boolean =>
      faults[fault] > 0 && faults[fault]-- > 0

    async function request<Value>(
      call: string,
      work: (account: Account) => CloudReply<Value>,
    ): Promise<CloudReply<Value>> {
      if (user === null) return failure('notAuthenticated')
      if (faults.accountUnavailable) return failure('accountTemporarilyUnavailable')
      if (faults.offline) return failure('networkUnavailable')
      requests.push(call)
      if (spend('throttled'))
        return { error: { code: 'requestRateLimited', retryAfterSeconds: 2.5 } }
      const reply = work(accountOf(user))
      return /^(create|delete)/.test(call) && spend('lostAcknowledgements')
        ? failure('serverResponseLost')
        : reply
    }

    const inZone = <Value>(
      call: string,
      name: string,
      work: (zone: Zone, account: Account) => CloudReply<Value>,
    ) =>
      request<Value>(call, (account) => {
        const zone = account.zones.get(name)
        if (zone) return work(zone, account)
        const { error } = failure(account.purged.has(name) ? 'userDeletedZone' : 'zoneNotFound')
        return { error: { code: 'partialFailure', inner: [error] } }
      })

    function each<Value>(
      names: string[],
      work: (name: string, index: number) => CloudReply<Value>,
    ): CloudReply<CloudItems<Value>> {
      if (!names.every((name) => RECORD_NAME.test(name)))
        throw new Error('CloudKit crashes on this record name')
      if (names.length > faults.maxItems) return failure('limitExceeded')
      if (new Set(names).size < names.length) return failure('other')
      const replies = names.map((name, index) => [
        name,
        spend('failedItems') ? failure('zoneBusy') : work(name, index),
      ])
      return { value: Object.fromEntries(replies) }
    }

    const modify = (
      call: string,
      name: string,
      work: (zone: Zone) => CloudReply<CloudItems<true>>,
    ) =>
      inZone(call, name, (zone, account) => {
        const reply = work(zone)
        const changed =
          'value' in reply && Object.values(reply.value).some((item) => 'value' in item)
        if (changed && account.subscriptions.has(zone)) pushes.emit({ account, from: module })
        return reply
      })

    const module: CloudKitModule = {
      accountStatus: async () => ({
        value:
          user === null ? 'noAccount' : faults.accountUnavailable ? 'unavailable' : 'available',
      }),
      userId: () => request('userId', () => ({ value: `_${user}` })),
      createZone: (name) =>
        request('createZone', ({ zones, purged }) => {
          purged.delete(name)
          if (!zones.has(name))
            zones.set(
              name,
              createZone(() => ++epochs),
            )
          return { value: true }
        }),
      deleteZone: (name) =>
        inZone('deleteZone', name, (_, { zones }) => {
          zones.delete(name)
          return { value: true }
        }),
      subscribe: (name) =>
        inZone('subscribe', name, (zone, { subscriptions }) => {
          subscriptions.add(zone)
          return { value: true }
        }),
      createRecords: (name, records) =>
        modify('createRecords', name, (zone) => {
          const size = records.reduce(
            (sum, record) => sum + record.name.length + (record.text?.length ?? 0),
            0,
          )
          if (size > MAX_REQUEST_BYTES) return failure('limitExceeded')
          const names = records.map((record) => record.name)
          return each(names, (_, index) =>
            faults.quotaFull ? failure('quotaExceeded') : zone.create(records[index]!),
          )
        }),
      deleteRecords: (name, names) =>
        modify('deleteRecords', name, (zone) => each(names, zone.remove)),
      fetchRecords: (name, names, fields) =>
        inZone('fetchRecords', name, (zone) => each(names, (wanted) => zone.fetch(wanted, fields))),
      fetchChanges: (name, token, fields) =>
        inZone('fetchChanges', name, (zone) => {
          const reply = zone.changes(token, fields, faults.pageSize)
          const records = 'value' in reply ? reply.value.records : {}
          for (const item of Object.keys(records))
            if (spend('failedItems')) records[item] = failure('networkFailure')
          return reply
        }),
      addListener: (event, listener) => ({ remove: events[event].subscribe(listener) }),
    }

    pushes.subscribe(({ account, from }) => {
      const reachable =
        user !== null && account === accountOf(user) && !faults.offline && !faults.dropPushes
      if (reachable && from !== module) events.onPush.emit()
    })

    return {
      module,
      faults,
      requests,
      signIn(next) {
        user = next
        events.onAccountChange.emit()
      },
    }
  }

  return {
    connect,
    records: (user) => Array.from(accountOf(user).zones.values()).flatMap((zone) => zone.records()),
    expireTokens: (user) => accountOf(user).zones.forEach((zone) => zone.expireTokens()),
    purge(user) {
      const { zones, purged } = accountOf(user)
      for (const name of zones.keys()) purged.add(name)
      zones.clear()
    },
  }
}
