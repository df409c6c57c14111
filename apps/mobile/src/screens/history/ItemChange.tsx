import { entityRule } from '@mortise/core/entities/entities'
import type { ItemDiff } from '@mortise/core/history/diff'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { memo, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Icon } from '../../components/Icon'
import { Pill } from '../../components/Pill'
import { Row } from '../../components/Row'
import { space } from '../../styles/tokens'
import { EnvironmentPill } from '../environments/EnvironmentPill'
import { FieldChange } from './FieldChange'
import { ACTION_LOOKS, ENTITY_LOOKS } from './looks'

type Props = {
  item: ItemDiff
  open: boolean
  /** Without it the item can't be folded. */
  onToggle?: (id: string) => void
}

export const ItemChange = memo(function ItemChange({ item, open, onToggle }: Props): ReactNode {
  const { id, entity, title, action } = item
  const { substance } = entityRule(entity)
  const fields = [...item.fields].sort(
    (a, b) => Number(b.field === substance) - Number(a.field === substance),
  )
  const { label, tone } = ACTION_LOOKS[action]
  const folds = onToggle !== undefined && fields.length > 0
  return (
    <>
      <Row
        {...ENTITY_LOOKS[entity]}
        label={title}
        detail={<EnvironmentPill entity={entity} id={id} />}
        trailing={
          <>
            <Pill label={label} tone={tone} />
            {folds && <Icon icon={open ? ChevronUp : ChevronDown} size={18} />}
          </>
        }
        accessibilityHint={open ? 'Hides its fields' : 'Shows its fields'}
        onPress={folds ? () => onToggle(id) : undefined}
      />
      {open && fields.length > 0 && (
        <View style={styles.fields}>
          {fields.map((field) => (
            <FieldChange key={field.field} field={field} isNew={action === 'created'} />
          ))}
        </View>
      )}
    </>
  )
})

const styles = StyleSheet.create({
  fields: { gap: space.md, padding: space.lg, paddingTop: space.xs },
})
