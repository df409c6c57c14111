import type { Picture } from '@mortise/core/notes/images'
import { useRef, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from '../../../components/Text'
import { Touchable } from '../../../components/Touchable'
import { useDeviceViews } from '../../../hooks/useApp'
import { color, ink, radius, size, space } from '../../../styles/tokens'

type Props = {
  pictures: readonly Picture[]
  /** What one of them is called. */
  each: string
  position: number
  onSelect: (position: number) => void
}

/** Opening the picture says that it can't be read. */
const leaveBlank = (): void => {}

export function Thumbnails({ pictures, each, position, onSelect }: Props): ReactNode {
  const { Image } = useDeviceViews()
  const strip = useRef<ScrollView>(null)
  if (pictures.every((_, index) => index === position)) return null
  return (
    <View role="radiogroup" aria-label={`${each}s`}>
      <ScrollView
        ref={strip}
        horizontal
        onContentSizeChange={() =>
          position >= pictures.length - 1 && strip.current?.scrollToEnd({ animated: false })
        }
        contentContainerStyle={styles.strip}
      >
        {pictures.map(({ file }, index) => (
          <Touchable
            key={file.uri}
            role="radio"
            aria-label={`${each} ${index + 1}`}
            aria-checked={index === position}
            feedback="fade"
            onPress={() => onSelect(index)}
            style={[styles.thumbnail, index === position && styles.current]}
          >
            <Image uri={file.uri} label="" fit="cover" onError={leaveBlank} />
            <Text variant="small" maxFontSizeMultiplier={1.5} style={styles.number}>
              {index + 1}
            </Text>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  strip: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  thumbnail: {
    width: size.target,
    height: size.bar,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: color.hairline,
  },
  current: { borderColor: ink.accent },
  number: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.xs,
    borderTopLeftRadius: space.xs,
    backgroundColor: color.sheet,
  },
})
