import type { ReactNode } from 'react'
import { QrScannerView } from '../../../modules/qr-scanner'
import { fill } from './fill'

export function AndroidCodeScanner({ onCode }: { onCode: (text: string) => void }): ReactNode {
  return <QrScannerView onCode={({ nativeEvent }) => onCode(nativeEvent.text)} style={fill} />
}
