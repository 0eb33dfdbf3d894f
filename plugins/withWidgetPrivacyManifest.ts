import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** The name that expo-widgets gives to the extension's target and to its group. */
const TARGET_NAME = 'ExpoWidgetsTarget';

/** The extension reads UserDefaults, so Apple requires a privacy manifest in its bundle too. */
const withWidgetPrivacyManifest: ConfigPlugin = config =>
  withXcodeProject(config, modConfig => {
    const project = modConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    if (!target.buildPhases.some(({ comment }: { comment: string }) => comment === 'Resources')) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    modConfig.modResults = IOSConfig.XcodeUtils.addResourceFileToGroup({
      project,
      targetUuid,
      groupName: TARGET_NAME,
      filepath: `../${modConfig.modRequest.projectName}/PrivacyInfo.xcprivacy`,
      isBuildFile: true,
    });
    return modConfig;
  });

export default withWidgetPrivacyManifest;
