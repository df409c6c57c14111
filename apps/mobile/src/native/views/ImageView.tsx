import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { ImageViewProps } from '../../deviceViews'

export function ImageView({ uri, label, fit, onError, onShape }: ImageViewProps): ReactNode {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      source={{ uri }}
      contentFit={fit}
      cachePolicy="none"
      onError={() => onError()}
      onLoad={({ source }) => onShape?.(source.width / source.height)}
      style={styles.image}
    />
  )
}

const styles = StyleSheet.create({ image: { flex: 1 } })
