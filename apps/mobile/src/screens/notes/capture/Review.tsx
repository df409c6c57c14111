import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ErrorState } from '../../../components/states'
import { useDeviceViews } from '../../../hooks/useApp'
import { CropFrame, HANDLE_REACH, type Cropping } from './CropFrame'

type Props = { uri: string; label: string; cropping?: Cropping }

export function Review({ uri, label, cropping }: Props): ReactNode {
  const { Image } = useDeviceViews()
  const [room, setRoom] = useState({ width: 0, height: 0 })
  const [aspectRatio, setAspectRatio] = useState(0)
  const [failed, setFailed] = useState(false)
  if (failed)
    return <ErrorState title="Can’t read this picture" message="Remove it, and try another." />

  const width = Math.min(room.width, room.height * aspectRatio)
  return (
    <View style={styles.stage}>
      <View onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)} style={styles.picture}>
        <Image
          uri={uri}
          label={label}
          fit="contain"
          onShape={setAspectRatio}
          onError={() => setFailed(true)}
        />
      </View>
      {cropping && width > 0 && (
        <CropFrame {...cropping} width={width} height={width / aspectRatio} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  picture: { position: 'absolute', inset: HANDLE_REACH },
})
