import AudioLines from 'lucide-react-native/icons/audio-lines'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { ScrollBody } from '../../components/ScrollBody'
import { useDeviceViews } from '../../hooks/useApp'
import { color, radius, space, wash } from '../../styles/tokens'
import { PdfViewer } from './PdfViewer'
import { PictureViewer } from './PictureViewer'
import { Stage } from './Stage'
import { CantRead } from './unopened'

type Props = {
  type: 'pdf' | 'image' | 'audio' | 'video' | 'systemPreview'
  uri: string
  label: string
  onShare(): void
}

const CAUSE = 'It is damaged, or in a format that this device doesn’t open.'

/** What the device draws by itself, from a decrypted copy. */
export function MediaViewer({ type, uri, label, onShare }: Props): ReactNode {
  const { Audio, Video, Document } = useDeviceViews()
  const [failed, setFailed] = useState(false)
  const file = { uri, label, onError: () => setFailed(true) }

  if (failed) return <CantRead cause={CAUSE} onShare={onShare} />
  if (type === 'image') return <PictureViewer {...file} />
  if (type === 'pdf') return <PdfViewer {...file} />
  if (type === 'audio') {
    return (
      <ScrollBody>
        <View style={styles.player}>
          <View style={styles.artwork}>
            <Icon icon={AudioLines} tone="accent" size={56} />
          </View>
          <Audio {...file} />
        </View>
      </ScrollBody>
    )
  }
  return (
    <Stage>
      {type === 'video' && <Video {...file} />}
      {type === 'systemPreview' && Document && <Document {...file} />}
    </Stage>
  )
}

const styles = StyleSheet.create({
  player: {
    gap: space.lg,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: color.panel,
  },
  artwork: {
    alignItems: 'center',
    paddingVertical: 44,
    borderRadius: radius.card,
    backgroundColor: wash('accent'),
  },
})
