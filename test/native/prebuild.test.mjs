import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { fileURLToPath } from 'node:url';

const LOCALES = ['en', 'pt-PT', 'pt-BR', 'it', 'es', 'fr', 'de'];
const PROMPT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];

const repositoryRoot = fileURLToPath(new URL('../..', import.meta.url));
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'fornada-prebuild-'));

const readProjectFile = (file) => readFileSync(path.join(projectDirectory, file), 'utf8');
const readInfoPlist = () => readProjectFile('ios/Fornada/Info.plist');
const readEntitlements = () => readProjectFile('ios/Fornada/Fornada.entitlements');
const readPrompts = (locale) =>
  readProjectFile(`ios/Fornada/Supporting/${locale}.lproj/InfoPlist.strings`);

function listAndroidPermissions({ isBlocked }) {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  return [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"[^>]*>/g)]
    .filter(([element]) => element.includes('tools:node="remove"') === isBlocked)
    .map(([, name]) => name)
    .sort();
}

before(() => {
  for (const entry of ['package.json', 'app.config.ts', 'assets', 'src/locales/native']) {
    cpSync(path.join(repositoryRoot, entry), path.join(projectDirectory, entry), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      API_BASE_URL: 'https://api.example.com',
      GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com',
    },
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

test('the Android app manifest requests only the camera, the network and vibration', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: false }), ['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('Android removes the media, microphone, alarm and overlay permissions of libraries', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: true }), [
    'READ_EXTERNAL_STORAGE',
    'READ_MEDIA_IMAGES',
    'READ_MEDIA_VIDEO',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test("Gradle knows notifee's Maven repository", () => {
  assert.match(
    readProjectFile('android/gradle.properties'),
    /@notifee\/react-native\/android\/libs/,
  );
});

test('Android has the notification icon that the push module names', () => {
  assert.match(
    readProjectFile('android/app/src/main/AndroidManifest.xml'),
    /@drawable\/notification_icon/,
  );
});

test('Android offers the seven app languages', () => {
  const localesConfig = readProjectFile('android/app/src/main/res/xml/locales_config.xml');
  const locales = [...localesConfig.matchAll(/android:name="([\w-]+)"/g)].map(([, name]) => name);
  assert.deepEqual(locales, LOCALES);
});

test('iOS has the Apple sign-in entitlement', () => {
  assert.match(readEntitlements(), /com\.apple\.developer\.applesignin/);
});

test('iOS has the push entitlement', () => {
  assert.match(readEntitlements(), /aps-environment/);
});

test("iOS handles Google's sign-in URL scheme", () => {
  assert.match(readInfoPlist(), /com\.googleusercontent\.apps\.123-abc/);
});

test('iOS asks for neither the microphone nor Face ID', () => {
  assert.doesNotMatch(readInfoPlist(), /NSMicrophoneUsageDescription|NSFaceIDUsageDescription/);
});

for (const key of PROMPT_KEYS) {
  test(`iOS has a different ${key} in each language`, () => {
    const pattern = new RegExp(`${key}"? = "(.+)";`);
    const prompts = LOCALES.map((locale) => readPrompts(locale).match(pattern)?.[1]);
    assert.ok(readInfoPlist().includes(prompts[0]), 'Info.plist lacks the English prompt');
    assert.equal(new Set(prompts.filter(Boolean)).size, LOCALES.length);
  });
}
