import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const NOTES_APP_SCHEME = 'obsidian';

const withIosQuery: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    const schemes = mod.modResults.LSApplicationQueriesSchemes ?? [];
    mod.modResults.LSApplicationQueriesSchemes = [...new Set([...schemes, NOTES_APP_SCHEME])];
    return mod;
  });

const withAndroidQuery: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const [queries] = mod.modResults.manifest.queries;
    const otherIntents = (queries.intent ?? []).filter(
      (intent) => intent.data?.[0].$['android:scheme'] !== NOTES_APP_SCHEME,
    );
    queries.intent = [
      ...otherIntents,
      {
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': NOTES_APP_SCHEME } }],
      },
    ];
    return mod;
  });

/** Both systems tell an app whether a URL can be opened only when it declares the scheme. */
const withNotesAppQuery: ConfigPlugin = (config) => withAndroidQuery(withIosQuery(config));

export default withNotesAppQuery;
