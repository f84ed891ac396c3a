import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {ScreenGuard} from './ScreenGuard';
import {CoursesScreen} from '../screens/CoursesScreen';
import {MapScreen} from '../screens/MapScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {StarsScreen} from '../screens/StarsScreen';
import {WeekendScreen} from '../screens/WeekendScreen';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function MainTabs() {
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenLayout={({children}) => <ScreenGuard>{children}</ScreenGuard>}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Weekend" component={WeekendScreen} />
      <Tabs.Screen name="Stars" component={StarsScreen} />
      <Tabs.Screen name="Courses" component={CoursesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
