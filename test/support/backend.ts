import { randomBytes } from "node:crypto"
import { mkdtemp, rm } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { startServer } from "../../apps/backend/src/app"
import { createSmtpMailer } from "../../apps/backend/src/mail/smtp-mailer"
import { createFolderPhotoStore } from "../../apps/backend/src/media/photo-store"
import { readSettings } from "../../apps/backend/src/settings"
import { createDatabase } from "./database"
import { startInbox } from "./inbox"
import { overHttp } from "./target"

/** An empty database, a mail server and a photo folder, with the settings that name them. */
export async function createSurroundings(settings = {}) {
  const database = await createDatabase()
  const inbox = await startInbox()
  const photoDir = await mkdtemp(join(tmpdir(), "jawla-photos-"))
  return {
    database,
    inbox,
    photoDir,
    env: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.url,
      MAIL_FROM: "Jawla <jawla@example.com>",
      AUTH_SECRET: randomBytes(32).toString("base64url"),
      PHOTO_DIR: photoDir,
      PORT: "0",
      ALLOW_NEW_ORGANIZATIONS: "true",
      LOG_LEVEL: "error",
      ...settings,
    },
    async close() {
      await inbox.close()
      await database.drop()
      // A thumbnail whose request was abandoned may still be on its way into the folder.
      await rm(photoDir, { recursive: true, force: true, maxRetries: 5 })
    },
  }
}

/** The real server in this process. `services` replace its own. */
export function startServerIn(env, services = {}) {
  return startServer({
    settings: readSettings(env),
    mailer: createSmtpMailer(env.SMTP_URL, env.MAIL_FROM),
    photos: createFolderPhotoStore(env.PHOTO_DIR),
    ...services,
  })
}

/** An empty backend on a free port, with surroundings of its own. */
export async function startBackend({ settings = {}, ...services } = {}) {
  const surroundings = await createSurroundings(settings)
  const server = await startServerIn(surroundings.env, services).catch(async (error) => {
    await surroundings.close()
    throw error
  })
  return {
    ...surroundings,
    ...overHttp(server.url, surroundings.inbox.nextCode),
    url: server.url,
    close: () => server.close().then(surroundings.close),
  }
}
