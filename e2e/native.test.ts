// The native projects cannot be compiled in CI, so these read them for what would drift unnoticed.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

const root = join(import.meta.dirname, '..');
const read = (path = '') => readFileSync(join(root, path), 'utf8');
const json = (path = '') => JSON.parse(read(path));

function assertHasLines(path = '', lines = ['']) {
  const actual = read(path)
    .split('\n')
    .map(line => line.trim());
  for (const line of lines) assert.ok(actual.includes(line), `${path} lacks: ${line}`);
}

const kotlin = 'android/app/src/main/java/org/scripturestudy/app';
const swift = 'ios/ScriptureStudy';

test('every dependency with native code is linked on both platforms', () => {
  const cli = join(root, 'node_modules/react-native/cli.js');
  const config = JSON.parse(execFileSync(process.execPath, [cli, 'config'], { cwd: root, encoding: 'utf8' }));
  const native = Object.keys(json('package.json').dependencies).filter(name =>
    existsSync(join(root, 'node_modules', name, 'android')),
  );

  assert.deepEqual(Object.keys(config.dependencies).sort(), native.sort());
  for (const name of native) {
    const { android, ios } = config.dependencies[name].platforms;
    assert.ok(android && ios, name);
  }
  assert.equal(config.project.android.applicationId, 'org.scripturestudy.app');
});

test('both platforms start the component that app.json names', () => {
  const name = `"${json('app.json').name}"`;
  assert.ok(read(`${kotlin}/MainActivity.kt`).includes(name));
  assert.ok(read(`${swift}/SceneDelegate.swift`).includes(name));
});

test('the google-services plugin is the version that React Native Firebase names', () => {
  const { android } = json('node_modules/@react-native-firebase/app/package.json').sdkVersions;
  assertHasLines('android/build.gradle', [
    `classpath("com.google.gms:google-services:${android.gmsGoogleServicesGradle}")`,
  ]);
});

test('crash reports need a key, and carry no ids, sessions or breadcrumbs', () => {
  assertHasLines(`${kotlin}/MainApplication.kt`, [
    'if (BuildConfig.BUGSNAG_KEY.isEmpty()) return',
    'config.generateAnonymousId = false',
    'config.autoTrackSessions = false',
    'config.telemetry = emptySet()',
    'config.enabledBreadcrumbTypes = emptySet()',
  ]);
  assertHasLines(`${swift}/AppDelegate.swift`, [
    'if key.isEmpty { return }',
    'event.setUser(nil, withEmail: nil, andName: nil)',
    'event.device.id = nil',
    'config.autoTrackSessions = false',
    'config.telemetry = []',
    'config.enabledBreadcrumbTypes = []',
  ]);
});

test('storage stays out of backups', () => {
  assertHasLines('android/app/src/main/AndroidManifest.xml', [
    'android:allowBackup="false"',
    'android:dataExtractionRules="@xml/data_extraction_rules"',
  ]);
  assertHasLines(`${swift}/AppDelegate.swift`, ['excludeStorageFromBackups()']);
});

test('Firebase keeps localhost on Android, and makes no push token unasked', () => {
  const settings = json('firebase.json')['react-native'];
  assert.equal(settings.android_bypass_emulator_url_remap, true);
  assert.equal(settings.messaging_auto_init_enabled, false);
});
