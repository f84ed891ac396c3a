import {useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Longer than an hour of Play. */
const SHRINK_AFTER_MS = 1000;

/** Grows at once but shrinks only at rest or for new content, so that a scrub does not shake the map. */
export function useSteadyHeight(contentKey: string) {
  const [content, setContent] = useState({key: contentKey, height: 1});
  const shrinking = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(shrinking.current), []);

  function onLayout({
    nativeEvent: {
      layout: {height},
    },
  }: LayoutChangeEvent) {
    // On the web a screen that is covered measures 0.
    if (height === 0) return;
    const follow = () => setContent({key: contentKey, height});
    clearTimeout(shrinking.current);
    if (content.key === contentKey && height < content.height)
      shrinking.current = setTimeout(follow, SHRINK_AFTER_MS);
    else follow();
  }

  return [content.height, onLayout] as const;
}
