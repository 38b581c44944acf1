const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { title, ...topics } = require('../src/i18n/en/privacy.json');
const {
  KOTLIN_PACKAGE,
  named,
  putComponent,
  withKotlinClass,
  withNativeFile,
} = require('./nativeFiles');

const ACTIVITY = `${KOTLIN_PACKAGE}.PrivacyActivity`;

const element = (tag, text) =>
  `<${tag}>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</${tag}>\n`;

const PAGE = [
  element('h1', title),
  ...Object.values(topics).map((topic) => element('h3', topic.title) + element('p', topic.body)),
].join('');

/** Shows the privacy text for the link in Health Connect's dialog. It stands in for the library's plugin. */
module.exports = (config) => {
  withKotlinClass(config, 'PrivacyActivity');
  withNativeFile(config, 'android', 'app/src/main/assets/privacy.html', PAGE);
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    // Android 13 and earlier open the activity, and later ones its alias.
    putComponent(application, 'activity', {
      ...named(ACTIVITY, {
        'android:exported': 'true',
        'android:theme': '@android:style/Theme.Material.NoActionBar',
      }),
      'intent-filter': [{ action: [named('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE')] }],
    });
    putComponent(application, 'activity-alias', {
      ...named('ViewPermissionUsageActivity', {
        'android:exported': 'true',
        'android:targetActivity': ACTIVITY,
        'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
      }),
      'intent-filter': [
        {
          action: [named('android.intent.action.VIEW_PERMISSION_USAGE')],
          category: [named('android.intent.category.HEALTH_PERMISSIONS')],
        },
      ],
    });
    return mod;
  });
};
