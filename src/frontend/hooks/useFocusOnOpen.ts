import {useEffect, useRef} from 'react';
import {Platform, type View} from 'react-native';

/** On the web, moves the keyboard's focus into a dialog and back again. */
export function useFocusOnOpen() {
  const view = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const opener = document.activeElement as HTMLElement | null;
    (view.current as unknown as HTMLElement).focus({preventScroll: true});
    return () => opener?.focus({preventScroll: true});
  }, []);
  return view;
}
