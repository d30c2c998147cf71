import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Declares the app's locales to Xcode, for the translations in targets/. */
const withKnownRegions: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    for (const locale of Object.keys(mod.locales ?? {})) mod.modResults.addKnownRegion(locale);
    return mod;
  });

export default withKnownRegions;
