import { spawnSync } from 'node:child_process';
import path from 'node:path';

import englishPrompts from '../../assets/locales/en.json';
import chinesePrompts from '../../assets/locales/zh-Hans.json';

function runExpo(args, environment = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: path.join(__dirname, '../..'),
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
  });
}

describe('the generated native projects', () => {
  let ios;
  let android;

  beforeAll(() => {
    const { stdout } = runExpo(['config', '--type', 'introspect', '--json']);
    ({ ios, android } = JSON.parse(stdout)._internal.modResults);
  });

  it('describe only the camera, microphone, photos, when-in-use location and linked motion API on iOS', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("use the app's own prompts in place of the plugins' defaults", () => {
    expect(ios.infoPlist).toMatchObject(englishPrompts.ios);
  });

  it('have a Chinese translation of every prompt', () => {
    expect(Object.keys(chinesePrompts.ios)).toEqual(Object.keys(englishPrompts.ios));
  });

  it('declare no background mode on iOS', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('declare no push or other entitlement on iOS', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('request only foreground permissions on Android', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('add no background service on Android', () => {
    expect(android.manifest.manifest.application[0]).not.toHaveProperty('service');
  });

  it("keep the records in the iPhone's own backup, as the photos are", () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it("raise AsyncStorage's total size on Android", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });
});

describe('a release build', () => {
  it('cannot be exported without EXPO_PUBLIC_API_URL', () => {
    const { status, stderr } = runExpo(['export', '--platform', 'android']);

    expect(status).not.toBe(0);
    expect(stderr).toContain('EXPO_PUBLIC_API_URL must be an https URL in a release build, got undefined');
  });

  it.each(['http://api.example.com', 'api.example.com'])(
    'is refused on EAS with the address %s',
    (apiUrl) => {
      const { status, stderr } = runExpo(['config'], { EAS_BUILD: 'true', EXPO_PUBLIC_API_URL: apiUrl });

      expect(status).not.toBe(0);
      expect(stderr).toContain(`got "${apiUrl}"`);
    },
  );

  it('is accepted on EAS with an https address', () => {
    const { status } = runExpo(['config'], {
      EAS_BUILD: 'true',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });

    expect(status).toBe(0);
  });
});
