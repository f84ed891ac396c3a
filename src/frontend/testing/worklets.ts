// Under Jest there is one thread, so anything can call anything. On a phone, a worklet that
// calls a plain function throws (react-native-worklets, remoteFunctionUnpacker). This fails
// the test instead, for every worklet of the app's that the test has made.

const made = new Set();
const gesturesOnJs = new Set();

// The Babel plugin gives each worklet this property as it is made.
Object.defineProperty(Function.prototype, '__initData', {
  configurable: true,
  set(value) {
    Object.defineProperty(this, '__initData', {value, writable: true});
    if (!value?.location?.includes('node_modules')) made.add(this);
  },
});

/** The plugin makes worklets of a `runOnJS` gesture's callbacks too, but they never leave JavaScript. */
export function exemptGesturesOnJs(Gesture) {
  let base = Gesture.Tap();
  while (!Object.hasOwn(base, 'runOnJS')) base = Object.getPrototypeOf(base);
  const {runOnJS} = base;
  base.runOnJS = function (onJs) {
    if (onJs) gesturesOnJs.add(this);
    return runOnJS.call(this, onJs);
  };
}

/** Worklets on a phone, and plain functions under Jest. */
const CALLABLE_ANYWHERE = ['scheduleOnRN', 'cancelAnimation'];

function faultsOf({__closure: captured, __initData: {code, location}}) {
  return Object.entries(captured)
    .filter(
      ([name, value]) =>
        new RegExp(`(?<![\\w.])${name}\\(`).test(code) &&
        !value?.__workletHash &&
        !CALLABLE_ANYWHERE.includes(name),
    )
    .map(([name]) => `${location} calls ${name}, which is not a worklet`);
}

const closureKeyOf = worklet =>
  `${worklet?.__initData?.location} ${Object.keys(worklet?.__closure ?? {})}`;

afterEach(() => {
  // The plugin wraps a callback once for each use, so its copies go by their file and what they capture.
  const onJs = new Set(
    [...gesturesOnJs].flatMap(({handlers}) =>
      Object.values(handlers).map(closureKeyOf),
    ),
  );
  const faults = new Set(
    [...made]
      .filter(worklet => !onJs.has(closureKeyOf(worklet)))
      .flatMap(faultsOf),
  );
  made.clear();
  gesturesOnJs.clear();
  expect([...faults]).toEqual([]);
});
