import { expect, test } from "./support/test"

test("operations manage users", async ({ org, launch, backend: { inbox } }) => {
  const [olaya, malaz] = [await org.addBranch(), await org.addBranch({ name_en: "Malaz" })]
  const adel = await org.addMember("inspector", { display_name: "Adel", branch_ids: [olaya.id] })
  const stored = () => org.operations.api.get(`/users/${adel.id}`)
  const app = await launch({ as: org.operations, size: "tablet" })
  const { t } = app

  await test.step("an invitation whose mail failed is sent on the next try, and can be sent again", async () => {
    await app.openArea("Users")
    await app.tap(t("users.invite.action"))
    await app.fill(t("users.fields.display_name"), "Sara")
    await app.fill(t("users.fields.email"), " Sara@Example.com ")

    inbox.switches.down = true
    await app.tap(t("users.invite.submit"))
    await expect(app.text(t("errors.mail_unavailable"))).toBeVisible()
    inbox.switches.down = false
    await app.tap(t("users.invite.submit"))
    const firstCode = await inbox.nextCode("sara@example.com")

    await app.row("Sara", t("users.invited")).click()
    await app.tap(t("users.invite.resend"))
    expect(await inbox.nextCode("sara@example.com")).not.toBe(firstCode)
  })

  await test.step("a role and branches are set, and anyone but the last operations user is deactivated", async () => {
    async function deactivate(name) {
      await app.row(name).click()
      await app.tap(t("users.deactivate.action"))
      await app.dialog.tap(t("users.deactivate.confirm"))
    }

    await app.row("Adel").click()
    await app.tap(t("users.edit"))
    await app.find("radio", t("common.roles.branch_manager")).click()
    await app.tap("Olaya")
    await app.picker(t("users.fields.branches")).click()
    await app.dialog.find("checkbox", /Malaz/).click()
    await app.dialog.tap(t("common.done"))
    await app.tap(t("common.save"))
    await deactivate("Adel")
    await expect(app.row("Adel", t("users.deactivated"))).toBeVisible()
    expect(await stored()).toMatchObject({ role: "branch_manager", branch_ids: [malaz.id] })

    await app.tap(t("users.reactivate.action"))
    await expect.poll(stored).toMatchObject({ active: true })
    await deactivate(org.operations.profile.display_name)
    await expect(app.text(t("errors.last_operations_user"))).toBeVisible()
  })
})
