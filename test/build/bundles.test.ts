import { join } from "node:path"
import { afterAll, beforeAll, describe, expect, test } from "vitest"
import { exportBundles, PLATFORMS, runTool } from "./expo"

let release

beforeAll(async () => {
  release = await exportBundles("--no-minify", "--max-workers", "2")
}, 900_000)

afterAll(() => release.remove())

async function bundledFiles(platform) {
  return JSON.parse(await release.read(`${release.files[platform].bundle}.map`)).sources
}

describe.each(PLATFORMS)("the %s bundle", (platform) => {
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
    runTool("expo", ["export", "--output-dir", join(release.output, "refused")], { env }),
  ).rejects.toThrow("JAWLA_API_URL")
})
