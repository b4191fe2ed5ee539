import { walk } from "./frame/walk"

walk("assessment", "inspector", async ({ app, t, sample, stop }) => {
  const [storage] = sample.templates.published.sections
  const chiller = app.within(app.find("group", app.format.localized(storage.criteria[0], "text")))
  const openIndex = async () => app.size === "phone" && app.tap(t("assessment.index.open"))

  await app.openLink(`/visits/${sample.visits.today.id}`)
  await app.tap(t("visits.start"))
  await chiller.find("radio", t("assessment.answers.pass")).click()
  await stop("earlier-findings")

  await app.openLink(`/visits/${sample.visits.inProgress.id}/run`)
  await stop("resumed")
  await openIndex()
  if (app.size === "phone") await stop("index")
  await app.row(app.format.localized(storage, "title")).click()
  await stop("evidence")
  await app.find("switch", t("assessment.unansweredOnly")).click()
  await stop("section-done")
  await openIndex()
  await app.tap(t("assessment.submit"))
  await stop("gaps")

  await app.openLink(`/visits/${sample.visits.readyToSubmit.id}/summary`)
  await stop("summary")

  await app.openLink(`/visits/${sample.visits.completed.id}`)
  await app.find("heading", t("report.findings")).evaluate((heading) => heading.scrollIntoView())
  await stop("findings")
  await app.row(`${app.format.localized(storage, "title")}:`).click()
  await stop("answers")
})
