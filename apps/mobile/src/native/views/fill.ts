import type { ViewStyle } from 'react-native'
import { color } from '../../styles/tokens'

/** Native views start out white, which would flash. */
export const fill = { flex: 1, backgroundColor: color.canvas } satisfies ViewStyle
