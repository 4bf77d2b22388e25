import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { XML } from 'expo/config-plugins';
import { alertTypeSchema } from '@/domain/arrest-case';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const NOTIFICATION_SOUNDS = [...alertTypeSchema.options, 'silence'].map((name) => `${name}.wav`);

let outputDirectory;

function readOutputFile(relativePath) {
  return readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

function readAndroidXml(relativePath) {
  return XML.parseXMLAsync(readOutputFile(`android/app/src/${relativePath}`));
}

async function readPermissions(sourceSet) {
  const { manifest } = await readAndroidXml(`${sourceSet}/AndroidManifest.xml`);
  const permissions = { declared: [], removed: [] };
  for (const { $: attributes } of manifest['uses-permission']) {
    const group = attributes['tools:node'] === 'remove' ? 'removed' : 'declared';
    permissions[group].push(attributes['android:name'].replace('android.permission.', ''));
  }
  return permissions;
}

beforeAll(() => {
  outputDirectory = mkdtempSync(path.join(tmpdir(), 'resustempo-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
    'junction',
  );
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
});

afterAll(() => {
  rmSync(outputDirectory, { recursive: true });
});

describe('Android', () => {
  test('declares only the permissions for alerts, background audio and Metro', async () => {
    const { declared } = await readPermissions('main');

    expect(declared.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'SCHEDULE_EXACT_ALARM',
      'USE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test.each([
    'RECORD_AUDIO',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
  ])('prevents a library from adding %s', async (permission) => {
    const { removed } = await readPermissions('main');

    expect(removed).toContain(permission);
  });

  test('removes INTERNET from release builds', async () => {
    expect(await readPermissions('release')).toEqual({ declared: [], removed: ['INTERNET'] });
  });

  test('declares media playback as the only foreground service', async () => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');

    expect(manifest.application[0].service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  test.each([
    ['android:allowBackup', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', async (attributeName, expectedValue) => {
    const { manifest } = await readAndroidXml('main/AndroidManifest.xml');

    expect(manifest.application[0].$[attributeName]).toBe(expectedValue);
  });

  test.each(['cloud-backup', 'device-transfer'])(
    "excludes the database's directory from %s",
    async (transport) => {
      const rules = await readAndroidXml('main/res/xml/data_extraction_rules.xml');

      expect(rules['data-extraction-rules'][transport]).toEqual([
        { exclude: expect.arrayContaining([{ $: { domain: 'file', path: '.' } }]) },
      ]);
    },
  );

  test('bundles the notification sounds', () => {
    const fileNames = readdirSync(path.join(outputDirectory, 'android/app/src/main/res/raw'));

    expect(fileNames).toEqual(expect.arrayContaining(NOTIFICATION_SOUNDS));
  });
});

describe('iOS', () => {
  const ENTITLEMENTS_PATH = 'ios/ResusTempo/ResusTempo.entitlements';
  const INFO_PLIST_PATH = 'ios/ResusTempo/Info.plist';

  test('has the time-sensitive notifications entitlement', () => {
    expect(readOutputFile(ENTITLEMENTS_PATH)).toMatch(
      /<key>com\.apple\.developer\.usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });

  test('has no push entitlement', () => {
    expect(readOutputFile(ENTITLEMENTS_PATH)).not.toContain('aps-environment');
  });

  test('declares audio as the only background mode', () => {
    expect(readOutputFile(INFO_PLIST_PATH)).toMatch(
      /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/,
    );
  });

  test('declares no microphone usage', () => {
    expect(readOutputFile(INFO_PLIST_PATH)).not.toContain('NSMicrophoneUsageDescription');
  });

  test('adopts the scene lifecycle', () => {
    expect(readOutputFile(INFO_PLIST_PATH)).toContain('<key>UIApplicationSceneManifest</key>');
  });

  test("excludes the database's directory from backups at launch", () => {
    expect(readOutputFile('ios/ResusTempo/AppDelegate.swift')).toMatch(
      /didFinishLaunching.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*let delegate/s,
    );
  });

  test.each(NOTIFICATION_SOUNDS)('bundles %s', (fileName) => {
    expect(readOutputFile('ios/ResusTempo.xcodeproj/project.pbxproj')).toContain(
      `${fileName} in Resources`,
    );
  });
});
