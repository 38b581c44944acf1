const { firebaseFiles } = require('./plugins/firebaseFiles');

const unlinked = { platforms: { ios: null, android: null } };

// Crashlytics adds a build step that needs the Google services files, so without them it stays out.
module.exports = {
  dependencies: firebaseFiles(__dirname)
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
