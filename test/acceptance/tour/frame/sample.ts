import { readFile, writeFile } from "node:fs/promises"
import { join } from "node:path"
import { createFolderPhotoStore } from "../../../../apps/backend/src/media/photo-store"
import { readSettings } from "../../../../apps/backend/src/settings"
import { loadSample, type Sample } from "../../../../dev/sample/load"
import { startServerIn } from "../../../support/backend"
import { randomPassword } from "../../../support/bodies"
import { createDatabase } from "../../../support/database"

const sharedSettings = () => JSON.parse(String(process.env.JAWLA_SAMPLE_SETTINGS))
const indexFile = () => join(sharedSettings().PHOTO_DIR, "sample.json")

export async function loadSharedSample(): Promise<void> {
  const env = sharedSettings()
  const photos = createFolderPhotoStore(env.PHOTO_DIR)
  const password = randomPassword()
  const sample = await loadSample({ settings: readSettings(env), photos, password })
  await writeFile(indexFile(), JSON.stringify({ sample, password }))
}

export async function readSharedSample(): Promise<{ sample: Sample; password: string }> {
  return JSON.parse(await readFile(indexFile(), "utf8"))
}

/** A backend on a copy of the sample's database, so that no walk meets another's changes. */
export async function serveSampleCopy() {
  const env = sharedSettings()
  const copy = await createDatabase(new URL(env.DATABASE_URL).pathname.slice(1))
  const server = await startServerIn(
    { ...env, DATABASE_URL: copy.url, ALLOWED_ORIGINS: process.env.JAWLA_APP_URL },
    { mailer: { async send() {}, async check() {} } },
  )
  return { url: server.url, close: () => server.close().then(copy.drop) }
}
