import { Children, Fragment, isValidElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { color, radius, space } from '../styles/tokens'
import { Text } from './Text'

type Props = { title?: string; footer?: string; role?: 'radiogroup'; children: ReactNode }

/** An inset card of rows. For more than a screenful, use `CardList`. */
export function Group({ title, footer, role, children }: Props): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View>
      {title !== undefined && <SectionTitle title={title} />}
      <View role={role} aria-label={role && title} style={styles.card}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator />}
            {row}
          </Fragment>
        ))}
      </View>
      {footer !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  )
}

export function SectionTitle({ title }: { title: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="section" tone="secondary" style={styles.title}>
      {title}
    </Text>
  )
}

export function Separator(): ReactNode {
  return <View style={styles.separator} />
}

const styles = StyleSheet.create({
  card: { backgroundColor: color.panel, borderRadius: radius.card, overflow: 'hidden' },
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
  separator: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg,
    backgroundColor: color.hairline,
  },
})
