import type { Item } from '@mortise/core/log/item'
import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Notice } from '../../components/Notice'
import { Pills } from '../../components/Pill'
import { SecretText } from '../../components/SecretText'
import { Text } from '../../components/Text'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { color, radius, space } from '../../styles/tokens'
import { JwtClaims } from './JwtClaims'
import { TokenExpiryChip } from './TokenExpiryChip'

/** Under its row, at the card's full width. The value is decrypted only while this is mounted. */
export function RevealedValue({
  secret: { id, projectId, values },
}: {
  secret: Item<'secret'>
}): ReactNode {
  const revealed = useQuery((vault) => vault.secrets.reveal(id), [id], { itemId: id })
  const { navigate } = useNavigation()
  const { write } = useWrite()

  if (!revealed) {
    return (
      <View style={styles.panel}>
        <Notice
          tone="danger"
          title="This value is unreadable"
          message="Earlier versions are in History."
          actions={[
            {
              label: 'Open History',
              onPress: () => navigate('History', { projectId, itemId: id }),
            },
          ]}
        />
      </View>
    )
  }
  return (
    <View style={styles.panel}>
      <View style={styles.well}>
        <SecretText value={revealed.value} />
      </View>
      {revealed.notices.length > 0 && (
        <Text variant="caption" tone="warning">
          {revealed.notices.join(' ')}
        </Text>
      )}
      {revealed.jwt && (
        <View>
          <JwtClaims jwt={revealed.jwt} />
          <Pills>
            <TokenExpiryChip
              suggested={revealed.suggestedExpiry}
              current={values.expiresAt}
              onAccept={(expiresAt) =>
                write(({ secrets }) => secrets.save(secrets.open(id), { expiresAt }))
              }
            />
          </Pills>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  well: { padding: space.md, borderRadius: radius.card, backgroundColor: color.canvas },
})
