import type { LockScreen as Lock } from '@mortise/core/session/gate'
import LockOpen from 'lucide-react-native/icons/lock-open'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { Drawing } from '../../components/Drawing'
import { Interstitial } from '../../components/Interstitial'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { useBarOffset } from '../../styles/layout'
import { size, space } from '../../styles/tokens'
import { BlankShield } from './BlankShield'

export function LockScreen({ lock }: { lock: Lock }): ReactNode {
  const app = useApp()
  const { run } = useAction()
  const bottom = useBarOffset()
  const unlock = (): void => run(app.unlock)
  const passcode = app.device.system === 'ios' ? 'passcode' : 'screen lock'

  if (lock.method === 'none') {
    return (
      <Interstitial
        picture={<Drawing pose="askew" icon={LockOpen} />}
        title={`This device has no ${passcode}`}
        message={`Anyone who holds it can open your vault. Set a ${passcode} in the device’s settings, and Mortise will ask for it from then on.`}
        actions={<Button label="Open anyway" kind="secondary" onPress={unlock} />}
      />
    )
  }

  const means = (lock.method === 'biometrics' && lock.biometricsName) || `your ${passcode}`
  const hint = `${lock.failed ? 'Not recognised. ' : ''}Tap to unlock with ${means}`
  return (
    <View style={styles.screen}>
      <Touchable
        aria-label="Unlock"
        accessibilityHint={hint}
        feedback="fade"
        onPress={unlock}
        style={[styles.shield, { paddingBottom: bottom + size.bar }]}
      >
        <BlankShield label="Mortise is locked" />
        {!lock.prompting && (
          <Text variant="body" tone="secondary" centered>
            {hint}
          </Text>
        )}
      </Touchable>
      {lock.failed && lock.method === 'biometrics' && (
        <Button
          label={`Use ${passcode}`}
          kind="plain"
          onPress={() => run(app.unlockWithPasscode)}
          style={[styles.fallback, { bottom }]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  shield: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.xl,
  },
  fallback: { position: 'absolute', alignSelf: 'center' },
})
