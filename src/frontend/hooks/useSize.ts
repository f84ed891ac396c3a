import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

export type Size = {width: number; height: number};

/** A view's size, and the `onLayout` that measures it. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState({width: 0, height: 0});
  const onLayout = useCallback(
    ({
      nativeEvent: {
        layout: {width, height},
      },
    }: LayoutChangeEvent) => {
      // On the web a screen that is covered measures 0 × 0; it keeps its last size.
      if (width > 0) setSize({width, height});
    },
    [],
  );
  return [size, onLayout];
}
