// Bundles and prebuilds both phone apps, which needs no platform SDK, and checks what they ask for.
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage} from '@ast-grep/napi';
import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));
const RELEASE = {
  APP_VARIANT: 'production',
  APP_SERVER_URL: 'https://crowds.example',
  GOOGLE_MAPS_ANDROID_KEY: 'not-a-key',
  GOOGLE_MAPS_IOS_KEY: 'not-a-key',
  APPLE_TEAM_ID: 'NOTATEAM00',
};
const read = path => fs.readFileSync(path, 'utf8');

function expo(args, env, stdio = 'inherit') {
  const offline = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    CI: '1',
  };
  return spawnSync(`npx expo ${args}`, {
    shell: true,
    stdio,
    encoding: 'utf8',
    env: {...process.env, ...offline, ...env},
  });
}

function checkBundles(out) {
  for (const [args, APP_VARIANT] of [
    ['config', 'production'],
    [`export --platform android --output-dir "${out}"`, 'development'],
  ]) {
    const {status, stdout, stderr} = expo(
      args,
      {APP_VARIANT, APP_SERVER_URL: ''},
      'pipe',
    );
    assert.notEqual(status, 0, 'A release build without a server must fail');
    assert.match(stdout + stderr, /Set APP_SERVER_URL/);
  }

  // Hermes's compiler is published for x64 only on Linux.
  const bytecode =
    process.platform === 'linux' && process.arch !== 'x64'
      ? '--no-bytecode'
      : '';
  assert.equal(
    expo(
      `export --platform android --platform ios ${bytecode} --output-dir "${out}"`,
      RELEASE,
    ).status,
    0,
  );
  for (const [platform, {bundle}] of Object.entries(
    JSON.parse(read(join(out, 'metadata.json'))).fileMetadata,
  )) {
    console.log(
      `${platform} bundle: ${(fs.statSync(join(out, bundle)).size / 1e6).toFixed(2)} MB`,
    );
  }
}

function checkAndroidProject() {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const asked = [
    ...manifest.matchAll(
      /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*"remove")/g,
    ),
  ].map(([, name]) => name);
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
  ]);
  for (const part of [
    'android:allowBackup="false"',
    '.widget.Stars',
    'com.google.android.geo.API_KEY',
    'crowds.example',
  ]) {
    assert.ok(manifest.includes(part), `The Android manifest lacks ${part}`);
  }

  const schemes = [...manifest.matchAll(/android:scheme="([^"]+)"/g)];
  assert.deepEqual(
    new Set(schemes.map(([, scheme]) => scheme)),
    new Set(['https', 'seoulcongestion']),
  );
}

function checkIosProject() {
  const app = 'ios/SeoulCongestionMap';
  const plist = read(`${app}/Info.plist`);
  // expo-location links CoreMotion and react-native-share links Photos.
  // expo-dev-client removes the local network's from a release build.
  const reasons = plist.match(/NS(?!LocalNetwork)\w+UsageDescription/g).sort();
  assert.deepEqual(reasons, [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  const korean = read(`${app}/Supporting/ko.lproj/InfoPlist.strings`);
  for (const reason of reasons)
    assert.ok(korean.includes(reason), `${reason} has no Korean`);

  assert.match(plist, /EXExpoAppSceneDelegate/, 'iOS 27 needs scenes');
  assert.match(
    read(`${app}/AppDelegate.swift`),
    /ExpoReactNativeFactoryProvider/,
  );
  assert.doesNotMatch(plist, /seoulcongestion-dev|exp\+/);

  const entitlements = read(`${app}/SeoulCongestionMap.entitlements`);
  assert.match(entitlements, /group\.org\.seoulcongestionmap\.app</);
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(
    read(`${app}.xcodeproj/project.pbxproj`),
    /org\.seoulcongestionmap\.app\.widget/,
  );
}

function checkSwiftSyntax() {
  registerDynamicLanguage({swift});
  // The parser marks what it cannot read, and fills in what is missing with an empty node.
  const isBroken = node =>
    node.kind() === 'ERROR' ||
    node.text() === '' ||
    node.children().some(isBroken);
  const parses = source => !isBroken(parse('swift', source).root());
  const source = read('targets/widget/StarsWidget.swift');
  assert.ok(parses(source), 'StarsWidget.swift has a syntax error');
  assert.ok(
    !parses(source.trimEnd().slice(0, -1)),
    'The parser must notice a missing brace',
  );
}

const GENERATED = ['android', 'ios'];
assert.ok(
  !GENERATED.some(fs.existsSync),
  'Remove the generated android and ios folders first.',
);
const out = fs.mkdtempSync(join(tmpdir(), 'phone-bundles-'));
try {
  checkSwiftSyntax();
  assert.equal(expo('prebuild --no-install', RELEASE).status, 0);
  checkAndroidProject();
  checkIosProject();
  checkBundles(out);
  console.log('Both phone apps bundle and prebuild.');
} finally {
  for (const folder of [out, ...GENERATED])
    fs.rmSync(folder, {recursive: true, force: true});
}
