import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useState, type ReactNode } from 'react'
import { AddButton } from '../../components/FloatingBar'
import { FloatingTabBar } from '../../components/FloatingTabBar'
import { color } from '../../styles/tokens'
import { TABS } from './tabs'
import { TabBarContext, type TabBar } from './useTabBar'

const { Navigator, Screen } = createBottomTabNavigator()

export function ProjectTabs({ projectId }: { projectId: string }): ReactNode {
  const [bar, setBar] = useState<TabBar | null>(null)
  return (
    <TabBarContext value={setBar}>
      <Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: color.canvas } }}
        tabBar={({ state, navigation }) =>
          !bar?.hidden && (
            <FloatingTabBar
              tabs={TABS}
              current={state.routes[state.index]!.name}
              onSelect={(name) => navigation.navigate(name)}
            >
              {bar && <AddButton {...bar.add} />}
            </FloatingTabBar>
          )
        }
      >
        {TABS.map(({ name, Body }) => (
          <Screen key={name} name={name}>
            {() => <Body projectId={projectId} />}
          </Screen>
        ))}
      </Navigator>
    </TabBarContext>
  )
}
