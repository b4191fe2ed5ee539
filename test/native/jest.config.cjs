const { join } = require("node:path")

const root = join(__dirname, "../..")
const BABEL_FILES = "\\.[jt]sx?$"
const UNCOMPILED_PACKAGES =
  "@?react-native|@?expo|@react-navigation|@rn-primitives|@gorhom|@shopify|gifted-charts|nativewind|standard-navigation|uuid"

function project(platform) {
  const { watchPlugins: _rootOnly, ...preset } = require(`jest-expo/${platform}/jest-preset`)
  const [babelJest, options] = preset.transform[BABEL_FILES]
  const configFile = join(root, "apps/mobile/babel.config.js")
  // Screens are compiled as they ship: the compiler's memoising can change what they do.
  const caller = { ...options.caller, supportsReactCompiler: true }
  return {
    ...preset,
    rootDir: root,
    roots: ["<rootDir>/test/native"],
    testMatch: ["**/*.test.ts?(x)"],
    resolver: "react-native-worklets/jest/resolver",
    transform: { ...preset.transform, [BABEL_FILES]: [babelJest, { caller, configFile }] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
    moduleNameMapper: { "^@/(.*)": "<rootDir>/apps/mobile/$1" },
    setupFilesAfterEnv: ["<rootDir>/test/native/phone/native-modules.ts"],
  }
}

module.exports = {
  projects: ["ios", "android"].map(project),
  globalSetup: "./compile-styles.cjs",
  testTimeout: 180_000,
  // A running app always has timers set, and a phone never asks it to stop.
  forceExit: true,
  maxWorkers: 2,
}
