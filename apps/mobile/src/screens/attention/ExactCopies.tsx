import { countOf } from '@mortise/core/lib/words'
import Copy from 'lucide-react-native/icons/copy'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'

/** One file imported on two devices doubles every name in it. This settles them all at once. */
export function ExactCopies(): ReactNode {
  const count = useQuery((vault) => vault.attention.twins.copies().length, [])
  const { write } = useWrite()
  if (count === 0) return null
  return (
    <Notice
      icon={Copy}
      title={countOf(count, 'exact copy', 'exact copies')}
      message="Same name, same value, same details. The extra ones move to Recently Deleted."
      actions={[
        {
          label: 'Keep one of each',
          onPress: () => write((vault) => vault.attention.twins.deleteCopies()),
        },
      ]}
    />
  )
}
