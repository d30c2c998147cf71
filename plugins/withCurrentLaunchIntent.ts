import { CodeGenerator, withMainActivity, type ConfigPlugin } from 'expo/config-plugins';

const INSERTIONS = [
  {
    tag: 'intent-import',
    anchor: /^import android\.os\.Bundle/,
    newSrc: 'import android.content.Intent',
  },
  {
    // A link that arrives while React Native starts gets no event, and is read as the initial URL.
    tag: 'store-new-intent',
    anchor: /override fun onCreate\(/,
    newSrc: `  override fun onNewIntent(intent: Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }`,
  },
  {
    // Android repeats the first intent when it restores the activity or starts it from Recents.
    tag: 'drop-repeated-intent',
    anchor: /super\.onCreate\(/,
    newSrc: `    val isFromRecents = (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) {
      setIntent(Intent(Intent.ACTION_MAIN).setComponent(componentName))
    }`,
  },
];

/** Makes MainActivity hand each link to JavaScript exactly once. */
const withCurrentLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    for (const insertion of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        src: mod.modResults.contents,
        offset: 0,
        comment: '//',
      }).contents;
    }
    return mod;
  });

export default withCurrentLaunchIntent;
