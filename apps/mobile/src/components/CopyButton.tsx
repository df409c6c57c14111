import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { IconButton } from './IconButton'

type Props = { what: string; disabled?: boolean; onPress: () => void }

export function CopyButton({ what, ...button }: Props): ReactNode {
  return <IconButton {...button} icon={Copy} tone="accent" label={`Copy ${what}`} />
}
