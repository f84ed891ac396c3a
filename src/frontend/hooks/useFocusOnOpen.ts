import {useEffect, useRef} from 'react';
import {Platform, type View} from 'react-native';

/** On the web, holds the keyboard's focus inside a dialog, and hands it back afterwards. */
export function useFocusOnOpen() {
  const view = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const dialog = view.current as unknown as HTMLElement;
    const opener = document.activeElement as HTMLElement | null;
    const onTab = ({key}: KeyboardEvent) => {
      if (key === 'Tab' && !dialog.contains(document.activeElement))
        dialog.focus({preventScroll: true});
    };
    dialog.focus({preventScroll: true});
    document.addEventListener('keyup', onTab);
    return () => {
      document.removeEventListener('keyup', onTab);
      // The user may have moved on while the dialog slid away.
      if (document.activeElement === document.body)
        opener?.focus({preventScroll: true});
    };
  }, []);
  return view;
}
