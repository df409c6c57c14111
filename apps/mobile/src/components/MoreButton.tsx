import Ellipsis from 'lucide-react-native/icons/ellipsis'
import type { ReactNode } from 'react'
import { IconButton } from './IconButton'

/** Opens the actions of the row called `name`. */
export function MoreButton({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  return (
    <IconButton icon={Ellipsis} tone="secondary" label={`More for ${name}`} onPress={onPress} />
  )
}
