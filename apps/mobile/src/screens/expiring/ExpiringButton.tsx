import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import { color, ink, radius, space } from '../../styles/tokens'
import { badgeLook, badgeSummary } from './badge'
import { useExpiryBadges } from './useExpiry'

export function ExpiringButton({ onPress }: { onPress: () => void }): ReactNode {
  const badge = useExpiryBadges()
  const due = badge.expired + badge.soon
  return (
    <View>
      <IconButton
        icon={CalendarClock}
        label={due > 0 ? `Expiring: ${badgeSummary(badge)}` : 'Expiring'}
        onPress={onPress}
      />
      {due > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: ink[badgeLook(badge).tone] }]}>
          <Text variant="small" centered allowFontScaling={false} style={styles.count}>
            {due > 99 ? '99+' : due}
          </Text>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    minWidth: 18,
    height: 18,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  count: { color: color.canvas },
})
