// What can be proved about the phone apps without Apple's or Google's SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { expoEnv, output, root, run } from './run';

const mobile = join(root, 'mobile');
const inMobile = { cwd: 'mobile', env: expoEnv };
// Inside the repository, so that its packages resolve.
const scratch = join(root, 'test-results/phones');

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  // For saving a photo on Android 12 and earlier.
  'WRITE_EXTERNAL_STORAGE',
];
const IOS_PERMISSIONS = ['Camera', 'PhotoLibrary', 'PhotoLibraryAdd'];

const read = (...path: string[]): string => readFileSync(join(...path), 'utf8');

export async function exportPhoneBundles(): Promise<void> {
  const cache = join(scratch, 'cache');
  mkdirSync(cache, { recursive: true });
  // Hermes ships no compiler for Linux on Arm.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
  await run(`expo export --platform ios --platform android ${bytecode} --output-dir .expo/phones`, {
    cwd: 'mobile',
    // A cached DOM component names the checkout that first built it.
    env: { ...expoEnv, TMPDIR: cache },
  });
}

async function linkedModules(command: string): Promise<Record<string, { root?: string; path?: string }>> {
  const found = JSON.parse(await output(`expo-modules-autolinking ${command} --json --platform android`, inMobile));
  return found.dependencies ?? found;
}

export async function checkNativeDependencies(): Promise<void> {
  await run('expo install --check', { cwd: 'mobile', env: { ...expoEnv, CI: '1' } });
  await run('expo-modules-autolinking verify', inMobile);

  const direct = Object.keys(JSON.parse(read(mobile, 'package.json')).dependencies);
  const linked = Object.keys(await linkedModules('react-native-config'));
  const indirect = linked.filter((name) => !direct.includes(name));
  assert.deepEqual(indirect, [], `Add these native modules to mobile/package.json: ${indirect.join(', ')}`);
}

function permissionsIn(manifest: string): { name: string; removed: boolean }[] {
  return [...manifest.matchAll(/<uses-permission\s[^>]*?android:name="(?:android\.permission\.)?([^"]+)"[^>]*>/g)].map(
    ([element, name]) => ({ name: name!, removed: element.includes('tools:node="remove"') }),
  );
}

/** Generates the native projects, and merges the libraries' manifests into the app's as Gradle would. */
export async function checkPermissions(): Promise<void> {
  const project = join(scratch, 'project');
  rmSync(project, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(join(mobile, name), join(project, name), { recursive: true });
  }
  await run('expo prebuild --no-install', { cwd: project, env: { ...expoEnv, CI: '1' } });

  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  const libraries = Object.values({
    ...(await linkedModules('search')),
    ...(await linkedModules('react-native-config')),
  })
    .map((library) => join(library.root ?? library.path!, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const declared = [manifest, ...libraries.map((path) => read(path))].flatMap(permissionsIn);
  const removed = permissionsIn(manifest).flatMap(({ name, removed }) => (removed ? [name] : []));
  const granted = new Set(declared.map(({ name }) => name).filter((name) => !removed.includes(name)));
  assert.deepEqual([...granted].sort(), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);

  const plist = read(project, 'ios/CareBinder/Info.plist');
  assert.deepEqual([...plist.matchAll(/NS(\w+)UsageDescription/g)].map(([, name]) => name).sort(), IOS_PERMISSIONS);
  assert.match(plist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
}
