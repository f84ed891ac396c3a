const {serverUrl} = require('./config/serverUrl');
const {version} = require('./package.json');

const VARIANTS = {
  development: {idSuffix: '.dev', nameSuffix: ' Dev', schemeSuffix: '-dev'},
  production: {idSuffix: '', nameSuffix: '', schemeSuffix: ''},
};
const variantName = process.env.APP_VARIANT || 'development';
const variant = VARIANTS[variantName];
if (!variant)
  throw new Error(`APP_VARIANT must be ${Object.keys(VARIANTS).join(' or ')}.`);

const buildNumber = process.env.APP_BUILD_NUMBER || '1';
if (!/^[1-9]\d{0,8}$/.test(buildNumber))
  throw new Error('APP_BUILD_NUMBER must be a whole number from 1.');

const release = variantName === 'production';
const server = serverUrl({release});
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
  scheme: `seoulcongestion${variant.schemeSuffix}`,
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
    buildNumber,
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    associatedDomains: linksOpenTheApp ? [`applinks:${server.host}`] : [],
    entitlements: {'com.apple.security.application-groups': [appGroup]},
    config: {usesNonExemptEncryption: false},
    // App Store Connect wants a reason for every framework that is linked, used or not.
    infoPlist: {
      NSPhotoLibraryUsageDescription:
        'This app does not use your photos. The library that shares its text is able to.',
    },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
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
    // Built with the iOS 27 SDK, an app without scenes stops at launch.
    ['expo-build-properties', {ios: {enableSceneSupport: true}}],
    ['expo-dev-client', {addGeneratedScheme: !release}],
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
        motionUsagePermission:
          'This app does not use your motion. The library that finds your position is able to.',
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
