import { Problem } from "@jawla/domain"
import { createTransport } from "nodemailer"
import type { Mailer } from "./mailer"

// Someone is waiting on a screen, and nodemailer's own limits run to minutes.
const TIMEOUT_MS = 8000

function unavailable(cause: unknown): never {
  throw Object.assign(new Problem("mail_unavailable"), { cause })
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from }).catch(unavailable)
    },
    async check() {
      await transport.verify().catch(unavailable)
    },
  }
}
