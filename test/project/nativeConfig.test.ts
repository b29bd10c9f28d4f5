import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig } from 'expo/config-plugins';

import { PALETTE } from '@/constants/tokens';
import { version } from '@/package.json';

const ROOT = path.join(__dirname, '../..');
const ALWAYS_BLOCKED = ['ACCESS_NETWORK_STATE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'VIBRATE'];

function introspect(debugBuild: string) {
  const output = execFileSync(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: ROOT,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        LOUPEBOOK_DEBUG_BUILD: debugBuild,
      },
    },
  );
  const config: ExpoConfig = JSON.parse(output);
  const { android, ios } = config._internal!.modResults;
  const { manifest }: AndroidConfig.Manifest.AndroidManifest = android.manifest;
  const permissions = (isBlocked: boolean) =>
    manifest['uses-permission']!.filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  return {
    config,
    application: manifest.application![0].$,
    blocked: permissions(true),
    allowed: permissions(false),
    gradleProperties: android.gradleProperties,
    infoPlist: ios.infoPlist,
  };
}

describe('a release build', () => {
  let release: ReturnType<typeof introspect>;
  beforeAll(() => {
    release = introspect('');
  });

  it('carries the name, the ids and the package version', () => {
    expect(release.config).toMatchObject({
      name: 'Loupebook',
      slug: 'loupebook',
      scheme: 'loupebook',
      version,
      platforms: ['ios', 'android'],
      userInterfaceStyle: 'light',
      ios: { bundleIdentifier: 'app.loupebook', supportsTablet: true },
      android: { package: 'app.loupebook' },
    });
  });

  it('blocks the network and the other permissions that libraries add', () => {
    expect(release.blocked).toEqual([...ALWAYS_BLOCKED, 'INTERNET'].sort());
  });

  it('keeps the storage permission that the camera needs on Android 9', () => {
    expect(release.allowed).toEqual(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']);
  });

  it("stays out of Android's cloud backup", () => {
    expect(release.application['android:allowBackup']).toBe('false');
  });

  it("keeps the records with the photos in an iPhone's backup", () => {
    expect(release.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('declares the scene that iOS 27 needs to launch it', () => {
    expect(release.infoPlist.UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  it("raises Android's storage cap to 256 MB", () => {
    expect(release.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    });
  });

  it('explains the camera and the photos on iOS, and asks for nothing else', () => {
    const usage = Object.entries(release.infoPlist).filter(([key]) => /UsageDescription/.test(key));
    expect(Object.fromEntries(usage)).toEqual({
      NSCameraUsageDescription: expect.stringMatching(/^Loupebook .*specimens/),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Loupebook .*specimens/),
    });
  });

  it('names no hosted service', () => {
    expect(release.config.updates).toBeUndefined();
    expect(release.config.extra?.eas).toBeUndefined();
  });

  it("has its four images, on the palette's green", () => {
    const { icon, android, plugins } = release.config;
    const text = JSON.stringify([icon, android?.adaptiveIcon, plugins]);
    const images = text.match(/assets\/images\/[^"]+/g) ?? [];
    expect(images.filter((image) => existsSync(path.join(ROOT, image)))).toHaveLength(4);
    expect(text.match(/#\w{6}/g)).toEqual([PALETTE.forest, PALETTE.forest]);
  });
});

describe('a debug build', () => {
  it('opts in to the network and to nothing else', () => {
    const debug = introspect('1');
    expect(debug.allowed).toContain('INTERNET');
    expect(debug.blocked).toEqual(ALWAYS_BLOCKED);
  });
});

it('links the module that paints a light ground on Android', () => {
  const output = execFileSync(
    process.execPath,
    [path.join(ROOT, 'node_modules/expo/bin/autolinking'), 'resolve', '-p', 'android', '--json'],
    { cwd: ROOT, encoding: 'utf8' },
  );
  expect(output).toContain('app.loupebook.lightground.LightGroundModule');
});
