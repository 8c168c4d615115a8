import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  getFocusedRouteNameFromRoute,
  useNavigationContainerRef,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PushBridge } from '../components/notices/PushBridge';
import { NavigationRoot } from '../components/shell/NavigationRoot';
import { TabMenu, type TabName } from '../components/shell/TabMenu';
import { useMe } from '../context/account';
import { useHeldLink } from '../hooks/useHeldLink';
import { useOfflineUpkeep } from '../hooks/useOfflineUpkeep';
import { useT } from '../hooks/useT';
import { useWide } from '../hooks/useWide';
import { tabNames } from '../i18n/common';
import type { Role } from '../types/basics';
import { linkingFor } from './routes/linking';
import { routesFor } from './routes';
import { TABS } from './routes/tabs';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const currentTab = ({ routeNames, index }: NavigationState): string | undefined => routeNames[index];

function Tabs(): ReactNode {
  const t = useT();
  const wide = useWide();
  const tabs = TABS[useMe().role];
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={({ navigation, route }) => ({
        headerShown: false,
        freezeOnBlur: true,
        sceneStyle: route.name !== currentTab(navigation.getState()) && styles.blurred,
      })}
      tabBar={({ state }) => !wide && <TabMenu tabs={tabs} current={currentTab(state)} />}
    >
      {tabs.map(({ name, screen }) => (
        <Tab.Screen key={name} name={name} getComponent={screen} options={{ title: t(tabNames[name]) }} />
      ))}
    </Tab.Navigator>
  );
}

/** What runs beside the screens once they can be navigated. */
function Background(): ReactNode {
  useHeldLink();
  useOfflineUpkeep();
  return <PushBridge />;
}

export function MainNavigator({ role }: { role: Role }): ReactNode {
  const t = useT();
  const wide = useWide();
  const navigation = useNavigationContainerRef();
  const [tab, setTab] = useState<TabName>();

  function followTab(): void {
    const tabsRoute = navigation.getRootState()?.routes[0];
    setTab((tabsRoute && (getFocusedRouteNameFromRoute(tabsRoute) as TabName | undefined)) ?? TABS[role][0]?.name);
  }

  return (
    <GestureHandlerRootView style={styles.window}>
      <NavigationRoot ref={navigation} linking={linkingFor(role)} onReady={followTab} onStateChange={followTab}>
        {wide && <TabMenu sidebar tabs={TABS[role]} current={tab} />}
        <View role="main" style={styles.screens}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            {routesFor(role).map(([name, { title, screen }]) => (
              <Stack.Screen key={name} name={name} getComponent={screen} options={{ title: t(title) }} />
            ))}
          </Stack.Navigator>
        </View>
        {tab && <Background />}
      </NavigationRoot>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  screens: { flex: 1 },
  // In a browser the Tab key would otherwise walk through the tabs underneath.
  blurred: Platform.OS === 'web' ? { display: 'none' } : {},
});
