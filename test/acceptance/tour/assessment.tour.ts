import { answer, observe } from "../flows/inspection"
import { walk } from "./frame/walk"

walk("assessment", "inspector", async ({ app, t, sample, stop }) => {
  const [storage] = sample.templates.published.sections
  const [chiller, freezer] = storage.criteria
  const openIndex = async () => app.size === "phone" && app.tap(t("assessment.index.open"))

  await app.openLink(`/visits/${sample.visits.today.id}`)
  await app.tap(t("visits.start"))
  await answer(app, chiller, "pass")
  await stop("earlier-findings")
  await answer(app, freezer, "fail")
  await observe(app, freezer, "حرارة الفريزر -18°C في فرع B-01 (FIFO)")
  await app.tap(t("common.done"))
  await app.text(t("assessment.needsFixing")).scrollIntoViewIfNeeded()
  await stop("failure")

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
