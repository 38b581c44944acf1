const { AndroidConfig, withAndroidManifest, withAppBuildGradle } = require('expo/config-plugins');

const { KOTLIN_PACKAGE, named, putComponent, withKotlinClass } = require('./nativeFiles');

/** The path that the patched watch library sends to. */
const PATH = '/wear-connectivity/message';
/** The watch library has this too, but does not pass it on. */
const WEARABLE =
  '\ndependencies {\n    implementation("com.google.android.gms:play-services-wearable:18.1.0")\n}\n';

/** Has Android wake the phone app for a message from the Wear OS app. */
module.exports = (config) => {
  withKotlinClass(config, 'WatchMessageService');
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(WEARABLE)) mod.modResults.contents += WEARABLE;
    return mod;
  });
  return withAndroidManifest(config, (mod) => {
    putComponent(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults), 'service', {
      ...named(`${KOTLIN_PACKAGE}.WatchMessageService`, { 'android:exported': 'true' }),
      'intent-filter': [
        {
          action: [named('com.google.android.gms.wearable.MESSAGE_RECEIVED')],
          data: [{ $: { 'android:scheme': 'wear', 'android:host': '*', 'android:path': PATH } }],
        },
      ],
    });
    return mod;
  });
};
