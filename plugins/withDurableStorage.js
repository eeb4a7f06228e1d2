// @ts-check
const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const GRADLE_PROPERTIES = {
  // The default back end deletes its database after one failed open. The Room back end reports the failure.
  AsyncStorage_useNextStorage: 'true',
  // The library's defaults predate Kotlin 2. The KSP version must start with React Native's Kotlin version.
  AsyncStorage_next_kspVersion: '2.1.20-2.0.1',
  AsyncStorage_next_roomVersion: '2.7.2',
  // Only the default back end has a cap, 6 MB unless raised. 20,000 maximal slips take about 60 MB.
  AsyncStorage_db_size_in_MB: '200',
};

/**
 * Configures async-storage on Android so that it neither deletes nor caps the library.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withDurableStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    for (const [name, value] of Object.entries(GRADLE_PROPERTIES)) {
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradleConfig.modResults, name, value);
    }
    return gradleConfig;
  });
}

module.exports = withDurableStorage;
