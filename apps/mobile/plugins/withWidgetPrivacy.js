const { readFileSync } = require('node:fs');

const { withXcodeProject } = require('expo/config-plugins');

const { withNativeFile } = require('./nativeFiles');

const TARGET = 'ExpoWidgetsTarget';
const FILE = `${TARGET}/PrivacyInfo.xcprivacy`;

/**
 * Gives the widget the privacy manifest that expo-widgets leaves out. List it before that plugin:
 * the one listed first runs last.
 */
module.exports = (config) => {
  const manifest = readFileSync(require.resolve('./files/WidgetPrivacyInfo.xcprivacy'), 'utf8');
  withNativeFile(config, 'ios', FILE, manifest);
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const target = project.findTargetKey(TARGET);
    if (!target) throw new Error(`withWidgetPrivacy cannot find ${TARGET}.`);
    if (project.hasFile(FILE)) return mod;
    const { buildPhase } = project.addBuildPhase(
      [FILE],
      'PBXResourcesBuildPhase',
      'Resources',
      target,
    );
    // CocoaPods refuses a file that is in no group.
    const { fileRef } = project.pbxBuildFileSection()[buildPhase.files[0].value];
    const { mainGroup } = project.getFirstProject().firstProject;
    project.getPBXGroupByKey(mainGroup).children.push({ value: fileRef, comment: FILE });
    return mod;
  });
};
