const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = /^ *let delegate = ReactNativeDelegate\(\)/m;

// The folder is the one that platform/tileFiles.ts writes to.
const EXCLUSION = `    var tilesFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("tiles", isDirectory: true)
    var tilesValues = URLResourceValues()
    tilesValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: tilesFolder, withIntermediateDirectories: true)
    try? tilesFolder.setResourceValues(tilesValues)

`;

// iOS may purge the caches folder, so tiles live in the documents, which go to iCloud unless flagged.
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents;
    if (source.includes(EXCLUSION)) return mod;
    if (!ANCHOR.test(source))
      throw new Error('withTilesOutOfBackup does not know this AppDelegate.');
    mod.modResults.contents = source.replace(ANCHOR, (line) => EXCLUSION + line);
    return mod;
  });
