import { existsSync } from "node:fs"
import { startServer } from "../../apps/backend/src/app"
import { createFolderPhotoStore } from "../../apps/backend/src/media/photo-store"
import type { Settings } from "../../apps/backend/src/settings"
import { TEST_PASSWORD } from "../sample/content/people"
import { loadSample } from "../sample/load"
import { PHOTO_DIR } from "../settings"
import { ensureDatabase } from "./database"
import { loadOnce } from "./load-once"
import { terminalMailer } from "./terminal-mailer"

/** The shipped server, with its mail printed and the sample chain in its database. */
export async function startDevServer(settings: Settings) {
  const photos = createFolderPhotoStore(PHOTO_DIR)
  await ensureDatabase(settings.DATABASE_URL)
  const hasSample = await loadOnce(settings.DATABASE_URL, () => {
    console.log("Loading the sample chain…")
    return loadSample({ settings, photos, password: TEST_PASSWORD })
  })
  if (hasSample && !existsSync(PHOTO_DIR)) {
    console.warn("This database's photos are not in .data/. Drop the database to load it afresh.")
  }
  return { ...(await startServer({ settings, photos, mailer: terminalMailer })), hasSample }
}
