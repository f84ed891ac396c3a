// A worklet's source text is for a phone's UI thread. On the web it would be a tenth of the script.
const WEB = {
  presets: [['babel-preset-expo', {worklets: false, reanimated: false}]],
  plugins: [
    [
      'react-native-worklets/plugin',
      {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
    ],
  ],
};

module.exports = api =>
  api.caller(caller => caller?.platform) === 'web'
    ? WEB
    : {presets: ['babel-preset-expo']};
