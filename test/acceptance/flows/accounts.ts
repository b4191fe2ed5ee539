import type { Locale } from "@jawla/domain"
import { expect } from "@playwright/test"
import { randomEmail, randomPassword } from "../../support/bodies"
import { type App, driveApp } from "../support/app"

interface Inbox {
  nextCode(email: string): Promise<string>
}

export async function foundOrganization(app: App, inbox: Inbox) {
  const { t } = app
  const email = randomEmail()
  await app.tap(t("account.organization.title"))
  await app.fill(t("account.email"), email)
  await app.tap(t("account.code.send"))
  await app.fill(t("account.code.label"), await inbox.nextCode(email))
  await app.fill(t("account.organization.name"), "Palm Kitchens")
  await app.fill(t("account.organization.yourName"), "Huda Salem")
  await app.fill(t("account.newPassword"), randomPassword())
  await app.tap(t("account.organization.title"))
  await expect(app.find("heading", t("navigation.Home"))).toBeVisible()
}

export async function acceptInvitation(app: App, inbox: Inbox, email: string) {
  const { t } = app
  await app.tap(t("account.invitation.link"))
  await app.fill(t("account.code.label"), await inbox.nextCode(email))
  await app.fill(t("account.email"), email)
  await app.fill(t("account.newPassword"), randomPassword())
  await app.tap(t("account.setPassword"))
  await expect(app.find("heading", t("navigation.Home"))).toBeVisible()
}

/** Gives the same device, to be driven in the new language. */
export async function switchLanguage(app: App, locale: Locale): Promise<App> {
  await app.openArea("Settings")
  await app.chooseLanguage(locale)
  const switched = driveApp(app, locale, app.size)
  await expect(switched.find("heading", switched.t("navigation.Settings"))).toBeVisible()
  return switched
}
