import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

/** The library through which ML Kit uploads usage metrics. */
const TRANSPORT_PACKAGE = 'com.google.android.datatransport.runtime';

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove" />
  <application>
    <service
      android:name="${TRANSPORT_PACKAGE}.backends.TransportBackendDiscovery"
      tools:node="remove" />
    <service
      android:name="${TRANSPORT_PACKAGE}.scheduling.jobscheduling.JobInfoSchedulerService"
      tools:node="remove" />
    <receiver
      android:name="${TRANSPORT_PACKAGE}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"
      tools:node="remove" />
  </application>
</manifest>
`;

/** Gradle merges this manifest into release builds only, so debug builds still reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const releaseDirectory = join(mod.modRequest.platformProjectRoot, 'app/src/release');
      await mkdir(releaseDirectory, { recursive: true });
      await writeFile(join(releaseDirectory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return mod;
    },
  ]);

export default withOfflineRelease;
