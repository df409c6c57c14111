import type { TextFile } from '@mortise/core/env/export'
import Copy from 'lucide-react-native/icons/copy'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Button } from '../../components/Button'
import { BarPill, FloatingBar } from '../../components/FloatingBar'
import { useAction } from '../../hooks/useAction'
import { useCopy } from '../../hooks/useCopy'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { FOR_OTHER_DEVICES } from '../secrets/forOtherDevices'

type Props = {
  file: TextFile
  /** Its contents in words, such as "3 secrets". */
  what: string
  /** Another file is being written in its place. */
  stale: boolean
}

export function ExportBar({ file, what, stale }: Props): ReactNode {
  const { env } = useVault()
  const copy = useCopy()
  const sheets = useSheets()
  const { run, busy } = useAction()

  function share(): void {
    sheets.actions({
      title: `Share ${what}`,
      actions: [
        {
          label: `Share ${file.name}`,
          detail: 'As a file that isn’t encrypted',
          icon: Share,
          onPress: () => run(() => env.share(file)),
        },
        { ...FOR_OTHER_DEVICES, onPress: () => copy(what, file.text, { forOtherDevices: true }) },
      ],
    })
  }

  return (
    <FloatingBar>
      <BarPill>
        <Button
          label="Share"
          kind="plain"
          icon={Share}
          busy={busy}
          onPress={share}
          disabled={stale}
          style={styles.half}
        />
        <Button
          label="Copy"
          icon={Copy}
          onPress={() => copy(what, file.text)}
          disabled={stale}
          style={styles.half}
        />
      </BarPill>
    </FloatingBar>
  )
}

const styles = StyleSheet.create({ half: { flex: 1 } })
