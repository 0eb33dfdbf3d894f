import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The system replaces the defaults file on each write, which would reset a flag on the file.
function createSwiftStatement(groupIdentifier: string): string {
  return `    if let containerURL = FileManager.default.containerURL(
      forSecurityApplicationGroupIdentifier: "${groupIdentifier}"
    ) {
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      for directoryPath in ["Library", "Library/Preferences"] {
        var directoryURL = containerURL.appendingPathComponent(directoryPath, isDirectory: true)
        do {
          try FileManager.default.createDirectory(at: directoryURL, withIntermediateDirectories: true)
          try directoryURL.setResourceValues(resourceValues)
        } catch {
          NSLog("Failed to set isExcludedFromBackup on %@: %@", directoryPath, error.localizedDescription)
        }
      }
    }`;
}

/** The widget's timeline is in the App Group's UserDefaults, which iCloud backs up by default. */
const withAppGroupBackupExclusion: ConfigPlugin<{ groupIdentifier: string }> = (
  config,
  { groupIdentifier },
) =>
  withAppDelegate(config, modConfig => {
    // mergeContents throws if a later Expo template lacks the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: createSwiftStatement(groupIdentifier),
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'app-group-backup-exclusion',
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withAppGroupBackupExclusion;
