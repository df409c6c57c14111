import type { FieldDiff, Side } from '@mortise/core/history/diff'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Chip, Pills } from '../../components/Pill'
import { Text } from '../../components/Text'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { space } from '../../styles/tokens'
import { LineChanges } from './LineChanges'
import { VersionCard, Versions } from './VersionCard'
import { VersionValue } from './VersionValue'

const SIDES = {
  before: { title: 'Before this change', restore: 'Go back to this' },
  after: { title: 'After this change', restore: 'Restore this field' },
}

export function FieldChange({ field, isNew }: { field: FieldDiff; isNew: boolean }): ReactNode {
  if (isNew && !field.lines) {
    return (
      <Versions>
        <Version field={field} side="after" title={field.label} />
      </Versions>
    )
  }
  return (
    <View style={styles.field}>
      <Text variant="section" tone="secondary">
        {field.label}
      </Text>
      {field.lines && <LineChanges field={field} />}
      <Versions>
        {!isNew && <Version field={field} side="before" />}
        <Version field={field} side="after" title={isNew ? 'As it was added' : undefined} />
      </Versions>
    </View>
  )
}

type VersionProps = { field: FieldDiff; side: Side; title?: string }

/** The button sits in the card of the value that it brings back. */
function Version({ field, side, title = SIDES[side].title }: VersionProps): ReactNode {
  const { item, label, masked, lines } = field
  const { write } = useWrite()
  const standing = useQuery((vault) => vault.history.standing(field, side), [field, side], {
    projectId: item.projectId,
  })
  return (
    <VersionCard name={`${label} ${side}`} title={title} current={standing === 'current'}>
      {!lines && (
        <VersionValue
          what={`the ${label.toLowerCase()} from ${side} this change`}
          masked={masked}
          image={field.image}
          read={(vault) => vault.history.texts(field)[side]}
        />
      )}
      {standing === 'restorable' && (
        <Pills>
          <Chip
            icon={RotateCcw}
            label={SIDES[side].restore}
            aria-label={`${SIDES[side].restore}: the ${label.toLowerCase()} from ${side} this change`}
            onPress={() => write((vault) => vault.history.restoreField(field, side))}
          />
        </Pills>
      )}
    </VersionCard>
  )
}

const styles = StyleSheet.create({ field: { gap: space.sm } })
