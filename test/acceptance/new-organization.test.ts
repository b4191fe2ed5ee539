import { acceptInvitation, foundOrganization } from "./flows/accounts"
import { finishItem, openItems, raiseItem, verifyItem } from "./flows/action-items"
import {
  answer,
  expectDrawn,
  observe,
  startVisit,
  submitVisit,
  thumbnail,
} from "./flows/inspection"
import { createBranch, inviteUser, publishTemplate, scheduleVisit } from "./flows/planning"
import { expectAllSynced } from "./flows/sync"
import { testPhotos } from "./support/photos"
import { expect, test } from "./support/test"

const branch = { code: "B-01", name_ar: "العليا", name_en: "Olaya" }
const chillers = { text_ar: "", text_en: "Chillers are cold" }
const floors = { text_ar: "", text_en: "Floors are dry" }

test("from an empty server to a verified fix and its trend, through the screens alone", async ({
  backend: { inbox },
  launch,
}) => {
  const operations = await launch({ size: "landscape" })
  const inspector = await launch({ locale: "ar" })
  const manager = await launch()

  await test.step("operations set up the organization", async () => {
    await foundOrganization(operations, inbox)
    await createBranch(operations, branch)
    await publishTemplate(operations, "Daily round", {
      Kitchen: [chillers.text_en, floors.text_en],
    })
  })

  await test.step("an inspector and a manager are invited, and accept", async () => {
    const omar = await inviteUser(operations, { name: "عمر خالد", role: "inspector", locale: "ar" })
    await acceptInvitation(inspector, inbox, omar)
    const layla = await inviteUser(operations, {
      name: "Layla Hassan",
      role: "branch_manager",
      locale: "en",
      branch: "Olaya",
    })
    await acceptInvitation(manager, inbox, layla)
  })

  await test.step("the inspector does the scheduled visit, and raises an item", async () => {
    await scheduleVisit(operations, {
      branch: "Olaya",
      template: "Daily round",
      inspector: "عمر خالد",
      day: "today",
    })
    await inspector.openArea("Visits")
    await startVisit(inspector, branch)
    await answer(inspector, chillers, "pass")
    await answer(inspector, floors, "fail")
    await observe(inspector, floors, "مياه راكدة حول المصرف")
    await raiseItem(inspector, floors, "Layla Hassan")
    await submitVisit(inspector)
    await expectAllSynced(inspector)
  })

  await test.step("the manager fixes it, with a photo", async () => {
    await openItems(manager, "mine")
    await manager.row(floors.text_en).click()
    await expect(manager.text("مياه راكدة حول المصرف")).toBeVisible()
    await manager.tap(manager.t("photos.add"))
    await manager.supplyFiles(
      manager.dialog.button(manager.t("photos.takePhoto")),
      await testPhotos(1),
    )
    await finishItem(manager)
    await expectAllSynced(manager)
  })

  await test.step("the inspector sees the photo, and verifies", async () => {
    await openItems(inspector, "to_verify")
    await inspector.row(floors.text_en).click()
    await expectDrawn(thumbnail(inspector, 1, 1))
    await verifyItem(inspector)
    await expectAllSynced(inspector)
  })

  await test.step("operations see the trend, and nothing left open", async () => {
    await operations.openArea("Branches")
    await operations.row("Olaya", "50.0").click()
    await expect(operations.find("list", operations.t("branches.trend.title"))).toContainText(
      "50.0",
    )
    await expect(operations.text(operations.t("branches.openItems.empty"))).toBeVisible()
  })
})
