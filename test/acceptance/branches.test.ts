import { expect, test } from "./support/test"

test("operations manage branches", async ({ org, launch }) => {
  const olaya = await org.addBranch({ code: "B-01" })
  const app = await launch({ as: org.operations })
  const { t } = app

  await test.step("a branch is saved once, as corrected, after a refusal and a lost reply", async () => {
    await app.openArea("Branches")
    await app.tap(t("branches.add"))
    await app.fill(t("branches.fields.code"), " b-٠١ ")
    await app.fill(t("branches.fields.name_ar"), "الأحساء")
    await app.tap(t("common.save"))
    await expect(app.text(t("errors.duplicate_code"))).toBeVisible()

    await app.fill(t("branches.fields.code"), "B-02")
    await app.page.route("**/branches", (route) => route.fetch().then(() => route.abort()), {
      times: 1,
    })
    await app.tap(t("common.save"))
    await expect(app.text(t("errors.offline"))).toBeVisible()
    await app.fill(t("branches.fields.city"), "Hofuf")
    await app.tap(t("common.save"))

    await expect(app.row("B-0")).toHaveCount(2)
    await app.fill(t("branches.search"), "احسا")
    await expect(app.row("B-0")).toHaveText([/B-02.*Hofuf/])
  })

  await test.step("a deactivated branch is not offered for a visit until it is reactivated", async () => {
    async function expectOffered(names) {
      await app.openLink("/visit-form")
      await app.picker(t("visits.fields.branch")).click()
      await expect(app.dialog.find("radio")).toHaveText(names)
      await app.dialog.tap(t("common.close"))
      await app.openLink(`/branches/${olaya.id}`)
    }

    await expectOffered([/B-01/, /B-02/])
    await app.tap(t("branches.deactivate.action"))
    await app.dialog.tap(t("branches.deactivate.confirm"))
    await expect(app.text(t("branches.inactive"))).toBeVisible()
    await expectOffered([/B-02/])
    await app.tap(t("branches.reactivate.action"))
    await expect(app.button(t("visits.schedule.action"))).toBeVisible()
    await expectOffered([/B-01/, /B-02/])
  })
})
