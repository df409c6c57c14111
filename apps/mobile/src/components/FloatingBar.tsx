import Plus from 'lucide-react-native/icons/plus'
import { useId, type ReactNode } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'
import { useBarOffset } from '../styles/layout'
import { color, floatingShadow, radius, size, space } from '../styles/tokens'
import type { Action } from './Button'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** Floats a `BarPill`, an `AddButton` or both over the bottom of a screen, under the thumb. */
export function FloatingBar({ children }: { children: ReactNode }): ReactNode {
  const fade = useId()
  return (
    <View style={[styles.layer, { paddingBottom: useBarOffset() }]}>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={fade} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color.canvas} stopOpacity={0} />
              <Stop offset="0.7" stopColor={color.canvas} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${fade})`} />
        </Svg>
      </View>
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
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    padding: space.lg,
    pointerEvents: 'box-none',
  },
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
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
