import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../../components/IconButton'
import { Touchable } from '../../../components/Touchable'
import { ink, radius, size, space } from '../../../styles/tokens'

type Props = { busy: boolean; onShoot: () => void; onChoose: () => void }

export function Shutter({ busy, onShoot, onChoose }: Props): ReactNode {
  return (
    <View style={styles.row}>
      <IconButton icon={Images} label="Choose from library" disabled={busy} onPress={onChoose} />
      <Touchable
        aria-label="Take picture"
        feedback="fade"
        disabled={busy}
        onPress={() => onShoot()}
        style={styles.ring}
      >
        <View style={styles.disc} />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    paddingRight: size.target + space.xxl,
  },
  ring: { padding: space.xs, borderRadius: radius.pill, borderWidth: 3, borderColor: ink.onFill },
  disc: {
    width: size.bar,
    height: size.bar,
    borderRadius: radius.pill,
    backgroundColor: ink.onFill,
  },
})
