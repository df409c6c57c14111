import { readPairingQr } from '@mortise/core/server/pairingCode'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useState, type ReactNode } from 'react'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { FailureNotice } from '../../components/FailureNotice'
import { Text } from '../../components/Text'
import { useAction } from '../../hooks/useAction'
import { useApp, useDeviceViews } from '../../hooks/useApp'
import { failureMessage } from '../../lib/wording'
import { color, ink, radius, space } from '../../styles/tokens'

type Props = { onScanned: (pairing: { address: string; code: string }) => void }

const NO_CAMERA = 'Mortise can’t use the camera. Allow it in the Settings app, or type the code.'

export function PairingScanner({ onScanned }: Props): ReactNode {
  const { camera } = useApp().device
  const { CodeScanner } = useDeviceViews()
  const { run } = useAction()
  const [scanning, setScanning] = useState(false)
  const [trouble, setTrouble] = useState<string | null>(null)

  function start(): void {
    Keyboard.dismiss()
    run(camera.request, (allowed) => {
      setScanning(allowed)
      setTrouble(allowed ? null : NO_CAMERA)
    })
  }

  function onCode(text: string): void {
    try {
      onScanned(readPairingQr(text))
      stop()
    } catch (error) {
      setTrouble(failureMessage(error))
    }
  }

  function stop(): void {
    setScanning(false)
    setTrouble(null)
  }

  return (
    <View style={styles.scanner}>
      {scanning && (
        <>
          <View style={styles.viewfinder}>
            <CodeScanner onCode={onCode} />
            <View style={styles.target} />
          </View>
          <Text variant="caption" tone="secondary" centered>
            Point the camera at the code on your other device.
          </Text>
        </>
      )}
      {trouble !== null && <FailureNotice title="Nothing scanned" message={trouble} />}
      <Button
        kind="secondary"
        icon={ScanLine}
        label={scanning ? 'Stop scanning' : 'Scan the QR code'}
        onPress={scanning ? stop : start}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  scanner: { gap: space.md },
  viewfinder: {
    width: 260,
    height: 260,
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: color.panel,
  },
  target: {
    position: 'absolute',
    inset: space.xxl,
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: ink.onFill,
  },
})
