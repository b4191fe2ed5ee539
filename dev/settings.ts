import { randomBytes } from "node:crypto"
import { existsSync } from "node:fs"
import { mkdir, readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { readSettings } from "../apps/backend/src/settings"

const DATA_DIR = join(import.meta.dirname, "../.data")
export const PHOTO_DIR = join(DATA_DIR, "photos")

/** Made once for each checkout, so that a restart signs nobody out. */
async function keptSecret(): Promise<string> {
  const path = join(DATA_DIR, "auth-secret")
  await mkdir(DATA_DIR, { recursive: true })
  if (!existsSync(path)) await writeFile(path, randomBytes(32).toString("hex"), { mode: 0o600 })
  return readFile(path, "utf8")
}

export async function readDevSettings({ env } = process) {
  const appPort = Number(env.APP_PORT || 8081)
  if (!Number.isInteger(appPort) || appPort < 1 || appPort > 65_535) {
    throw new Error("APP_PORT must be a port number.")
  }
  const server = readSettings({
    LOG_LEVEL: "warn",
    ALLOWED_ORIGINS: `http://localhost:${appPort},http://127.0.0.1:${appPort}`,
    ...env,
    DATABASE_URL: env.DATABASE_URL || "postgres://localhost/jawla_dev",
    AUTH_SECRET: env.AUTH_SECRET || (await keptSecret()),
  })
  return { appPort, server }
}
