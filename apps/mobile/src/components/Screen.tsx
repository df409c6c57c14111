import { useNavigation } from '@react-navigation/native'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { column, useIsShort } from '../styles/layout'
import { color, size, space } from '../styles/tokens'
import { IconButton } from './IconButton'
import { Text } from './Text'

type Props = {
  title: string
  subtitle?: string
  /** Drawn before the title, such as a cover. */
  leading?: ReactNode
  /** Icon buttons. Two fit beside a long title on the narrowest phone. */
  actions?: ReactNode
  back?: boolean
  /** For content that spreads past the readable column, so that the header lines up with it. */
  fullWidth?: boolean
  children: ReactNode
}

const LONG_TITLE = 18
/** The header doesn't scroll, so larger text would leave no room for the screen under it. */
const MAX_SCALE = 1.5

/** A header over a body that fills the rest: a `ScrollBody`, a `CardList` or a view of its own. */
export function Screen({
  title,
  subtitle,
  leading,
  actions,
  back = true,
  fullWidth,
  children,
}: Props): ReactNode {
  const navigation = useNavigation()
  const { fontScale } = useWindowDimensions()
  const short = useIsShort()
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View
        style={[styles.header, !fullWidth && column, back && styles.withBack, short && styles.low]}
      >
        {back && <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />}
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={short || title.length * fontScale > LONG_TITLE ? 'heading' : 'title'}
            numberOfLines={short ? 1 : 2}
            maxFontSizeMultiplier={MAX_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="subtitle"
              tone="secondary"
              numberOfLines={short ? 1 : 2}
              maxFontSizeMultiplier={MAX_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: color.canvas },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    padding: space.sm,
    paddingLeft: space.lg,
  },
  low: { minHeight: size.bar, paddingVertical: space.xs },
  withBack: { paddingLeft: space.xs },
  leading: { marginRight: space.md },
  titles: { flex: 1, gap: 1 },
  body: { flex: 1 },
})
