import Check from 'lucide-react-native/icons/check'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import type { ReactNode } from 'react'
import { StyleSheet, Switch, View } from 'react-native'
import { color, ink, size, space } from '../styles/tokens'
import { Icon } from './Icon'
import { Row, type RowProps } from './Row'

type Pressed = RowProps & { onPress: () => void }
type Toggled = Omit<RowProps, 'onPress'> & {
  checked: boolean
  onChange: (checked: boolean) => void
}

/** Opens another screen, or a sheet of choices. */
export function LinkRow({ trailing, ...row }: Pressed): ReactNode {
  return (
    <Row
      {...row}
      trailing={
        <>
          {trailing}
          <Icon icon={ChevronRight} size={18} />
        </>
      }
    />
  )
}

export function ActionRow({ destructive, ...row }: Pressed & { destructive?: boolean }): ReactNode {
  return <Row {...row} tone={destructive ? 'danger' : 'accent'} />
}

/** One of several, in a `Group` whose role is `radiogroup`. */
export function ChoiceRow({ checked, ...row }: Pressed & { checked: boolean }): ReactNode {
  const mark = <View style={styles.mark}>{checked && <Icon icon={Check} tone="accent" />}</View>
  return <Row {...row} role="radio" aria-checked={checked} trailing={mark} />
}

/** Any of several. */
export function CheckRow({ checked, onChange, ...row }: Toggled): ReactNode {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={
        <Icon
          icon={checked ? CircleCheck : Circle}
          tone={checked ? 'accent' : 'secondary'}
          size={22}
        />
      }
    />
  )
}

/** A browser takes the colour of a switched-on thumb from a prop of its own. */
const THUMB = { thumbColor: ink.onFill, activeThumbColor: ink.onFill }

export function SwitchRow({ checked, onChange, ...row }: Toggled): ReactNode {
  return (
    <Row
      {...row}
      actions={
        <Switch
          aria-label={row.label}
          value={checked}
          onValueChange={onChange}
          disabled={row.disabled}
          trackColor={{ false: color.outline, true: color.accentFill }}
          {...THUMB}
          hitSlop={space.md}
          style={styles.switch}
        />
      }
    />
  )
}

const styles = StyleSheet.create({
  mark: { width: size.icon },
  switch: { marginHorizontal: space.md, alignSelf: 'center' },
})
