import type { CrashReporter } from "@/services/device/crash-reporter"

type Identity = Parameters<CrashReporter["identify"]>[0]

export function createRecordingCrashReporter() {
  const reports: { code: string; user: Identity }[] = []
  let user: Identity = null
  return {
    reports,
    reportError(code: string) {
      reports.push({ code, user })
    },
    identify(identity: Identity) {
      user = identity
    },
  }
}
