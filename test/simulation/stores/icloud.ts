import { createIcloudStore } from '@mortise/mobile/src/native/icloud/icloudStore'
import { nodeCrypto } from '@mortise/node/crypto'
import { createCloudKit } from '../../native/cloudKit'
import type { StoreKind } from './store'

const UPSETS = [
  ['pageSize', 'short pages'],
  ['maxItems', 'lowered batch limit'],
  ['failedItems', 'failed records'],
  ['throttled', 'throttling'],
  ['lostAcknowledgements', 'lost server response'],
] as const

/** The production adapter, over the stand-in for its Swift module. */
export const icloudStores: StoreKind = {
  async create() {
    const cloudKit = createCloudKit()
    return {
      connect() {
        const { module, faults } = cloudKit.connect()
        return {
          store: createIcloudStore(module, nodeCrypto),
          upset(random) {
            const [fault, name] = random.pick(UPSETS)
            faults[fault] = random.between(1, 4)
            faults.dropPushes = random.chance(0.3)
            return name
          },
        }
      },
      mark: async () => async () => {
        cloudKit.expireTokens()
        return 'tokens expired'
      },
    }
  },
}
