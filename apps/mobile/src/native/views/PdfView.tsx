import { useMemo, type ReactNode } from 'react'
import { View } from 'react-native'
import Pdf from 'react-native-pdf'
import type { FileViewProps } from '../../deviceViews'
import { fill } from './fill'

export function PdfView({ uri, label, onError }: FileViewProps): ReactNode {
  const source = useMemo(() => ({ uri, cache: false }), [uri])
  return (
    <View aria-label={label} style={fill}>
      <Pdf
        source={source}
        style={fill}
        maxScale={6}
        trustAllCerts={false}
        onError={() => onError()}
      />
    </View>
  )
}
