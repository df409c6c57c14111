import type { Network } from '@mortise/core/ports/device'

type NetInfoModule = {
  configure(options: { reachabilityShouldRun(): boolean }): void
  addEventListener(listener: (state: { isConnected: boolean | null }) => void): () => void
}

export function createNetwork(netInfo: NetInfoModule): Network {
  // By default netinfo polls one of Google's addresses.
  netInfo.configure({ reachabilityShouldRun: () => false })
  return {
    // An unknown state counts as online: trying is how to find out.
    subscribe: (listener) =>
      netInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  }
}
