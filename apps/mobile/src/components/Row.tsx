import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View, type AccessibilityProps } from 'react-native'
import { space, wash, type Tone } from '../styles/tokens'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export type RowProps = Pick<
  AccessibilityProps,
  'role' | 'aria-label' | 'aria-checked' | 'accessibilityHint'
> & {
  label: string
  /** Drawn in place of the plain label, in its style. */
  richLabel?: ReactNode
  /** Under the label: a sentence, or pills and the like. */
  detail?: ReactNode
  /** Opposite the label, or under it when both don't fit. */
  value?: string
  icon?: LucideIcon
  leading?: ReactNode
  trailing?: ReactNode
  /** Buttons at the end, outside the row's own target so that a screen reader reaches them. */
  actions?: ReactNode
  tone?: Tone
  mono?: boolean
  /** The row whose screen is open beside the list. */
  current?: boolean
  disabled?: boolean
  onPress?: () => void
  onLongPress?: () => void
}

/** Shows a label and perhaps a value. `rows.tsx` has the kinds that navigate, act, pick and switch. */
export function Row({
  label,
  richLabel,
  detail,
  value,
  icon,
  leading,
  trailing,
  actions,
  tone,
  mono,
  current,
  onPress,
  ...control
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant={mono ? 'mono' : 'label'}
            tone={tone}
            numberOfLines={3}
            style={styles.shrink}
          >
            {richLabel ?? label}
          </Text>
          {value !== undefined && (
            <Text tone="secondary" style={styles.shrink}>
              {value}
            </Text>
          )}
        </View>
        {typeof detail === 'string' ? (
          <Text variant="caption" tone="secondary">
            {detail}
          </Text>
        ) : (
          detail
        )}
      </View>
      {trailing}
    </>
  )
  const style = [styles.main, actions !== undefined && styles.beforeActions]
  return (
    <View style={[styles.row, current && styles.current]}>
      {onPress ? (
        <Touchable {...control} onPress={() => onPress()} style={style}>
          {content}
        </Touchable>
      ) : (
        <View style={style}>{content}</View>
      )}
      {actions !== undefined && <View style={styles.actions}>{actions}</View>}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  current: { backgroundColor: wash('accent') },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  beforeActions: { paddingRight: space.xs },
  texts: { flex: 1, gap: 3 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    rowGap: 2,
  },
  shrink: { flexShrink: 1, maxWidth: '100%' },
  actions: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
})
