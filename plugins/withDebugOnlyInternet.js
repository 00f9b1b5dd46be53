const path = require('node:path');
const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET_PERMISSION = 'android.permission.INTERNET';
const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];

async function addPermissionToDebugManifests(config) {
  for (const buildType of DEBUG_BUILD_TYPES) {
    const manifestPath = path.join(
      config.modRequest.platformProjectRoot,
      'app/src',
      buildType,
      'AndroidManifest.xml',
    );
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(
        (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
      ),
      { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
    ];
    await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, { manifest });
  }
  return config;
}

/** Removes the INTERNET permission, and restores it in debug builds, which need it to reach Metro. */
module.exports = function withDebugOnlyInternet(config) {
  const blockedConfig = AndroidConfig.Permissions.withBlockedPermissions(config, [INTERNET_PERMISSION]);
  return withDangerousMod(blockedConfig, ['android', addPermissionToDebugManifests]);
};
