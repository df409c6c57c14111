import type { Vault } from '@mortise/core/app/vault'
import type { RestoreStep } from '@mortise/core/history/restore'
import type { JobOptions } from '@mortise/core/lib/job'
import { countOf } from '@mortise/core/lib/words'
import { useCallback, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { CardList } from '../../components/CardList'
import { FloatingBar } from '../../components/FloatingBar'
import { Notice } from '../../components/Notice'
import { Progress } from '../../components/Progress'
import { Row } from '../../components/Row'
import { Screen } from '../../components/Screen'
import { EmptyState, ErrorState } from '../../components/states'
import { Text } from '../../components/Text'
import { useJob } from '../../hooks/useJob'
import { useQuery } from '../../hooks/useQuery'
import { useSlowQuery } from '../../hooks/useSlowQuery'
import { useVault } from '../../hooks/useVault'
import { useUndoBanner } from '../../hooks/useWrite'
import type { ScreenProps } from '../../stacks/routeTypes'
import { floatingShadow, radius } from '../../styles/tokens'
import { EnvironmentPill } from '../environments/EnvironmentPill'
import { CommitHeading } from './CommitHeading'
import { ENTITY_LOOKS } from './looks'

const SECTIONS: Record<RestoreStep['action'], string> = {
  change: 'Goes back to how it was',
  bringBack: 'Comes back',
  delete: 'Moves to Recently Deleted',
}

export function RestoreProjectScreen({
  route,
  navigation,
}: ScreenProps<'RestoreProject'>): ReactNode {
  const { projectId, commitId } = route.params
  const vault = useVault()
  const offerUndo = useUndoBanner()
  const { start, progress } = useJob()
  const { title, commit } = useQuery(
    ({ history }) => ({
      title: history.about(projectId).title,
      commit: history.diff(commitId, { itemId: projectId }),
    }),
    [projectId, commitId],
    { projectId },
  )
  const preview = useCallback(
    ({ history }: Vault, job: JobOptions) =>
      history.previewRestore(projectId, commitId, job).then(bySection),
    [projectId, commitId],
  )
  const { data, failure, pending, fraction } = useSlowQuery(preview, projectId)
  const steps = data ?? []

  function whyEmpty(): ReactNode {
    if (failure) return <ErrorState title="Can’t preview the restore" message={failure} />
    if (!data) return null
    return (
      <EmptyState
        pose="joined"
        title="Nothing to restore"
        message="The project is already as it was after this change."
      />
    )
  }

  function restore(): void {
    start(
      (job) => vault.history.restoreProject(projectId, commitId, job),
      (receipt) => {
        offerUndo(receipt)
        if (navigation.isFocused()) navigation.popTo('History', { projectId })
      },
    )
  }

  return (
    <Screen title="Restore project" subtitle={title}>
      <CardList
        items={steps}
        keyOf={(step) => step.id}
        sectionOf={(step) => SECTIONS[step.action]}
        renderRow={(step) => (
          <Row
            {...ENTITY_LOOKS[step.entity]}
            label={step.title}
            detail={
              <>
                {step.fields.length > 0 && (
                  <Text variant="caption" tone="secondary">
                    {step.fields.join(', ')}
                  </Text>
                )}
                <EnvironmentPill entity={step.entity} id={step.id} />
              </>
            }
          />
        )}
        header={
          <>
            <CommitHeading commit={commit} />
            {fraction !== undefined && <Progress label="Comparing" fraction={fraction} />}
            {steps.length > 0 && (
              <Notice
                title={`Going back to here changes ${countOf(steps.length, 'item')}`}
                message="Nothing is lost: later changes stay in History, and you can undo the restore."
              />
            )}
          </>
        }
        empty={whyEmpty()}
      />
      {steps.length > 0 && (
        <FloatingBar>
          <View style={styles.wide}>
            {progress ? (
              <Progress label="Restoring…" {...progress} />
            ) : (
              <Button label="Restore project" disabled={pending} onPress={restore} />
            )}
          </View>
        </FloatingBar>
      )}
    </Screen>
  )
}

function bySection(steps: readonly RestoreStep[]): RestoreStep[] {
  return Object.keys(SECTIONS).flatMap((action) => steps.filter((step) => step.action === action))
}

const styles = StyleSheet.create({
  wide: { flex: 1, borderRadius: radius.bar, boxShadow: floatingShadow },
})
