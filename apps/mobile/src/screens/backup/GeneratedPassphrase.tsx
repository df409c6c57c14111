import { useState, type ReactNode } from 'react'
import { Button } from '../../components/Button'
import { Buttons } from '../../components/Buttons'
import { CopyButton } from '../../components/CopyButton'
import { Group } from '../../components/Group'
import { Row } from '../../components/Row'
import { CheckRow } from '../../components/rows'
import { useCopy } from '../../hooks/useCopy'

type Props = { passphrase: string; progress: ReactNode; onAccept: () => void; onReject: () => void }

export function GeneratedPassphrase({
  passphrase,
  progress,
  onAccept,
  onReject,
}: Props): ReactNode {
  const copy = useCopy()
  const [saved, setSaved] = useState(false)
  return (
    <>
      <Group
        title="Your passphrase"
        footer="Keep it outside Mortise, exactly as shown: lower case, with the dashes."
      >
        <Row
          mono
          label={passphrase}
          actions={
            <CopyButton what="the passphrase" onPress={() => copy('the passphrase', passphrase)} />
          }
        />
        <CheckRow label="I have saved it somewhere safe" checked={saved} onChange={setSaved} />
      </Group>
      {progress ?? (
        <Buttons>
          <Button label="Create backup" disabled={!saved} onPress={onAccept} />
          <Button kind="plain" label="Choose my own instead" onPress={onReject} />
        </Buttons>
      )}
    </>
  )
}
