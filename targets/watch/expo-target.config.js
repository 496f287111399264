/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'RidingWatch',
  displayName: 'Riding Log',
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/icon.png',
  frameworks: ['HealthKit', 'SwiftUI', 'UserNotifications', 'WatchConnectivity'],
  entitlements: { 'com.apple.developer.healthkit': true },
};
