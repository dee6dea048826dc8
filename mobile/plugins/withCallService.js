const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE_NAME = "app.notifee.core.ForegroundService";

/** Android 14 keeps the microphone open in the background only for a service of that type. */
module.exports = function withCallService(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = (application.service ?? []).filter(
      (service) => service.$["android:name"] !== SERVICE_NAME,
    );
    const attributes = {
      "android:name": SERVICE_NAME,
      "android:foregroundServiceType": "microphone",
      "tools:replace": "android:foregroundServiceType",
    };
    application.service = [...otherServices, { $: attributes }];
    return manifestConfig;
  });
};
