import {QueryClientProvider} from '@tanstack/react-query';
import {type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import type {Services} from '../services';
import {CityProvider} from './CityContext';
import {LanguageProvider} from './LanguageProvider';
import {ServicesContext} from './ServicesContext';
import {ThemeProvider} from './ThemeContext';

/** All that a screen finds around it. Tests hand it other services. */
export function Surroundings({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={services.queryClient}>
            <LanguageProvider>
              <ThemeProvider>
                <CityProvider>{children}</CityProvider>
              </ThemeProvider>
            </LanguageProvider>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
