import type { EnvExport } from '@mortise/core/env/export'
import { countOf } from '@mortise/core/lib/words'
import { useState, type ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { SettleNotice } from '../secrets/SettleNotice'

const AT_FIRST = 5

/** What stands in the way of an export, or what its reader would get wrong. */
export function ExportNotices({ result }: { result: EnvExport }): ReactNode {
  const [limit, setLimit] = useState(AT_FIRST)

  if (result.status === 'duplicates') {
    // Settling one brings up the next.
    return result.duplicates
      .slice(0, AT_FIRST)
      .map(({ name, ids, message }) => (
        <SettleNotice key={name} secretId={ids[0]!} message={message} />
      ))
  }
  if (result.status !== 'ready' || result.warnings.length === 0) return null
  const { warnings } = result
  return (
    <Notice
      tone="warning"
      title={`Check ${countOf(warnings.length, 'thing')} before you copy`}
      message={warnings
        .slice(0, limit)
        .map(({ message }) => message)
        .join('\n')}
      actions={
        warnings.length > limit
          ? [{ label: 'Show more', onPress: () => setLimit(limit * AT_FIRST) }]
          : []
      }
    />
  )
}
