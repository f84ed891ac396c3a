const {serverUrl} = require('./config/serverUrl');
const {version} = require('./package.json');

const VARIANTS = {
  development: {idSuffix: '.dev', nameSuffix: ' Dev'},
  production: {idSuffix: '', nameSuffix: ''},
};
const variantName = process.env.APP_VARIANT || 'development';
const variant = VARIANTS[variantName];
if (!variant)
  throw new Error(`APP_VARIANT must be ${Object.keys(VARIANTS).join(' or ')}.`);

const server = serverUrl({release: variantName === 'production'});
const linksOpenTheApp = server.protocol === 'https:';
const appId = `org.seoulcongestionmap.app${variant.idSuffix}`;
const appGroup = `group.${appId}`;
const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY || undefined;
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY || undefined;

const INK = '#14181F';
const FONTS = ['Regular', 'SemiBold'].map(weight =>
  require.resolve(`pretendard/dist/public/static/Pretendard-${weight}.otf`),
);

module.exports = {
  name: `Seoul Congestion Map${variant.nameSuffix}`,
  slug: 'seoul-congestion-map',
  version,
  scheme: 'seoulcongestion',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: {ko: './config/ko.json'},
  extra: {
    serverUrl: server.origin,
    appGroup,
    googleMaps: {android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey)},
  },
  web: {
    name: 'Seoul Congestion Map',
    output: 'single',
    favicon: './assets/icon.png',
  },
  ios: {
    bundleIdentifier: appId,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: linksOpenTheApp ? [`applinks:${server.host}`] : [],
    entitlements: {'com.apple.security.application-groups': [appGroup]},
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark-plain.png',
      backgroundColor: INK,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
    intentFilters: linksOpenTheApp
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [
              {path: '/'},
              {path: '/weekend'},
              {pathPrefix: '/place/'},
            ].map(path => ({scheme: 'https', host: server.hostname, ...path})),
          },
        ]
      : [],
  },
  plugins: [
    './config/withoutRemotePush',
    ['expo-font', {fonts: FONTS}],
    ['expo-localization', {supportedLocales: ['en', 'ko']}],
    [
      'expo-splash-screen',
      {image: './assets/mark.png', imageWidth: 220, backgroundColor: INK},
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Shows the quiet places near you. Your position never leaves this phone.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', {icon: './assets/mark-plain.png', color: '#1459D9'}],
    'expo-background-task',
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Stars',
            label: 'Seoul Congestion Map',
            minWidth: '250dp',
            minHeight: '172dp',
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
            // The shortest that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
    '@bacons/apple-targets',
  ],
};
