import type { User } from "@jawla/domain"
import type { Mail } from "./mailer"
import { type Invitation, type Letter, WORDING } from "./wording"

type Reader = Pick<User, "email" | "locale">

/** A name with line breaks in it must not be able to pose as a paragraph or a code of ours. */
const oneLine = (text: string) => text.replace(/[\s\p{Cc}]+/gu, " ")
const paragraph = (text: string) =>
  `<p>${text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`)}</p>`

function compose({ email, locale }: Reader, letter: Letter, code: string): Mail {
  const opening = letter.opening.map(oneLine)
  const { closing } = WORDING[locale]
  return {
    to: email,
    subject: oneLine(letter.subject),
    text: [...opening, code, ...closing].join("\n\n"),
    // Many mail programs lay plain text out from the left, whatever its language.
    html: [
      `<div lang="${locale}" dir="${locale === "ar" ? "rtl" : "ltr"}" style="font:16px/1.6 sans-serif">`,
      ...opening.map(paragraph),
      `<p style="font:bold 32px monospace;letter-spacing:4px">${code}</p>`,
      ...closing.map(paragraph),
      "</div>",
    ].join("\n"),
  }
}

export function signUpMail(reader: Reader, code: string): Mail {
  return compose(reader, WORDING[reader.locale].signUp, code)
}

export function resetMail(reader: Reader, code: string): Mail {
  return compose(reader, WORDING[reader.locale].reset, code)
}

export function invitationMail(reader: Reader, code: string, invitation: Invitation): Mail {
  return compose(reader, WORDING[reader.locale].invitation(invitation), code)
}
