import type { DeletedItem } from '@mortise/core/history/trash'
import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import History from 'lucide-react-native/icons/rotate-ccw-clock'
import Shredder from 'lucide-react-native/icons/shredder'
import Trash from 'lucide-react-native/icons/trash'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { memo, type ReactNode } from 'react'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Icon } from '../../components/Icon'
import type { SheetAction } from '../../components/overlays/sheetBodies'
import { Pill, Pills } from '../../components/Pill'
import { Row } from '../../components/Row'
import { Text } from '../../components/Text'
import { useSheets } from '../../hooks/useSheets'
import { useVault } from '../../hooks/useVault'
import { useWrite } from '../../hooks/useWrite'
import { EnvironmentPill } from '../environments/EnvironmentPill'
import { ENTITY_LOOKS } from '../history/looks'
import { historyOf } from '../history/useEntries'
import { whereabouts } from '../history/wording'
import { useRemoveContents } from './useRemoveContents'

export const DeletedRow = memo(function DeletedRow({ item }: { item: DeletedItem }): ReactNode {
  const { entity, title, editedAfterDelete, contents } = item
  const sheets = useSheets()
  const actions = useActions(item)
  return (
    <Row
      {...ENTITY_LOOKS[entity]}
      label={title}
      detail={
        <>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {whereabouts(item)}
          </Text>
          <EnvironmentPill entity={entity} id={item.id} />
          {(editedAfterDelete || contents === 'removed') && (
            <Pills>
              {editedAfterDelete && (
                <Pill
                  icon={TriangleAlert}
                  tone="warning"
                  label={CONCERN_LABELS.editedAfterDelete}
                />
              )}
              {contents === 'removed' && <Pill icon={Shredder} label="Contents removed" />}
            </Pills>
          )}
        </>
      }
      trailing={<Icon icon={Ellipsis} />}
      onPress={() => sheets.actions({ title, actions: actions() })}
    />
  )
})

function useActions(item: DeletedItem): () => SheetAction[] {
  const { files } = useVault()
  const navigation = useNavigation()
  const { write } = useWrite()
  const removeContents = useRemoveContents()
  const actions = (): (SheetAction | false)[] => [
    item.contents !== 'removed' && {
      label: 'Restore',
      detail: restoreDetail(item),
      icon: RotateCcw,
      onPress: () => write((vault) => vault.trash.restore(item)),
    },
    item.editedAfterDelete && {
      label: 'Keep deleted',
      detail: 'The edit stays in its history.',
      icon: Trash,
      onPress: () => write((vault) => vault.trash.keepDeleted(item)),
    },
    {
      label: 'History',
      icon: History,
      onPress: () => navigation.navigate('History', historyOf(item)),
    },
    item.contents === 'stored' && {
      label: 'Remove contents permanently',
      icon: Shredder,
      destructive: true,
      onPress: () => removeContents(item),
    },
    item.entity === 'project' &&
      files.list(item.id).length > 0 && {
        label: 'Remove files permanently',
        detail: 'Choose among the files that were in it.',
        icon: Shredder,
        destructive: true,
        onPress: () => navigation.navigate('DeletedFiles', { projectId: item.id }),
      },
  ]
  return () => actions().filter((action) => action !== false)
}

function restoreDetail({ entity, inDeletedProject }: DeletedItem): string | undefined {
  if (entity === 'project') return 'With everything that was in it.'
  return inDeletedProject ? 'Its project is deleted too, and comes back with it.' : undefined
}
