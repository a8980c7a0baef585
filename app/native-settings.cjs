// The native settings that app.json has no key for. Listed first there, so that it runs after the other plugins.
const { AndroidConfig, withAndroidManifest, withEntitlementsPlist } = require('expo/config-plugins');

/** A server on the home network has no certificate, and a release build would refuse it. iOS allows it already. */
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

/** Reminders are local, and a free Apple account cannot sign an app that asks for push. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) => withoutPush(withPlainHttp(config));
