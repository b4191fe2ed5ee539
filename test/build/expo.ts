import { execFile } from "node:child_process"
import { mkdtemp, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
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

export const PLATFORMS = ["android", "ios"]

/** Exports both release bundles to a new temporary folder. Hermes has no compiler for Linux on Arm. */
export async function exportBundles(...flags) {
  const output = await mkdtemp(join(tmpdir(), "jawla-bundles-"))
  await runTool(
    "expo",
    ["export", "--no-bytecode", "--source-maps", "--output-dir", output, ...flags],
    {
      env: { JAWLA_API_URL: "https://jawla.example.com" },
    },
  )
  const read = (path) => readFile(join(output, path))
  return {
    output,
    read,
    /** By platform, the paths of its `bundle` and its `assets`. */
    files: JSON.parse(await read("metadata.json")).fileMetadata,
    remove: () => rm(output, { recursive: true }),
  }
}
