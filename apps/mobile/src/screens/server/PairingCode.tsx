import type { PairingOffer } from '@mortise/core/server/pairing'
import { storeName } from '@mortise/core/sync/places'
import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { CopyButton } from '../../components/CopyButton'
import { Group } from '../../components/Group'
import { Row } from '../../components/Row'
import { SecretText } from '../../components/SecretText'
import { Text } from '../../components/Text'
import { useCopy } from '../../hooks/useCopy'
import { useNow } from '../../hooks/useNow'
import { minutesAndSeconds } from '../../lib/wording'
import { useIsShort } from '../../styles/layout'
import { space } from '../../styles/tokens'
import { QrCode } from './QrCode'

type Props = { offer: PairingOffer; onEnd: Parameters<PairingOffer['watch']>[0] }

export function PairingCode({ offer, onEnd }: Props): ReactNode {
  const copy = useCopy()
  const sideways = useIsShort()
  const { address, code } = offer
  const inTwoLines = code.replace(/^(.{19})-/, '$1\n')
  useEffect(() => offer.watch(onEnd), [offer, onEnd])
  const qr = <QrCode text={offer.qr} label="Pairing QR code" />
  return (
    <View style={styles.beside}>
      {sideways && <View>{qr}</View>}
      <View style={styles.details}>
        <Text variant="body" tone="secondary" centered>
          On your other device, choose “Use your own server”, then scan this or type it in.
        </Text>
        {!sideways && qr}
        <Group footer="It works once, and stops working when you leave this screen.">
          <Row label="Server" value={storeName({ kind: 'server', address })} />
          <Row
            label="Pairing code"
            detail={<SecretText value={inTwoLines} />}
            actions={
              <CopyButton what="the pairing code" onPress={() => copy('the pairing code', code)} />
            }
          />
          <TimeLeft until={offer.expiresAt} />
        </Group>
      </View>
    </View>
  )
}

function TimeLeft({ until }: { until: number }): ReactNode {
  const now = useNow(1000)
  const seconds = Math.max(0, Math.ceil((until - now) / 1000))
  return <Row label="Time left" value={minutesAndSeconds(seconds)} />
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row', gap: space.md },
  details: { flex: 1, gap: space.lg },
})
