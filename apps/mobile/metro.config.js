const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

// NativeWind's rem is 14 on a phone unless told otherwise.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: "./global.css",
  inlineRem: 16,
  disableTypeScriptGeneration: true,
})
