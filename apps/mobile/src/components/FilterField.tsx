import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { InputBox } from './InputBox'

type Props = {
  label: string
  value: string
  onChangeText: (text: string) => void
  autoFocus?: boolean
}

export function FilterField({ label, ...input }: Props): ReactNode {
  return (
    <InputBox
      {...input}
      role="searchbox"
      aria-label={label}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} size={18} />}
      actions={
        input.value !== '' && (
          <IconButton
            icon={X}
            label="Clear"
            tone="secondary"
            onPress={() => input.onChangeText('')}
          />
        )
      }
    />
  )
}
