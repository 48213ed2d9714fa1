import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';

import {renderSceneLayout} from './SceneLayout';
import {TAB_SCENES} from './scenes';
import {TabBar, TABS} from './TabBar';
import type {TabParamList} from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={renderTabBar}
      screenLayout={renderSceneLayout}
      screenOptions={{headerShown: false}}>
      {TABS.map(({name}) => (
        <Tab.Screen key={name} name={name} component={TAB_SCENES[name]} />
      ))}
    </Tab.Navigator>
  );
}
