import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import Pdf from 'react-native-pdf'
import type { PdfViewProps } from '../../deviceViews'
import { fill } from './fill'

// The library's errors have no code. Its README documents this message instead.
const LOCKED = 'Password required or incorrect password.'

export function PdfView({ uri, label, password, onLocked, onError }: PdfViewProps): ReactNode {
  const source = useMemo(() => ({ uri, cache: false }), [uri])
  return (
    <View aria-label={label} style={fill}>
      <Pdf
        source={source}
        style={fill}
        maxScale={6}
        trustAllCerts={false}
        password={password}
        onError={({ message }) => (message === LOCKED && onLocked ? onLocked() : onError())}
      />
    </View>
  )
}
