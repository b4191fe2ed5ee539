import { SIZES } from "./support/device"
import { expect, test } from "./support/test"

test("resizing and restarting keep the selection, and Back returns to the list", async ({
  org,
  launch,
}) => {
  await org.addBranch({ name_en: "Olaya", city: "Riyadh" })
  await org.addBranch({ name_en: "Corniche", city: "Jeddah" })
  const app = await launch({ as: org.operations, size: "landscape" })
  const detail = app.find("heading", "Olaya")
  await app.openArea("Branches")
  await app.row("Olaya").click()
  await expect(detail).toBeVisible()
  await expect(app.row("Corniche")).toBeVisible()

  await app.page.setViewportSize(SIZES.phone)
  await expect(app.row("Corniche")).toBeHidden()
  await expect(detail).toBeVisible()
  await app.restart()
  await expect(detail).toBeVisible()

  await app.tap(app.t("common.back"))
  await expect(app.row("Corniche")).toBeVisible()
})

test("a half-filled form outlives rotation and a restart, and asks before it goes", async ({
  org,
  launch,
}) => {
  const app = await launch({ as: org.operations, size: "landscape" })
  await app.openLink("/branch-form")
  await app.fill("City", "الخبر")
  await app.page.setViewportSize(SIZES.phone)
  await expect(app.field("City")).toHaveValue("الخبر")

  // Long enough for the draft, which is written a moment behind the typing.
  await app.page.waitForTimeout(1000)
  await app.restart()
  await expect(app.field("City")).toHaveValue("الخبر")

  await app.tap("Back")
  await app.dialog.tap("Keep editing")
  await expect(app.field("City")).toHaveValue("الخبر")
  await app.tap("Back")
  await app.dialog.tap("Discard")
  await expect(app.find("heading", "Home")).toBeVisible()
  await app.openLink("/branch-form")
  await expect(app.field("City")).toHaveValue("")
})

test("a hardware keyboard opens a sheet, chooses in it, and gets its place back", async ({
  org,
  launch,
}) => {
  await org.addBranch({ name_en: "Olaya" })
  const app = await launch({ as: org.operations, size: "tablet" })
  const { keyboard } = app.page
  const picker = app.button(/^Branch:/)
  await app.openLink("/visit-form")
  await picker.press("Enter")
  await expect(app.dialog.button("Close")).toBeFocused()
  await keyboard.press("Escape")
  await expect(picker).toBeFocused()

  await keyboard.press("Space")
  await app.dialog.find("radio", /Olaya/).press("Space")
  await expect(picker).toBeFocused()
  await expect(picker).toContainText("Olaya")
})

test("a link with filters that make no sense opens its list without them", async ({
  org,
  launch,
}) => {
  const app = await launch({ as: org.operations })
  await app.openLink("/visits?tab=nonsense&from=2027-02-30")
  await expect(app.text("No visits scheduled")).toBeVisible()
})

test("a long list is where it was left, after a row was opened", async ({ org, launch }) => {
  for (let number = 10; number < 50; number++) await org.addBranch({ name_en: `Branch ${number}` })
  const app = await launch({ as: org.operations })
  await app.openArea("Branches")
  await app.row("Branch 10").hover()
  await expect(async () => {
    await app.page.mouse.wheel(0, 1000)
    await expect(app.row("Branch 47")).toBeInViewport({ timeout: 200 })
  }).toPass()
  await app.row("Branch 47").click()
  await app.tap("Back")
  await expect(app.row("Branch 47")).toBeInViewport()
})
