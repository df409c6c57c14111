import { concernsOf } from '@mortise/core/history/attention'
import Clock from 'lucide-react-native/icons/clock'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConcernPills } from '../../components/ConcernPills'
import { Pill, Pills } from '../../components/Pill'
import { Text } from '../../components/Text'
import { badgeLook } from '../expiring/badge'
import { contentsInWords } from './counts'
import type { ProjectCard } from './useProjectCards'

const TAGS_SHOWN = 3

/** What a row or a tile says under the project's name. */
export function ProjectFacts({ project, expiry, needsAttention }: ProjectCard): ReactNode {
  const { tags } = project.values
  const unsettledInside = needsAttention && concernsOf(project).length === 0
  return (
    <>
      <Text variant="caption" tone="secondary">
        {contentsInWords(project)}
      </Text>
      {(unsettledInside || expiry || tags.length > 0) && (
        <View style={styles.pills}>
          <Pills>
            {unsettledInside && (
              <Pill icon={TriangleAlert} tone="warning" label="Needs attention" />
            )}
            {expiry && <Pill icon={Clock} {...badgeLook(expiry)} />}
            {tags.slice(0, TAGS_SHOWN).map((tag) => (
              <Pill key={tag} label={tag} />
            ))}
            {tags.length > TAGS_SHOWN && <Pill label={`+${tags.length - TAGS_SHOWN}`} />}
          </Pills>
        </View>
      )}
      <ConcernPills item={project} />
    </>
  )
}

const styles = StyleSheet.create({ pills: { marginTop: 3 } })
