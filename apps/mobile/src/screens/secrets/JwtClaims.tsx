import { countOf } from '@mortise/core/lib/words'
import type { Jwt } from '@mortise/formats/jwt'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { dateAndTime } from '../../lib/wording'
import { color, radius, space } from '../../styles/tokens'

const CLAIMS_AT_MOST = 40

export function JwtClaims({ jwt: { algorithm, claims } }: { jwt: Jwt }): ReactNode {
  const more = claims.length - CLAIMS_AT_MOST
  return (
    <View style={styles.card}>
      <Text variant="subtitle" numberOfLines={2}>{`JSON Web Token · ${algorithm}`}</Text>
      {claims.slice(0, CLAIMS_AT_MOST).map(({ name, label, text, at }) => (
        <View key={name} accessible style={styles.claim}>
          <Text variant="caption" tone="secondary" numberOfLines={3} style={styles.label}>
            {label}
          </Text>
          <Text variant="caption" numberOfLines={6} style={styles.text}>
            {at === null ? text : dateAndTime(at)}
          </Text>
        </View>
      ))}
      <Text variant="caption" tone="secondary">
        {more > 0 && `And ${countOf(more, 'more claim')}. `}
        This is what the token says. Its signature isn’t checked.
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
  },
  claim: { flexDirection: 'row', gap: space.md },
  label: { flex: 1, minWidth: 0 },
  text: { flex: 2.5, minWidth: 0 },
})
