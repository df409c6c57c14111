import { encodeQR } from 'qr'
import { useMemo, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { color, ink, radius } from '../../styles/tokens'

const MAX_SIDE = 240

/** Dark on light with the standard's margin, since not every scanner reads an inverted code. */
export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const side = Math.min(MAX_SIDE, useWindowDimensions().height / 2)
  const { modules, outline } = useMemo(() => {
    const rows = encodeQR(text, 'raw', { border: 4 })
    const squares = rows.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
    )
    return { modules: rows.length, outline: squares.join('') }
  }, [text])
  return (
    <View accessible role="img" aria-label={label} style={styles.card}>
      <Svg width={side} height={side} viewBox={`0 0 ${modules} ${modules}`}>
        <Path d={outline} fill={color.canvas} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderRadius: radius.card, backgroundColor: ink.onFill },
})
