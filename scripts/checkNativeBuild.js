// Checks the release bundles and the generated native projects. It needs no platform SDK.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const MAX_ANDROID_BYTECODE_BYTES = 5_500_000;
const MAX_FONT_BYTES = 1_600_000;
const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'READ_CONTACTS',
  'VIBRATE',
];
const IOS_PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSContactsUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];
const PROJECT_FILES = ['app.config.js', 'assets', 'index.js', 'package.json'];
// Hermes ships no compiler for Linux on Arm.
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

const workDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'seinpan-native-'));
const readText = (relativePath) => fs.readFileSync(path.join(workDirectory, relativePath), 'utf8');
const getSize = (relativePath) => fs.statSync(path.join(workDirectory, relativePath)).size;

function runExpo(args) {
  execFileSync('npx', ['expo', ...args], {
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: 'https://api.seinpan.example',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function checkBundles() {
  const formatArgs = HAS_HERMES_COMPILER ? [] : ['--no-bytecode'];
  runExpo([
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    ...formatArgs,
    '--source-maps',
    '--output-dir',
    workDirectory,
  ]);
  const { fileMetadata } = JSON.parse(readText('metadata.json'));

  for (const { bundle } of Object.values(fileMetadata)) {
    const { sources } = JSON.parse(readText(`${bundle}.map`));
    assert.deepEqual(
      sources.filter((source) => /^\/?(server\/)?dev\//.test(source)),
      [],
      `${bundle} has dev/ code`,
    );
    assert(
      sources.some((source) => /^\/?src\/App\.js$/.test(source)),
      `${bundle}.map does not list src/App.js`,
    );
  }

  const bytecodeBytes = HAS_HERMES_COMPILER ? getSize(fileMetadata.android.bundle) : 0;
  const fonts = fileMetadata.android.assets.filter(({ ext }) => ext === 'ttf');
  const fontBytes = fonts.reduce((sum, font) => sum + getSize(font.path), 0);
  console.log(
    `Bytes of Android bytecode: ${bytecodeBytes || 'not measured'}. Of fonts: ${fontBytes}.`,
  );
  assert(
    bytecodeBytes <= MAX_ANDROID_BYTECODE_BYTES,
    `Android bytecode exceeds ${MAX_ANDROID_BYTECODE_BYTES} bytes`,
  );
  assert(fontBytes <= MAX_FONT_BYTES, `Fonts exceed ${MAX_FONT_BYTES} bytes`);
}

/** Prebuild rewrites package.json, so it runs on a copy of the project. */
function generateNativeProjects() {
  for (const name of PROJECT_FILES)
    fs.cpSync(name, path.join(workDirectory, name), { recursive: true });
  fs.symlinkSync(path.resolve('node_modules'), path.join(workDirectory, 'node_modules'));
  runExpo(['prebuild', workDirectory, '--no-install']);
}

function checkAndroidManifest() {
  const manifest = readText('android/app/src/main/AndroidManifest.xml');
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g),
  ]
    .filter(([, , attributes]) => !attributes.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
}

function checkIosProject() {
  const listPurposeKeys = (text) => [...new Set(text.match(/NS\w+UsageDescription/g))].sort();
  const infoPlist = readText('ios/Seinpan/Info.plist');
  assert.deepEqual(listPurposeKeys(infoPlist), IOS_PURPOSE_KEYS);
  assert.doesNotMatch(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<true/);
  for (const language of ['en', 'my']) {
    assert.deepEqual(
      listPurposeKeys(readText(`ios/Seinpan/Supporting/${language}.lproj/InfoPlist.strings`)),
      IOS_PURPOSE_KEYS,
    );
  }
}

try {
  checkBundles();
  generateNativeProjects();
  checkAndroidManifest();
  checkIosProject();
  console.log('The bundles and native projects pass.');
} finally {
  fs.rmSync(workDirectory, { recursive: true });
}
