import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { radius, space, wash } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Chip, Pills } from './Pill'
import { Text } from './Text'

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert }

type Props = {
  title: string
  message?: string
  tone?: keyof typeof ICONS
  icon?: LucideIcon
  actions?: readonly Action[]
}

export function Notice({ title, message, tone = 'accent', icon, actions = [] }: Props): ReactNode {
  return (
    <View style={[styles.notice, { backgroundColor: wash(tone) }]}>
      <Icon icon={icon ?? ICONS[tone]} tone={tone} />
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {actions.length > 0 && (
          <Pills>
            {actions.map((action) => (
              <Chip key={action.label} {...action} />
            ))}
          </Pills>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
    borderRadius: radius.card,
  },
  texts: { flex: 1, gap: space.xs },
})
