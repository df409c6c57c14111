import type { PrivateKey } from '@mortise/formats/signing/privateKey'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { CopyButton } from '../../components/CopyButton'
import { Group } from '../../components/Group'
import { RevealButton } from '../../components/RevealButton'
import { Row } from '../../components/Row'
import { ScrollBody } from '../../components/ScrollBody'
import { SecretText } from '../../components/SecretText'
import { useConcealing } from '../../hooks/useConcealing'
import { useCopy } from '../../hooks/useCopy'
import { space } from '../../styles/tokens'
import { FactRow } from './FactRow'

const NO_KEY_ID =
  'A key doesn’t hold its own ID. Apple puts it in the file’s name, as in AuthKey_ABC123DEFG.p8, and this file came without one.'

export function KeyViewer({ privateKey }: { privateKey: PrivateKey }): ReactNode {
  const { key, keyId, pem } = privateKey
  const [revealed, setRevealed] = useConcealing(false)
  const copy = useCopy()
  return (
    <ScrollBody>
      <Group footer={keyId ? undefined : NO_KEY_ID}>
        {key ? (
          <FactRow label="Algorithm" value={key.description} />
        ) : (
          <Row label="Algorithm" value="Hidden by its passphrase" />
        )}
        {keyId ? (
          <FactRow mono label="Key ID" value={keyId} />
        ) : (
          <Row label="Key ID" value="Unknown" />
        )}
      </Group>
      <Group>
        <Row
          label="Private key"
          detail={!revealed && <SecretText value={null} />}
          actions={
            <>
              <RevealButton what="private key" revealed={revealed} onChange={setRevealed} />
              <CopyButton what="private key" onPress={() => copy('the private key', pem)} />
            </>
          }
        />
        {revealed && (
          <View style={{ padding: space.lg }}>
            <SecretText value={pem.trimEnd()} />
          </View>
        )}
      </Group>
    </ScrollBody>
  )
}
