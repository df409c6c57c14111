import { Platform, type TextStyle } from 'react-native'

export const color = {
  canvas: '#0b0d10',
  panel: '#121417',
  sheet: '#1c1c1e',
  raised: '#262a31',
  hairline: '#2a2f36',
  /** Lines that must be seen, at 3:1 against the canvas. */
  outline: '#5d6672',
  pressed: 'rgba(255,255,255,0.08)',
  scrim: 'rgba(0,0,0,0.62)',
  accentFill: '#4f5fe0',
  dangerFill: '#c83532',
}

/** For text and icons. Each has AA contrast on every surface and on its own wash. */
export const ink = {
  primary: '#e6edf3',
  secondary: '#9aa4af',
  accent: '#9aa8ff',
  danger: '#ff6b66',
  warning: '#ffd166',
  success: '#22c55e',
  onFill: '#ffffff',
}

export type Tone = keyof typeof ink

/** A faint ground in the tone's own hue. */
export function wash(tone: Tone): string {
  return `${ink[tone]}1f`
}

/** White initials keep AA contrast on both ends of each. */
export const coverGradients = [
  ['#4f5fe0', '#2b2f8f'],
  ['#0e7c86', '#0b4560'],
  ['#8a45d6', '#48238c'],
  ['#c2366f', '#6e1d57'],
  ['#b85314', '#7a2418'],
  ['#1f7f4c', '#0f4a42'],
  ['#1a6fc4', '#173a80'],
  ['#8c6a0c', '#5c3a12'],
] as const

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 }

export const radius = { card: 10, sheet: 20, bar: 26, pill: 999 }

export const size = {
  target: 44,
  icon: 20,
  bar: 56,
  barWidth: 600,
  sidebar: 320,
  roomySidebar: 380,
  readable: 720,
  wideFrom: 768,
  tallFrom: 600,
}

export const floatingShadow = '0 8px 28px rgba(0,0,0,0.5)'

export const font = {
  title: { fontSize: 24, fontWeight: '800', letterSpacing: -0.3 },
  heading: { fontSize: 17, fontWeight: '700' },
  label: { fontSize: 16 },
  strong: { fontSize: 16, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22 },
  subtitle: { fontSize: 13, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  section: { fontSize: 13, fontWeight: '500', letterSpacing: 0.4, textTransform: 'uppercase' },
  small: { fontSize: 12, fontWeight: '600' },
  mono: {
    fontSize: 15,
    fontFamily: Platform.select({
      ios: 'Menlo',
      android: 'monospace',
      default: 'ui-monospace, Menlo, Consolas, monospace',
    }),
  },
} satisfies Record<string, TextStyle>
