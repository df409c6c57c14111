import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useDeferredValue, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { FilterField } from '../../components/FilterField'
import { IconButton } from '../../components/IconButton'
import { useKept } from '../../hooks/useKept'
import type { ScreenProps } from '../../stacks/routeTypes'
import { column } from '../../styles/layout'
import { space } from '../../styles/tokens'
import { Results } from './Results'
import { SearchStart } from './SearchStart'

/** The field is the header, which leaves room for results above a keyboard in landscape. */
export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactNode {
  const { top, left, right } = useSafeAreaInsets()
  const [typed, setTyped] = useKept('search', '')
  const query = useDeferredValue(typed.trim())
  return (
    <View style={[styles.fill, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <View style={styles.header}>
        <IconButton icon={ChevronLeft} label="Back" onPress={navigation.goBack} />
        <View style={styles.fill}>
          <FilterField
            label="Search all projects"
            value={typed}
            onChangeText={setTyped}
            autoFocus
          />
        </View>
      </View>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
        {query === '' ? <SearchStart onPick={setTyped} /> : <Results query={query} />}
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.xs,
    paddingRight: space.lg,
  },
})
