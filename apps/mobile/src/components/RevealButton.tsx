import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import type { ReactNode } from 'react'
import { IconButton } from './IconButton'

type Props = { what: string; revealed: boolean; onChange: (revealed: boolean) => void }

export function RevealButton({ what, revealed, onChange }: Props): ReactNode {
  return (
    <IconButton
      icon={revealed ? EyeOff : Eye}
      label={`${revealed ? 'Hide' : 'Show'} ${what}`}
      tone="secondary"
      onPress={() => onChange(!revealed)}
    />
  )
}
