import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { space } from '../../styles/tokens'
import { Button, type Action } from '../Button'
import { Row } from '../Row'
import { ChoiceRow } from '../rows'
import { Text } from '../Text'

/** Closes the sheet and then runs `next`. Only the first call counts, so a double tap acts once. */
export type CloseSheet = (next?: () => void) => void

type Closable = { close: CloseSheet }

export type SheetAction = Action & {
  icon: LucideIcon
  detail?: string
  destructive?: boolean
  disabled?: boolean
}

export type Actions = { actions: readonly SheetAction[] }

export function ActionsBody({ actions, close }: Actions & Closable): ReactNode {
  return actions.map(({ destructive, onPress, ...row }) => (
    <Row
      key={row.label}
      {...row}
      tone={destructive ? 'danger' : undefined}
      onPress={() => close(onPress)}
    />
  ))
}

export type Choice<Value> = {
  options: readonly { value: Value; label: string; detail?: string }[]
  value?: Value
  onChange: (value: Value) => void
}

export function ChoiceBody<Value>({
  options,
  value,
  onChange,
  close,
}: Choice<Value> & Closable): ReactNode {
  return (
    <View role="radiogroup">
      {options.map((option, index) => (
        <ChoiceRow
          key={index}
          label={option.label}
          detail={option.detail}
          checked={option.value === value}
          onPress={() => close(() => onChange(option.value))}
        />
      ))}
    </View>
  )
}

export type Confirmation = {
  message: string
  confirmLabel: string
  cancelLabel?: string
  destructive?: boolean
  onConfirm: () => void
}

export function ConfirmBody(props: Confirmation & Closable): ReactNode {
  const { message, confirmLabel, cancelLabel = 'Cancel', destructive, onConfirm, close } = props
  return (
    <View style={styles.confirm}>
      <Text variant="body" tone="secondary" style={styles.message}>
        {message}
      </Text>
      <Button
        label={confirmLabel}
        kind={destructive ? 'danger' : 'primary'}
        onPress={() => close(onConfirm)}
      />
      <Button label={cancelLabel} kind="secondary" onPress={close} />
    </View>
  )
}

const styles = StyleSheet.create({
  confirm: { gap: space.sm, paddingHorizontal: space.lg },
  message: { marginBottom: space.md },
})
