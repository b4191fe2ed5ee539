import { access, constants, mkdir } from "node:fs/promises"
import { startServer } from "./app"
import { createSmtpMailer } from "./mail/smtp-mailer"
import { createFolderPhotoStore } from "./media/photo-store"
import { blame, readDeploymentSettings } from "./settings"

async function main(): Promise<void> {
  const settings = readDeploymentSettings(process.env)
  await mkdir(settings.PHOTO_DIR, { recursive: true })
    .then(() => access(settings.PHOTO_DIR, constants.W_OK))
    .catch(blame("PHOTO_DIR"))
  const server = await startServer({
    settings,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    photos: createFolderPhotoStore(settings.PHOTO_DIR),
  })
  // npm passes a signal on, so the same one may come twice.
  await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve))
  await server.close()
}

main().catch((error: Error) => {
  process.stderr.write(`${error.message}\n`)
  process.exitCode = 1
})
