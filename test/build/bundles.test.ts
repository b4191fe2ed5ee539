import { mkdtemp, readdir, readFile, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { runTool } from "./expo"

let output

beforeAll(async () => {
  output = await mkdtemp(join(tmpdir(), "jawla-bundles-"))
  const flags = "--platform android --platform ios --no-bytecode --source-maps".split(" ")
  await runTool("expo", ["export", ...flags, "--output-dir", output], {
    env: { JAWLA_API_URL: "https://jawla.example.com" },
  })
}, 600_000)

afterAll(() => rm(output, { recursive: true }))

async function bundledFiles(platform) {
  const folder = join(output, "_expo/static/js", platform)
  const map = (await readdir(folder)).find((name) => name.endsWith(".map"))
  return JSON.parse(await readFile(join(folder, map), "utf8")).sources
}

describe.each(["android", "ios"])("the %s bundle", (platform) => {
  test("holds the real device services", async () => {
    expect(await bundledFiles(platform)).toEqual(
      expect.arrayContaining(
        ["secure-store-vault", "expo-document-files", "crashlytics-reporter"].map((name) =>
          expect.stringContaining(`services/device/${name}.ts`),
        ),
      ),
    )
  })

  test("holds nothing of ours but the app and the domain", async () => {
    const ours = (await bundledFiles(platform)).filter(
      (path) => /\.[jt]sx?$/.test(path) && !path.includes("node_modules"),
    )
    expect(ours.length).toBeGreaterThan(100)
    expect(ours.filter((path) => !/(apps\/mobile|packages\/domain)\//.test(path))).toEqual([])
  })
})

test("a release build demands an HTTPS address", async () => {
  const env = { NODE_ENV: "production", JAWLA_API_URL: "http://jawla.example.com" }
  await expect(
    runTool("expo", ["export", "--output-dir", join(output, "refused")], { env }),
  ).rejects.toThrow("JAWLA_API_URL")
})
