import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { color, ink } from '../styles/tokens'

/** Both shapes are drawn in a 64-point square, with the tenon lifted just clear of its slot. */
export const MORTISE = 'M6 34h17v14h18V34h17v22a4 4 0 0 1-4 4H10a4 4 0 0 1-4-4z'
export const TENON = 'M10 6h44a4 4 0 0 1 4 4v21H38v14H26V31H6V10a4 4 0 0 1 4-4z'

const SHIELD = 'M60 6c14 10 29 15 44 16v36c0 28-18 46-44 56C34 104 16 86 16 58V22c15-1 30-6 44-16z'

/** The mark on a shield: all that a locked or covered app shows. */
export function Shield({ size = 128 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Path
          d={SHIELD}
          fill={color.panel}
          stroke={color.hairline}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <G transform="translate(36 33) scale(0.75)">
          <Path d={MORTISE} fill={color.accentFill} />
          <Path d={TENON} fill={ink.accent} />
        </G>
      </Svg>
    </View>
  )
}
