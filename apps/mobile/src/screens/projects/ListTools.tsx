import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import List from 'lucide-react-native/icons/list'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { useOpenFromProjects } from '../../hooks/useOpenFromProjects'
import { useSettings } from '../../hooks/useSettings'
import { space } from '../../styles/tokens'
import { AttentionAlert } from '../attention/AttentionAlert'
import { SyncAlerts } from '../sync/SyncAlerts'
import { SyncLine } from '../sync/SyncLine'
import { SortChip } from './SortChip'
import { TagFilter } from './TagFilter'

/** Above the projects: how the vault is doing, and how the list is arranged. */
export function ListTools({ total }: { total: number }): ReactNode {
  const open = useOpenFromProjects()
  const [{ projectLayout }, update] = useSettings()
  const other = projectLayout === 'grid' ? 'list' : 'grid'
  return (
    <>
      <View style={styles.tools}>
        <View style={styles.status}>
          <SyncLine onPress={() => open('Sync')} />
        </View>
        {total > 1 && <SortChip />}
        {total > 0 && (
          <IconButton
            icon={other === 'grid' ? LayoutGrid : List}
            label={`Show as ${other}`}
            tone="secondary"
            onPress={() => update({ projectLayout: other })}
          />
        )}
      </View>
      <SyncAlerts onDetails={() => open('Sync')} />
      <AttentionAlert />
      <TagFilter />
    </>
  )
}

const styles = StyleSheet.create({
  tools: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -space.sm,
    marginBottom: -space.sm,
    marginRight: -space.sm,
  },
  status: { flexDirection: 'row', flexGrow: 1, flexBasis: 150 },
})
