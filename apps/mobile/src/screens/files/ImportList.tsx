import type { Import } from '@mortise/core/files/imports'
import { countOf } from '@mortise/core/lib/words'
import type { ReactNode } from 'react'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { useObserved } from '../../hooks/useApp'
import { useVault } from '../../hooks/useVault'
import { Pinned } from './Pinned'

export function ImportList({ projectId }: { projectId: string }): ReactNode {
  const all = useObserved(useVault().files.imports)
  const imports = all.filter((one) => one.projectId === projectId)
  if (imports.length === 0) return null
  return (
    <Pinned>
      {imports.map((one) =>
        one.state === 'failed' ? (
          <Failures key={one.key} of={one} />
        ) : (
          <Progress
            key={one.key}
            label={`Encrypting ${one.name}`}
            detail={one.count > 1 ? `File ${one.position + 1} of ${one.count}` : undefined}
            fraction={one.fraction}
            onCancel={one.cancel}
          />
        ),
      )}
    </Pinned>
  )
}

function Failures({ of }: { of: Extract<Import, { state: 'failed' }> }): ReactNode {
  const { failed, dismiss } = of
  const only = failed.length === 1 ? failed[0] : undefined
  const title = `Couldn’t add ${only?.name ?? countOf(failed.length, 'file')}`
  useAnnouncement(title)
  return (
    <Notice
      tone="danger"
      title={title}
      message={
        only?.message ?? failed.map(({ name, message }) => `${name}: ${message}`).join('\n\n')
      }
      actions={[{ label: 'Dismiss', onPress: dismiss }]}
    />
  )
}
