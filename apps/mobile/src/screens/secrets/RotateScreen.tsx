import { rotationError, valueFacts } from '@mortise/core/secrets/hints'
import { useMemo, useState, type ReactNode } from 'react'
import { EditorFrame } from '../../components/EditorFrame'
import { ExpiryPill } from '../../components/ExpiryPill'
import { Group } from '../../components/Group'
import { Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { useConcealing } from '../../hooks/useConcealing'
import { useEditor } from '../../hooks/useEditor'
import { useQuery } from '../../hooks/useQuery'
import { useVault } from '../../hooks/useVault'
import type { RouteParams, ScreenProps } from '../../stacks/routeTypes'
import { DeletedNotice } from '../trash/DeletedNotice'
import { ExpiryField } from './ExpiryField'
import { SettleNotice } from './SettleNotice'
import { ValueCard } from './ValueCard'
import { ValueField } from './ValueField'
import { WhenReadable } from './WhenReadable'

export function RotateScreen({ route }: ScreenProps<'RotateSecret'>): ReactNode {
  return (
    <WhenReadable secretId={route.params.secretId}>
      <RotateForm {...route.params} />
    </WhenReadable>
  )
}

function RotateForm({ projectId, secretId }: RouteParams['RotateSecret']): ReactNode {
  const current = useQuery((vault) => vault.secrets.open(secretId), [secretId], {
    itemId: secretId,
  })
  const expiry = useVault().expiry.of(current)
  const { values, errors, set, frame } = useEditor({
    entity: 'secret',
    draftId: `rotate:${secretId}`,
    open: () => ({ values: {}, base: current.base }),
    save: (vault, next, { base }) => vault.secrets.rotate({ ...current, base }, next),
  })
  const facts = useMemo(() => valueFacts(values.value), [values.value])
  const [revealed, setRevealed] = useConcealing(false)
  const [refusal, setRefusal] = useState<string>()

  function rotate(): void {
    const error = rotationError(current.values.value, values.value)
    setRefusal(error)
    if (!error) frame.onSave()
  }

  return (
    <EditorFrame title="Rotate secret" saveLabel="Rotate" {...frame} onSave={rotate}>
      <DeletedNotice projectId={projectId} id={secretId} />
      <SettleNotice secretId={secretId} />
      <Group>
        <Row
          mono
          label={current.values.name}
          value={current.values.environment ?? undefined}
          detail={
            expiry && (
              <Pills>
                <ExpiryPill status={expiry} />
              </Pills>
            )
          }
        />
        {current.values.note !== '' && <Row tone="secondary" label={current.values.note} />}
      </Group>
      <ValueField
        label="New value"
        value={values.value}
        facts={facts}
        error={refusal ?? errors.value}
        onChange={(value) => {
          setRefusal(undefined)
          set({ value })
        }}
      />
      <ExpiryField
        value={values.expiresAt}
        error={errors.expiresAt}
        suggested={facts.suggestedExpiry}
        onChange={(expiresAt) => set({ expiresAt })}
      />
      <ValueCard
        label="Current value"
        value={current.values.value}
        revealed={revealed}
        onReveal={setRevealed}
        footer="It stays in History. Revoke it with its provider once the new value is in use."
      />
    </EditorFrame>
  )
}
