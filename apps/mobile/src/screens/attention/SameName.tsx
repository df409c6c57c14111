import type { ItemConcerns } from '@mortise/core/history/attention'
import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Equal from 'lucide-react-native/icons/equal'
import EqualNot from 'lucide-react-native/icons/equal-not'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button } from '../../components/Button'
import { CONCERN_LABELS } from '../../components/ConcernPills'
import { Notice } from '../../components/Notice'
import { Pill, Pills } from '../../components/Pill'
import { Text } from '../../components/Text'
import { useNow } from '../../hooks/useNow'
import { useQuery } from '../../hooks/useQuery'
import { useWrite } from '../../hooks/useWrite'
import { space } from '../../styles/tokens'
import { VersionCard, Versions } from '../history/VersionCard'
import { VersionValue } from '../history/VersionValue'
import { moment } from '../history/wording'

export function SameName({ item }: { item: ItemConcerns }): ReactNode {
  const { projectId } = item
  const navigation = useNavigation()
  const set = useQuery((vault) => vault.attention.twins.of(item), [item], { projectId })
  const { write } = useWrite()
  const now = useNow()
  const noun = set.label.toLowerCase()

  return (
    <>
      <Notice
        icon={Copy}
        title={CONCERN_LABELS.duplicate}
        message="Both were kept. Keep one and the other moves to Recently Deleted, or rename one to have both."
      />
      <View style={styles.compared}>
        <Pills>
          {set.equal ? (
            <Pill icon={Equal} tone="success" label={`Their ${noun}s are the same`} />
          ) : (
            <Pill icon={EqualNot} tone="warning" label={`Their ${noun}s differ`} />
          )}
        </Pills>
        <Versions>
          {set.twins.map((twin) => (
            <VersionCard
              narrow
              key={twin.id}
              name={`Made on ${twin.deviceName}`}
              title={`Made on ${twin.deviceName}`}
              caption={moment(twin.at, now)}
            >
              <VersionValue
                what={`the ${noun} from ${twin.deviceName}`}
                masked={set.masked}
                read={(vault) => vault.attention.twins.text(twin)}
              />
              {twin.details.map(({ label, text }) => (
                <Text key={label} variant="caption" tone="secondary" numberOfLines={6}>
                  {`${label}: ${text || 'none'}`}
                </Text>
              ))}
              <View style={styles.buttons}>
                <Button
                  kind="secondary"
                  label="Keep"
                  onPress={() => write((vault) => vault.attention.twins.keep(set, twin))}
                />
                <Button
                  kind="plain"
                  label="Rename"
                  onPress={() =>
                    navigation.navigate('SecretEditor', { projectId, secretId: twin.id })
                  }
                />
              </View>
            </VersionCard>
          ))}
        </Versions>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  compared: { gap: space.md },
  buttons: { marginTop: 'auto', paddingTop: space.xs, marginBottom: -space.sm },
})
