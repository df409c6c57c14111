import { SECRET_KIND_LABELS } from '@mortise/core/entities/secret'
import { statusOf } from '@mortise/core/expiry/status'
import type { SecretRow } from '@mortise/core/secrets/rows'
import EyeOff from 'lucide-react-native/icons/eye-off'
import Layers from 'lucide-react-native/icons/layers'
import { memo, type ReactNode } from 'react'
import { ConcernPills } from '../../components/ConcernPills'
import { CopyButton } from '../../components/CopyButton'
import { ExpiryPill } from '../../components/ExpiryPill'
import { MoreButton } from '../../components/MoreButton'
import { Pill, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { CheckRow } from '../../components/rows'
import { SecretText } from '../../components/SecretText'
import { Text } from '../../components/Text'
import { nameOf } from '../../lib/titles'
import { RevealedValue } from './RevealedValue'
import { useSecretMenu } from './useSecretMenu'

type Shown = SecretRow & {
  /** A time on the current day, which stays the same all day so that rows aren't redrawn. */
  today: number
}

type Props = Shown & { on: boolean; onToggle: (id: string) => void }

export const RevealingRow = memo(function RevealingRow({ on, onToggle, ...row }: Props): ReactNode {
  const { secret } = row
  const { title, copy, openMenu } = useSecretMenu(secret)
  return (
    <>
      <Row
        mono
        label={nameOf(secret)}
        detail={<Details {...row} revealed={on} />}
        accessibilityHint={on ? 'Hides the value' : 'Shows the value'}
        onPress={() => onToggle(secret.id)}
        onLongPress={copy}
        actions={
          <>
            <CopyButton what={title} disabled={secret.unreadable} onPress={copy} />
            <MoreButton name={title} onPress={openMenu} />
          </>
        }
      />
      {on && <RevealedValue secret={secret} />}
    </>
  )
})

export const SelectingRow = memo(function SelectingRow({ on, onToggle, ...row }: Props): ReactNode {
  return (
    <CheckRow
      mono
      label={nameOf(row.secret)}
      detail={<Details {...row} revealed={false} />}
      checked={on}
      onChange={() => onToggle(row.secret.id)}
    />
  )
})

function Details({ secret, override, today, revealed }: Shown & { revealed: boolean }): ReactNode {
  const { kind, note, expiresAt } = secret.values
  return (
    <>
      <Pills>
        {revealed ? <Pill icon={EyeOff} tone="accent" label="Hide" /> : <SecretText value={null} />}
        {kind !== 'other' && <Pill label={SECRET_KIND_LABELS[kind]} />}
        {expiresAt !== null && <ExpiryPill status={statusOf(expiresAt, today)} />}
        {override !== null && <Pill icon={Layers} tone="accent" label={override} />}
      </Pills>
      <ConcernPills item={secret} />
      {note !== '' && (
        <Text variant="caption" tone="secondary" numberOfLines={revealed ? 12 : 1}>
          {note}
        </Text>
      )}
    </>
  )
}
