import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import { useEffect, useState, type ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { Text } from '../../components/Text'
import type { FileViewProps } from '../../deviceViews'
import { minutesAndSeconds } from '../../lib/wording'
import { color, ink, radius, size, space } from '../../styles/tokens'

const SKIP_SECONDS = 15

export function SoundView({ uri, label, onError }: FileViewProps): ReactNode {
  const player = useAudioPlayer(uri, { updateInterval: 200 })
  const { playing, currentTime, duration, error } = useAudioPlayerStatus(player)
  const [trackWidth, setTrackWidth] = useState(1)
  const length = duration || 0

  useEffect(() => {
    if (error) onError()
  }, [error, onError])

  function seek(seconds: number): void {
    player.seekTo(Math.min(Math.max(seconds, 0), length)).catch(onError)
  }

  async function play(): Promise<void> {
    await setAudioModeAsync({ playsInSilentMode: true })
    if (currentTime >= length - 0.1) await player.seekTo(0)
    player.play()
  }

  return (
    <View style={styles.player}>
      <Pressable
        role="slider"
        aria-label={`Position in ${label}`}
        aria-valuetext={`${minutesAndSeconds(currentTime)} of ${minutesAndSeconds(length)}`}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          seek(
            currentTime + (nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS),
          )
        }
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
        onPress={({ nativeEvent }) => seek((nativeEvent.locationX / trackWidth) * length)}
        style={styles.seekArea}
      >
        <View style={styles.track}>
          <View style={[styles.played, { width: `${length && (100 * currentTime) / length}%` }]} />
        </View>
      </Pressable>
      <View aria-hidden style={styles.times}>
        <Text variant="caption" tone="secondary">
          {minutesAndSeconds(currentTime)}
        </Text>
        <Text variant="caption" tone="secondary">
          {minutesAndSeconds(length)}
        </Text>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={RotateCcw}
          label={`Back ${SKIP_SECONDS} seconds`}
          onPress={() => seek(currentTime - SKIP_SECONDS)}
        />
        <View style={styles.main}>
          <IconButton
            icon={playing ? Pause : Play}
            label={playing ? 'Pause' : 'Play'}
            tone="onFill"
            onPress={() => (playing ? player.pause() : play().catch(onError))}
          />
        </View>
        <IconButton
          icon={RotateCw}
          label={`Forward ${SKIP_SECONDS} seconds`}
          onPress={() => seek(currentTime + SKIP_SECONDS)}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, justifyContent: 'center', padding: space.lg },
  seekArea: { height: size.target, justifyContent: 'center' },
  track: {
    height: 6,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: color.raised,
    pointerEvents: 'none',
  },
  played: { height: '100%', backgroundColor: ink.accent },
  times: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xl },
  main: { borderRadius: radius.pill, backgroundColor: color.accentFill },
})
