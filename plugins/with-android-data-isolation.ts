import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUSIONS = BACKUP_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS.join('\n')}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS.join('\n')}
  </device-transfer>
</data-extraction-rules>
`;

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

interface SourceFile {
  /** Relative to android/app/src. */
  relativePath: string;
  contents: string;
}

const withSourceFile: ConfigPlugin<SourceFile> = (config, { relativePath, contents }) =>
  withDangerousMod(config, [
    'android',
    (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, 'app/src', relativePath);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, contents);
      return modConfig;
    },
  ]);

/** From Android 12, `allowBackup="false"` does not prevent a device-to-device transfer. */
const withBackupExclusion: ConfigPlugin = (config) => {
  const configWithRules = withSourceFile(config, {
    relativePath: 'main/res/xml/data_extraction_rules.xml',
    contents: EXTRACTION_RULES,
  });
  return withAndroidManifest(configWithRules, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
};

/** Debug builds keep the INTERNET permission, because they connect to Metro. */
const withoutReleaseInternet: ConfigPlugin = (config) =>
  withSourceFile(config, {
    relativePath: 'release/AndroidManifest.xml',
    contents: RELEASE_MANIFEST,
  });

/** Keeps case data on the phone: no backup, no device transfer and no network access. */
const withAndroidDataIsolation: ConfigPlugin = (config) =>
  withoutReleaseInternet(withBackupExclusion(config));

export default withAndroidDataIsolation;
