import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {StatusBar} from 'expo-status-bar';
import {useEffect, useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useTheme} from '../contexts/ThemeContext';
import {sharedMessages} from '../wording/sharedMessages';
import {deferredScreen} from './deferredScreen';
import {linking} from './linking';
import {MainTabs} from './MainTabs';
import type {StackParams} from './routes';
import {ScreenGuard} from './ScreenGuard';
import {useLaterDownloads} from './useLaterDownloads';
import {useLaunchByPosition} from './useLaunchByPosition';

const Stack = createNativeStackNavigator<StackParams>();
const SearchScreen = deferredScreen('SearchScreen');
const NeighborhoodScreen = deferredScreen('NeighborhoodScreen');
const CourseEditorScreen = deferredScreen('CourseEditorScreen');

export function PageStack() {
  const intl = useIntl();
  const {push} = useServices();
  const {colors, dark} = useTheme();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);
  const firstTouchListeners = useLaunchByPosition(navigation, ready);
  useLaterDownloads();

  useEffect(() => {
    if (!ready) return;
    return push.onOpen(id => {
      if (id) navigation.navigate('Neighborhood', {id});
      else navigation.navigate('Home', {screen: 'Stars'}, {pop: true});
    });
  }, [ready, push, navigation]);

  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: colors.accent,
        background: colors.background,
      },
    };
  }, [dark, colors]);

  return (
    <View style={styles.app} {...firstTouchListeners}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <NavigationContainer
        ref={navigation}
        linking={linking}
        theme={theme}
        documentTitle={{
          formatter: () => intl.formatMessage(sharedMessages.appName),
        }}
        onReady={() => setReady(true)}>
        <Stack.Navigator
          screenLayout={({children}) => <ScreenGuard>{children}</ScreenGuard>}
          screenOptions={{headerShown: false}}>
          <Stack.Screen name="Home" component={MainTabs} />
          <Stack.Screen name="Search" component={SearchScreen} />
          <Stack.Screen
            name="Neighborhood"
            component={NeighborhoodScreen}
            getId={({params}) => params.id}
          />
          <Stack.Screen
            name="CourseEditor"
            component={CourseEditorScreen}
            getId={({params}) => params.id}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </View>
  );
}

const styles = StyleSheet.create({app: {flex: 1}});
