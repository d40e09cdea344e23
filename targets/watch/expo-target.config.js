/** @type {import('@bacons/apple-targets/app.plugin').Config} */
module.exports = {
  type: 'watch',
  name: 'PassesWatch',
  displayName: 'Passes',
  bundleIdentifier: '.watch',
  icon: '../../assets/icon/icon.png',
  deploymentTarget: '9.4',
  frameworks: ['SwiftUI', 'WatchConnectivity'],
};
