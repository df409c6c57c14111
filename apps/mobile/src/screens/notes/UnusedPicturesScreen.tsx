import Images from 'lucide-react-native/icons/images'
import Shredder from 'lucide-react-native/icons/shredder'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CardList } from '../../components/CardList'
import { ActionRow } from '../../components/rows'
import { Screen } from '../../components/Screen'
import { EmptyState } from '../../components/states'
import { Text } from '../../components/Text'
import { useAction } from '../../hooks/useAction'
import { useDeviceViews } from '../../hooks/useApp'
import { useAttachment } from '../../hooks/useAttachment'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useSheets } from '../../hooks/useSheets'
import { useToast } from '../../hooks/useToast'
import { useVault } from '../../hooks/useVault'
import { fileSize, relativeTime } from '../../lib/wording'
import type { ScreenProps } from '../../stacks/routeTypes'
import { space } from '../../styles/tokens'

export function UnusedPicturesScreen({ route }: ScreenProps<'UnusedPictures'>): ReactNode {
  const { projectId } = route.params
  const { notes } = useVault()
  const pictures = useQuery((vault) => vault.notes.unusedPictures(projectId), [projectId], {
    projectId,
  })
  const now = useNow()
  const sheets = useSheets()
  const toast = useToast()
  const { run } = useAction()

  const remove = (id: string): void =>
    sheets.confirm({
      title: 'Remove this picture?',
      message:
        'This erases it from all your devices, from sync and from earlier versions of your notes, and can’t be undone. Backups that you have already made keep their copy.',
      confirmLabel: 'Remove picture',
      destructive: true,
      onConfirm: () =>
        run(
          () => notes.removePicture(id),
          () => toast({ message: 'Removed the picture' }),
        ),
    })

  return (
    <Screen title="Unused pictures" subtitle="Kept so that History can bring them back">
      <CardList
        items={pictures}
        keyOf={({ id }) => id}
        renderRow={({ id, values, updatedAt }) => (
          <>
            <Picture id={id} />
            <ActionRow
              destructive
              icon={Shredder}
              label="Remove permanently"
              detail={`Added ${relativeTime(updatedAt, now)} · ${fileSize(values.content.size)}`}
              onPress={() => remove(id)}
            />
          </>
        )}
        empty={
          <EmptyState
            icon={Images}
            title="No unused pictures"
            message="A picture comes here when you take it out of its note, or delete the note."
          />
        }
      />
    </Screen>
  )
}

function Picture({ id }: { id: string }): ReactNode {
  const { Image } = useDeviceViews()
  const uri = useAttachment(id)
  const [failed, setFailed] = useState(false)
  return (
    <View style={styles.picture}>
      {uri === null || failed ? (
        <Text variant="caption" tone="secondary" centered>
          This device can’t show the picture.
        </Text>
      ) : (
        uri && (
          <Image uri={uri} label="Unused picture" fit="contain" onError={() => setFailed(true)} />
        )
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  picture: { height: 180, justifyContent: 'center', margin: space.lg, marginBottom: 0 },
})
