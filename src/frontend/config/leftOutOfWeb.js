// Parts of libraries that the app does not use, and that Metro would bundle all the same.
// The web build leaves them out. To use one, delete its line.
const LEFT_OUT = [
  /react-native-gesture-handler\/.*\/web_hammer\//,
  /react-native-gesture-handler\/.*\/components\/(DrawerLayout|Swipeable|Pressable\/)/,
  /react-native-reanimated\/.*\/layoutReanimation\/default(Animations|Transitions)\//,
  /react-native-reanimated\/.*\/layoutReanimation\/web\/(animation|transition)\//,
  /react-native-reanimated\/scripts\/validate-worklets-version/,
  /react-native-svg\/.*\/(xml|xmlTags|deprecated)\.js$/,
  /robust-predicates\/esm\/(orient3d|incircle|insphere)/,
];

module.exports = {
  isLeftOutOfWeb: path =>
    LEFT_OUT.some(part => part.test(path.replaceAll('\\', '/'))),
};
