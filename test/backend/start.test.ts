import { afterAll, beforeAll, expect, test } from "vitest"
import { readDeploymentSettings } from "../../apps/backend/src/settings"
import { createSurroundings, startServerIn } from "../support/backend"
import { spawnBackend } from "../support/backend-process"

let surroundings
beforeAll(async () => (surroundings = await createSurroundings()))
afterAll(() => surroundings.close())

test("the server refuses to start, with a line for each missing or bad setting", async () => {
  const env = { ...surroundings.env, SMTP_URL: "", AUTH_SECRET: "too short" }
  await expect(spawnBackend(env)).rejects.toThrow(
    /^Exit code 1\nAUTH_SECRET must be at least 32 characters.\nSMTP_URL is missing;.*\n$/,
  )
})

test.each([
  ["DATABASE_URL", "mysql://localhost/jawla"],
  ["SMTP_URL", "localhost:25"],
  ["MAIL_FROM", "Jawla"],
  ["AUTH_SECRET", undefined],
  ["PHOTO_DIR", " "],
  ["PORT", "70000"],
  ["ALLOW_NEW_ORGANIZATIONS", "perhaps"],
  ["ALLOWED_ORIGINS", "*"],
  ["TRUSTED_PROXIES", "10.0.0.1, all"],
  ["LOG_LEVEL", "loud"],
])("%s is refused as %j", (name, value) => {
  expect(() => readDeploymentSettings({ ...surroundings.env, [name]: value })).toThrow(
    new RegExp(`^${name} .*must be .*$`),
  )
})

test("by default the server is local, closed, and trusts no origin or proxy", () => {
  const env = { ...surroundings.env, PORT: "", ALLOW_NEW_ORGANIZATIONS: undefined }
  expect(readDeploymentSettings(env)).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 3000,
    ALLOW_NEW_ORGANIZATIONS: false,
    ALLOWED_ORIGINS: [],
    TRUSTED_PROXIES: [],
  })
})

test("a database that does not exist, or a port in use, is blamed on its setting", async () => {
  const { env, inbox } = surroundings
  const DATABASE_URL = env.DATABASE_URL.replace("jawla_test", "jawla_absent")
  await expect(startServerIn({ ...env, DATABASE_URL })).rejects.toThrow(
    /^DATABASE_URL .*jawla_absent/,
  )
  await expect(startServerIn({ ...env, PORT: new URL(inbox.url).port })).rejects.toThrow(
    /PORT .*in use/,
  )
})
