const { coral, name } = require('../../identity.json');

/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'RunLiftWatch',
  displayName: name,
  bundleIdentifier: '.watch',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  colors: { $accent: coral },
  frameworks: ['SwiftUI', 'WatchConnectivity', 'UserNotifications'],
};
