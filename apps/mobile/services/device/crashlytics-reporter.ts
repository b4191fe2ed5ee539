import type * as Crashlytics from "@react-native-firebase/crashlytics"
import type { CrashReporter } from "./crash-reporter"

/** `configured` says whether this build was given its Firebase files. */
export function createCrashlyticsReporter(configured: boolean): CrashReporter {
  if (!configured) return { reportError() {}, identify() {} }

  // Loading the package throws in a build without its native module.
  const firebase: typeof Crashlytics = require("@react-native-firebase/crashlytics")
  const crashlytics = firebase.getCrashlytics()
  return {
    reportError: (code) => firebase.recordError(crashlytics, new Error(code), code),
    identify(user) {
      void firebase.setUserId(crashlytics, user?.id ?? "")
      void firebase.setAttribute(crashlytics, "role", user?.role ?? "")
    },
  }
}
