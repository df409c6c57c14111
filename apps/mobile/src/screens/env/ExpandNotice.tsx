import { countOf } from '@mortise/core/lib/words'
import { expandEnv } from '@mortise/formats/env/expand'
import { useMemo, type ReactNode } from 'react'
import { Notice } from '../../components/Notice'

const NAMED_AT_MOST = 3

type Props = { text: string; onExpand: (text: string) => void }

/** An export is written so that nothing expands, which would break a file that counts on it. */
export function ExpandNotice({ text, onExpand }: Props): ReactNode {
  const { keys, text: expanded } = useMemo(() => expandEnv(text), [text])
  if (keys.length === 0) return null
  const named =
    keys.slice(0, NAMED_AT_MOST).join(', ') + (keys.length > NAMED_AT_MOST ? ' and more' : '')
  return (
    <Notice
      tone="warning"
      title={`${countOf(keys.length, 'value relies', 'values rely')} on $ expansion`}
      message={`Mortise would keep ${named} as written. Expand to save what your app would read instead.`}
      actions={[{ label: 'Expand', onPress: () => onExpand(expanded) }]}
    />
  )
}
