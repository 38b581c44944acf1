const { withMainActivity } = require('expo/config-plugins');

const ON_CREATE = '  override fun onCreate(savedInstanceState: Bundle?) {\n';

const members = (
  url,
) => `  /** Health Connect's privacy link arrives with no address, so give it the privacy page's. */
  private fun routeHealthRationale(incoming: android.content.Intent?) {
    val rationaleActions = listOf(
      "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE",
      "android.intent.action.VIEW_PERMISSION_USAGE"
    )
    if (incoming != null && incoming.action in rationaleActions) {
      incoming.action = android.content.Intent.ACTION_VIEW
      incoming.data = android.net.Uri.parse("${url}")
    }
  }

  override fun onNewIntent(intent: android.content.Intent) {
    routeHealthRationale(intent)
    super.onNewIntent(intent)
  }

`;

/** Opens `url` when the athlete taps the privacy link in Health Connect's permission dialog. */
module.exports = (config, { url }) =>
  withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes('routeHealthRationale')) return mod;
    if (!contents.includes(ON_CREATE)) {
      throw new Error('withHealthRationale cannot find onCreate in MainActivity.kt.');
    }
    mod.modResults.contents = contents.replace(
      ON_CREATE,
      `${members(url)}${ON_CREATE}    routeHealthRationale(intent)\n`,
    );
    return mod;
  });
