import type { Vault } from '@mortise/core/app/vault'
import { MortiseError } from '@mortise/core/lib/errors'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CopyButton } from '../../components/CopyButton'
import { RevealButton } from '../../components/RevealButton'
import { SecretText } from '../../components/SecretText'
import { Text } from '../../components/Text'
import { useConcealing } from '../../hooks/useConcealing'
import { useCopy } from '../../hooks/useCopy'
import { useVault } from '../../hooks/useVault'
import { clipped } from '../../lib/wording'
import { space } from '../../styles/tokens'
import { VersionImage } from './VersionImage'

type Props = {
  /** Follows "Show" and "Copy", as in "the value from iPad". */
  what: string
  masked: boolean
  image?: boolean
  /** Null when it is unreadable. */
  read: (vault: Vault) => string | null
}

/** One version of a field. A masked one is read only to be revealed or copied. */
export function VersionValue({ what, masked, image, read }: Props): ReactNode {
  const vault = useVault()
  const copy = useCopy()
  const [revealed, setRevealed] = useConcealing(false)
  const hidden = masked && !revealed
  const text = hidden ? undefined : read(vault)
  if (image && text) return <VersionImage id={text} what={what} />

  function readOrRefuse(): string {
    const value = read(vault)
    if (value === null) throw new MortiseError('unreadable', 'This version is unreadable.')
    return value
  }

  return (
    <View style={styles.line}>
      <View style={styles.value}>
        <Value text={text} masked={masked} />
      </View>
      <View style={styles.tools}>
        {masked && <RevealButton what={what} revealed={revealed} onChange={setRevealed} />}
        {(hidden || Boolean(text)) && (
          <CopyButton what={what} onPress={() => copy(what, readOrRefuse)} />
        )}
      </View>
    </View>
  )
}

function Value({ text, masked }: { text: string | null | undefined; masked: boolean }): ReactNode {
  if (text === null) return <Text tone="danger">Unreadable</Text>
  if (masked) return <SecretText value={text ?? null} />
  if (!text) return <Text tone="secondary">None</Text>
  return <Text>{clipped(text)}</Text>
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.sm },
  value: { flexGrow: 1, flexShrink: 1, flexBasis: 120, minHeight: 28, justifyContent: 'center' },
  tools: { flexDirection: 'row', margin: -space.sm },
})
