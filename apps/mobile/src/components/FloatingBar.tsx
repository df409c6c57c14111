import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { useBarOffset } from '../styles/layout'
import { color, floatingShadow, radius, size, space } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Floats a `BarPill`, an `AddButton` or both over the bottom of a screen, under the thumb. */
export function FloatingBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.layer, { bottom: useBarOffset() }]}>
      <View style={styles.bar}>{children}</View>
    </View>
  )
}

export function BarPill(props: Omit<ViewProps, 'style'>): ReactNode {
  return <View {...props} style={styles.pill} />
}

export function AddButton({ label, onPress }: Action): ReactNode {
  return (
    <Touchable aria-label={label} feedback="fade" onPress={() => onPress()} style={styles.add}>
      <Icon icon={Plus} tone="onFill" size={26} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: space.sm,
    width: '100%',
    maxWidth: size.barWidth,
    pointerEvents: 'box-none',
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    minHeight: size.bar,
    padding: space.xs,
    borderRadius: radius.bar,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: color.hairline,
    backgroundColor: color.sheet,
    boxShadow: floatingShadow,
  },
  add: {
    width: size.bar,
    height: size.bar,
    alignItems: 'center',
    borderRadius: radius.bar,
    backgroundColor: color.accentFill,
    boxShadow: floatingShadow,
  },
})
