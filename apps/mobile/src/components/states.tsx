import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native'
import { ink, size, space } from '../styles/tokens'
import { Button, type Action } from './Button'
import { Drawing, type DrawingProps } from './Drawing'
import { Text } from './Text'

type Props = DrawingProps & {
  title: string
  /** One sentence that says what to do next. */
  message: string
  action?: Action
  secondaryAction?: Action
}

export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  ...drawing
}: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions()
  // On a short screen or with large text, the drawing would push the button out of sight.
  const roomy = height / fontScale >= size.tallFrom
  return (
    <View style={styles.state}>
      {roomy && (
        <View style={styles.drawing}>
          <Drawing {...drawing} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" centered style={styles.text}>
        {title}
      </Text>
      <Text variant="body" tone="secondary" centered style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button {...secondaryAction} kind="plain" />}
    </View>
  )
}

export function ErrorState(props: Omit<Props, 'pose'>): ReactNode {
  return <EmptyState {...props} pose="askew" />
}

export function LoadingState({ label }: { label: string }): ReactNode {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.state}>
      <ActivityIndicator aria-hidden color={ink.accent} />
      <Text variant="body" tone="secondary" centered>
        {label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  drawing: { marginBottom: space.xl },
  text: { width: '100%', maxWidth: 340 },
  action: { marginTop: space.md },
})
