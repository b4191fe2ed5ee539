import { walk } from "./frame/walk"

walk("templates", "operations", async ({ app, t, sample, stop }) => {
  const { published, draft } = sample.templates
  await app.openArea("Templates")
  await stop("list")
  await app.row(app.format.localized(published, "name"), t("templates.statuses.published")).click()
  await stop("published")

  await app.openLink(`/template-editor?id=${draft.id}`)
  await stop("editor")
  const [section] = draft.sections
  await app.row(app.format.localized(section, "title")).click()
  await stop("section")
  await app.row(app.format.localized(section.criteria[0], "text")).click()
  await app.find("radio", t("templates.answerTypes.rating")).click()
  await stop("criterion")
  await app.tap(t("templates.editor.moveToSection"))
  await stop("move")
  await app.dialog.tap(t("common.close"))
  await app.tap(t("templates.editor.publish"))
  await stop("publish")
  await app.dialog.tap(t("common.cancel"))

  await app.tap(t("templates.editor.addCriterion"))
  await app.tap(t("templates.editor.publish"))
  await stop("faults")

  // Stands in for a colleague who saved first, by making this save claim an older revision.
  await app.page.route(`**/templates/${draft.id}`, (route) =>
    route.fallback({
      postData: route
        .request()
        .postData()
        ?.replace(/"revision":\d+/, '"revision":-1'),
    }),
  )
  await app.tap(t("templates.editor.saveDraft"))
  await app.button(t("templates.conflict.keepMine")).waitFor()
  await stop("conflict")
})
