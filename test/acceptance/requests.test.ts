import { expect, test } from "./support/test"

test("a task made offline drops its category, and is assigned, closed and reopened", async ({
  org,
  launch,
}) => {
  const branch = await org.addBranch()
  const manager = await org.addMember("branch_manager", { branch_ids: [branch.id] })
  const stored = async () => (await manager.api.get("/requests")).items
  const phone = await launch({ as: manager })
  const { t } = phone
  await phone.openArea("Requests")
  await phone.find("radio", t("requests.types.maintenance")).click()
  await phone.tap(t("requests.new"))
  await expect(phone.row(t("followUps.fields.branch"), branch.name_en)).toBeVisible()
  await phone.goOffline()

  await phone.fill(t("followUps.fields.title"), "Count the uniforms")
  await phone.find("radio", t("requests.categories.plumbing")).click()
  await expect(phone.field(t("requests.category"))).toHaveValue("Plumbing")
  await phone.find("radio", t("requests.types.task")).click()
  await expect(phone.field(t("requests.category"))).toBeHidden()
  await phone.tap(t("common.save"))
  await expect(phone.text(t("requests.empty.maintenance"))).toBeVisible()
  await phone.find("radio", t("requests.types.task")).click()
  await expect(phone.row("Count the uniforms", t("sync.states.pending"))).toBeVisible()
  await phone.goOnline()
  await expect.poll(stored).toMatchObject([{ type: "task", category: null, assignee_id: null }])

  const tablet = await launch({ as: org.operations, size: "tablet" })
  await tablet.openArea("Requests")
  await tablet.row("Count the uniforms").click()
  await tablet.pick(t("followUps.fields.assignee"), manager.profile.display_name)
  await tablet.tap(t("followUps.moves.in_progress"))
  await tablet.tap(t("followUps.moves.resolved"))
  await tablet.tap(t("followUps.moves.closed"))
  await expect.poll(stored).toMatchObject([{ status: "closed", assignee_id: manager.id }])
  await expect(tablet.row("Count the uniforms", t("followUps.statuses.closed"))).toBeVisible()
  await expect(tablet.button(t("common.edit"))).toBeHidden()
  await expect(tablet.button(t("photos.add"))).toBeHidden()

  await tablet.tap(t("followUps.moves.open"))
  await expect.poll(stored).toMatchObject([{ status: "open" }])
})
