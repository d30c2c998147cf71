import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';

/** The activity, the labels and the icon are in modules/system-entry. */
function formatShortcuts(applicationId: string): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.scannotes.systementry.ScanShortcutActivity"
      android:targetPackage="${applicationId}">
      <parameter android:name="feature" android:key="feature" />
    </intent>
  </capability>
  <shortcut
    android:shortcutId="scan"
    android:icon="@drawable/scan_shortcut"
    android:shortcutLongLabel="@string/scan_long_label"
    android:shortcutShortLabel="@string/scan_short_label">
    <intent
      android:action="android.intent.action.VIEW"
      android:targetClass="app.scannotes.systementry.ScanShortcutActivity"
      android:targetPackage="${applicationId}" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@array/scan_feature_names" />
    </capability-binding>
  </shortcut>
</shortcuts>
`;
}

/** Generated, because a resource file cannot refer to the application ID with a placeholder. */
const withShortcutsResource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const applicationId = mod.android?.package;
      if (!applicationId) throw new Error('android.package is missing from app.json');
      const xmlDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(join(xmlDirectory, 'shortcuts.xml'), formatShortcuts(applicationId));
      return mod;
    },
  ]);

const withShortcutsMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const attributes = {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    };
    Object.assign(activity, { 'meta-data': [{ $: attributes }] });
    return mod;
  });

const withScanShortcut: ConfigPlugin = (config) =>
  withShortcutsMetadata(withShortcutsResource(config));

export default withScanShortcut;
