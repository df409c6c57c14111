import Search from 'lucide-react-native/icons/search'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { BarPill } from '../../components/FloatingBar'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { Touchable } from '../../components/Touchable'
import { radius, space } from '../../styles/tokens'

/** The way to Search, for a `FloatingBar`. */
export function SearchPill({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <BarPill>
      <Touchable onPress={onPress} style={styles.button}>
        <Icon icon={Search} />
        <Text tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          Search
        </Text>
      </Touchable>
    </BarPill>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.bar - space.xs,
  },
})
