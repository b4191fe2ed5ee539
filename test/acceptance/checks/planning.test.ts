import { addDays } from "@jawla/domain"
import { createBranch, publishTemplate, scheduleVisit } from "../flows/planning"
import { planVisit } from "../support/planned-visit"
import { expect, test } from "../support/test"

test("check 1: a new branch and a published template appear in their lists", async ({
  org,
  launch,
}) => {
  const app = await launch({ as: org.operations, size: "landscape" })
  const { t } = app
  await createBranch(app, { code: "B-01", name_ar: "العليا", name_en: "Olaya" })
  await expect(app.row("Olaya", "B-01")).toBeVisible()

  await publishTemplate(app, "Daily round", {
    Kitchen: ["Chillers are cold", "Floors are dry"],
    Service: ["Guests are greeted", "Orders are right"],
  })
  await app.openArea("Templates")
  const row = app.row("Daily round", t("templates.statuses.published"))
  await expect(row).toContainText(t("templates.criteria", { count: 4 }))
  await row.click()
  await expect(app.find("heading", /Kitchen|Service/)).toHaveCount(2)
})

test("check 2: a visit scheduled for tomorrow is in its inspector's Upcoming tab", async ({
  org,
  launch,
}) => {
  const inspector = await org.addMember("inspector", { display_name: "Omar Khalid" })
  await Promise.all([org.addBranch(), org.addTemplate()])
  const operations = await launch({ as: org.operations })
  await scheduleVisit(operations, {
    branch: "Olaya",
    template: "Food safety",
    inspector: "Omar Khalid",
    day: "tomorrow",
  })

  const app = await launch({ as: inspector })
  await app.openArea("Visits")
  await app.find("tab", app.t("visits.tabs.upcoming")).click()
  await expect(app.row("Olaya")).toContainText(app.t("common.tomorrow"))
})

test("check 11: three completed visits are three points of the trend, in date order", async ({
  org,
  launch,
}) => {
  const { addCompletedVisit } = await planVisit(org, [[{}, {}]])
  const today = await org.today()
  const daysAgo = (days: number) => `${addDays(today, -days)}T09:00:00.000Z`
  await addCompletedVisit(["pass", "pass"], daysAgo(20))
  await addCompletedVisit(["pass", "fail"], daysAgo(10))
  await addCompletedVisit(["fail", "fail"], daysAgo(30))

  const app = await launch({ as: org.operations })
  const { t, format } = app
  await app.openArea("Branches")
  await app.row("Olaya").click()

  const points = app.within(app.find("list", t("branches.trend.title"))).find("listitem")
  const point = (score: number, days: number) => format.score(score) + format.date(daysAgo(days))
  await expect(points).toHaveText([point(0, 30), point(100, 20), point(50, 10)])
  const places = await points.evaluateAll((all) => all.map((one) => one.getBoundingClientRect().x))
  expect(places).toEqual([...new Set(places)].toSorted((a, b) => a - b))
})

test("check 12: a branch manager's visit list holds no other branch's visits", async ({
  org,
  launch,
}) => {
  const { manager, inspector, template } = await planVisit(org)
  const branch = await org.addBranch({ code: "B-02", name_en: "Al Malaz" })
  const elsewhere = await org.addVisit({ branch, template, inspector })

  const app = await launch({ as: manager })
  await app.openArea("Visits")
  await expect(app.row("Olaya")).toBeVisible()
  await expect(app.row("Al Malaz")).toBeHidden()

  await app.openLink(`/visits/${elsewhere.id}`)
  await expect(app.text(app.t("errors.not_found"))).toBeVisible()
})
