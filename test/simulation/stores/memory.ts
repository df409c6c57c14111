import { createCloud } from '@mortise/dev/standIns/cloud'
import { newCloudFaults } from '@mortise/dev/standIns/cloudConnection'
import type { StoreKind } from './store'

export const memoryStores: StoreKind = {
  async create() {
    const cloud = createCloud()
    return {
      connect() {
        const faults = newCloudFaults()
        return {
          store: cloud.connect(faults),
          upset(random) {
            faults.pageSize = random.between(2, 6)
            faults.silent = random.chance(0.3)
            faults.reorderPages = random.chance(0.6)
            faults.repeatPages = !faults.reorderPages || random.chance(0.5)
            return faults.reorderPages ? 'reordered pages' : 'repeated pages'
          },
        }
      },
      async mark() {
        const snapshot = cloud.snapshot()
        return async () => {
          cloud.rollBack(snapshot)
          return 'store rolled back'
        }
      },
    }
  },
}
