import type { Mailer } from "../../apps/backend/src/mail/mailer"

export const terminalMailer: Mailer = {
  send: async ({ to, subject, text }) => console.log(`\nMail to ${to}: ${subject}\n\n${text}\n`),
  check: async () => {},
}
