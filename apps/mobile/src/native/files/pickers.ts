import { MortiseError } from '@mortise/core/lib/errors'
import type { Pickers } from '@mortise/core/ports/device'
import type { getDocumentAsync } from 'expo-document-picker'
import type { launchImageLibrary } from 'react-native-image-picker'
import type { Receive } from './scratch'

type PickerModules = {
  getDocumentAsync: typeof getDocumentAsync
  launchImageLibrary: typeof launchImageLibrary
}

/** On iOS the library names each photo with a UUID. */
const GENERATED_NAME = /^[0-9A-F-]{36}(?=\.)/

export function createPickers(modules: PickerModules, receive: Receive): Pickers {
  return {
    documents: ({ multiple }) =>
      receive(async () => {
        const { assets } = await modules.getDocumentAsync({ multiple, copyToCacheDirectory: true })
        return assets ?? []
      }),
    photos: ({ multiple }) =>
      receive(async () => {
        const { assets = [], errorCode } = await modules.launchImageLibrary({
          mediaType: 'photo',
          selectionLimit: multiple ? 0 : 1,
        })
        if (errorCode)
          throw new MortiseError(
            'unreadable',
            'The photo library couldn’t hand that over. Try again.',
          )
        return assets.flatMap(({ uri, fileName = 'Photo.jpg' }, index) =>
          uri ? [{ uri, name: fileName.replace(GENERATED_NAME, `Photo ${index + 1}`) }] : [],
        )
      }),
  }
}
