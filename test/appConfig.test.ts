import { execFileSync } from 'node:child_process';

/** The native projects' settings, after every library's plugin has had its say. */
function resolvedConfig(env = {}) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const json = execFileSync(process.execPath, args, {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  const { android, ios } = JSON.parse(json)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = (isBlocked) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  return {
    asked: permissions(false),
    blocked: permissions(true),
    application: manifest.application[0].$,
    infoPlist: ios.infoPlist,
  };
}

describe('a release build', () => {
  let config;
  beforeAll(() => {
    config = resolvedConfig({ SPENDROLL_DEBUG_BUILD: '' });
  });

  test('for Android blocks the network, the microphone, video and audio', () => {
    expect(config.blocked).toEqual(
      expect.arrayContaining(['INTERNET', 'RECORD_AUDIO', 'READ_MEDIA_VIDEO', 'READ_MEDIA_AUDIO']),
    );
    expect(config.asked).toEqual([
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('for Android is left out of Google’s cloud backup', () => {
    expect(config.application['android:allowBackup']).toBe('false');
  });

  test('for iOS asks for the camera and photos alone, and says why', () => {
    const reasons = Object.entries(config.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(reasons)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('to photograph what you buy'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('so that you can record'),
    });
  });
});

test('a debug build may reach Metro', () => {
  expect(resolvedConfig({ SPENDROLL_DEBUG_BUILD: '1' }).asked).toContain('INTERNET');
});
