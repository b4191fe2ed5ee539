import type { Locale, Role } from "@jawla/domain"
import { expect } from "@playwright/test"
import { randomEmail } from "../../support/bodies"
import type { App } from "../support/app"
import { containing } from "../support/controls"

export async function createBranch(
  app: App,
  branch: Record<"code" | "name_ar" | "name_en", string>,
) {
  const { t } = app
  await app.openArea("Branches")
  await app.tap(t("branches.add"))
  await app.fill(t("branches.fields.code"), branch.code)
  await app.fill(t("branches.fields.name_ar"), branch.name_ar)
  await app.fill(t("branches.fields.name_en"), branch.name_en)
  await app.save(t("common.save"))
}

/** In English alone, on a tablet, where the sections stay in view beside the open one. */
export async function publishTemplate(app: App, name: string, sections: Record<string, string[]>) {
  const { t } = app
  await app.openArea("Templates")
  await app.tap(t("templates.add"))
  await app.fill(t("templates.fields.name_en"), name)
  for (const [title, criteria] of Object.entries(sections)) {
    await app.tap(t("templates.editor.addSection"))
    await app.fill(t("templates.fields.title_en"), title)
    for (const text of criteria) {
      await app.tap(t("templates.editor.addCriterion"))
      await app.fill(t("templates.fields.text_en"), text)
    }
  }
  await app.tap(t("templates.editor.publish"))
  await app.dialog.tap(t("templates.editor.publish"))
  await expect(app.field(t("templates.fields.name_en"))).toBeHidden()
}

interface Invitation {
  name: string
  role: Role
  locale: Locale
  branch?: string
}

/** Gives the address that the invitation went to. */
export async function inviteUser(app: App, { name, role, locale, branch }: Invitation) {
  const { t } = app
  const email = randomEmail()
  await app.openArea("Users")
  await app.tap(t("users.invite.action"))
  await app.fill(t("users.fields.display_name"), name)
  await app.fill(t("users.fields.email"), email)
  await app.find("radio", t(`common.languages.${locale}`)).click()
  await app.find("radio", t(`common.roles.${role}`)).click()
  if (branch) {
    await app.picker(t("users.fields.branches")).click()
    await app.dialog.find("checkbox", containing(branch)).click()
    await app.dialog.tap(t("common.done"))
  }
  await app.save(t("users.invite.submit"))
  return email
}

type Plan = Record<"branch" | "template" | "inspector", string> & { day: "today" | "tomorrow" }

export async function scheduleVisit(app: App, { branch, template, inspector, day }: Plan) {
  const { t } = app
  await app.openArea("Visits")
  await app.tap(t("visits.schedule.action"))
  await app.pick(t("visits.fields.branch"), branch)
  await app.pick(t("visits.fields.template"), template)
  await app.pick(t("visits.fields.inspector"), inspector)
  await app.picker(t("visits.fields.plannedDate")).click()
  await app.dialog.tap(t(`common.${day}`))
  await app.save(t("visits.schedule.submit"))
}
