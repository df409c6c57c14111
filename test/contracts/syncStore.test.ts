import { createCloud } from '@mortise/dev/standIns/cloud'
import { newCloudFaults } from '@mortise/dev/standIns/cloudConnection'
import { syncStoreContract } from './syncStore'

const cloudWith = (faults) => () => {
  const cloud = createCloud()
  const connect = () => cloud.connect({ ...newCloudFaults(), ...faults })
  return { store: connect(), another: connect }
}

syncStoreContract('The in-memory cloud', cloudWith({}))

syncStoreContract(
  'The in-memory cloud with repeated and reordered pages',
  cloudWith({ pageSize: 7, repeatPages: true, reorderPages: true }),
)
