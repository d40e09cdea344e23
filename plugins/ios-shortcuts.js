const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '  var window: UIWindow?\n';

const asFirstLink = (scheme) => `
  public override func application(
    _ application: UIApplication,
    performActionFor item: UIApplicationShortcutItem,
    completionHandler: @escaping (Bool) -> Void
  ) {
    if let link = URL(string: "${scheme}:/" + item.type) {
      _ = self.application(application, open: link, options: [:])
    }
    super.application(application, performActionFor: item, completionHandler: completionHandler)
  }
`;

/**
 * Under the scene life cycle, expo-quick-actions misses the shortcut that starts the app. Its id is a
 * route, so this also hands it over as the link that the router starts from.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const swift = mod.modResults;
    if (!swift.contents.includes('performActionFor'))
      swift.contents = swift.contents.replace(
        ANCHOR,
        ANCHOR + asFirstLink(mod.scheme),
      );
    return mod;
  });
