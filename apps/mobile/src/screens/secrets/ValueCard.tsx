import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CopyButton } from '../../components/CopyButton'
import { Group } from '../../components/Group'
import { RevealButton } from '../../components/RevealButton'
import { SecretText } from '../../components/SecretText'
import { useCopy } from '../../hooks/useCopy'
import { space } from '../../styles/tokens'

type Props = {
  label: string
  value: string
  revealed: boolean
  onReveal: (revealed: boolean) => void
  footer?: string
}

/** A value to look at or copy, and not to type in. */
export function ValueCard({ label, value, revealed, onReveal, footer }: Props): ReactNode {
  const copy = useCopy()
  const what = label.toLowerCase()
  return (
    <Group title={label} footer={footer}>
      <View style={styles.card}>
        <View style={styles.value}>
          <SecretText value={revealed ? value : null} />
        </View>
        <RevealButton what={what} revealed={revealed} onChange={onReveal} />
        <CopyButton what={what} onPress={() => copy(`the ${what}`, value)} />
      </View>
    </Group>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.xs },
  value: { flex: 1, alignSelf: 'center', padding: space.md, paddingRight: 0 },
})
