import type { ImportPreview, PreviewRow } from '@mortise/core/env/preview'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { Icon } from '../../components/Icon'
import { Pill } from '../../components/Pill'
import { Row } from '../../components/Row'
import { CheckRow } from '../../components/rows'
import { SecretText } from '../../components/SecretText'
import { Text } from '../../components/Text'

const STATUSES = {
  new: { label: 'New', tone: 'success' },
  changed: { label: 'Changed', tone: 'accent' },
  same: { label: 'Same', tone: 'secondary' },
  conflicting: { label: 'Conflict', tone: 'warning', icon: TriangleAlert },
} as const

type EntryProps = {
  row: PreviewRow
  revealed: boolean
  checked: boolean
  onChange: (checked: boolean) => void
}

export function EntryRow({ row, revealed, ...check }: EntryProps): ReactNode {
  return (
    <CheckRow
      {...check}
      mono
      label={row.key}
      detail={
        <>
          <SecretText value={revealed || row.value === '' ? row.value : null} numberOfLines={6} />
          {row.notices.length > 0 && (
            <Text variant="caption" tone="warning">
              {row.notices.join(' ')}
            </Text>
          )}
        </>
      }
      trailing={<Pill {...STATUSES[row.status]} />}
    />
  )
}

export function SkippedRow({ skipped }: { skipped: ImportPreview['skipped'][number] }): ReactNode {
  return (
    <Row
      mono
      leading={<Icon icon={TriangleAlert} tone="warning" size={22} />}
      label={skipped.start}
      detail={`Line ${skipped.line}: ${skipped.message}`}
    />
  )
}
