import { criteriaOf } from "@jawla/domain"
import { templateBody } from "../support/bodies"
import { expect, test } from "./support/test"

/** The handle is just before the row, on the side where the line starts. */
async function drag(app, row, target) {
  const [from, to] = [await row.boundingBox(), await target.boundingBox()]
  const x = app.locale === "ar" ? from.x + from.width + 24 : from.x - 24
  await app.page.mouse.move(x, from.y + 30)
  await app.page.mouse.down()
  await app.page.mouse.move(x, to.y + 30, { steps: 30 })
  await expect.poll(async () => (await target.boundingBox()).y).not.toBe(to.y)
  await app.page.mouse.up()
}

const texts = (template) => template.sections.map(({ criteria }) => criteria.map((c) => c.text_en))
const keys = (template) => criteriaOf(template).map(({ key }) => key)

test("a draft is edited on a wide tablet, in Arabic", async ({ org, launch }) => {
  const { api } = org.operations
  const long = Array.from({ length: 50 }, (_, n) => (n === 48 ? { text_ar: "", text_en: "" } : {}))
  const draft = await api.post("/templates", templateBody([[{}, {}, {}, {}], [{}], [{}], long, []]))
  const stored = () => api.get(`/templates/${draft.id}`)
  const app = await launch({ as: org.operations, size: "landscape", locale: "ar" })
  const { t } = app
  await app.openLink(`/template-editor?id=${draft.id}`)

  await test.step("sections and criteria are reordered by drag and by buttons", async () => {
    await app.row("المعيار 1.4").click()
    await app.tap(t("templates.editor.criterion.moveUp"))
    await app.row("المعيار 1.2").click()
    await app.tap(t("templates.editor.moveToSection"))
    await app.dialog.row("القسم 2").click()
    await app.row("المعيار 1.3").hover()
    await drag(app, app.row("المعيار 1.1"), app.row("المعيار 1.3"))
    await drag(app, app.row("القسم 3"), app.row("القسم 2"))
    await app.tap(t("templates.editor.section.moveDown"))
    await app.tap(t("templates.editor.saveDraft"))

    await expect(app.text(t("templates.editor.saved"))).toBeVisible()
    expect(texts(await stored()).slice(0, 3)).toEqual([
      ["Criterion 3.1"],
      ["Criterion 1.4", "Criterion 1.3", "Criterion 1.1"],
      ["Criterion 2.1", "Criterion 1.2"],
    ])
  })

  await test.step("publishing leads to each fault, far into a long section too", async () => {
    await app.tap(t("templates.editor.publish"))
    const text = app.field(t("templates.fields.text_ar"))
    await expect(text).toBeFocused()
    await expect(app.text(t("validation.one_language"))).toBeInViewport()
    await text.fill("للحاويات أغطية")
    await app.tap(t("templates.editor.showFault"))
    await expect(app.text(t("templates.editor.needsCriterion"))).toBeVisible()
    await app.tap(t("templates.editor.section.remove"))
    await app.dialog.tap(t("templates.editor.remove"))
    await app.tap(t("templates.editor.publish"))
    await expect(app.text(t("templates.editor.publishTitle"))).toBeVisible()
    await app.dialog.tap(t("common.cancel"))
    await app.tap(t("templates.editor.saveDraft"))
    await expect(app.text(t("templates.editor.unsaved"))).toBeHidden()
  })

  await test.step("a colleague's save or publish is never overwritten unasked", async () => {
    const name = app.field(t("templates.fields.name_en"))

    async function collide(mine, theirs, choice) {
      await name.fill(mine)
      await theirs()
      await app.tap(t("templates.editor.saveDraft"))
      await expect(app.find("dialog", t("templates.conflict.title"))).toBeVisible()
      expect((await stored()).name_en).not.toBe(mine)
      await app.dialog.tap(t(`templates.conflict.${choice}`))
    }
    const rename = (name_en) => async () =>
      api.put(`/templates/${draft.id}`, { ...(await stored()), name_en })

    await collide("Mine", rename("Theirs"), "keepTheirs")
    await expect(name).toHaveValue("Theirs")

    await collide("Mine again", rename("Theirs again"), "keepMine")
    await expect(app.text(t("templates.editor.unsaved"))).toBeHidden()
    expect((await stored()).name_en).toBe("Mine again")

    await collide("Too late", () => api.post(`/templates/${draft.id}/publish`), "carryOver")
    await expect(app.text(t("templates.editor.unsaved"))).toBeHidden()
    const [{ id }] = (await api.get("/templates?status=draft")).items
    const next = await api.get(`/templates/${id}`)
    expect(next).toMatchObject({ version: 2, name_en: "Too late" })
    expect(keys(next)).toEqual(keys(await stored()))
  })
})

test("a template is still shown from its top after its first section moves down", async ({
  org,
  launch,
}) => {
  const section = Array.from({ length: 8 }, () => ({}))
  await org.operations.api.post("/templates", templateBody([section, section, section]))
  const app = await launch({ as: org.operations, size: "landscape" })
  const { t } = app
  await app.openArea("Templates")
  await app.row("Food safety").click()
  await app.tap(t("templates.editDraft"))
  await app.tap(t("templates.editor.section.moveDown"))
  await app.tap(t("templates.editor.publish"))
  await app.dialog.tap(t("templates.editor.publish"))

  await expect(app.button(t("templates.newVersion"))).toBeVisible()
  await expect(app.find("heading", "Section 2")).toBeInViewport()
  await expect(app.find("heading", "Food safety")).toBeInViewport()
})

test("a template gets a new version on a phone", async ({ org, launch }) => {
  const { api } = org.operations
  await org.addTemplate([[{}, {}]])
  const app = await launch({ as: org.operations })
  const { t } = app

  await test.step("discarded edits do not come back", async () => {
    await app.openArea("Templates")
    await app.row("Food safety").click()
    await app.tap(t("templates.newVersion"))

    await app.fill(t("templates.fields.pass_threshold"), "10")
    await app.tap(t("common.back"))
    await app.dialog.tap(t("common.discard.confirm"))
    await app.tap(t("templates.editDraft"))
    await expect(app.field(t("templates.fields.pass_threshold"))).toHaveValue("80")
  })

  await test.step("edits outlive a failed save and a restart with no connection", async () => {
    await app.fill(t("templates.fields.pass_threshold"), "90")
    await app.row("Section 1").click()
    await app.goOffline()
    await app.row("Criterion 1.2").click()
    await app.fill(t("templates.fields.text_en"), "Floors are dry")
    await app.find("radio", t("templates.answerTypes.rating")).click()
    await app.fill(t("templates.fields.max_rating"), "١٠")
    await app.fill(t("templates.fields.weight"), " 7 ")
    await app.find("switch", t("templates.fields.required")).click()
    await app.find("switch", t("templates.fields.photo_required")).click()
    await app.tap(t("templates.editor.saveDraft"))
    await expect(app.text(t("errors.offline"))).toBeVisible()

    // What is on screen is written a moment later, and nothing shows when.
    await app.page.waitForTimeout(600)
    await app.restart()
    await expect(app.field(t("templates.fields.text_en"))).toHaveValue("Floors are dry")
    await app.goOnline()
    await app.tap(t("templates.editor.saveDraft"))

    await expect(app.text(t("templates.editor.saved"))).toBeVisible()
    const [{ id }] = (await api.get("/templates?status=draft")).items
    expect(criteriaOf(await api.get(`/templates/${id}`))[1]).toMatchObject({
      text_en: "Floors are dry",
      answer_type: "rating",
      max_rating: 10,
      weight: 7,
      required: false,
      photo_required: true,
    })
  })

  await test.step("it takes the published version's place, and can be retired", async () => {
    await app.tap(t("templates.editor.publish"))
    await app.dialog.tap(t("templates.editor.publish"))
    await expect(app.text(t("templates.statuses.published"))).toBeVisible()
    await expect(app.text(/Passes from 90/)).toBeVisible()
    await app.tap(t("templates.retire.action"))
    await app.dialog.tap(t("templates.retire.action"))
    await app.tap(t("common.back"))

    await expect(app.text(t("templates.empty.current"))).toBeVisible()
    await app.find("tab", t("templates.tabs.retired")).click()
    await expect(app.row("Food safety")).toHaveText([/Version 2/, /Version 1/])
  })
})
