import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {MapScreen} from '../screens/MapScreen';
import {deferredScreen} from './deferredScreen';
import type {TabParams} from './routes';
import {ScreenGuard} from './ScreenGuard';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const WeekendScreen = deferredScreen('WeekendScreen');
const StarsScreen = deferredScreen('StarsScreen');
const CoursesScreen = deferredScreen('CoursesScreen');
const SettingsScreen = deferredScreen('SettingsScreen');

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
