import type { Project } from '@mortise/core/projects/projects'
import { repositoryAddress } from '@mortise/formats/links/recognise'
import { useNavigation } from '@react-navigation/native'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import GitBranch from 'lucide-react-native/icons/git-branch'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ChipStrip } from '../../components/ChipStrip'
import { IconButton } from '../../components/IconButton'
import { Chip, Pill } from '../../components/Pill'
import { ProjectCover } from '../../components/ProjectCover'
import { Screen } from '../../components/Screen'
import { Touchable } from '../../components/Touchable'
import { useNow } from '../../hooks/useNow'
import { useSheets } from '../../hooks/useSheets'
import { nameOf } from '../../lib/titles'
import { relativeTime } from '../../lib/wording'
import { column, useIsShort } from '../../styles/layout'
import { space } from '../../styles/tokens'
import { useVisit } from '../links/useVisit'
import { useProjectActions } from './useProjectActions'

type Props = { project: Project; children: ReactNode }

/** The project's header. On a short screen its tags join the subtitle, and its repositories a button. */
export function ProjectFrame({ project, children }: Props): ReactNode {
  const actions = useProjectActions(project)
  const sheets = useSheets()
  const visit = useVisit()
  const now = useNow()
  const short = useIsShort()
  const title = nameOf(project)
  const { tags } = project.values
  const repos = project.values.repos.map((label) => ({
    label,
    icon: GitBranch,
    onPress: () => visit(repositoryAddress(label)),
  }))
  const subtitle =
    short && tags.length > 0 ? tags.join(' · ') : `Updated ${relativeTime(project.updatedAt, now)}`

  return (
    <Screen
      title={title}
      subtitle={project.deleted ? 'Deleted' : subtitle}
      leading={<ProjectCover project={project} size={short ? 36 : 44} />}
      actions={
        !project.deleted && (
          <>
            {short && repos.length > 0 && (
              <IconButton
                icon={GitBranch}
                label="Repositories"
                onPress={() => sheets.actions({ title: 'Open a repository', actions: repos })}
              />
            )}
            <IconButton
              icon={Ellipsis}
              label="Project actions"
              onPress={() => sheets.actions({ title, actions })}
            />
          </>
        )
      }
    >
      {!short && !project.deleted && tags.length + repos.length > 0 && (
        <View style={styles.strip}>
          <ChipStrip>
            {tags.length > 0 && <Tags project={project} />}
            {repos.map((repo) => (
              <Chip key={repo.label} {...repo} aria-label={`Open ${repo.label} on GitHub`} />
            ))}
          </ChipStrip>
        </View>
      )}
      {children}
    </Screen>
  )
}

function Tags({ project: { id: projectId, values } }: { project: Project }): ReactNode {
  const { navigate } = useNavigation()
  return (
    <Touchable
      aria-label={`Tags: ${values.tags.join(', ')}`}
      accessibilityHint="Edits the project"
      feedback="fade"
      onPress={() => navigate('EditProject', { projectId })}
      style={styles.tags}
    >
      {values.tags.map((tag) => (
        <Pill key={tag} label={tag} />
      ))}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  strip: { ...column, paddingHorizontal: space.lg, paddingBottom: space.xs },
  tags: { flexDirection: 'row', alignItems: 'center', gap: 6 },
})
