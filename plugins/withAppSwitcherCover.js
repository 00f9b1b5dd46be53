const { withAppDelegate, withMainActivity, withPlugins } = require('expo/config-plugins');
const insertNativeSource = require('./insertNativeSource');

const IOS_COVER_SOURCE = `  private let appSwitcherCover = UIView()

  public override func applicationWillResignActive(_ application: UIApplication) {
    appSwitcherCover.backgroundColor = .systemBackground
    appSwitcherCover.frame = window?.bounds ?? .zero
    appSwitcherCover.autoresizingMask = [.flexibleWidth, .flexibleHeight]
    window?.addSubview(appSwitcherCover)
    super.applicationWillResignActive(application)
  }

  public override func applicationDidBecomeActive(_ application: UIApplication) {
    appSwitcherCover.removeFromSuperview()
    super.applicationDidBecomeActive(application)
  }`;

// A permanent FLAG_SECURE would blank a mirrored display, so before Android 13 it is set only while paused.
const ANDROID_COVER_SOURCE = `  override fun onResume() {
    super.onResume()
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.TIRAMISU) setRecentsScreenshotEnabled(false)
    window.clearFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
  }

  override fun onPause() {
    if (Build.VERSION.SDK_INT < Build.VERSION_CODES.TIRAMISU) {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
    super.onPause()
  }`;

/** Hides the screen from the app switcher. This is native because the snapshot can precede a React render. */
module.exports = function withAppSwitcherCover(config) {
  const tag = 'app-switcher-cover';
  return withPlugins(config, [
    [withAppDelegate, insertNativeSource({ tag, anchor: /class AppDelegate\b/, source: IOS_COVER_SOURCE })],
    [
      withMainActivity,
      insertNativeSource({ tag, anchor: /class MainActivity\b/, source: ANDROID_COVER_SOURCE }),
    ],
  ]);
};
