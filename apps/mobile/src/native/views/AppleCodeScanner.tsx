import { CameraView } from 'expo-camera'
import type { ReactNode } from 'react'
import { fill } from './fill'

/** iOS reads QR codes itself, so this works with expo-camera's barcode libraries left out. */
export function AppleCodeScanner({ onCode }: { onCode: (text: string) => void }): ReactNode {
  return (
    <CameraView
      mute
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onCode(data)}
      style={fill}
    />
  )
}
