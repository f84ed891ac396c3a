import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {noteTap, usePausedTaps} from '../hooks/useTapPause';
import {TARGET} from '../lib/theme';

/** Goes around the whole app, sheets included, and takes the taps that `useTapPause` turns away. */
export function TapShield({children}: {children: ReactNode}) {
  return (
    <View style={styles.app} onStartShouldSetResponderCapture={noteTap}>
      {children}
      <Cover />
    </View>
  );
}

function Cover() {
  const {near, everywhere} = usePausedTaps();
  const style = everywhere
    ? StyleSheet.absoluteFill
    : near && [styles.spot, {left: near.x - TARGET, top: near.y - TARGET}];
  if (!style) return null;
  return (
    // Android's gestures pass through a clear view that has none of its own.
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        collapsable={false}
        testID="tap-shield"
        // In a browser, this leaves the keyboard's focus where it is.
        onPointerDown={event => event.preventDefault()}
        style={style}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1, overflow: 'hidden'},
  spot: {position: 'absolute', width: 2 * TARGET, height: 2 * TARGET},
});
