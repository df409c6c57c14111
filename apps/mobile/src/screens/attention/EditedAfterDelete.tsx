import type { ItemConcerns } from '@mortise/core/history/attention'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Group } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { useWrite } from '../../hooks/useWrite'
import { space } from '../../styles/tokens'
import { EntryRow } from '../history/EntryRow'
import { historyOf, useEntries } from '../history/useEntries'

const LATEST = 4

export function EditedAfterDelete({ item }: { item: ItemConcerns }): ReactNode {
  const within = historyOf(item)
  const { items: entries } = useEntries(within)
  const { write } = useWrite()
  return (
    <>
      <Notice
        icon={Trash}
        title={CONCERN_LABELS.editedAfterDelete}
        message="One device deleted this while another was still changing it. The edit was kept, and comes back if you restore it."
      />
      <View style={styles.buttons}>
        <Button
          label="Restore with the edit"
          onPress={() => write((vault) => vault.trash.restore(item))}
          style={styles.button}
        />
        <Button
          kind="secondary"
          label="Keep deleted"
          onPress={() => write((vault) => vault.trash.keepDeleted(item))}
          style={styles.button}
        />
      </View>
      <Group title="Latest changes">
        {entries.slice(0, LATEST).map((entry) => (
          <EntryRow key={entry.commitId} entry={entry} {...within} />
        ))}
      </Group>
    </>
  )
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
})
