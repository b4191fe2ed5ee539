import { spawn } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"
import { join } from "node:path"
import { setTimeout } from "node:timers/promises"
import { isListening } from "./ports"

/** Runs an Expo command on the browser entry, without letting it call out or open a window. */
export function runExpo(args: string[], env: NodeJS.ProcessEnv = {}) {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli")
  return spawn(process.execPath, [cli, ...args], {
    cwd: join(import.meta.dirname, "browser"),
    stdio: ["ignore", "inherit", "inherit"],
    env: {
      ...process.env,
      BROWSER: "none",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      ...env,
    },
  })
}

export function startBundler(port: number, apiUrl: string) {
  const expo = runExpo(["start", "--web", "--port", String(port)], { EXPO_PUBLIC_API_URL: apiUrl })
  const exited = once(expo, "exit")
  return {
    exited,
    /** False if it stopped first. */
    async isServing(): Promise<boolean> {
      while (expo.exitCode === null && expo.signalCode === null) {
        if (await isListening("localhost", port)) return true
        await setTimeout(200)
      }
      return false
    },
    stop: () => expo.kill(),
  }
}
