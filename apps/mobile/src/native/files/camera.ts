import type { CameraAccess } from '@mortise/core/ports/device'
import type { PageScannerModule } from '../../../modules/page-scanner'
import type { Receive } from './scratch'

export function createCamera(
  camera: { requestCameraPermissionsAsync(): Promise<{ granted: boolean }> },
  scanner: PageScannerModule | null,
  receive: Receive,
): CameraAccess {
  return {
    request: async () => (await camera.requestCameraPermissionsAsync()).granted,
    scanPages: scanner?.isSupported
      ? () =>
          receive(async () =>
            (await scanner.scan()).map((uri, index) => ({ uri, name: `Page ${index + 1}.jpg` })),
          )
      : null,
  }
}
