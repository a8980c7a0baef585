// The native settings that app.json has no key for. Listed first there, so that it runs after the other plugins.
const { readdirSync } = require('node:fs');
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

const LAST_ANDROID_WHOSE_CAMERA_NEEDS_STORAGE = '28';

const withManifestSettings = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      // A server on the home network has no certificate, and a release build would refuse it.
      'android:usesCleartextTraffic': 'true',
      // Every language of the app runs left to right, and a mirrored chart would part from the marks over it.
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

/** The app's name and its permission prompts, which the system shows in its own language. */
function withNativeWords(config) {
  const folders = readdirSync(`${__dirname}/src/locales`, { withFileTypes: true }).filter((entry) =>
    entry.isDirectory(),
  );
  config.locales = Object.fromEntries(folders.map(({ name }) => [name, `./src/locales/${name}/native.json`]));
  Object.assign(config.ios.infoPlist, require(config.locales.en).ios);
  return config;
}

module.exports = (config) => withoutPush(withManifestSettings(withNativeWords(config)));
