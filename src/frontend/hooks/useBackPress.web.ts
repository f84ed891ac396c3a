import {useEffect, useEffectEvent} from 'react';

// A browser's Back cannot be refused, only undone. An entry for each open sheet would put
// React Navigation's count of entries out, so there is one spare entry, beneath all of its own.

type Entry = {depth?: number; spare?: boolean} | null;

const handlers: (() => void)[] = [];
const push = history.pushState.bind(history);
const replace = history.replaceState.bind(history);
const go = history.go.bind(history);

let depth = (history.state as Entry)?.depth ?? 0;
let underWay: 'navigation' | 'undo' | null = null;

// Nothing else tells Back from Forward, or from React Navigation's own moves.
history.pushState = (state, title, url) =>
  push({...state, depth: ++depth}, title, url);
history.replaceState = (state, title, url) =>
  replace({...state, depth}, title, url);
history.go = steps => {
  underWay = 'navigation';
  go(steps);
};

/** From the first entry, Back would leave the site without a word. */
function keepSpareEntry() {
  if (depth > 0 || handlers.length === 0) return;
  const entry = {...(history.state as Entry), spare: false};
  replace({...entry, depth, spare: true}, '');
  history.pushState(entry, '');
}

window.addEventListener('popstate', event => {
  const entry = event.state as Entry;
  const stepsBack = depth - (entry?.depth ?? 0);
  const finished = underWay;
  depth -= stepsBack;
  underWay = null;

  if (finished === 'undo') {
    event.stopImmediatePropagation();
    handlers.at(-1)?.();
  } else if (!finished && stepsBack > 0 && handlers.length > 0) {
    event.stopImmediatePropagation();
    underWay = 'undo';
    go(stepsBack);
  } else if (entry?.spare && stepsBack === 1) {
    event.stopImmediatePropagation();
    history.back();
  } else keepSpareEntry();
});

document.addEventListener('keydown', ({key}) => {
  if (key === 'Escape') handlers.at(-1)?.();
});

/** Takes over the browser's Back, and Escape. The latest to do so is asked. */
export function useBackPress(active: boolean, onBack: () => void) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    if (!active) return;
    const handler = () => goBack();
    handlers.push(handler);
    if (!underWay) keepSpareEntry();
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, [active]);
}
