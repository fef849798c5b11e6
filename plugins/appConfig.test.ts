import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const API_URL = 'https://api.example.com';

function runJsonCommand(...commandArguments) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: API_URL,
  };
  return JSON.parse(execFileSync('npx', [...commandArguments, '--json'], { env, stdio: 'pipe' }));
}

const config = runJsonCommand('expo', 'config', '--type', 'introspect');
const { ios, android } = config._internal.modResults;
const usageDescriptionKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.includes('UsageDescription'))
  .sort();

function readLibraryPermissions(packageName) {
  const path = `node_modules/${packageName}/android/src/main/AndroidManifest.xml`;
  if (!existsSync(path)) return [];
  const matches = readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="(.+?)"/g);
  return [...matches].map((match) => match[1]);
}

/** Gradle merges the libraries' manifests into the app's, which introspection does not do. */
function getMergedAndroidPermissions() {
  const { dependencies } = require('../package.json');
  const permissions = new Set(Object.keys(dependencies).flatMap(readLibraryPermissions));
  for (const { $: attributes } of android.manifest.manifest['uses-permission']) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
    else permissions.add(attributes['android:name']);
  }
  return [...permissions].sort();
}

it('embeds EXPO_PUBLIC_API_URL', () => {
  expect(config.extra.apiUrl).toBe(API_URL);
});

it('declares exactly the expected iOS usage descriptions', () => {
  expect(usageDescriptionKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

it.each(['en', 'fr', 'es'])('translates every iOS usage description into %s', (language) => {
  const strings = JSON.parse(readFileSync(config.locales[language], 'utf8'));

  expect(Object.keys(strings.ios).sort()).toEqual(usageDescriptionKeys);
});

it('adopts the scene life cycle that iOS 27 requires', () => {
  expect(ios.infoPlist.UIApplicationSceneManifest).toHaveProperty('UISceneConfigurations');
});

it('declares no iOS background mode', () => {
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it('declares exactly the expected Android permissions', () => {
  expect(getMergedAndroidPermissions()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'com.android.vending.BILLING',
  ]);
});

it("uses the app's backup rules instead of those of expo-secure-store", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:allowBackup': 'true',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

it('applies the accent color to the Android theme', () => {
  const theme = android.styles.resources.style.find((style) => style.$.name === 'AppTheme');

  expect(theme.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
});

it('builds the patched expo-image-picker from source on iOS', () => {
  const linking = runJsonCommand('expo-modules-autolinking', 'resolve', '--platform', 'apple');

  expect(linking.configuration.buildFromSource).toContain('expo-image-picker');
});
