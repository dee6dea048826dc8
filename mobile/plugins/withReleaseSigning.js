const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the variables at build time, so no secret is written into the generated project.
// Without them it refuses to package a release.
const SIGNING_CONFIG = `signingConfigs {
        release {
            def keystorePath = System.getenv("ANDROID_KEYSTORE_PATH")
            if (keystorePath) storeFile file(keystorePath)
            storePassword System.getenv("ANDROID_KEYSTORE_PASSWORD")
            keyAlias System.getenv("ANDROID_KEY_ALIAS")
            keyPassword System.getenv("ANDROID_KEY_PASSWORD")
        }`;
const DEBUG_SIGNED_RELEASE = /(\brelease \{[^{}]*signingConfig signingConfigs\.)debug/;

/** Expo's template signs a release with the debug key, which is the same in every project. */
module.exports = function withReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { contents } = gradleConfig.modResults;
    if (contents.includes(SIGNING_CONFIG)) return gradleConfig;
    if (!DEBUG_SIGNED_RELEASE.test(contents)) {
      throw new Error("app/build.gradle has no release build type that uses signingConfigs.debug");
    }
    gradleConfig.modResults.contents = contents
      .replace(DEBUG_SIGNED_RELEASE, "$1release")
      .replace("signingConfigs {", SIGNING_CONFIG);
    return gradleConfig;
  });
};
