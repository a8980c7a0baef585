// The native settings that app.json has no key for. Listed first there, so that it runs after the other plugins.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const LAST_ANDROID_WHOSE_CAMERA_NEEDS_STORAGE = '28';

const withManifestSettings = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      // A server on the home network has no certificate, and a release build would refuse it.
      'android:usesCleartextTraffic': 'true',
      // The words are English, and a mirrored chart would part from the marks that are drawn over it.
      'android:supportsRtl': 'false',
    });
    const storage = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    storage.$['android:maxSdkVersion'] = LAST_ANDROID_WHOSE_CAMERA_NEEDS_STORAGE;
    return mod;
  });

/** Reminders are local, and a free Apple account cannot sign an app that asks for push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutPush(withManifestSettings(config));
