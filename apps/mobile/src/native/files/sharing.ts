import { MortiseError } from '@mortise/core/lib/errors'
import type { AppPresence, Sharing } from '@mortise/core/ports/device'
import type * as Incoming from 'expo-sharing'
import { whenInForeground } from '../presence'
import type { Copy, Receive } from './scratch'

type SharingModules = {
  share: {
    open(options: {
      url: string
      type: string
      failOnCancel: boolean
    }): Promise<{ success: boolean }>
  }
  incoming: Pick<
    typeof Incoming,
    'getSharedPayloads' | 'getResolvedSharedPayloadsAsync' | 'clearSharedPayloads'
  >
  linking: { openURL(url: string): Promise<unknown> }
}

export function createSharing(
  { share, incoming, linking }: SharingModules,
  receive: Receive,
  presence: AppPresence,
): Sharing {
  let taking = false

  async function incomingCopies(): Promise<Copy[]> {
    const payloads = incoming.getSharedPayloads()
    if (payloads.some(({ shareType }) => shareType === 'url')) {
      // Resolving would request the address. Only iOS mixes files with one, and has copied them already.
      return payloads
        .filter(({ shareType }) => shareType !== 'url' && shareType !== 'text')
        .map(({ value }) => ({ uri: value, name: decodeURIComponent(value.replace(/.*\//, '')) }))
    }
    return (await incoming.getResolvedSharedPayloadsAsync()).flatMap(
      ({ contentUri, originalName }) =>
        contentUri ? [{ uri: contentUri, name: originalName ?? 'Shared file' }] : [],
    )
  }

  return {
    async shareFile({ uri, mime }) {
      const { success } = await share.open({ url: uri, type: mime, failOnCancel: false })
      // Android answers once an app is chosen, which is before that app has read the file.
      await whenInForeground(presence)
      return success
    },
    async openUrl(url) {
      await linking.openURL(url).catch(() => {
        // The system's message repeats the address, which may hold a token.
        throw new MortiseError('invalid', 'No app on this device can open that link.')
      })
    },
    async takeIncoming() {
      if (taking || incoming.getSharedPayloads().length === 0) return []
      taking = true
      try {
        return await receive(incomingCopies)
      } finally {
        // This deletes the library's copies too, so it comes after they have been moved.
        incoming.clearSharedPayloads()
        taking = false
      }
    },
  }
}
