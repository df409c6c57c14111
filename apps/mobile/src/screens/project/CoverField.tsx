import type { ProjectDetails } from '@mortise/core/projects/details'
import ImagePlus from 'lucide-react-native/icons/image-plus'
import Trash from 'lucide-react-native/icons/trash'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { IconButton } from '../../components/IconButton'
import { ProjectCover } from '../../components/ProjectCover'
import { ActionRow } from '../../components/rows'
import { color, ink, radius } from '../../styles/tokens'

type Props = {
  project: { id: string; values: ProjectDetails }
  busy: boolean
  onPick: () => void
  onRemove: () => void
}

export function CoverField({ project, busy, onPick, onRemove }: Props): ReactNode {
  const { cover, picture } = project.values
  const covered = (picture ?? cover) !== null
  return (
    <View style={styles.card}>
      <ProjectCover project={project} picture={picture} size={132} banner />
      <ActionRow
        icon={ImagePlus}
        label={covered ? 'Replace cover' : 'Choose a cover'}
        disabled={busy}
        onPress={onPick}
        trailing={busy && <ActivityIndicator aria-hidden color={ink.accent} />}
        actions={
          covered && (
            <IconButton icon={Trash} label="Remove cover" tone="danger" onPress={onRemove} />
          )
        }
      />
    </View>
  )
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: color.panel },
})
