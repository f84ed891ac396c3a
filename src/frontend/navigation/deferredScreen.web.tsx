import {useQuery} from '@tanstack/react-query';
import type {ComponentType} from 'react';
import {StyleSheet, View} from 'react-native';
import {Awaiting} from '../components/Awaiting';
import {OTHER_SCREENS} from './otherScreensQuery';

/** A screen whose code is fetched once the map is drawn, or as soon as it is opened. */
export function deferredScreen(name: keyof typeof import('./otherScreens')) {
  return function DeferredScreen(props: object) {
    const {data: screens, error, refetch} = useQuery(OTHER_SCREENS);
    const Screen = screens?.[name] as ComponentType | undefined;
    if (Screen) return <Screen {...props} />;
    return (
      <View role="main" style={styles.waiting}>
        <Awaiting error={error} onRetry={() => void refetch()} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  waiting: {flex: 1, justifyContent: 'center'},
});
