import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from '../../components/Text'
import { useDeviceViews } from '../../hooks/useApp'
import { useAttachment } from '../../hooks/useAttachment'
import { color, radius } from '../../styles/tokens'

export function VersionImage({ id, what }: { id: string; what: string }): ReactNode {
  const { Image } = useDeviceViews()
  const uri = useAttachment(id)
  const [broken, setBroken] = useState(false)
  if (uri === null || broken) return <Text tone="secondary">An image that can’t be shown here</Text>
  return (
    <View style={styles.frame}>
      {uri && <Image uri={uri} label={what} fit="cover" onError={() => setBroken(true)} />}
    </View>
  )
}

const styles = StyleSheet.create({
  frame: {
    height: 120,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: color.raised,
  },
})
