import { statusOf } from '@mortise/core/expiry/status'
import CalendarCheck from 'lucide-react-native/icons/calendar-check'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Text } from '../../components/Text'
import { useNow } from '../../hooks/useNow'
import { shortDate } from '../../lib/wording'
import { color, ink, radius, space } from '../../styles/tokens'

type Props = { title: string; subtitle: string; from: number | null; until: number }

const LOOKS = {
  later: { tone: 'success', icon: CalendarCheck },
  soon: { tone: 'warning', icon: CalendarClock },
  expired: { tone: 'danger', icon: CalendarX },
} as const

/** The head of a certificate or profile: what it is, and how much of its life is left. */
export function ValidityCard({ title, subtitle, from, until }: Props): ReactNode {
  const now = useNow()
  const status = statusOf(until, now)
  const early = from !== null && now < from
  const { tone, icon } = LOOKS[early ? 'soon' : status.state]
  return (
    <View style={styles.card}>
      <Text role="heading" aria-level={2} variant="heading" numberOfLines={4}>
        {title}
      </Text>
      <Text variant="caption" tone="secondary" numberOfLines={4}>
        {subtitle}
      </Text>
      <View style={styles.status}>
        <Icon icon={icon} tone={tone} size={18} />
        <Text variant="strong" tone={tone} style={styles.shrink}>
          {early ? 'Not valid yet' : status.label}
        </Text>
      </View>
      {from !== null && (
        <View aria-hidden>
          <View style={styles.track}>
            <View style={{ flexGrow: Math.max(0, now - from), backgroundColor: ink[tone] }} />
            <View style={{ flexGrow: Math.max(0, until - now) }} />
          </View>
          <View style={styles.ends}>
            {[from, until].map((end, index) => (
              <Text key={index} variant="caption" tone="secondary">
                {shortDate(end)}
              </Text>
            ))}
          </View>
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: space.sm },
  shrink: { flexShrink: 1 },
  track: {
    flexDirection: 'row',
    height: 4,
    marginVertical: 6,
    borderRadius: 2,
    overflow: 'hidden',
    backgroundColor: color.hairline,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
})
