import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Shield } from '../../components/Mark'
import { Text } from '../../components/Text'
import { useQuery } from '../../hooks/useQuery'
import { useIsWide } from '../../styles/layout'
import { space } from '../../styles/tokens'
import { Overview } from './Overview'
import { ProjectList } from './ProjectList'

/** On a wide screen the list is the sidebar, and this is what shows beside it until something is opened. */
export function ProjectsScreen(): ReactNode {
  const focused = useIsFocused()
  return useIsWide() ? focused && <BesideList /> : <ProjectList />
}

function BesideList(): ReactNode {
  const latest = useQuery((vault) => vault.projects.list('updated')[0], [])
  if (latest) return <Overview latest={latest} />
  return (
    <View style={styles.resting}>
      <Shield size={96} />
      <Text variant="body" tone="secondary" centered>
        A project opens here.
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  resting: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
  },
})
