// Checks all that can be checked of the phone builds without the Android SDK or Xcode.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'modules', 'plugins'];

function runTool(args: string[], cwd = '.'): string {
  return execFileSync('npx', ['--no-install', ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function checkBundle(platform: 'android' | 'ios', outputDirectory: string): void {
  runTool(['expo', 'export', '-p', platform, '--source-maps', '--output-dir', outputDirectory]);
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sources = readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => readFileSync(join(bundleDirectory, name), 'utf8'))
    .flatMap((text) => (JSON.parse(text) as { sources: string[] }).sources)
    .filter((path) => !path.includes('node_modules/'))
    .map((path) => path.replace(process.cwd(), ''));
  assert.ok(sources.includes('/src/app/App.tsx'), `the ${platform} bundle lacks App.tsx`);
  const testSources = sources.filter((path) => /^\/test\/|\.test\.ts$/.test(path));
  assert.deepEqual(testSources, [], `the ${platform} bundle holds test files`);
}

function checkAndroidProject(projectDirectory: string): void {
  // Prebuild runs on a copy, since it rewrites package.json and the android directory.
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  runTool(['expo', 'prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  const readGeneratedFile = (path: string) =>
    readFileSync(join(projectDirectory, 'android', path), 'utf8');

  const manifest = readGeneratedFile('app/src/main/AndroidManifest.xml');
  assert.match(manifest, /android:allowBackup="false"/);
  const requestedPermissions = [...manifest.matchAll(/<uses-permission [^>]*?\.(\w+)"[^>]*>/g)]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(requestedPermissions.sort(), [
    'BILLING',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
  assert.match(
    readGeneratedFile('app/src/release/AndroidManifest.xml'),
    /android\.permission\.INTERNET" tools:node="remove"/,
  );
  assert.match(readGeneratedFile('gradle.properties'), /^expo\.sqlite\.useSQLCipher=true$/m);
}

function checkAutolinking(): void {
  const listModules = (command: string) =>
    runTool(['expo-modules-autolinking', command, '--platform', 'android', '--json']);
  assert.match(listModules('resolve'), /app\.cardexpensetracker\.sms\.SmsModule/);
  const reactNativeModules = listModules('react-native-config');
  assert.match(reactNativeModules, /KeychainPackage/);
  assert.match(reactNativeModules, /NotifeePackage/);
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'phone-build-'));
try {
  checkAutolinking();
  checkAndroidProject(join(temporaryDirectory, 'project'));
  checkBundle('android', join(temporaryDirectory, 'android'));
  checkBundle('ios', join(temporaryDirectory, 'ios'));
  console.log('The autolinking, the Android manifest and both bundles are as expected.');
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
