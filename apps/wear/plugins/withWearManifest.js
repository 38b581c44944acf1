const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Marks the app as one for watches, which needs its phone app. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    mod.modResults.manifest['uses-feature'] = [
      { $: { 'android:name': 'android.hardware.type.watch' } },
    ];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults),
      'com.google.android.wearable.standalone',
      'false',
    );
    return mod;
  });
