const { existsSync } = require('node:fs');
const { join } = require('node:path');

const FILES = { ios: './GoogleService-Info.plist', android: './google-services.json' };

/** The Google services files, or null unless both are in the app's folder. */
function firebaseFiles(projectRoot) {
  const missing = Object.values(FILES).filter((file) => !existsSync(join(projectRoot, file)));
  if (missing.length === 1) console.warn(`Crash reports are off: ${missing[0]} is missing.`);
  return missing.length ? null : FILES;
}

module.exports = { firebaseFiles };
