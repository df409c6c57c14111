import { MortiseError } from '@mortise/core/lib/errors'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import FileText from 'lucide-react-native/icons/file-text'
import FolderOpen from 'lucide-react-native/icons/folder-open'
import Pencil from 'lucide-react-native/icons/pencil'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Group } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { Chip, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { TextField } from '../../components/TextField'
import { useAction } from '../../hooks/useAction'
import { useApp } from '../../hooks/useApp'
import { usePaste } from '../../hooks/usePaste'
import { useVault } from '../../hooks/useVault'
import { space } from '../../styles/tokens'
import { chosenEnvironment } from '../environments/useEnvironments'
import { TYPED_AT_MOST } from '../secrets/typedValue'
import type { ImportForm } from './useEnvImport'

type Props = { projectId: string; form: ImportForm; set: (changes: Partial<ImportForm>) => void }

/** The paste box. Text that arrives whole is named and not shown, so its values stay off the screen. */
export function EnvSource({ projectId, form, set }: Props): ReactNode {
  const vault = useVault()
  const { pickers } = useApp().device
  const { run } = useAction()
  const paste = usePaste((text) => set({ text, origin: 'Pasted text', choices: [] }))
  const fitsBox = form.text.length <= TYPED_AT_MOST

  async function chooseFile(): Promise<void> {
    const [file] = await pickers.documents({ multiple: false })
    if (!file) return
    const text = await vault.env.readFile(file)
    if (text === '') throw new MortiseError('invalid', 'That file is empty.')
    const environment = vault.environments.suggest(projectId, file.name) ?? form.environment
    set({ text, origin: file.name, environment, choices: [] })
  }

  function startAgain(): void {
    set({ text: '', origin: null, environment: chosenEnvironment(vault, projectId), choices: [] })
  }

  if (form.origin !== null || !fitsBox) {
    return (
      <View style={styles.source}>
        <Group>
          <Row
            icon={FileText}
            label={form.origin ?? 'Pasted text'}
            actions={
              <>
                {fitsBox && (
                  <IconButton
                    icon={Pencil}
                    tone="secondary"
                    label="Edit the text"
                    onPress={() => set({ origin: null })}
                  />
                )}
                <IconButton icon={X} tone="secondary" label="Start again" onPress={startAgain} />
              </>
            }
          />
        </Group>
      </View>
    )
  }
  return (
    <View style={styles.source}>
      <TextField
        exact
        multiline
        label="Contents"
        placeholder="KEY=value"
        value={form.text}
        onChangeText={(text) => set({ text })}
        style={styles.box}
      />
      <Pills>
        <Chip icon={ClipboardPaste} label="Paste" onPress={paste} />
        <Chip icon={FolderOpen} label="Choose a file" onPress={() => run(chooseFile)} />
      </Pills>
    </View>
  )
}

const styles = StyleSheet.create({
  source: { gap: space.xs, marginTop: space.sm },
  box: { height: 132 },
})
