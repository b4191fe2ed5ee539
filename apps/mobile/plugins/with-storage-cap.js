const { AndroidConfig, withGradleProperties } = require("expo/config-plugins")

/**
 * Raises AsyncStorage's limit on Android, which is 6 MB unless a Gradle property says otherwise.
 * @type {import("expo/config-plugins").ConfigPlugin<{ megabytes: number }>}
 */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      String(megabytes),
    )
    return mod
  })
