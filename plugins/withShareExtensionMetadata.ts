import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  IOSConfig,
  withXcodeProject,
  type ConfigPlugin,
  type XcodeProject,
} from 'expo/config-plugins';

const TARGET_NAME = 'expo-sharing-extension';
/** Relative to the extension's group, which is its directory in `ios/`. */
const PRIVACY_MANIFEST_PATH = '../../targets/share-extension/PrivacyInfo.xcprivacy';

function addPrivacyManifest(project: XcodeProject): void {
  const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
  // The resources phase is looked up by its comment. With the one that expo-sharing writes, the
  // file would be added to the app instead.
  const resourcesPhases = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const phase of target.buildPhases) {
    if (!(phase.value in resourcesPhases)) continue;
    phase.comment = 'Resources';
    resourcesPhases[`${phase.value}_comment`] = 'Resources';
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    project,
    filepath: PRIVACY_MANIFEST_PATH,
    groupName: TARGET_NAME,
    isBuildFile: true,
    targetUuid,
  });
}

async function setDisplayName(infoPlistPath: string, displayName: string): Promise<void> {
  const infoPlist = await readFile(infoPlistPath, 'utf8');
  const valuePattern = /(?<=<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;
  await writeFile(infoPlistPath, infoPlist.replace(valuePattern, displayName));
}

/**
 * expo-sharing names its share extension after the target, and gives it no privacy manifest. Mods
 * run in reverse order, so app.json lists this plugin before expo-sharing.
 */
const withShareExtensionMetadata: ConfigPlugin = (config) =>
  withXcodeProject(config, async (mod) => {
    addPrivacyManifest(mod.modResults);
    await setDisplayName(
      join(mod.modRequest.platformProjectRoot, TARGET_NAME, 'Info.plist'),
      mod.name,
    );
    return mod;
  });

export default withShareExtensionMetadata;
