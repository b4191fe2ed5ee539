import { execFile } from "node:child_process"
import { join } from "node:path"
import { promisify } from "node:util"

export const ROOT = join(import.meta.dirname, "../..")
export const MOBILE = join(ROOT, "apps/mobile")

/** Runs one of the project's own tools with no network, and gives what it printed. */
export async function runTool(tool, args, { cwd = MOBILE, env = {} } = {}) {
  const { NODE_ENV: _setByVitest, ...inherited } = process.env
  const { stdout } = await promisify(execFile)(join(ROOT, "node_modules/.bin", tool), args, {
    cwd,
    env: { ...inherited, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
  })
  return stdout
}
