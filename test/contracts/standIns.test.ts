import { createManualClock, createRunningClock } from '@mortise/dev/standIns/clock'
import { createAccount, newAccountState, newDeviceState } from '@mortise/dev/standIns/device'
import { clipboardContract } from './clipboard'
import { clockContract, networkContract, preferencesContract, presenceContract } from './device'
import { diskContract, scratchContract } from './disk'
import { keyStoreContract, syncedKeyStoreContract } from './keyStore'
import { lockContract } from './lock'

function newDevice(account = createAccount(newAccountState())) {
  const [state, clock] = [newDeviceState(), createManualClock()]
  return { ...account.standIns(state, clock), account, state, clock }
}

describe('disk', () => {
  diskContract(() => newDevice().disk)
})
describe('scratch', () => {
  scratchContract(() => {
    const { scratch } = newDevice()
    return { scratch, count: () => scratch.uris().length }
  })
})
describe('key store', () => {
  keyStoreContract(() => {
    const { keyStore, state } = newDevice()
    return { store: keyStore, lockDevice: () => (state.keychain.failing = true) }
  })
  syncedKeyStoreContract(() => {
    const { keyStore, account } = newDevice()
    return [keyStore, newDevice(account).keyStore]
  })
})
describe('lock', () => {
  lockContract(({ enrolled, answer }) => {
    const { lock, state } = newDevice()
    if (enrolled !== 'biometrics') state.lock.biometricsName = null
    state.lock.answers = {
      biometrics: answer,
      passcode: enrolled === 'nothing' ? 'unavailable' : answer,
    }
    return lock
  })
})
describe('clipboard', () => {
  clipboardContract(() => {
    const { clipboard, clock, state } = newDevice()
    const hide = () => (state.clipboard.wontSay = true)
    return {
      clipboard,
      copyFromAnotherApp: clipboard.copyFromAnotherApp,
      wait: clock.suspend,
      hide,
    }
  })
})
describe('device', () => {
  preferencesContract(() => newDevice().preferences)
  presenceContract(() => newDevice().presence)
  networkContract(() => newDevice().network)
  clockContract(createRunningClock)
})
