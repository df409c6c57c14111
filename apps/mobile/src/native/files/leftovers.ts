import type { DeviceInfo } from '@mortise/core/ports/device'
import type { FileSystem } from './fileSystem'

/** In the cache: expo-camera, expo-document-picker, expo-image-manipulator, expo-sharing and the image picker. */
const COPIES = /^(Camera|DocumentPicker|ImageManipulator|expo-sharing|rn_image_picker_lib_temp_.*)$/

/** Everywhere that a library or the system may have left a plaintext copy. */
export async function findLeftovers(
  files: FileSystem,
  system: DeviceInfo['system'],
): Promise<string[]> {
  const cached = (await files.list(files.cache))
    .filter((name) => COPIES.test(name))
    .map((name) => `${files.cache}/${name}`)
  if (system === 'android') return cached
  // Both pickers and the scanner write here, under names of their own choosing.
  const tmp = files.documents.replace(/[^/]+$/, 'tmp')
  return [...cached, ...(await files.list(tmp)).map((name) => `${tmp}/${name}`)]
}
