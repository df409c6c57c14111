import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import type { FileViewProps } from '../../deviceViews'

export function ImageView({
  uri,
  label,
  fit,
  onError,
}: FileViewProps & { fit: 'contain' | 'cover' }): ReactNode {
  return (
    <Image
      accessible={label !== ''}
      accessibilityLabel={label}
      source={{ uri }}
      contentFit={fit}
      cachePolicy="none"
      onError={() => onError()}
      style={styles.image}
    />
  )
}

const styles = StyleSheet.create({ image: { flex: 1 } })
