import { countOf } from '@mortise/core/lib/words'
import Columns3 from 'lucide-react-native/icons/columns-3'
import Layers from 'lucide-react-native/icons/layers'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { CardList } from '../../components/CardList'
import { AddButton, FloatingBar } from '../../components/FloatingBar'
import { Group } from '../../components/Group'
import { IconButton } from '../../components/IconButton'
import { Row } from '../../components/Row'
import { LinkRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { useQuery } from '../../hooks/useQuery'
import { useSheets } from '../../hooks/useSheets'
import { useWrite } from '../../hooks/useWrite'
import { nameOf } from '../../lib/titles'
import type { ScreenProps } from '../../stacks/routeTypes'

export function EnvironmentsScreen({ route, navigation }: ScreenProps<'Environments'>): ReactNode {
  const { projectId } = route.params
  const { project, environments } = useQuery(
    (vault) => ({
      project: vault.projects.get(projectId),
      environments: vault.environments.list(projectId),
    }),
    [projectId],
    { projectId },
  )
  const sheets = useSheets()
  const { write } = useWrite()
  const edit = (position?: number): void =>
    navigation.navigate('EnvironmentEditor', { projectId, position })

  function remove({ name, secrets }: (typeof environments)[number]): void {
    const onConfirm = (): void => write((vault) => vault.environments.remove(projectId, name))
    if (secrets === 0) return onConfirm()
    sheets.confirm({
      title: `Delete ${name}?`,
      message: `Its ${countOf(secrets, 'secret')} will move to Recently Deleted. Shared secrets stay.`,
      confirmLabel: 'Delete environment',
      destructive: true,
      onConfirm,
    })
  }

  return (
    <Screen title="Environments" subtitle={nameOf(project)}>
      <CardList
        items={environments}
        keyOf={({ name }) => name}
        renderRow={(environment) => (
          <Row
            icon={Layers}
            label={environment.name}
            detail={`${countOf(environment.secrets, 'secret')} of its own`}
            actions={
              <>
                <IconButton
                  icon={Pencil}
                  tone="secondary"
                  label={`Rename ${environment.name}`}
                  onPress={() => edit(environments.indexOf(environment))}
                />
                <IconButton
                  icon={Trash}
                  tone="secondary"
                  label={`Delete ${environment.name}`}
                  onPress={() => remove(environment)}
                />
              </>
            }
          />
        )}
        footer={
          environments.length > 0 && (
            <Group footer="Each environment also uses the shared secrets, unless it has its own of the same name.">
              <LinkRow
                icon={Columns3}
                label="Compare environments"
                onPress={() => navigation.navigate('CompareEnvironments', { projectId })}
              />
            </Group>
          )
        }
        empty={
          <EmptyState
            icon={Layers}
            title="No environments yet"
            message="Keep different values of one key for development, staging and production."
            action={{ label: 'New environment', onPress: edit }}
            secondaryAction={{
              label: 'Import a file such as .env.production',
              onPress: () => navigation.navigate('EnvImport', { projectId }),
            }}
          />
        }
      />
      <FloatingBar>
        <AddButton label="Add environment" onPress={edit} />
      </FloatingBar>
    </Screen>
  )
}
