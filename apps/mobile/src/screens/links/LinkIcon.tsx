import type { LinkTarget } from '@mortise/formats/links/recognise'
import GitBranch from 'lucide-react-native/icons/git-branch'
import Globe from 'lucide-react-native/icons/globe'
import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { IconTile, Tile } from '../../components/IconTile'
import { ink } from '../../styles/tokens'

const STORE_BLUE = '#1479f0'
/** Three sticks that make an A. */
const STORE_LETTER = 'M13.6 4 5.2 19M10.4 4l8.4 15M3.5 15h9.2m3.9 0h3.9'

export function LinkIcon({ kind, href }: Pick<LinkTarget, 'kind' | 'href'>): ReactNode {
  if (kind === 'appStore') {
    return (
      <View accessible role="img" aria-label="App Store">
        <Tile fill={STORE_BLUE}>
          <Svg width={26} height={26} viewBox="0 0 24 24">
            <Path d={STORE_LETTER} stroke={ink.onFill} strokeWidth={2.2} strokeLinecap="round" />
          </Svg>
        </Tile>
      </View>
    )
  }
  const tone = kind === 'repo' ? 'accent' : 'secondary'
  return <IconTile icon={kind === 'repo' ? GitBranch : href ? Globe : Unlink} tone={tone} />
}
