import type { ReactNode } from 'react'
import { Text as NativeText, type TextProps } from 'react-native'
import { font, ink, type Tone } from '../styles/tokens'

type Props = TextProps & { variant?: keyof typeof font; tone?: Tone; centered?: boolean }

/** Aligned explicitly, so that a right-to-left name stays beside its icon like any other. */
export function Text({
  variant = 'label',
  tone = 'primary',
  centered,
  style,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      {...props}
      style={[
        font[variant],
        { color: ink[tone], textAlign: centered ? 'center' : 'left', minWidth: 0 },
        style,
      ]}
    />
  )
}
