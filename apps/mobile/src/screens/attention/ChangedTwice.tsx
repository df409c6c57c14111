import type { ItemConcerns } from '@mortise/core/history/attention'
import type { Conflict } from '@mortise/core/history/conflicts'
import { useNavigation } from '@react-navigation/native'
import GitMerge from 'lucide-react-native/icons/git-merge'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Group, SectionTitle } from '../../components/Group'
import { Notice } from '../../components/Notice'
import { LinkRow } from '../../components/rows'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { VersionCard, Versions } from '../history/VersionCard'
import { VersionValue } from '../history/VersionValue'
import { moment } from '../history/wording'

export function ChangedTwice({ item }: { item: ItemConcerns }): ReactNode {
  const { id, projectId } = item
  const navigation = useNavigation()
  const conflicts = useQuery((vault) => vault.conflicts.of(item), [item], { itemId: id })
  const why = item.acrossDamage
    ? 'A change between these two can’t be read, so Mortise can’t tell whether the later was meant to replace the earlier.'
    : 'Each edit was made before the other had synced, so both were kept.'
  return (
    <>
      <Notice
        icon={GitMerge}
        title={CONCERN_LABELS.conflict}
        message={`${why} Choose the one to use. The other stays in History.`}
      />
      {conflicts.map((conflict) => (
        <Choice key={conflict.field} conflict={conflict} />
      ))}
      {item.inText && (
        <Group title="Text">
          <LinkRow
            label="Settle in the note"
            detail="Both versions of the lines are in the text, one under the other."
            onPress={() => navigation.navigate('NoteEditor', { projectId, noteId: id })}
          />
        </Group>
      )}
    </>
  )
}

function Choice({ conflict }: { conflict: Conflict }): ReactNode {
  const { label, masked, rivals } = conflict
  const { write } = useWrite()
  const now = useNow()
  return (
    <View>
      <SectionTitle title={label} />
      <Versions>
        {rivals.map((rival) => (
          <VersionCard
            key={rival.stamp}
            name={`${label} from ${rival.deviceName}`}
            title={`From ${rival.deviceName}`}
            caption={moment(rival.at, now)}
            current={rival.shown}
          >
            <VersionValue
              what={`the ${label.toLowerCase()} from ${rival.deviceName}`}
              masked={masked}
              image={conflict.image}
              read={(vault) => vault.conflicts.text(conflict, rival)}
            />
            <Button
              kind="secondary"
              label="Use this one"
              style={styles.pick}
              onPress={() => write((vault) => vault.conflicts.pick(conflict, rival))}
            />
          </VersionCard>
        ))}
      </Versions>
    </View>
  )
}

const styles = StyleSheet.create({ pick: { marginTop: 'auto' } })
