import { thumbnail } from "./flows/inspection"
import { testPhotos } from "./support/photos"
import { expect, test } from "./support/test"

const TITLE = "Count the uniforms"

test("a branch manager's task", async ({ org, launch }) => {
  const branch = await org.addBranch()
  const manager = await org.addMember("branch_manager", { branch_ids: [branch.id] })
  const stored = async () => (await manager.api.get("/requests")).items
  const phone = await launch({ as: manager })
  const { t } = phone

  await test.step("starts from the list's type and the manager's only branch", async () => {
    await phone.openArea("Requests")
    await phone.find("radio", t("requests.types.maintenance")).click()
    await phone.tap(t("requests.new"))
    await expect(phone.row(t("followUps.fields.branch"), branch.name_en)).toBeVisible()
    await phone.fill(t("followUps.fields.title"), TITLE)
    await phone.find("radio", t("requests.categories.plumbing")).click()
  })

  await test.step("outlives the app's end behind the camera, and offers the photo again", async () => {
    const camera = phone.dialog.button(t("photos.takePhoto"))
    await phone.tap(t("photos.add"))
    await phone.supplyFiles(camera, await testPhotos(1))
    await expect(thumbnail(phone, 1, 1)).toBeVisible()
    await phone.tap(t("photos.add"))
    await Promise.all([phone.page.waitForEvent("filechooser"), camera.click()])

    await phone.restart()
    await expect(phone.dialog.text(t("photos.interrupted"))).toBeVisible()
    await phone.supplyFiles(camera, await testPhotos(1))
    await expect(phone.field(t("requests.category"))).toHaveValue("Plumbing")
  })

  await test.step("is saved offline, without the category of a maintenance request", async () => {
    await phone.goOffline()
    await phone.find("radio", t("requests.types.task")).click()
    await expect(phone.field(t("requests.category"))).toBeHidden()
    await phone.save(t("common.save"))
    await phone.find("radio", t("requests.types.task")).click()
    await expect(phone.row(TITLE, t("sync.states.pending"))).toBeVisible()
    await phone.goOnline()
    await expect(phone.row(TITLE, t("sync.states.pending"))).toBeHidden()
    expect(await stored()).toMatchObject([{ type: "task", category: null, assignee_id: null }])
    await phone.find("radio", t("requests.types.maintenance")).click()
    await expect(phone.text(t("requests.empty.maintenance"))).toBeVisible()
  })

  await test.step("is assigned, closed and reopened by operations", async () => {
    const tablet = await launch({ as: org.operations, size: "tablet" })
    await tablet.openArea("Requests")
    await tablet.row(TITLE).click()
    await expect(thumbnail(tablet, 2, 2)).toBeVisible()
    await tablet.pick(t("followUps.fields.assignee"), manager.profile.display_name)
    await tablet.tap(t("followUps.moves.in_progress"))
    await tablet.tap(t("followUps.moves.resolved"))
    await tablet.tap(t("followUps.moves.closed"))
    await expect.poll(stored).toMatchObject([{ status: "closed", assignee_id: manager.id }])
    await expect(tablet.row(TITLE, t("followUps.statuses.closed"))).toBeVisible()
    await expect(tablet.button(t("common.edit"))).toBeHidden()
    await expect(tablet.button(t("photos.add"))).toBeHidden()

    await tablet.tap(t("followUps.moves.open"))
    await expect.poll(stored).toMatchObject([{ status: "open" }])
  })
})
