import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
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
import { Touchable } from './Touchable'

const ICONS = { accent: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert }

type Props = {
  title: string
  message?: string
  tone?: keyof typeof ICONS
  icon?: LucideIcon
  actions?: readonly Action[]
  /** In place of `actions`, for a notice that only leads to another screen. */
  onPress?: () => void
}

export function Notice(props: Props): ReactNode {
  const { title, message, tone = 'accent', icon, actions = [], onPress } = props
  const style = [styles.notice, { backgroundColor: wash(tone) }]
  const content = (
    <>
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
    </>
  )
  if (!onPress) return <View style={style}>{content}</View>
  return (
    <Touchable feedback="fade" onPress={() => onPress()} style={[style, styles.link]}>
      {content}
      <Icon icon={ChevronRight} size={18} />
    </Touchable>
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
  link: { alignItems: 'center', paddingVertical: space.md },
  texts: { flex: 1, gap: space.xs },
})
